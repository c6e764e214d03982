import { requireSuccess } from './api-client';
import { createTestCompany, createUniqueEmail } from './test-company';
import { createPlannableTask } from './test-day-plans';
import { createTestTemplate, putFormResponse } from './test-forms';
import { reserveTestMedia, uploadTestPhoto } from './test-media';
import { createTestSeries, fetchVisits } from './test-series';
import type { TestServer } from './test-server';
import { createTestSite } from './test-sites';
import { sendTestMessages } from './test-socket';
import { createTestTask, postCheckIn, postComment } from './test-tasks';
import { reportPosition } from './test-tracking';

const UUID_PATTERN = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

/** A company with a record of each kind. Its texts hold its id, so that a leak shows in a CSV too. */
export async function createScenario(server: TestServer) {
  const team = await createTestCompany(server);
  const { company, admin, employee } = team;
  const text = `Text of ${company.id}`;

  const [template, site, photo, unattachedPhoto, reservation, { user: invitedUser }] = await Promise.all([
    createTestTemplate(admin),
    createTestSite(admin, { address: `12 Harbor Lane, ${text}` }),
    uploadTestPhoto(employee),
    uploadTestPhoto(employee),
    reserveTestMedia(employee, { kind: 'file' }),
    requireSuccess(
      admin.api.post('/users', { email: createUniqueEmail(), displayName: text, role: 'employee' }),
    ),
    sendTestMessages(server.url, employee, employee.id, [text]),
    reportPosition(employee, { at: server.clock.getNow().toISOString() }),
  ]);
  const [task, acceptedTask, visitedTask, series] = await Promise.all([
    createPlannableTask(team, { status: 'assigned', title: text, templateId: template.id }),
    createTestTask(team, { status: 'accepted' }),
    createTestTask(team, { status: 'accepted' }),
    createTestSeries(team, { siteId: site.id }),
  ]);
  const [{ checkIn }, [visit]] = await Promise.all([
    requireSuccess(postCheckIn(employee, visitedTask, { distanceM: 400 })),
    fetchVisits(team, series),
    requireSuccess(postComment(employee, task, { text, mediaIds: [photo.id] })),
    requireSuccess(putFormResponse(employee, task, { notes: text })),
  ]);

  const media = { photo, unattachedPhoto, reservation };
  return { ...team, ...media, invitedUser, template, site, task, acceptedTask, checkIn, series, visit };
}

/** The company's rows as text, from every table that has a company_id. */
export async function dumpCompanyRows({ pool }: TestServer, company) {
  const { rows: tables } = await pool.query(
    `SELECT relname FROM pg_attribute JOIN pg_class ON pg_class.oid = attrelid
     WHERE attname = 'company_id' AND relkind = 'r'`,
  );
  const selects = tables.map(
    ({ relname }) => `SELECT record::text FROM ${relname} AS record WHERE company_id = $1`,
  );
  const { rows } = await pool.query(`${selects.join(' UNION ALL ')} ORDER BY 1`, [company.id]);
  return rows.map(({ record }) => record);
}

/** Every UUID in a buffer or a JSON value. */
export function extractIds(value: unknown): string[] {
  const text = Buffer.isBuffer(value) ? value.toString() : JSON.stringify(value);
  return [...new Set(text.match(UUID_PATTERN))];
}
