import { applyLocations, listAddressesToGeocode } from '@waypost/domain/import-rows';
import type { ImportOptions, ImportPreview, ImportRow } from '@waypost/domain/task-import';
import type { UserContext } from '../../context';
import { geocodeAddresses } from '../geocoding/geocoding.service';
import { listTeamMembers } from '../users/users.queries';
import { findImportedTaskNumbers } from './import-keys.queries';
import { parseFileInWorker } from './parser-pool';

async function markImportedRows(context: UserContext, rows: ImportRow[]): Promise<ImportRow[]> {
  const taskNumbers = await findImportedTaskNumbers(
    context,
    rows.map(({ importKey }) => importKey),
  );
  return rows.map((row) => ({ ...row, existingTaskNumber: taskNumbers.get(row.importKey) ?? null }));
}

async function geocodeRows(context: UserContext, preview: ImportPreview): Promise<ImportRow[]> {
  const addresses = listAddressesToGeocode(preview.rows);
  const locations = await geocodeAddresses(context, addresses);
  return applyLocations(
    preview,
    new Map(addresses.map((address, index) => [address, locations[index] ?? null])),
  );
}

export async function previewImport(
  context: UserContext,
  content: Buffer,
  options: ImportOptions,
): Promise<ImportPreview> {
  const users = await listTeamMembers(context);
  const parsedFile = await parseFileInWorker({ content, options, users, timezone: context.company.timezone });
  const preview = { ...parsedFile, rows: await markImportedRows(context, parsedFile.rows) };
  return options.geocoding === 'deferred'
    ? preview
    : { ...preview, rows: await geocodeRows(context, preview) };
}
