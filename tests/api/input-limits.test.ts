import { randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import { addDays } from '@waypost/domain/time';
import pg from 'pg';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { buildErrorResponse } from '../support/api-client';
import { createDeployment, createProductionTeam } from '../support/production-server';
import { createUniqueEmail } from '../support/test-company';
import { createPlannableTask, insertTaskCopies, postPlanPreview } from '../support/test-day-plans';
import { createTestTaskWithForm, postTemplate, putFormResponse } from '../support/test-forms';
import { buildImportCsv, buildNumberedRows, postImportFile } from '../support/test-imports';
import { createTestJpeg, putMediaContent, reserveTestMedia } from '../support/test-media';
import { connectTestSocket } from '../support/test-socket';
import { buildTaskRequest, postComment } from '../support/test-tasks';
import { buildFix, postFixes } from '../support/test-tracking';

const MEGABYTE = 1024 * 1024;
const HEAP_LIMIT_MB = 256;

let deployment;
let server;
let team;
let task;

beforeAll(async () => {
  deployment = await createDeployment();
  server = await deployment.startServer({ NODE_OPTIONS: `--max-old-space-size=${HEAP_LIMIT_MB}` });
  team = await createProductionTeam(deployment, server);
  ({ task } = await createTestTaskWithForm(team));
});

afterAll(() => deployment.close());

function buildText(length: number) {
  return 'x'.repeat(length);
}

function buildList(length: number, buildItem) {
  return Array.from({ length }, (_, index) => buildItem(index));
}

function postTask(fields) {
  return team.dispatcher.api.post('/tasks', buildTaskRequest(fields));
}

function postFields(fieldCount: number, field) {
  const fields = buildList(fieldCount, (index) => ({
    key: `field${index}`,
    label: 'Label',
    type: 'text',
    ...field,
  }));
  return postTemplate(team.admin, { fields });
}

async function uploadContent(kind: string, content) {
  return putMediaContent(team.employee, await reserveTestMedia(team.employee, { kind }), content);
}

describe.each([
  ['title length', 200, 400, (size) => postTask({ title: buildText(size) })],
  [
    'name length',
    200,
    400,
    (size) =>
      team.admin.api.post('/users', {
        email: createUniqueEmail(),
        displayName: buildText(size),
        role: 'employee',
      }),
  ],
  ['label length', 200, 400, (size) => postFields(1, { label: buildText(size) })],
  ['address length', 500, 400, (size) => postTask({ address: buildText(size) })],
  ['comment length', 4000, 400, (size) => postComment(team.employee, task, { text: buildText(size) })],
  [
    'text field length',
    4000,
    400,
    (size) => putFormResponse(team.employee, task, { notes: buildText(size) }),
  ],
  ['check-in radius', 5000, 400, (size) => postTask({ checkInRadiusM: size })],
  ['field count', 100, 400, (size) => postFields(size, { type: 'select', options: buildList(200, String) })],
  ['option count', 200, 400, (size) => postFields(1, { type: 'select', options: buildList(size, String) })],
  ['maxItems', 30, 400, (size) => postFields(1, { type: 'image', maxItems: size })],
  ['fix count', 50, 400, (size) => postFixes(team.employee, Array(size).fill(buildFix()))],
  ['file size', 20 * MEGABYTE, 413, (size) => uploadContent('file', Buffer.alloc(size))],
  [
    'JSON body size',
    MEGABYTE,
    413,
    (size) =>
      postTask({ padding: buildText(size - JSON.stringify(buildTaskRequest({ padding: '' })).length) }),
  ],
  [
    'import row count',
    5000,
    413,
    (size) => postImportFile(team.dispatcher, buildImportCsv(buildNumberedRows(size))),
  ],
  [
    'report day count',
    366,
    400,
    (size) =>
      team.dispatcher.api.get(
        `/reports/summary?startDate=2030-01-01&endDate=${addDays('2030-01-01', size - 1)}`,
      ),
  ],
])('%s', (_name, limit, refusalStatus, sendRequest) => {
  test(`is accepted at ${limit}`, async () => {
    expect((await sendRequest(limit)).status).toBe(200);
  });

  test(`gets ${refusalStatus} at ${limit + 1}`, async () => {
    expect((await sendRequest(limit + 1)).status).toBe(refusalStatus);
  });
});

/** A small file whose header declares 60,000 × 60,000 pixels, which is 10 GB when decoded. */
async function createOversizedJpeg() {
  const jpeg = await createTestJpeg({ width: 64, height: 64 });
  const frameHeaderOffset = jpeg.indexOf(Buffer.from([0xff, 0xc0]));
  jpeg.writeUInt16BE(60_000, frameHeaderOffset + 5);
  jpeg.writeUInt16BE(60_000, frameHeaderOffset + 7);
  return jpeg;
}

async function previewPlanOfSize(taskCount: number) {
  const database = new pg.Pool({ connectionString: deployment.variables.DATABASE_URL });
  await insertTaskCopies(database, await createPlannableTask(team), Array(taskCount - 1).fill({}));
  await database.end();
  return postPlanPreview(team);
}

function applyPlanOfEmptyStops() {
  const routes = Array(300).fill({ userId: team.employee.id, stops: Array(1000).fill({}) });
  return team.dispatcher.api.post('/day-plans', { clientId: randomUUID(), routes });
}

function cancelTasks(taskCount: number) {
  const tasks = buildList(taskCount, () => ({ id: randomUUID(), version: 1 }));
  return team.dispatcher.api.post('/bulk-actions/cancel', { clientId: randomUUID(), tasks });
}

test.for([
  ['a check-in radius of 24 m', () => postTask({ checkInRadiusM: 24 }), 400, 'between 25 and 5000'],
  ['a bulk action on 1,001 tasks', () => cancelTasks(1001), 400, 'at most 1000'],
  ['a day plan of 1,001 tasks', () => previewPlanOfSize(1001), 400, 'at most 1000'],
  [
    'an import over 5 MB',
    () => postImportFile(team.dispatcher, buildText(5 * MEGABYTE + 1)),
    413,
    'at most 5242880',
  ],
  ['a text file named .jpg', () => uploadContent('photo', 'Not a photo'), 400, 'JPEG, PNG or WebP'],
  [
    'a photo with enormous dimensions',
    async () => uploadContent('photo', await createOversizedJpeg()),
    400,
    '60000 × 60000',
  ],
  ['1 MB of invalid array items', applyPlanOfEmptyStops, 400, 'at most 25000 values'],
])('refuses %s, and names the limit', async ([, sendRequest, status, expectedText]) => {
  expect(await sendRequest()).toMatchObject({
    status,
    body: { error: { message: expect.stringContaining(expectedText) } },
  });
});

test('refuses a compressed body that would inflate beyond the heap', async () => {
  const response = await fetch(`${server.url}/auth/code`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', 'Content-Encoding': 'gzip' },
    body: Buffer.concat(Array(2 * HEAP_LIMIT_MB).fill(gzipSync(Buffer.alloc(MEGABYTE, ' ')))),
  });
  expect({ status: response.status, body: await response.json() }).toMatchObject(
    buildErrorResponse(413, 'payload_too_large'),
  );
});

test.for([
  [4000, 'ack'],
  [4001, 'error'],
])('answers a message of %i characters with an %s frame', async ([length, type]) => {
  const socket = await connectTestSocket(server.url, team.employee.token);
  expect(await socket.sendMessage({ text: buildText(length) })).toMatchObject({ type });
});

test('closes a socket whose frame is over 64 KB', async () => {
  const socket = await connectTestSocket(server.url, team.employee.token);
  socket.webSocket.send(buildText(64 * 1024 + 1));
  expect(await socket.closed).toMatchObject({ code: 1009 });
});
