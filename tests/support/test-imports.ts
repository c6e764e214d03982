import { stringify } from 'csv-stringify/sync';
import { requireSuccess } from './api-client';
import { TEST_SITE } from './test-tasks';

export const WITHOUT_COORDINATES = { Latitude: '', Longitude: '' };

/** A valid row, as cells by header. */
export function buildImportRecord(cells = {}) {
  return {
    Title: 'Replace rooftop fan',
    Address: '1420 P Street NW, Washington, DC',
    Date: '2031-03-25',
    From: '09:00',
    To: '14:30',
    Priority: 'High',
    Client: 'Café Müller',
    Phone: '2025550143',
    Assignee: '',
    Comments: '',
    Reference: '',
    Latitude: TEST_SITE.lat,
    Longitude: TEST_SITE.lng,
    ...cells,
  };
}

/** A file with a header and one row for each of `cellOverrides`. */
export function buildImportCsv(cellOverrides = [{}], csvOptions = {}) {
  return stringify(cellOverrides.map(buildImportRecord), { header: true, ...csvOptions });
}

export function buildNumberedRows(rowCount: number) {
  return Array.from({ length: rowCount }, (_, index) => ({ Title: `Delivery ${index + 1}` }));
}

export function postImportFile(user, content: string | Uint8Array, options = {}) {
  const body = new FormData();
  body.append('file', new Blob([content]), 'tasks');
  return user.api.post(`/task-imports/preview?${new URLSearchParams(options)}`, body);
}

export function fetchImportPreview(user, content: string | Uint8Array, options = {}) {
  return requireSuccess(postImportFile(user, content, options));
}

export function postImportBatch(user, rows) {
  return user.api.post('/task-imports/batches', { rows });
}

export async function importFile(user, content: string | Uint8Array) {
  const { rows } = await fetchImportPreview(user, content);
  return requireSuccess(postImportBatch(user, rows));
}

export async function countCompanyTasks(server, company) {
  const { rows } = await server.pool.query('SELECT count(*)::integer FROM tasks WHERE company_id = $1', [
    company.id,
  ]);
  return rows[0].count;
}
