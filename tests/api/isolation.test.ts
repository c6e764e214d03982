import { clientFrameSchema } from '@waypost/domain/socket-frames';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { buildErrorResponse } from '../support/api-client';
import {
  listMembers,
  replaceMember,
  ROUTE_CASES,
  ROUTES_BY_NAME,
  sendFrameForError,
  sendRouteRequest,
} from '../support/route-cases';
import { FRAME_EXAMPLES } from '../support/route-examples';
import { createTestCompany } from '../support/test-company';
import { createScenario, dumpCompanyRows, extractIds } from '../support/test-scenario';
import { startTestServer } from '../support/test-server';
import { connectTestSocket, openTestSocket, sendTestMessages } from '../support/test-socket';
import { createTestTask } from '../support/test-tasks';
import { reportPosition } from '../support/test-tracking';

const FORBIDDEN_USER_NAMES = {
  employee: ['dispatcher'],
  dispatcher: ['employee'],
  admin: ['employee', 'dispatcher'],
};
const NOT_FOUND_RESPONSE = buildErrorResponse(404, 'not_found');

let server;
/** The company whose records the other actors ask for. No test may change it. */
let owner;
let ownerRows;
let ownerIds;
let deactivatedTeam;
let lapsedTeam;

function deactivateUsers({ company }) {
  return server.pool.query('UPDATE users SET active = false WHERE company_id = $1', [company.id]);
}

function endSubscription({ company }) {
  return server.pool.query('UPDATE companies SET subscription_active = false WHERE id = $1', [company.id]);
}

function listOwnerIds(value) {
  return extractIds(value).filter((id) => ownerIds.includes(id));
}

/** An id in the query is a filter, which gives an empty list instead of 404. */
function referencesOwnerRecord({ id, body }) {
  return listOwnerIds({ id, body }).length > 0;
}

/** The ids in the response that are neither in the request nor in `visibleRecords`. */
function listLeakedIds(request, response, visibleRecords) {
  const visibleIds = extractIds([request, visibleRecords]);
  return extractIds(response.body).filter((id) => !visibleIds.includes(id));
}

beforeAll(async () => {
  server = await startTestServer();
  // A stopped clock keeps last_seen_at, and so ownerRows, from changing.
  server.clock.setTime(new Date());
  [owner, deactivatedTeam, lapsedTeam] = await Promise.all([
    createScenario(server),
    createScenario(server),
    createScenario(server),
  ]);
  await deactivateUsers(deactivatedTeam);
  await endSubscription(lapsedTeam);
  ownerRows = await dumpCompanyRows(server, owner.company);
  ownerIds = extractIds(ownerRows);
});

afterAll(() => server.close());

test('the table has every route', () => {
  expect(ROUTE_CASES.map(({ name }) => name).sort()).toEqual([...ROUTES_BY_NAME.keys()].sort());
});

test('the table has every socket frame', () => {
  const frameTypes = clientFrameSchema.options.map((option) => option.shape.type.value);
  expect(['auth', ...Object.keys(FRAME_EXAMPLES)].sort()).toEqual(frameTypes.sort());
});

describe.each(ROUTE_CASES.filter(({ access }) => access !== 'public'))('$name', (routeCase) => {
  const { name, route, access, userName, buildRequest } = routeCase;
  const successResponse = { status: route.response || route.responseContentType ? 200 : 204 };
  const sendExample = (user, scenario) => sendRouteRequest(user, name, buildRequest(scenario));
  let otherCompany;
  const dumpOwnRows = () => dumpCompanyRows(server, otherCompany.company);

  beforeAll(async () => {
    otherCompany = await createScenario(server);
  });

  test('serves the allowed user, in the documented shape', async () => {
    const scenario = await createScenario(server);
    const response = await sendExample(scenario[userName], scenario);
    expect(response).toMatchObject(successResponse);
    expect(route.response?.parse(response.body) ?? response.body).toEqual(response.body);
  });

  test('refuses a request without a token', async () => {
    expect(await sendExample(server, owner)).toMatchObject(buildErrorResponse(401, 'session_invalid'));
  });

  // Sign-out is open to every session, and takes no id.
  if (access === 'session') return;

  test('refuses a deactivated user', async () => {
    const response = await sendExample(deactivatedTeam[userName], deactivatedTeam);
    expect(response).toMatchObject(buildErrorResponse(401, 'user_deactivated'));
  });

  test('refuses a lapsed company', async () => {
    const response = await sendExample(lapsedTeam[userName], lapsedTeam);
    expect(response).toMatchObject(buildErrorResponse(403, 'subscription_inactive'));
  });

  test.for(FORBIDDEN_USER_NAMES[access] ?? [])('refuses the %s', async (forbiddenName) => {
    expect(await sendExample(owner[forbiddenName], owner)).toMatchObject(
      buildErrorResponse(403, 'role_forbidden'),
    );
  });

  if (userName === 'employee') {
    test("hides an employee's records from another employee", async () => {
      const { company, otherEmployee } = owner;
      const request = buildRequest(owner);
      const response = await sendRouteRequest(otherEmployee, name, request);
      expect(response).toMatchObject(referencesOwnerRecord(request) ? NOT_FOUND_RESPONSE : successResponse);
      expect(listLeakedIds(request, response, [company.id, otherEmployee.id])).toEqual([]);
    });
  }

  test("neither follows nor stores a foreign id among another company's own", async () => {
    for (const { path, value } of listMembers(buildRequest(owner))) {
      if (!ownerIds.includes(value)) continue;
      const request = replaceMember(buildRequest(otherCompany), path, value);
      const response = await sendRouteRequest(otherCompany[userName], name, request);
      expect(response.status, path.join('.')).toBeOneOf([200, 404]);
      expect(listLeakedIds(request, response, await dumpOwnRows()), path.join('.')).toEqual([]);
    }
    expect(listOwnerIds(await dumpOwnRows())).toEqual([]);
  });

  test("hides a company's records from another company", async () => {
    const request = buildRequest(owner);
    const response = await sendRouteRequest(otherCompany[userName], name, request);
    expect(response).toMatchObject(referencesOwnerRecord(request) ? NOT_FOUND_RESPONSE : successResponse);
    expect(listLeakedIds(request, response, await dumpOwnRows())).toEqual([]);
  });

  test("has let none of these actors change the company's rows", async () => {
    expect(await dumpCompanyRows(server, owner.company)).toEqual(ownerRows);
  });
});

