import { createHash } from 'node:crypto';
import type { ImportRow } from '@waypost/domain/task-import';
import { getLocalDate } from '@waypost/domain/time';

/** A workbook holds the number 1001 where its CSV export holds "1,001". */
const THOUSANDS_SEPARATOR_PATTERN = /(?<=\d)[ .,'](?=\d{3}\b)/g;

/**
 * The values that make a row the same task in another file. A reference alone is not enough: one order can
 * have a pickup and a delivery, and one contract a visit every week. Stored keys depend on this function.
 */
function buildIdentity(task: ImportRow['task'], timezone: string): string {
  const { reference, title, address, clientName, windowStart, windowEnd } = task;
  const values = reference
    ? [
        reference.replace(THOUSANDS_SEPARATOR_PATTERN, ''),
        title,
        windowStart && getLocalDate(windowStart, timezone),
      ]
    : [title, address, clientName, windowStart, windowEnd];
  return JSON.stringify(values).toLowerCase();
}

/** Equal rows of one file are separate tasks, such as a job for two people, so each key counts its occurrence. */
export function addImportKeys(rows: Omit<ImportRow, 'importKey'>[], timezone: string): ImportRow[] {
  const occurrenceCounts = new Map<string, number>();
  return rows.map((row) => {
    const identity = buildIdentity(row.task, timezone);
    const occurrenceCount = (occurrenceCounts.get(identity) ?? 0) + 1;
    occurrenceCounts.set(identity, occurrenceCount);
    return { ...row, importKey: createHash('sha256').update(`${identity}${occurrenceCount}`).digest('hex') };
  });
}
