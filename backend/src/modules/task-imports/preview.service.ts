import type { GeocodeResult } from '@waypost/domain/geocoding';
import {
  applyLocations,
  listAddressesToGeocode,
  type ImportOptions,
  type ImportPreview,
  type ImportRow,
} from '@waypost/domain/task-import';
import pMap from 'p-map';
import type { UserContext } from '../../context';
import { geocodeAddress } from '../geocoding/geocoding.service';
import { listTeamMembers } from '../users/users.queries';
import { findImportedTaskNumbers } from './import-keys.queries';
import { parseFileInWorker } from './parser-pool';

/** Leaves most of the pool's 10 connections to other requests. */
const GEOCODING_CONCURRENCY = 4;

/** The best result for each of `addresses`, in the same order. */
export function geocodeAddresses(
  context: UserContext,
  addresses: string[],
): Promise<(GeocodeResult | null)[]> {
  return pMap(addresses, async (address) => (await geocodeAddress(context, address))[0] ?? null, {
    concurrency: GEOCODING_CONCURRENCY,
  });
}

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
