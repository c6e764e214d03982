import { addMilliseconds, DAY_MS } from '@waypost/domain/time';
import type { Job } from './job';

/** Twice the time for which a session lasts without use. */
const RESPONSE_RETENTION_MS = 180 * DAY_MS;

/** The response is most of a row's size. The key stays, so that no retry is ever applied twice. */
export const clearStoredResponsesJob: Job = {
  name: 'clear-stored-responses',
  schedule: '50 3 * * *',
  async run({ database, clock }) {
    await database.query(
      'UPDATE idempotency_keys SET response = NULL WHERE created_at < $1 AND response IS NOT NULL',
      [addMilliseconds(clock.getNow(), -RESPONSE_RETENTION_MS)],
    );
  },
};
