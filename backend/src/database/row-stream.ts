import { once } from 'node:events';
import { ApiError } from '@waypost/domain/errors';
import { Semaphore, withTimeout } from 'async-mutex';
import type { Pool } from 'pg';
import QueryStream from 'pg-query-stream';

const BATCH_SIZE = 500;
const MAX_STREAM_COUNT = 3;
const SLOT_TIMEOUT_MS = 30_000;

/** A stream holds its connection for as long as its reader takes, so streams get only a part of the pool. */
const streamSlots = withTimeout(
  new Semaphore(MAX_STREAM_COUNT),
  SLOT_TIMEOUT_MS,
  new ApiError('rate_limited', `${MAX_STREAM_COUNT} exports are in progress`, { retryAfterSeconds: 5 }),
);

export type RowConsumer<Row> = (rows: AsyncIterable<Row>) => Promise<void>;

/** Passes `consumeRows` the result of a query, which is fetched in batches as it is read. */
export function streamRows<Row>(
  pool: Pool,
  text: string,
  values: unknown[],
  consumeRows: RowConsumer<Row>,
): Promise<void> {
  return streamSlots.runExclusive(async () => {
    const client = await pool.connect();
    try {
      const rows = client.query(new QueryStream(text, values, { batchSize: BATCH_SIZE }));
      // A QueryStream never ends when its connection is lost; `once` then rejects with the client's error.
      await Promise.race([consumeRows(rows), once(client, 'end')]);
    } finally {
      // The cursor may still be open, so the connection is closed instead of being reused.
      client.release(true);
    }
  });
}
