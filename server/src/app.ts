import express, { type Express, type RequestHandler } from 'express';
import helmet from 'helmet';
import type { Dependencies } from './dependencies.js';
import { ApiError } from './errors.js';
import { createAssetRouter } from './http/assets.js';
import { createErrorHandler } from './http/errorResponse.js';
import { createRequestLogger } from './http/requestLogger.js';
import { createRouter } from './http/router.js';
import { routes } from './routes.js';

// Pages load only relative URLs, which upgrade-insecure-requests would break on an HTTP origin.
const HELMET_OPTIONS = { contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } } };

/** `middleware` is what an entry point adds in front of the routes. */
export function createApp(dependencies: Dependencies, middleware: RequestHandler[]): Express {
  const app = express();
  app.set('trust proxy', dependencies.config.TRUSTED_PROXY_COUNT);
  app.set('etag', false);
  app.use(createRequestLogger(dependencies.logger), helmet(HELMET_OPTIONS), ...middleware);
  app.use('/assets', createAssetRouter());
  app.use(createRouter(dependencies, routes));
  app.use((request) => {
    throw new ApiError('NOT_FOUND', `No ${request.method} route matches the path`);
  });
  app.use(createErrorHandler(dependencies.logger));
  return app;
}
