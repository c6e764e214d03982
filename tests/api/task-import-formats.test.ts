import { MAX_IMPORT_ROW_COUNT, MAX_IMPORT_SIZE_BYTES } from '@waypost/domain/limits';
import iconv from 'iconv-lite';
import { describe, expect } from 'vitest';
import { buildErrorResponse } from '../support/api-client';
import { test } from '../support/api-test';
import {
  buildImportCsv,
  buildNumberedRows,
  fetchImportPreview,
  postImportFile,
} from '../support/test-imports';
import { buildTypedSheet, buildWorkbook, replaceWorkbookXml } from '../support/test-workbooks';

const CLEAN_CSV = buildImportCsv();
const SEMICOLON_CSV = buildImportCsv([{ Latitude: '38,9096', Longitude: '-77,0329' }], { delimiter: ';' });

async function readTasks(team, content, options = {}) {
  const { rows } = await fetchImportPreview(team.dispatcher, content, options);
  return rows.map(({ task, errors, importKey }) => ({ ...task, errors, importKey }));
}

async function buildWorkbookWithSheetXml(xml, replacedPattern = /.*/s) {
  const workbook = await buildWorkbook({ Tasks: buildTypedSheet() });
  return replaceWorkbookXml(workbook, 'xl/worksheets/sheet1.xml', replacedPattern, xml);
}

function encodeClientRows(clientNames, encoding) {
  return iconv.encode(buildImportCsv(clientNames.map((name) => ({ Client: name }))), encoding);
}

describe('gives the same task and key as a clean file', () => {
  test.for([
    ['semicolons and decimal commas', SEMICOLON_CSV],
    ['tabs', buildImportCsv([{}], { delimiter: '\t' })],
    ['tabs and quoted cells', buildImportCsv([{}], { delimiter: '\t', quoted: true })],
    ['a sep= line', `sep=;\r\n${SEMICOLON_CSV}`],
    ['a byte order mark', `\ufeff${CLEAN_CSV}`],
    ['Windows-1252', iconv.encode(CLEAN_CSV, 'windows-1252')],
    ['UTF-16 without a byte order mark', iconv.encode(CLEAN_CSV, 'utf-16le')],
    ['UTF-16', iconv.encode(CLEAN_CSV, 'utf-16')],
    ['title rows', `Jobs, week 13, north\nDate;25.03.2031\n\n${SEMICOLON_CSV}`],
    ['empty rows', `${CLEAN_CSV.replace('\n', '\n\n,,,\n')},,,\n`],
    ['a repeated header', CLEAN_CSV + CLEAN_CSV.split('\n')[0]],
    [
      'header synonyms',
      CLEAN_CSV.replace('Title,Address,Date,From,To', ' JOB_NAME *,Адрес,Visit date (ISO),Start time,Until'),
    ],
    ['headers that differ only in their notes', CLEAN_CSV.replace('From,To', 'Time (from),Time (to)')],
    ['an abbreviated "number" in a header', CLEAN_CSV.replace('Phone', 'Tel. no.')],
    [
      'one column for the window',
      CLEAN_CSV.replace('From,To', 'Time window').replace('09:00,14:30', '9am – 2:30pm'),
    ],
  ])('with %s', async ([, content], { team }) => {
    expect(await readTasks(team, content)).toEqual(await readTasks(team, CLEAN_CSV));
  });

  test.for([
    ...[
      '25/03/2031',
      '3/25/31',
      '25.3.2031',
      '20310325',
      '25-Mar-31',
      'Tuesday, March 25th, 2031',
      '25 марта 2031 г.',
      '25. März 2031',
      '47932',
      '47932.00',
      'Mar-25-31',
      '25MAR2031',
      '25/03/2031 (Tue)',
      '="2031-03-25"',
      '2031-03-25T00:00:00.000Z',
    ].map((text) => ({ Date: text })),
    ...[
      '2:30 PM',
      '02:30:00 p.m.',
      '14.30',
      '14h30',
      '14 h 30',
      '1430',
      '14:30 Uhr',
      '0.604166667',
      '2031-03-25T18:30:00Z',
    ].map((text) => ({ To: text })),
    { From: '9' },
    { From: '9-2:30 PM', To: '' },
    { Latitude: '3.89096E+01', Longitude: '-7,70329E+01' },
    { Date: '', From: '3/25/2031 9:00 AM' },
    { Date: '2031-03-25 09:00', From: '' },
    { Phone: '2025550143.0' },
    { Phone: '="2025550143"' },
    { Latitude: '38.9096° N', Longitude: '77.0329° W' },
    { Title: ' Replace\u00a0rooftop  fan ', Client: 'Café Müller'.normalize('NFD') },
    { Priority: 'HIGH', Assignee: '-', Reference: 'N/A' },
  ])('with the cells %j', async (cells, { team }) => {
    expect(await readTasks(team, buildImportCsv([cells]))).toEqual(await readTasks(team, CLEAN_CSV));
  });

  test('with the date, time and number cells of a workbook', async ({ team }) => {
    const workbook = await buildWorkbook({ Tasks: buildTypedSheet() });
    expect(await readTasks(team, workbook)).toEqual(await readTasks(team, CLEAN_CSV));
  });

  test.for(['1', 'true'])('with a workbook marked date1904="%s"', async (flag, { team }) => {
    const daysSince1904 = { value: 46470, type: Number, format: 'dd/mm/yyyy' };
    const workbook = replaceWorkbookXml(
      await buildWorkbook({ Tasks: buildTypedSheet({ Date: daysSince1904 }) }),
      'xl/workbook.xml',
      /<workbookPr/,
      `$& date1904="${flag}"`,
    );
    expect(await readTasks(team, workbook)).toEqual(await readTasks(team, CLEAN_CSV));
  });
});

