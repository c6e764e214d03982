import type { ReadRequest, Thread } from '@waypost/domain/chat';
import type { Role, User } from '@waypost/domain/user';
import { queryOptionalRow, queryRows, type CompanyScope } from '../../database/database';

const READ_COLUMN_BY_ROLE: Record<Role, string> = {
  dispatcher: 'dispatcher_read_sequence_number',
  employee: 'employee_read_sequence_number',
};

type ThreadRow = Omit<Thread, 'lastMessage'> & { lastMessageId: string | null };

/**
 * The threads that `reader` can open, most recent first. Every active employee has one, and a former
 * employee keeps theirs if it has messages.
 */
export function listThreadRows({ database, company }: CompanyScope, reader: User): Promise<ThreadRow[]> {
  return queryRows(
    database,
    `SELECT users.id AS "threadId", users.display_name AS "employeeName",
       NOT (users.active AND users.role = 'employee') AS "isReadOnly",
       last_message.id AS "lastMessageId",
       (SELECT count(*)::int FROM messages
        WHERE thread_id = users.id AND sender_role <> $3 AND read_at IS NULL) AS "unreadCount",
       json_build_object(
         'dispatcher', coalesce(threads.dispatcher_read_sequence_number, 0),
         'employee', coalesce(threads.employee_read_sequence_number, 0)
       ) AS "readSequenceNumbers"
     FROM users
     LEFT JOIN threads ON threads.id = users.id
     LEFT JOIN messages AS last_message
       ON last_message.thread_id = threads.id AND last_message.sequence_number = threads.last_sequence_number
     WHERE users.company_id = $1 AND ($3 = 'dispatcher' OR users.id = $2)
       AND (threads.id IS NOT NULL OR (users.active AND users.role = 'employee'))
     ORDER BY last_message.sent_at DESC NULLS LAST, lower(users.display_name), users.id`,
    [company.id, reader.id, reader.role],
  );
}

/** Returns the new read position, which is capped at the last message, or null if it did not advance. */
export async function advanceReadSequenceNumber(
  { database, company }: CompanyScope,
  readerRole: Role,
  { threadId, sequenceNumber }: ReadRequest,
): Promise<number | null> {
  const column = READ_COLUMN_BY_ROLE[readerRole];
  const thread = await queryOptionalRow<{ sequenceNumber: number }>(
    database,
    `UPDATE threads SET ${column} = least($3, last_sequence_number)
     WHERE company_id = $1 AND id = $2 AND ${column} < least($3, last_sequence_number)
     RETURNING ${column} AS "sequenceNumber"`,
    [company.id, threadId, sequenceNumber],
  );
  return thread?.sequenceNumber ?? null;
}
