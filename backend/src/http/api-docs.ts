import compression from 'compression';
import { Router } from 'express';
import helmet from 'helmet';
import swaggerUi from 'swagger-ui-express';
import { buildOpenApiDocument } from './openapi-document';
import type { Route } from './route';

/** Serves the OpenAPI document at /openapi.json, and Swagger UI at /docs. */
export function createApiDocsRouter(routes: Route[]): Router {
  const document = buildOpenApiDocument(routes);
  // Upgrading requests to HTTPS would break the page on a development server.
  const pageHeaders = helmet({ contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } } });

  return Router()
    .use(['/openapi.json', '/docs'], pageHeaders, compression())
    .get('/openapi.json', (_request, response) => response.json(document))
    .use('/docs', swaggerUi.serve, swaggerUi.setup(document, { customSiteTitle: 'Waypost API' }));
}