describe('encodings', () => {
  test('detects UTF-8 from one accent at the end of a long English file', async ({ team }) => {
    const englishRow = { Client: '', Comments: 'Ask for the key at the front desk. '.repeat(100) };
    const content = buildImportCsv([...Array(100).fill(englishRow), { Client: 'José' }]);
    expect((await readTasks(team, content)).at(-1).clientName).toBe('José');
  });

  test.for([
    ['windows-1252', 'Vérifier la chaudière – l’entrée de la cour'],
    ['windows-1251', 'Проверить котёл и заменить фильтр на кухне'],
    ['windows-1254', 'Kazan bakımı ve filtrelerin değişimi için arayın'],
  ])('detects %s', async ([encoding, title], { team }) => {
    const content = iconv.encode(buildImportCsv(Array(3).fill({ Title: title, Client: '' })), encoding);
    const { encodingSamples, rows } = await fetchImportPreview(team.dispatcher, content);
    expect([encodingSamples[0].encoding, rows[0].task.title]).toEqual([encoding, title]);
  });

  test.for([
    ['windows-1252', ['Muñoz & Hijos', 'Señora Ibáñez']],
    ['windows-1251', ['Иван Петров', 'Анна Смирнова', 'Кафе Уют', 'Сергей Волков', 'Магазин Ромашка']],
    ['windows-1254', ['Ayşe Yılmaz', 'Çağrı Öztürk', 'Doğan Market', 'Işık Eczanesi', 'Şahin Yıldız']],
  ])('detects %s from the last rows of a long English file', async ([encoding, names], { team }) => {
    const clientNames = [...Array(300).fill('John Smith'), ...names];
    const content = encodeClientRows(clientNames, encoding);
    expect((await readTasks(team, content)).map((task) => task.clientName)).toEqual(clientNames);
  });

  test.for([
    ['windows-1250', 'Wałęsa'],
    ['windows-1251', 'Иван'],
    ['windows-1253', 'Νίκος'],
    ['windows-1254', 'Yılmaz'],
    ['windows-1255', 'אברהם'],
    ['windows-1256', 'محمد'],
    ['windows-1257', 'Bērziņš'],
  ])('offers %s for one name in an English file', async ([encoding, name], { team }) => {
    const content = encodeClientRows(['John Smith', name], encoding);
    const { encodingSamples } = await fetchImportPreview(team.dispatcher, content);
    expect(encodingSamples).toContainEqual({ encoding, text: name });
  });

  test('samples the word on which the encodings differ', async ({ team }) => {
    const content = encodeClientRows(['Café', 'Yılmaz'], 'windows-1254');
    const { encodingSamples } = await fetchImportPreview(team.dispatcher, content);
    expect(encodingSamples).toContainEqual({ encoding: 'windows-1252', text: 'Yýlmaz' });
  });

  test('offers only one of the encodings that give the same text', async ({ team }) => {
    const content = encodeClientRows(['Müller'], 'windows-1252');
    const { encodingSamples } = await fetchImportPreview(team.dispatcher, content);
    expect(encodingSamples.filter(({ text }) => text === 'Müller')).toHaveLength(1);
  });

  test('returns rows without errors while the encoding is ambiguous', async ({ team }) => {
    expect(await readTasks(team, encodeClientRows(['Wałęsa'], 'windows-1250'))).toMatchObject([
      { errors: [] },
    ]);
  });

  test.for([
    ['ascii', 'John Smith'],
    ['utf-8', 'Wałęsa'],
    ['utf-16', 'Wałęsa'],
    ['windows-1252', 'O’Brien'],
  ])('returns no samples for unambiguous %s text', async ([encoding, name], { team }) => {
    const { encodingSamples } = await fetchImportPreview(team.dispatcher, encodeClientRows([name], encoding));
    expect(encodingSamples).toBeNull();
  });

  test('reads the file in the encoding that the request names', async ({ team }) => {
    const content = iconv.encode(buildImportCsv([{ Client: 'Łódź' }]), 'windows-1250');
    expect(await fetchImportPreview(team.dispatcher, content, { encoding: 'windows-1250' })).toMatchObject({
      encodingSamples: null,
      rows: [{ task: { clientName: 'Łódź' } }],
    });
  });
});

