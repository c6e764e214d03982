import { errorResponseSchema } from '@waypost/domain/errors';
import { z } from 'zod';
import type { Route } from './route';

type JsonSchema = z.core.JSONSchema.JSONSchema;

const BINARY_SCHEMA = { type: 'string', format: 'binary' };

const ACCESS_DESCRIPTIONS: Record<Route['access'], string> = {
  public: 'Needs no session.',
  session: 'For any session, also of a deactivated user or a lapsed company.',
  member: 'For employees and dispatchers.',
  employee: 'For employees.',
  dispatcher: 'For dispatchers.',
  admin: 'For admins.',
};

function convertSchema(schema: z.ZodType, io: 'input' | 'output'): JsonSchema {
  const { $schema, ...jsonSchema } = z.toJSONSchema(schema, { io });
  return jsonSchema;
}

function describeJsonContent(schema: z.ZodType): object {
  return { 'application/json': { schema: convertSchema(schema, 'input') } };
}

function listParameters(schema: z.ZodType | undefined, location: 'path' | 'query'): object[] {
  if (!schema) return [];
  // Every parameter arrives as a string, so its type and range are those of the parsed value.
  const { properties = {} } = convertSchema(schema, 'output');
  const { required = [] } = convertSchema(schema, 'input');
  return Object.entries(properties).map(([name, parameterSchema]) => ({
    name,
    in: location,
    required: required.includes(name),
    explode: false,
    schema: parameterSchema,
  }));
}

function describeRequestBody({ body, multipartField }: Route): object | undefined {
  if (body) return { required: !body.safeParse(undefined).success, content: describeJsonContent(body) };
  if (!multipartField) return undefined;
  const schema = {
    type: 'object',
    required: [multipartField],
    properties: { [multipartField]: BINARY_SCHEMA },
  };
  return { required: true, content: { 'multipart/form-data': { schema } } };
}

function describeSuccess({ response, responseContentType }: Route): object {
  if (response) return { 200: { description: 'OK', content: describeJsonContent(response) } };
  if (!responseContentType) return { 204: { description: 'No content' } };
  return { 200: { description: 'OK', content: { [responseContentType]: { schema: BINARY_SCHEMA } } } };
}

function describeOperation(route: Route): object {
  return {
    tags: [route.path.split('/')[1]],
    summary: route.summary,
    description: ACCESS_DESCRIPTIONS[route.access],
    security: route.access === 'public' ? [] : [{ sessionToken: [] }],
    parameters: [...listParameters(route.params, 'path'), ...listParameters(route.query, 'query')],
    requestBody: describeRequestBody(route),
    responses: { ...describeSuccess(route), default: { $ref: '#/components/responses/error' } },
  };
}

export function buildOpenApiDocument(routes: Route[]): object {
  const paths: Record<string, object> = {};
  for (const route of routes) {
    const path = route.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [route.method]: describeOperation(route) };
  }

  return {
    openapi: '3.1.0',
    info: {
      title: 'Waypost API',
      version: '1',
      description:
        'Get a token with `POST /auth/code` and `POST /auth/verify`. Times are ISO 8601 in UTC, and dates ' +
        "are in the company's timezone. A repeated `clientId` returns the first response and changes nothing.",
    },
    paths,
    components: {
      securitySchemes: { sessionToken: { type: 'http', scheme: 'bearer' } },
      responses: { error: { description: 'Error', content: describeJsonContent(errorResponseSchema) } },
    },
  };
}