describe('auth frame', () => {
  test.for([
    ['an unknown token', () => 'unknown', { code: 4401, reason: 'session_invalid' }],
    ['a deactivated user', () => deactivatedTeam.employee.token, { code: 4401, reason: 'user_deactivated' }],
    ['a lapsed company', () => lapsedTeam.employee.token, { code: 4403, reason: 'subscription_inactive' }],
  ])('closes the socket of %s', async ([, getToken, expectedClose]) => {
    const socket = await openTestSocket(server.url);
    socket.sendFrame({ type: 'auth', token: getToken() });
    expect(await socket.closed).toEqual(expectedClose);
  });
});

describe.each(Object.entries(FRAME_EXAMPLES))('%s frame', (_type, buildFrame) => {
  test('is accepted from the allowed user', async () => {
    const scenario = await createScenario(server);
    const socket = await connectTestSocket(server.url, scenario.employee.token);
    expect(await sendFrameForError(socket, buildFrame(scenario))).toBeUndefined();
  });

  test('closes a socket without a token', async () => {
    const socket = await openTestSocket(server.url);
    socket.sendFrame(buildFrame(owner));
    expect(await socket.closed).toEqual({ code: 4401, reason: 'session_invalid' });
  });

  test.for([
    ['user_deactivated', deactivateUsers],
    ['subscription_inactive', endSubscription],
  ])('closes an open socket with %s', async ([reason, endAccess]) => {
    const team = await createTestCompany(server);
    const socket = await connectTestSocket(server.url, team.employee.token);
    await endAccess(team);
    socket.sendFrame(buildFrame(owner));
    expect(await socket.closed).toMatchObject({ reason });
  });
});

describe.each(['message', 'read'])("%s frame for an employee's thread", (type) => {
  test.for([
    ['another employee', async () => owner.otherEmployee],
    ["another company's employee", async () => (await createTestCompany(server)).employee],
    ["another company's admin", async () => (await createTestCompany(server)).admin],
  ])('is refused from %s', async ([, getUser]) => {
    const socket = await connectTestSocket(server.url, (await getUser()).token);
    const frame = { ...FRAME_EXAMPLES[type](owner), mediaId: undefined };
    expect(await sendFrameForError(socket, frame)).toMatchObject({ code: 'not_found' });
  });
});

test("a message cannot attach another user's photo", async () => {
  const socket = await connectTestSocket(server.url, owner.otherEmployee.token);
  const response = await socket.sendMessage({ mediaId: owner.unattachedPhoto.id });
  expect(response.error.code).toBe('not_found');
});

test('frames about an employee reach neither another company nor another employee', async () => {
  const team = await createTestCompany(server);
  const [dispatcherSocket, ...otherSockets] = await Promise.all(
    [team.dispatcher, team.otherEmployee, owner.admin].map(({ token }) =>
      connectTestSocket(server.url, token),
    ),
  );
  await createTestTask(team);
  await reportPosition(team.employee, { at: server.clock.getNow().toISOString() });
  await sendTestMessages(server.url, team.employee, team.employee.id, ['On my way']);
  dispatcherSocket.sendFrame(FRAME_EXAMPLES.read(team));
  for (const type of ['task_changed', 'user_changed', 'positions', 'message', 'read']) {
    await dispatcherSocket.waitForFrame(type);
  }

  for (const socket of otherSockets) {
    socket.sendFrame({ type: 'ping' });
    await socket.waitForFrame('pong');
    expect(socket.frames).toEqual([]);
  }
});
