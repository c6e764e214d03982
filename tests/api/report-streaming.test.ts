import { once } from 'node:events';
import http from 'node:http';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createTestCompany } from '../support/test-company';
import { parseCsv } from '../support/test-reports';
import { startTestServer } from '../support/test-server';

/** At 3 KB a row, the export is larger than the socket buffers. */
const TASK_COUNT = 10_000;
const EXPORT_PATH = '/reports/tasks.csv?startDate=2026-01-13&endDate=2026-01-13';
const EXPORT_CONNECTIONS = `pg_stat_activity
  WHERE datname = current_database() AND pid <> pg_backend_pid() AND query LIKE '%"assigneeName"%'`;

let server;
let team;
let lastServerResponse;

beforeAll(async () => {
  const recordResponse = (_request, response, next) => {
    lastServerResponse = response;
    next();
  };
  server = await startTestServer({ middleware: [recordResponse] });
  team = await createTestCompany(server);
  await server.pool.query(
    `INSERT INTO tasks (
       id, company_id, number, title, address, lat, lng, window_start, window_end, priority, client_name,
       comments, check_in_radius_m, service_duration_minutes, status, decline_reason, created_by, created_at,
       updated_at, version)
     SELECT gen_random_uuid(), $1, number, 'Task', 'Site', 0, 0, '2026-01-13 14:00Z', '2026-01-13 15:00Z',
       'normal', '', '', 150, 30, 'declined', repeat('x', 3000), $2, now(), now(), 1
     FROM generate_series(1, $3::int) AS number`,
    [team.company.id, team.admin.id, TASK_COUNT],
  );
});
afterAll(() => server.close());

/** Resolves with the response, whose body is left unread. */
async function startExport() {
  const request = http.get(server.url + EXPORT_PATH, {
    headers: { Authorization: `Bearer ${team.dispatcher.token}` },
  });
  const [response] = await once(request, 'response');
  return response;
}

async function countExportConnections() {
  return (await server.pool.query(`SELECT FROM ${EXPORT_CONNECTIONS}`)).rowCount;
}

test('exports every task across batches', async () => {
  const { body } = await team.dispatcher.api.get(EXPORT_PATH);
  expect(parseCsv(body, { from: TASK_COUNT })).toMatchObject([{ Number: String(TASK_COUNT) }]);
});

test('releases the connection when the client disconnects', async () => {
  const response = await startExport();
  expect(await countExportConnections()).toBe(1);
  response.destroy();
  await expect.poll(countExportConnections).toBe(0);
});

test('releases the connection when the client stalls', async () => {
  const response = await startExport();
  expect(lastServerResponse.socket.timeout).toBe(30_000);
  lastServerResponse.socket.emit('timeout');
  await expect.poll(countExportConnections).toBe(0);
  response.destroy();
});

test('logs no error for a cancelled export', async () => {
  const previousLineCount = server.logLines.length;
  (await startExport()).destroy();
  await expect.poll(countExportConnections).toBe(0);
  expect(server.logLines.slice(previousLineCount)).toEqual([]);
});

test('aborts the download when the database connection is lost', async () => {
  const response = await startExport();
  await server.pool.query(`SELECT pg_terminate_backend(pid) FROM ${EXPORT_CONNECTIONS}`);
  await expect(once(response.resume(), 'end')).rejects.toThrow('aborted');
});
