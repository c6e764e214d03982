import { messageSchema, type Message, type MessageListQuery, type ReadReceipt } from '@waypost/domain/chat';
import { mapColumns } from '../../database/columns';
import { queryRow, queryRows, type CompanyScope } from '../../database/database';

const messageColumns = mapColumns<Message>('messages', messageSchema.keyof().options);

type NewMessage = Omit<Message, 'id' | 'sequenceNumber' | 'readAt'>;

/** Locks the thread row until COMMIT, so that sequence numbers become visible in order and without gaps. */
export function insertMessage({ database, company }: CompanyScope, message: NewMessage): Promise<Message> {
  const { threadId, senderId, senderName, clientId, text, mediaId, sentAt } = message;
  return queryRow(
    database,
    `WITH thread AS (
       INSERT INTO threads (company_id, id, last_sequence_number) VALUES ($1, $2, 1)
       ON CONFLICT (id) DO UPDATE SET last_sequence_number = threads.last_sequence_number + 1
       RETURNING last_sequence_number
     )
     INSERT INTO messages
       (company_id, thread_id, sequence_number, sender_id, sender_name, client_id, text, media_id, sent_at)
     SELECT $1, $2, last_sequence_number, $3, $4, $5, $6, $7, $8 FROM thread
     RETURNING ${messageColumns.selectList}`,
    [company.id, threadId, senderId, senderName, clientId, text, mediaId, sentAt],
  );
}

export function listMessagesByIds(
  { database, company }: CompanyScope,
  messageIds: string[],
): Promise<Message[]> {
  return queryRows(
    database,
    `SELECT ${messageColumns.selectList} FROM messages WHERE company_id = $1 AND id = ANY($2)`,
    [company.id, messageIds],
  );
}

/** Oldest first. */
export async function listMessages(
  { database, company }: CompanyScope,
  threadId: string,
  { afterSequenceNumber, beforeSequenceNumber, limit }: MessageListQuery,
): Promise<Message[]> {
  const isAscending = afterSequenceNumber !== undefined;
  const messages = await queryRows<Message>(
    database,
    `SELECT ${messageColumns.selectList} FROM messages
     WHERE company_id = $1 AND thread_id = $2
       AND ($3::int IS NULL OR sequence_number > $3) AND ($4::int IS NULL OR sequence_number < $4)
     ORDER BY sequence_number ${isAscending ? 'ASC' : 'DESC'} LIMIT $5`,
    [company.id, threadId, afterSequenceNumber, beforeSequenceNumber, limit],
  );
  return isAscending ? messages : messages.reverse();
}

export async function markMessagesRead(
  { database, company }: CompanyScope,
  { threadId, readerRole, sequenceNumber, readAt }: ReadReceipt,
): Promise<void> {
  await database.query(
    `UPDATE messages SET read_at = $5
     WHERE company_id = $1 AND thread_id = $2 AND sender_role <> $3 AND sequence_number <= $4
       AND read_at IS NULL`,
    [company.id, threadId, readerRole, sequenceNumber, readAt],
  );
}
