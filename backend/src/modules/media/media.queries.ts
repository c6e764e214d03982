import { mediaSchema, type Media } from '@waypost/domain/media';
import type { UserContext } from '../../context';
import { mapColumns } from '../../database/columns';
import { queryRows, type CompanyScope } from '../../database/database';

const mediaColumns = mapColumns<Media>('media', mediaSchema.keyof().options);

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
