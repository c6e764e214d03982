import { importPreviewSchema } from '@waypost/domain/task-import';
import { describe, expect } from 'vitest';
import { buildErrorResponse } from '../support/api-client';
import { test } from '../support/api-test';
import { createTestCompany, createTestUser } from '../support/test-company';
import {
  buildImportCsv,
  buildImportRecord,
  countCompanyTasks,
  fetchImportPreview,
  importFile,
  postImportFile,
  WITHOUT_COORDINATES,
} from '../support/test-imports';
import { TEST_SITE } from '../support/test-tasks';

function previewRows(team, cellOverrides, options = {}) {
  return fetchImportPreview(team.dispatcher, buildImportCsv(cellOverrides), options);
}

async function previewRow(team, cells, options = {}) {
  return (await previewRows(team, [cells], options)).rows[0];
}

test("reads every column, with times in the company's timezone", async ({ team }) => {
  const row = await previewRow(team, {
    Assignee: team.employee.email,
    Comments: 'Gate 4\nRing twice',
    Reference: 'WO-7',
  });
  expect(row).toMatchObject({
    rowNumber: 2,
    errors: [],
    assigneeName: 'Maya Okafor',
    existingTaskNumber: null,
  });
  expect(row.task).toEqual({
    title: 'Replace rooftop fan',
    address: '1420 P Street NW, Washington, DC',
    ...TEST_SITE,
    windowStart: '2031-03-25T13:00:00.000Z',
    windowEnd: '2031-03-25T18:30:00.000Z',
    priority: 'high',
    clientName: 'Café Müller',
    clientPhone: '2025550143',
    assigneeId: team.employee.id,
    comments: 'Gate 4\nRing twice',
    reference: 'WO-7',
  });
});

test('matches its response schema with valid and invalid rows', async ({ team }) => {
  const preview = await previewRows(team, [{}, { Title: '', Date: 'soon', ...WITHOUT_COORDINATES }]);
  expect(importPreviewSchema.parse(preview)).toEqual(preview);
});

test('stores no task', async ({ server, team }) => {
  await previewRow(team, {});
  expect(await countCompanyTasks(server, team.company)).toBe(0);
});

test('returns 403 for an employee', async ({ team }) => {
  expect(await postImportFile(team.employee, buildImportCsv())).toMatchObject(
    buildErrorResponse(403, 'role_forbidden'),
  );
});

test('numbers rows as a spreadsheet does', async ({ team }) => {
  const content = `Week 13\n\n,,\n${buildImportCsv([{ Comments: 'Two\nlines' }, {}])}`;
  expect((await fetchImportPreview(team.dispatcher, content)).rows).toMatchObject([
    { rowNumber: 5 },
    { rowNumber: 6 },
  ]);
});

describe('errors', () => {
  test.for([
    ['Title', ''],
    ['Title', '#REF!'],
    ['Client', '#N/A'],
    ['Date', ''],
    ['Date', '########'],
    ['Date', '31/02/2031'],
    ['Date', '2031-03-25 09:00-11:00'],
    ['From', 'morning'],
    ['From', '0.25'],
    ['From', '2031-03-26 09:00'],
    ['To', '25:00'],
    ['To', '08:00'],
    ['Priority', '1'],
    ['Phone', '2.02556E+09'],
    ['Phone', 'Inc'],
    ['Assignee', 'Nobody Known'],
    ['Assignee', 'Sam Rivera'],
    ['Latitude', '91'],
    ['Longitude', ''],
  ])('names the row, column %s and value "%s"', async ([column, value], { team }) => {
    const { errors } = await previewRow(team, { [column]: value });
    expect(errors).toEqual([
      { code: 'value_invalid', column, value, message: expect.stringContaining(`Row 2, ${column}: `) },
    ]);
    expect(errors[0].message).toContain(value);
  });

  test.for([
    ['a start that can be AM or PM', { From: '1:00', To: '3:00 PM' }],
    ['a range whose start can be AM or PM', { From: '1-3pm', To: '' }],
    ['a range that ends before it starts', { From: '9-5', To: '' }],
  ])('refuses %s', async ([, cells], { team }) => {
    expect((await previewRow(team, cells)).errors).toMatchObject([{ column: 'From', value: cells.From }]);
  });

  test('refuses a title above the length limit', async ({ team }) => {
    const { errors } = await previewRow(team, { Title: 'a'.repeat(201) });
    expect(errors).toMatchObject([{ message: expect.stringContaining('longer than 200') }]);
  });

  test('refuses a row that an unquoted delimiter has shifted', async ({ team }) => {
    const content = 'Title,Date,Lat,Lng,Client\nFix fan,2031-03-25,38.9,-77.0,Smith, Jones & Co\n';
    const { rows } = await fetchImportPreview(team.dispatcher, content);
    expect(rows[0].errors).toMatchObject([{ column: 'Column 6', value: 'Jones & Co' }]);
  });
});

describe('windows', () => {
  test.for([
    ['covers the day without times', { From: '', To: '' }, '2031-03-25T04:00', '2031-03-26T03:59'],
    ['ends at the next midnight', { To: '24:00' }, '2031-03-25T13:00', '2031-03-26T04:00'],
    [
      'ends on the date in To',
      { From: '22:00', To: '2031-03-26 02:00' },
      '2031-03-26T02:00',
      '2031-03-26T06:00',
    ],
  ])('%s', async ([, cells, expectedStart, expectedEnd], { team }) => {
    expect((await previewRow(team, cells)).task).toMatchObject({
      windowStart: `${expectedStart}:00.000Z`,
      windowEnd: `${expectedEnd}:00.000Z`,
    });
  });
});

