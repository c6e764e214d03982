import { expect } from 'vitest';
import { buildErrorResponse, requireSuccess } from '../support/api-client';
import { test } from '../support/api-test';
import { createTestCompany } from '../support/test-company';
import {
  buildImportCsv,
  buildNumberedRows,
  countCompanyTasks,
  fetchImportPreview,
  importFile,
  postImportBatch,
} from '../support/test-imports';
import { buildTypedSheet, buildWorkbook } from '../support/test-workbooks';

test('creates an assigned task for a row with an assignee', async ({ team }) => {
  await importFile(team.dispatcher, buildImportCsv([{ Assignee: 'Maya' }]));
  const { tasks } = await requireSuccess(team.dispatcher.api.get('/tasks'));
  expect(tasks).toMatchObject([
    { status: 'assigned', assigneeId: team.employee.id, createdBy: team.dispatcher.id },
  ]);
});

test('creates a draft for a row without an assignee', async ({ team }) => {
  await importFile(team.dispatcher, buildImportCsv([{}]));
  const { tasks } = await requireSuccess(team.dispatcher.api.get('/tasks'));
  expect(tasks).toMatchObject([{ status: 'draft', clientName: 'Café Müller' }]);
});

test.for(['WO-7', ''])(
  'creates nothing from a repeated file with reference "%s"',
  async (reference, { team }) => {
    const content = buildImportCsv([{ Reference: reference }]);
    const firstResult = await importFile(team.dispatcher, content);
    expect(await importFile(team.dispatcher, content)).toEqual({ ...firstResult, createdCount: 0 });
  },
);

test('creates nothing from the same rows saved as a workbook', async ({ team }) => {
  await importFile(team.dispatcher, buildImportCsv());
  const workbook = await buildWorkbook({ Tasks: buildTypedSheet() });
  expect(await importFile(team.dispatcher, workbook)).toMatchObject({ createdCount: 0 });
});

test('creates each task once when two dispatchers commit at the same time', async ({ server, team }) => {
  const { rows } = await fetchImportPreview(team.dispatcher, buildImportCsv(buildNumberedRows(100)));
  await Promise.all(
    [postImportBatch(team.dispatcher, rows), postImportBatch(team.admin, rows.toReversed())].map(
      requireSuccess,
    ),
  );
  expect(await countCompanyTasks(server, team.company)).toBe(100);
});

test('reports the existing rows after an interrupted import', async ({ team }) => {
  const content = buildImportCsv(buildNumberedRows(3));
  await postImportBatch(
    team.dispatcher,
    (await fetchImportPreview(team.dispatcher, content)).rows.slice(0, 2),
  );
  const { rows } = await fetchImportPreview(team.admin, content);
  expect(rows.map((row) => row.existingTaskNumber)).toEqual([1001, 1002, null]);
});

test('creates a task for each of two equal rows', async ({ team }) => {
  expect(await importFile(team.dispatcher, buildImportCsv([{}, {}]))).toMatchObject({ createdCount: 2 });
});

test('recognises a row by its reference after its address and time were corrected', async ({ team }) => {
  await importFile(team.dispatcher, buildImportCsv([{ Reference: 'WO-7' }]));
  const content = buildImportCsv([{ Reference: 'WO-7', Address: '1422 P Street NW', From: '10:00' }]);
  expect(await importFile(team.dispatcher, content)).toMatchObject({ createdCount: 0 });
});

test('recognises a numeric reference with a thousands separator', async ({ team }) => {
  await importFile(team.dispatcher, buildImportCsv([{ Reference: '1001' }]));
  expect(await importFile(team.dispatcher, buildImportCsv([{ Reference: '1,001' }]))).toMatchObject({
    createdCount: 0,
  });
});

test('creates a task for a known reference on another date', async ({ team }) => {
  await importFile(team.dispatcher, buildImportCsv([{ Reference: 'WO-7' }]));
  const content = buildImportCsv([{ Reference: 'WO-7', Date: '2031-04-01' }]);
  expect(await importFile(team.dispatcher, content)).toMatchObject({ createdCount: 1 });
});

test('creates one task for an importKey that a batch repeats', async ({ team }) => {
  const { rows } = await fetchImportPreview(team.dispatcher, buildImportCsv());
  expect((await postImportBatch(team.dispatcher, [...rows, ...rows])).body.createdCount).toBe(1);
});

test("ignores another company's import of the same file", async ({ server, team }) => {
  await importFile((await createTestCompany(server)).dispatcher, buildImportCsv());
  expect(await importFile(team.dispatcher, buildImportCsv())).toMatchObject({ createdCount: 1 });
});

test("stores nothing of a batch that names another company's employee", async ({ server, team }) => {
  const { rows } = await fetchImportPreview(team.dispatcher, buildImportCsv(buildNumberedRows(2)));
  rows[1].task.assigneeId = (await createTestCompany(server)).employee.id;
  expect(await postImportBatch(team.dispatcher, rows)).toMatchObject(buildErrorResponse(404, 'not_found'));
  expect(await countCompanyTasks(server, team.company)).toBe(0);
});
