import { randomUUID } from 'node:crypto';
import type { UserContext } from '../../context';

/** Independent of the media id, so that deleting an expired record's file cannot affect a new reservation. */
export function createStorageKey({ company, now }: UserContext): string {
  const date = now.slice(0, 'YYYY-MM-DD'.length);
  return `${company.id}/${date}/${randomUUID()}`;
}

export function getThumbnailKey(storageKey: string): string {
  return `${storageKey}.thumbnail`;
}
