import { errorResponseSchema } from '@waypost/domain/errors';
import fc from 'fast-check';
import { describe, expect } from 'vitest';
import { buildErrorResponse } from '../support/api-client';
import { test } from '../support/api-test';
import {
  listMembers,
  replaceMember,
  ROUTE_CASES,
  sendFrameForError,
  sendRouteRequest,
} from '../support/route-cases';
import { FRAME_EXAMPLES } from '../support/route-examples';
import { createScenario } from '../support/test-scenario';
import { connectTestSocket } from '../support/test-socket';
import { buildTaskRequest } from '../support/test-tasks';

const PROPERTY_OPTIONS = {
  seed: Number(process.env.FUZZ_SEED ?? 1),
  numRuns: Number(process.env.FUZZ_RUN_COUNT ?? 40),
  endOnFailure: true,
};

function buildNestedJson(depth: number) {
  return '['.repeat(depth) + ']'.repeat(depth);
}

/** Distinct characters, so that PostgreSQL cannot compress an index entry. */
function buildCharacterRun(firstCodePoint: number, length: number) {
  return String.fromCodePoint(...Array.from({ length }, (_, index) => firstCodePoint + index));
}

/** No member of any request takes these. In a URL, the other JSON types are just text. */
const INVALID_TEXTS = ['\0', 'before\0after', 'x'.repeat(5000)];
const INVALID_JSON_VALUES = [...INVALID_TEXTS, 'a\ud800', JSON.parse(buildNestedJson(1000))];

/** Some members take these, and others do not. */
const edgeValueArbitrary = fc.oneof(
  fc.constantFrom(undefined, null, true, '', ' ', [], {}, [null]),
  fc.constantFrom(0, -1, 0.5, 2 ** 31 - 1, 2 ** 31, 2 ** 63, 1e308, -1e308, 5e-324, 'NaN', '1e999'),
  fc.constantFrom('0000-01-01', '1970-01-01', '2031-02-30', '2999-12-31', '00:00', '24:00'),
  fc.constantFrom('0000-01-01T00:00:00Z', '1970-01-01T00:00:00Z', '2999-12-31T23:59:59-23:59'),
  fc.constantFrom("'; --", '%', '\\', '$1', '../a', 'a\r\nb', '__proto__', '\u0301', '\ufdfa'.repeat(200)),
  fc.constantFrom(buildCharacterRun(0x1f400, 100), buildCharacterRun(0x4e00, 500)),
  fc.string({ unit: 'binary' }),
  fc.array(fc.double()),
  fc.uuid(),
);

function listInputPaths({ file, ...input }) {
  return listMembers(input)
    .map(({ path }) => path)
    .filter((path) => path.join() !== 'query');
}

/** An accepted write raises versions, which would stop the following requests at the version check. */
async function refreshVersions({ pool }, { task, visit, series }) {
  for (const record of [task, visit, series]) {
    const { rows } = await pool.query(
      'SELECT version FROM tasks WHERE id = $1 UNION SELECT version FROM series WHERE id = $1',
      [record.id],
    );
    record.version = rows[0].version;
  }
}

describe.each(ROUTE_CASES.filter(({ route }) => route.params || route.query || route.body))(
  '$name',
  (routeCase) => {
    const { name, route, userName, buildRequest } = routeCase;

    test('returns 400 for an invalid value in any member', async ({ server }) => {
      const scenario = await createScenario(server);
      const request = buildRequest(scenario);
      for (const path of listInputPaths(request)) {
        for (const value of path[0] === 'body' ? INVALID_JSON_VALUES : INVALID_TEXTS) {
          const response = await sendRouteRequest(
            scenario[userName],
            name,
            replaceMember(request, path, value),
          );
          expect(response, path.join('.')).toMatchObject(buildErrorResponse(400, 'validation_failed'));
        }
      }
    });

    test('accepts an edge value, or refuses it with a documented 4xx', async ({ server }) => {
      const scenario = await createScenario(server);
      const pathArbitrary = fc.constantFrom(...listInputPaths(buildRequest(scenario)));
      const property = fc.asyncProperty(pathArbitrary, edgeValueArbitrary, async (path, value) => {
        const request = replaceMember(buildRequest(scenario), path, value);
        const { status, body } = await sendRouteRequest(scenario[userName], name, request);
        expect(status, server.logLines.at(-1)).toBeLessThan(500);
        if (status >= 400) expect(errorResponseSchema.parse(body)).toEqual(body);
        else if (route.body) await refreshVersions(server, scenario);
      });
      await fc.assert(property, PROPERTY_OPTIONS);
    });

    if (!route.body) return;

    test('returns 400 for a body that is not a JSON object', async ({ server, team }) => {
      for (const body of ['{"title":', 'null', '1e999', Buffer.from([0xff, 0]), buildNestedJson(30_000)]) {
        const response = await fetch(server.url + route.path.replace(':id', team.company.id), {
          method: route.method.toUpperCase(),
          headers: { Authorization: `Bearer ${team[userName].token}`, 'Content-Type': 'application/json' },
          body,
        });
        expect(await response.json()).toMatchObject({ error: { code: 'validation_failed' } });
      }
    });
  },
);

describe.each(Object.entries(FRAME_EXAMPLES))('%s frame', (_type, buildFrame) => {
  test('is refused with an invalid value in any member', async ({ server }) => {
    const scenario = await createScenario(server);
    const socket = await connectTestSocket(server.url, scenario.employee.token);
    for (const path of listInputPaths(buildFrame(scenario))) {
      for (const value of INVALID_JSON_VALUES) {
        const error = await sendFrameForError(socket, replaceMember(buildFrame(scenario), path, value));
        expect(error?.code, path.join('.')).toBe('validation_failed');
      }
    }
  });

  test('causes no internal error with an edge value', async ({ server }) => {
    const scenario = await createScenario(server);
    const pathArbitrary = fc.constantFrom(...listInputPaths(buildFrame(scenario)));
    const property = fc.asyncProperty(pathArbitrary, edgeValueArbitrary, async (path, value) => {
      const socket = await connectTestSocket(server.url, scenario.employee.token);
      const error = await sendFrameForError(socket, replaceMember(buildFrame(scenario), path, value));
      await socket.close();
      expect(error?.code).not.toBe('internal_error');
    });
    await fc.assert(property, PROPERTY_OPTIONS);
  });
});

test.for([
  ['emoji', buildCharacterRun(0x1f400, 500)],
  ['Chinese characters', buildCharacterRun(0x4e00, 500)],
])('stores an address of 500 %s, which grows when it is transliterated', async ([, address], { team }) => {
  const response = await team.dispatcher.api.post('/tasks', buildTaskRequest({ address }));
  expect(response.body).toMatchObject({ task: { address } });
});

test('returns 400 for a timestamp whose offset takes it out of the supported years', async ({ team }) => {
  const request = buildTaskRequest({ windowStart: '1970-01-01T00:00:00+14:00' });
  expect(await team.dispatcher.api.post('/tasks', request)).toMatchObject(
    buildErrorResponse(400, 'validation_failed'),
  );
});
