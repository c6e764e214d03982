import type { Request, Response } from 'express';
import type { z } from 'zod';
import type { ServerContext, SessionContext } from '../context';
import { getSessionContext, type SessionAccess } from '../middleware/authorization';
import type { RateLimitName } from '../middleware/rate-limits';
import { parseInput } from '../validation';

interface RouteDescription<Params, Query, Body, Result> {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  path: string;
  summary: string;
  /** For a route that sends e-mail or does heavy work. */
  rateLimit?: RateLimitName;
  params?: z.ZodType<Params>;
  query?: z.ZodType<Query>;
  body?: z.ZodType<Body>;
  /** Name of the file field, for a route that reads a multipart body itself. */
  multipartField?: string;
  /** Schema of the JSON response. A handler that returns nothing answers 204. */
  response?: z.ZodType<Result>;
  /** Media type, for a route that writes the response itself. */
  responseContentType?: string;
}

interface RouteInput<Params, Query, Body> {
  params: Params;
  query: Query;
  body: Body;
  request: Request;
  response: Response;
}

interface RouteDefinition<Context, Params, Query, Body, Result> extends RouteDescription<
  Params,
  Query,
  Body,
  Result
> {
  handle: (context: Context, input: RouteInput<Params, Query, Body>) => Promise<NoInfer<Result>>;
}

export interface Route extends RouteDescription<unknown, unknown, unknown, unknown> {
  access: 'public' | SessionAccess;
  handleRequest(context: ServerContext, request: Request, response: Response): Promise<unknown>;
}

function parseRouteInput<Params, Query, Body>(
  { params, query, body }: RouteDescription<Params, Query, Body, unknown>,
  request: Request,
  response: Response,
): RouteInput<Params, Query, Body> {
  // A part without a schema is undefined, which is the default of its type parameter.
  return {
    params: (params && parseInput(params, request.params, 'path')) as Params,
    query: (query && parseInput(query, request.query, 'query')) as Query,
    body: (body && parseInput(body, request.body, 'body')) as Body,
    request,
    response,
  };
}

/** Defines a route whose requests pass the session check, `access`, the rate limits and then the schemas. */
export function defineRoute<Params = undefined, Query = undefined, Body = undefined, Result = void>(
  definition: RouteDefinition<SessionContext, Params, Query, Body, Result> & { access: SessionAccess },
): Route {
  return {
    ...definition,
    handleRequest: (_context, request, response) =>
      definition.handle(getSessionContext(response), parseRouteInput(definition, request, response)),
  };
}

export function definePublicRoute<Body = undefined, Result = void>(
  definition: RouteDefinition<ServerContext, undefined, undefined, Body, Result>,
): Route {
  return {
    ...definition,
    access: 'public',
    handleRequest: (context, request, response) =>
      definition.handle(context, parseRouteInput(definition, request, response)),
  };
}
