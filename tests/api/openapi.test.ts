import { routes } from '@waypost/backend/routes';
import { expect } from 'vitest';
import { requireSuccess } from '../support/api-client';
import { test as apiTest } from '../support/api-test';

const test = apiTest.extend(
  'paths',
  async ({ server }) => (await requireSuccess(server.api.get('/openapi.json'))).paths,
);

test('has one operation per route', ({ paths }) => {
  expect(Object.values(paths).flatMap(Object.values)).toHaveLength(routes.length);
});

test('takes the required fields and limits of a body from its schema', ({ paths }) => {
  expect(paths['/tasks'].post.requestBody.content['application/json'].schema).toMatchObject({
    required: expect.arrayContaining(['clientId', 'title']),
    properties: { title: { maxLength: 200 }, checkInRadiusM: { minimum: 25, maximum: 5000 } },
  });
});

test('describes path and query parameters by their parsed types', ({ paths }) => {
  const { parameters } = paths['/threads/{id}/messages'].get;
  expect([parameters[0], parameters.at(-1)]).toMatchObject([
    { name: 'id', in: 'path', required: true },
    { name: 'limit', in: 'query', required: false, schema: { type: 'integer', maximum: 200 } },
  ]);
});

test('describes the file field of an upload', ({ paths }) => {
  const { content } = paths['/media/{id}/content'].put.requestBody;
  expect(content['multipart/form-data'].schema.required).toEqual(['file']);
});

test('requires a token except on the public routes', ({ paths }) => {
  const publicPaths = Object.keys(paths).filter((path) =>
    Object.values(paths[path]).some(({ security }) => security.length === 0),
  );
  expect(publicPaths).toEqual(['/auth/code', '/auth/verify', '/health']);
});

test('serves Swagger UI with a policy that lets its scripts run', async ({ server }) => {
  const { headers, body } = await server.api.get('/docs/');
  expect(body.toString()).toContain('<title>Waypost API</title>');
  expect(headers.get('Content-Security-Policy')).toContain("script-src 'self'");
});
