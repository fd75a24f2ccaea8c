import { z } from 'zod';
import {
  createDocument,
  type ZodOpenApiOperationObject,
  type ZodOpenApiPathsObject,
  type ZodOpenApiResponsesObject,
} from 'zod-openapi';
import { serverEventsSchema } from '../realtime/events.js';
import { errorResponseSchema } from './errorResponse.js';
import type { Route } from './route.js';

const NO_FIELDS = z.object({});

export function buildOpenApiDocument(routes: Route[]): ReturnType<typeof createDocument> {
  const paths: ZodOpenApiPathsObject = {};
  for (const route of routes) {
    const path = route.path.replaceAll(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [route.method]: buildOperation(route) };
  }

  return createDocument({
    openapi: '3.1.0',
    info: { title: 'Botijá API', version: '1.0.0' },
    paths,
    components: {
      responses: {
        SocketEvents: {
          description: 'The payload of each socket.io event that the server emits, by event name',
          content: { 'application/json': { schema: serverEventsSchema } },
        },
      },
      securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } },
    },
  });
}

function buildOperation(route: Route): ZodOpenApiOperationObject {
  const { params = NO_FIELDS, query = NO_FIELDS, headers = NO_FIELDS, body } = route.input ?? {};
  const contentType = route.isMultipart ? 'multipart/form-data' : 'application/json';
  return {
    summary: route.summary,
    security: route.roles === 'public' ? [] : [{ bearerToken: [...route.roles] }],
    requestParams: { path: params, query, header: headers },
    requestBody: body && { required: true, content: { [contentType]: { schema: body } } },
    responses: {
      ...buildSuccessResponse(route),
      default: {
        description: route.errorCodes
          ? `An error, such as ${route.errorCodes.join(', ')}`
          : 'An error',
        content: { 'application/json': { schema: errorResponseSchema } },
      },
    },
  };
}

function buildSuccessResponse(route: Route): ZodOpenApiResponsesObject {
  if (!route.response) return { 204: { description: 'Success' } };

  const contentType = route.responseContentType ?? 'application/json';
  return {
    200: { description: 'Success', content: { [contentType]: { schema: route.response } } },
  };
}