describe('sheets', () => {
  test('reads the sheet that has task columns', async ({ team }) => {
    const workbook = await buildWorkbook({ Notes: [['Call the office first']], Monday: buildTypedSheet() });
    expect(await fetchImportPreview(team.dispatcher, workbook)).toMatchObject({
      sheetName: 'Monday',
      sheetNames: ['Notes', 'Monday'],
    });
  });

  test.for(['hidden', 'veryHidden'])('skips a sheet whose state is %s', async (state, { team }) => {
    const workbook = replaceWorkbookXml(
      await buildWorkbook({ Archive: buildTypedSheet(), Monday: buildTypedSheet() }),
      'xl/workbook.xml',
      /name="Archive"/,
      `$& state="${state}"`,
    );
    expect(await fetchImportPreview(team.dispatcher, workbook)).toMatchObject({
      sheetName: 'Monday',
      sheetNames: ['Monday'],
    });
  });

  test.for(['#N/A', '#REF!'])('reports a formula that failed with %s', async (value, { team }) => {
    const cellXml = `<c r="G2" t="e"><f>VLOOKUP(A2,Y:Z,2,0)</f><v>${value}</v></c>`;
    const workbook = await buildWorkbookWithSheetXml(cellXml, /<c r="G2".*?<\/c>/);
    expect(await readTasks(team, workbook)).toMatchObject([{ errors: [{ column: 'Client', value }] }]);
  });

  test('reads a small workbook that spans billions of cells', async ({ team }) => {
    const lastRowXml = '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>';
    const workbook = await buildWorkbookWithSheetXml(`${lastRowXml}</sheetData>`, /<\/sheetData>/);
    expect(await readTasks(team, workbook)).toHaveLength(1);
  });

  test('reads the sheet that the request names', async ({ team }) => {
    const workbook = await buildWorkbook({
      Monday: buildTypedSheet(),
      Tuesday: [['Jobs'], [], ...buildTypedSheet()],
    });
    const { rows } = await fetchImportPreview(team.dispatcher, workbook, { sheetName: 'Tuesday' });
    expect(rows).toMatchObject([{ rowNumber: 4 }]);
  });
});

describe('refused files', () => {
  const TOO_LARGE = buildErrorResponse(413, 'payload_too_large');

  test.for([
    ['an empty file', '', /is empty/],
    ['a header without rows', 'Title,Address,Date\n', /no tasks/],
    [
      'an unclosed quotation mark',
      `${CLEAN_CSV}\n"Fix the sign,1 Main St\nOther,2 Main St\n`,
      /Row 4 .* quotation mark/,
    ],
    ['an .xls workbook', Buffer.from('d0cf11e0a1b11ae10000000000000000', 'hex'), /Save it as/],
    ['a truncated workbook', Buffer.from('504b03041400', 'hex'), /damaged/],
  ])('names the cause for %s', async ([, content, expectedMessage], { team }) => {
    expect(await postImportFile(team.dispatcher, content)).toMatchObject({
      status: 400,
      body: { error: { details: { issues: [{ message: expect.stringMatching(expectedMessage) }] } } },
    });
  });

  test('returns 400 without a file', async ({ team }) => {
    expect(await team.dispatcher.api.post('/task-imports/preview', {})).toMatchObject(
      buildErrorResponse(400, 'validation_failed'),
    );
  });

  test.for([
    [MAX_IMPORT_ROW_COUNT, 200],
    [MAX_IMPORT_ROW_COUNT + 1, 413],
  ])('answers %i rows with %i', async ([rowCount, expectedStatus], { team }) => {
    const response = await postImportFile(team.dispatcher, buildImportCsv(buildNumberedRows(rowCount)));
    expect(response.status).toBe(expectedStatus);
  });

  test('returns 413 above the size limit', async ({ team }) => {
    expect(await postImportFile(team.dispatcher, Buffer.alloc(MAX_IMPORT_SIZE_BYTES + 1, 'a'))).toMatchObject(
      TOO_LARGE,
    );
  });

  test('returns 413 for a zip bomb', async ({ team }) => {
    const content = await buildWorkbookWithSheetXml(' '.repeat(60_000_000));
    expect(await postImportFile(team.dispatcher, content)).toMatchObject(TOO_LARGE);
  });

  test('returns 413 for a workbook above the row limit', async ({ team }) => {
    const rows = Array(MAX_IMPORT_ROW_COUNT + 1).fill(['Delivery']);
    const workbook = await buildWorkbook({ Tasks: [['Title', 'Address', 'Date'], ...rows] });
    expect(await postImportFile(team.dispatcher, workbook)).toMatchObject(TOO_LARGE);
  });
});
