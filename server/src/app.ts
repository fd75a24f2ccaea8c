import express, { type Express, type RequestHandler } from 'express';
import helmet from 'helmet';
import type { Dependencies } from './dependencies.js';
import { ApiError } from './errors.js';
import { createErrorHandler } from './http/errorResponse.js';
import { createRequestLogger } from './http/requestLogger.js';
import { createRouter } from './http/router.js';
import { routes } from './routes.js';

/** `middleware` is what an entry point adds in front of the routes. */
export function createApp(dependencies: Dependencies, middleware: RequestHandler[]): Express {
  const app = express();
  app.set('trust proxy', dependencies.config.TRUSTED_PROXY_COUNT);
  app.set('etag', false);
  app.use(createRequestLogger(dependencies.logger), helmet(), ...middleware);
  app.use(createRouter(dependencies, routes));
  app.use((request) => {
    throw new ApiError('NOT_FOUND', `No ${request.method} route matches the path`);
  });
  app.use(createErrorHandler(dependencies.logger));
  return app;
}
