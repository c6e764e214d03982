import { mediaSchema, type Media, type MediaRequest } from '@waypost/domain/media';
import type { UserContext } from '../../context';
import { mapColumns } from '../../database/columns';
import {
  queryOptionalRow,
  queryRow,
  queryRows,
  type CompanyScope,
  type Database,
} from '../../database/database';

const mediaColumns = mapColumns<Media>('media', mediaSchema.keyof().options);

const STORED_MEDIA_SELECT_LIST = `${mediaColumns.selectList}, media.storage_key AS "storageKey"`;
const SELECT_OWN_MEDIA = `SELECT ${STORED_MEDIA_SELECT_LIST} FROM media
  WHERE company_id = $1 AND owner_id = $2 AND id = $3`;

export interface StoredMedia extends Media {
  storageKey: string;
}

/** Media belongs to one task or to one chat thread. */
export type MediaTarget = { taskId: string; threadId?: never } | { threadId: string; taskId?: never };

export function listMediaByIds({ database, company }: CompanyScope, mediaIds: string[]): Promise<Media[]> {
  return queryRows(
    database,
    `SELECT ${mediaColumns.selectList} FROM media WHERE company_id = $1 AND id = ANY($2) ORDER BY created_at, id`,
    [company.id, mediaIds],
  );
}

/** Skips media that is not uploaded, not the user's, or attached to another target. */
export function markMediaAttached(
  { database, company, user, now }: UserContext,
  mediaIds: string[],
  target: MediaTarget,
): Promise<Media[]> {
  return queryRows(
    database,
    `UPDATE media SET task_id = $4, thread_id = $5, attached_at = coalesce(attached_at, $6)
     WHERE company_id = $1 AND owner_id = $2 AND id = ANY($3) AND uploaded
       AND (task_id IS NULL OR task_id = $4) AND (thread_id IS NULL OR thread_id = $5)
     RETURNING ${mediaColumns.selectList}`,
    [company.id, user.id, mediaIds, target.taskId, target.threadId, now],
  );
}

export async function insertMediaIfMissing(
  { database, company, user, now }: UserContext,
  { clientId, taskId, kind, mime, sizeBytes, fileName }: MediaRequest,
  storageKey: string,
): Promise<void> {
  await database.query(
    `INSERT INTO media (id, company_id, owner_id, task_id, kind, mime, size_bytes, file_name, storage_key, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10) ON CONFLICT DO NOTHING`,
    [clientId, company.id, user.id, taskId, kind, mime, sizeBytes, fileName, storageKey, now],
  );
}

export function findOwnMedia(
  { database, company, user }: UserContext,
  mediaId: string,
): Promise<StoredMedia | null> {
  return queryOptionalRow(database, SELECT_OWN_MEDIA, [company.id, user.id, mediaId]);
}

export function lockOwnMedia(
  { database, company, user }: UserContext,
  mediaId: string,
): Promise<StoredMedia> {
  return queryRow(database, `${SELECT_OWN_MEDIA} FOR NO KEY UPDATE`, [company.id, user.id, mediaId]);
}

/** Uploaded media is readable by its owner, dispatchers, the task's current assignee and the thread's employee. */
export function findReadableMedia(
  { database, company, user }: UserContext,
  mediaId: string,
): Promise<StoredMedia | null> {
  return queryOptionalRow(
    database,
    `SELECT ${STORED_MEDIA_SELECT_LIST} FROM media LEFT JOIN tasks ON tasks.id = media.task_id
     WHERE media.company_id = $1 AND media.id = $2 AND media.uploaded
       AND ($4 OR $3 IN (media.owner_id, tasks.assignee_id, media.thread_id))`,
    [company.id, mediaId, user.id, user.role === 'dispatcher'],
  );
}

export function markMediaUploaded(
  { database, company }: CompanyScope,
  { id, mime, sizeBytes }: Pick<Media, 'id' | 'mime' | 'sizeBytes'>,
): Promise<StoredMedia> {
  return queryRow(
    database,
    `UPDATE media SET uploaded = true, mime = $3, size_bytes = $4 WHERE company_id = $1 AND id = $2
     RETURNING ${STORED_MEDIA_SELECT_LIST}`,
    [company.id, id, mime, sizeBytes],
  );
}

/** Covers every company. */
export function deleteUnattachedMediaBefore(database: Database, timestamp: string): Promise<StoredMedia[]> {
  return queryRows(
    database,
    `DELETE FROM media WHERE attached_at IS NULL AND created_at < $1 RETURNING ${STORED_MEDIA_SELECT_LIST}`,
    [timestamp],
  );
}
