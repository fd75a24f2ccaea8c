import type { Request } from 'express';
import type { z } from 'zod';
import { roleEnum, type Locale, type Role } from '../db/schema/users.js';
import type { Dependencies } from '../dependencies.js';
import type { ErrorCode } from '../errors.js';
import type { AuthenticatedUser } from '../modules/auth/sessions.js';
import { authorizeRequest } from './authentication.js';
import { parseInput } from './validation.js';

export const ALL_ROLES: readonly Role[] = roleEnum.enumValues;

interface InputSchemas {
  params?: z.ZodObject;
  query?: z.ZodObject;
  /** Keyed by lower-case header name. */
  headers?: z.ZodObject;
  body?: z.ZodType;
}

type Input<Schemas extends InputSchemas> = {
  [Part in keyof Schemas]: z.output<Schemas[Part]>;
} & {
  clientAddress: string;
  /** By the Accept-Language header. */
  getBrowserLocale: () => Locale;
};

interface RouteContract<Schemas extends InputSchemas, Response extends z.ZodType> {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** In Express syntax: `/orders/:id`. */
  path: string;
  summary: string;
  input?: Schemas;
  /** The body is a multipart form whose files are declared with `uploadedFileSchema`. */
  isMultipart?: boolean;
  /** Fields outside this schema are removed. Without a schema the route answers 204. */
  response?: Response;
  /** Defaults to application/json. */
  responseContentType?: string;
  /** Override the default headers of a successful response. */
  responseHeaders?: Record<string, string>;
  /** The refusals particular to this route. */
  errorCodes?: ErrorCode[];
}

export interface Route extends RouteContract<InputSchemas, z.ZodType> {
  roles: readonly Role[] | 'public';
  /** `readBody` is called after authorization, so an anonymous upload is never buffered. */
  handleRequest(
    dependencies: Dependencies,
    request: Request,
    readBody: () => Promise<void>,
  ): Promise<unknown>;
}

type Handler<HandlerInput, Response extends z.ZodType> = (
  dependencies: Dependencies,
  input: HandlerInput,
) => Promise<z.input<Response>> | z.input<Response>;

export function defineRoute<Schemas extends InputSchemas, Response extends z.ZodType = z.ZodVoid>(
  route: RouteContract<Schemas, Response> & {
    roles: readonly Role[];
    handler: Handler<Input<Schemas> & { user: AuthenticatedUser }, NoInfer<Response>>;
  },
): Route {
  return {
    ...route,
    async handleRequest(dependencies, request, readBody) {
      const user = await authorizeRequest(dependencies, request, route.roles);
      await readBody();
      return route.handler(dependencies, { ...parseRequest(route.input, request), user });
    },
  };
}

export function definePublicRoute<
  Schemas extends InputSchemas,
  Response extends z.ZodType = z.ZodVoid,
>(
  route: RouteContract<Schemas, Response> & {
    /** Throws to refuse the request before its body is read. */
    checkAccess?: (dependencies: Dependencies, params: Request['params']) => void;
    handler: Handler<Input<Schemas>, NoInfer<Response>>;
  },
): Route {
  return {
    ...route,
    roles: 'public',
    async handleRequest(dependencies, request, readBody) {
      route.checkAccess?.(dependencies, request.params);
      await readBody();
      return route.handler(dependencies, parseRequest(route.input, request));
    },
  };
}

function parseRequest<Schemas extends InputSchemas>(
  schemas: Schemas | undefined,
  request: Request,
): Input<Schemas> {
  const { params, query, headers, body }: InputSchemas = schemas ?? {};
  return {
    params: params && parseInput(params, request.params),
    query: query && parseInput(query, request.query),
    headers: headers && parseInput(headers, request.headers),
    body: body && parseInput(body, request.body ?? {}),
    clientAddress: request.ip ?? '',
    getBrowserLocale: () => (request.acceptsLanguages('pt', 'en') === 'en' ? 'en' : 'pt-BR'),
  } as Input<Schemas>;
}
