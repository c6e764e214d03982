import type { ReadReceipt } from '@waypost/domain/chat';
import type { Database } from '../database/database';

export const SERVER_EVENT_CHANNEL = 'waypost_events';

/** A NOTIFY payload must be under 8,000 bytes. */
export const MAX_IDS_PER_EVENT = 100;

export type ServerEvent =
  | { type: 'tasks_changed'; companyId: string; taskIds: string[]; employeeIds: string[] }
  | { type: 'message_sent'; companyId: string; messageId: string }
  | { type: 'thread_read'; companyId: string; receipt: ReadReceipt }
  // userIds is null when more than MAX_IDS_PER_EVENT employees moved.
  | { type: 'positions_changed'; companyId: string; userIds: string[] | null }
  | { type: 'user_changed'; companyId: string; userId: string }
  | { type: 'company_changed'; companyId: string }
  | { type: 'session_ended'; companyId: string; sessionId: string };

/** Inside a transaction, PostgreSQL delivers the events to every process after COMMIT. */
export async function publishEvents(database: Database, events: ServerEvent[]): Promise<void> {
  await database.query('SELECT pg_notify($1, payload) FROM unnest($2::text[]) AS payload', [
    SERVER_EVENT_CHANNEL,
    events.map((event) => JSON.stringify(event)),
  ]);
}