describe('day and month order', () => {
  test('asks when no date proves the order', async ({ team }) => {
    expect(await previewRows(team, [{ Date: '04/05/2031' }])).toMatchObject({
      ambiguousDate: { text: '04/05/2031', dates: { day_first: '2031-05-04', month_first: '2031-04-05' } },
      rows: [{ task: { windowStart: null }, errors: [{ column: 'Date' }] }],
    });
  });

  test('asks when dates prove both orders', async ({ team }) => {
    const preview = await previewRows(team, [
      { Date: '25/05/2031' },
      { Date: '05/25/2031' },
      { Date: '04/05/2031' },
    ]);
    expect(preview.ambiguousDate).toMatchObject({ text: '04/05/2031' });
  });

  test('follows the order that another row proves', async ({ team }) => {
    const { rows } = await previewRows(team, [{ Date: '04/05/2031' }, { Date: '25/05/2031' }]);
    expect(rows[0].task.windowStart).toMatch(/^2031-05-04/);
  });

  test('follows dateOrder', async ({ team }) => {
    const { task } = await previewRow(team, { Date: '04/05/2031' }, { dateOrder: 'month_first' });
    expect(task.windowStart).toMatch(/^2031-04-05/);
  });
});

describe('assignees', () => {
  test.for(['maya okafor', 'Okafor, Maya', 'Maya'])('finds an employee by "%s"', async (name, { team }) => {
    expect((await previewRow(team, { Assignee: name })).task.assigneeId).toBe(team.employee.id);
  });

  test('refuses a name that two employees share', async ({ server, team }) => {
    await createTestUser(server, team.company, { displayName: 'Maya Lin' });
    expect((await previewRow(team, { Assignee: 'Maya' })).errors).toMatchObject([
      { message: expect.stringContaining('several') },
    ]);
  });

  test("does not find another company's employee", async ({ server, team }) => {
    const { employee } = await createTestCompany(server);
    expect((await previewRow(team, { Assignee: employee.email })).errors).toMatchObject([
      { column: 'Assignee' },
    ]);
  });
});

describe('columns', () => {
  const DATA_ROW = 'x;Fix fan;2031-03-25;38,9;-77,03\n';

  test.for([
    ['unknown headers', `Code;What;When;Y;X\n${DATA_ROW}`],
    ['no header', DATA_ROW],
  ])('maps a file with %s by the columns parameter', async ([, content], { team }) => {
    const { rows } = await fetchImportPreview(team.dispatcher, content, {
      columns: ',title,date,latitude,longitude',
    });
    expect(rows).toMatchObject([{ errors: [], task: { title: 'Fix fan', lat: 38.9, lng: -77.03 } }]);
  });

  test('returns 400 when columns names a field twice', async ({ team }) => {
    const response = await postImportFile(team.dispatcher, buildImportCsv(), { columns: 'title,title' });
    expect(response).toMatchObject(buildErrorResponse(400, 'validation_failed'));
  });

  test('reads "Job #" as the reference and not as the title', async ({ team }) => {
    const content = 'Job #,Description,Address,Date\n1001,Fix fan,1420 P St NW,2031-03-25\n';
    const { rows } = await fetchImportPreview(team.dispatcher, content);
    expect(rows[0].task).toMatchObject({ reference: '1001', title: 'Fix fan' });
  });

  test('joins an address that is spread over columns', async ({ team }) => {
    const content =
      'Job,Date,ZIP,City,State,Street,House no\nFix fan,2031-03-25,20005,Washington,DC,P St NW,1420\n';
    const { rows } = await fetchImportPreview(team.dispatcher, content);
    expect(rows[0].task.address).toBe('1420 P St NW, Washington, DC 20005');
  });
});

describe('geocoding', () => {
  const saveTestAddress = (team) => importFile(team.dispatcher, buildImportCsv([{ Title: 'Earlier visit' }]));

  test('takes the point of a high-confidence match', async ({ team }) => {
    await saveTestAddress(team);
    expect(await previewRow(team, WITHOUT_COORDINATES)).toMatchObject({ task: TEST_SITE, errors: [] });
  });

  test('prefers the coordinates of the row', async ({ team }) => {
    await saveTestAddress(team);
    expect((await previewRow(team, { Latitude: 39, Longitude: -77 })).task).toMatchObject({
      lat: 39,
      lng: -77,
    });
  });

  test.for([
    ['an uncertain', '1420 P Street'],
    ['an unknown', 'Behind the old mill'],
  ])('requires a pin for %s address', async ([, address], { team }) => {
    await saveTestAddress(team);
    expect(await previewRow(team, { Address: address, ...WITHOUT_COORDINATES })).toMatchObject({
      task: { lat: null, lng: null },
      errors: [{ code: 'pin_required', column: 'Address', value: address }],
    });
  });

  test('geocodes a batch of addresses in request order', async ({ team }) => {
    await saveTestAddress(team);
    const addresses = ['Behind the old mill', buildImportRecord().Address];
    const { body } = await team.dispatcher.api.post('/task-imports/locations', { addresses });
    expect(body.locations).toMatchObject([null, { ...TEST_SITE, isHighConfidence: true }]);
  });
});
