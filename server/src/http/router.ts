import { Router, type RequestHandler } from 'express';
import { z } from 'zod';
import type { Dependencies } from '../dependencies.js';
import { readJsonBody, readMultipartBody } from './requestBody.js';
import type { Route } from './route.js';

export function createRouter(dependencies: Dependencies, routes: Route[]): Router {
  const router = Router();
  // Fewer parameters first, so that `/sellers/nearby` is matched before `/sellers/:id`.
  const sortedRoutes = routes.toSorted((a, b) => countParameters(a) - countParameters(b));
  for (const route of sortedRoutes) {
    router[route.method](route.path, createRequestHandler(dependencies, route));
  }
  return router;
}

function countParameters(route: Route): number {
  return route.path.split(':').length - 1;
}

function createRequestHandler(dependencies: Dependencies, route: Route): RequestHandler {
  const readBody = route.isMultipart ? readMultipartBody : readJsonBody;
  const responseSchema = route.response && z.compile(route.response);

  return async (request, response) => {
    const result = await route.handleRequest(dependencies, request, () =>
      readBody(request, response),
    );
    response.set({ 'Cache-Control': 'no-store', ...route.responseHeaders });
    if (!responseSchema) {
      response.status(204).end();
    } else if (route.responseContentType) {
      response.type(route.responseContentType).send(result);
    } else {
      response.json(responseSchema.parse(result));
    }
  };
}
