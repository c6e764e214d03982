import fc from 'fast-check';
import { expect } from 'vitest';
import { test } from '../support/api-test';
import { ROUTE_CASES, sendRouteRequest } from '../support/route-cases';
import { createScenario } from '../support/test-scenario';

const WRITE_CASES = ROUTE_CASES.filter(
  ({ route }) => route.method !== 'get' && !/^\/auth\/|\/preview$/.test(route.path),
);

test('concurrent writes of every kind on the same records neither deadlock nor exhaust the pool', async ({
  server,
}) => {
  const orders = fc.sample(fc.shuffledSubarray(WRITE_CASES, { minLength: WRITE_CASES.length }), {
    seed: 1,
    numRuns: 10,
  });
  for (const writeCases of orders) {
    const scenario = await createScenario(server);
    const responses = await Promise.all(
      writeCases.map(({ name, userName, buildRequest }) =>
        sendRouteRequest(scenario[userName], name, buildRequest(scenario)),
      ),
    );
    expect(
      responses.filter(({ status }) => status >= 500),
      server.logLines.at(-1),
    ).toEqual([]);
  }
});
