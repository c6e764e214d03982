import { ApiError } from '@waypost/domain/errors';
import { MAX_JSON_BODY_BYTES } from '@waypost/domain/limits';
import { SERVER_TIME_HEADER } from '@waypost/domain/time';
import compression from 'compression';
import express, { type Express, type RequestHandler } from 'express';
import helmet, { type HelmetOptions } from 'helmet';
import type { ServerContext } from '../context';
import { requireAccess } from '../middleware/authorization';
import { createErrorHandler } from '../middleware/error-handler';
import { createRateLimiters } from '../middleware/rate-limits';
import { routes } from '../routes';
import { createApiDocsRouter } from './api-docs';

/** Omits the headers that apply only to HTML pages: they would add 0.5 MB to a phone's 8-hour shift. */
const API_SECURITY_HEADERS: HelmetOptions = {
  contentSecurityPolicy: {
    useDefaults: false,
    directives: { defaultSrc: ["'none'"], frameAncestors: ["'none'"] },
  },
  crossOriginOpenerPolicy: false,
  originAgentCluster: false,
  referrerPolicy: false,
  xDnsPrefetchControl: false,
  xDownloadOptions: false,
  xFrameOptions: false,
  xPermittedCrossDomainPolicies: false,
  xXssProtection: false,
};

function addRoutes(app: Express, context: ServerContext): void {
  const rateLimiters = createRateLimiters();
  const parseJsonBody = express.json({ limit: MAX_JSON_BODY_BYTES });

  for (const route of routes) {
    const guards =
      route.access === 'public' ? [] : [requireAccess(context, route.access), rateLimiters.refusal];
    if (route.rateLimit) guards.push(rateLimiters[route.rateLimit]);

    app[route.method](route.path, ...guards, parseJsonBody, async (request, response) => {
      const result = await route.handleRequest(context, request, response);
      if (route.responseContentType) return;
      if (result === undefined) response.status(204).end();
      else response.json(result);
    });
  }
}

export function createApp(context: ServerContext, leadingMiddleware: RequestHandler[]): Express {
  const app = express();
  app.set('trust proxy', context.config.trustProxy);
  // No cache stores a response, so hashing each body is wasted. Routes that answer 304 set their own ETag.
  app.disable('etag');

  for (const middleware of leadingMiddleware) app.use(middleware);
  app.use((_request, response, next) => {
    response.setHeader(SERVER_TIME_HEADER, context.clock.getNow().toISOString());
    response.setHeader('Cache-Control', 'no-store');
    next();
  });
  app.use(createApiDocsRouter(routes));
  app.use(helmet(API_SECURITY_HEADERS));
  app.use(compression());
  addRoutes(app, context);

  app.use((request) => {
    throw new ApiError('not_found', `No route matches ${request.method} ${request.path}`);
  });
  app.use(createErrorHandler(context.logger));
  return app;
}
