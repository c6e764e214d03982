import { createValidationError } from '@waypost/domain/errors';
import { timestampSchema } from '@waypost/domain/primitives';
import { z } from 'zod';

export type SortKey = string | number;

/**
 * The position after a page's last row. It holds that row's values instead of its id, so that a later
 * edit of the row does not move the position.
 */
type TaskCursor = [sortKey: SortKey, windowStart: string, taskNumber: number];

export function encodeCursor(cursor: TaskCursor): string {
  return Buffer.from(JSON.stringify(cursor)).toString('base64url');
}

export function decodeCursor(encodedCursor: string, sortKeySchema: z.ZodType<SortKey>): TaskCursor {
  try {
    const cursor: unknown = JSON.parse(Buffer.from(encodedCursor, 'base64url').toString());
    return z.tuple([sortKeySchema, timestampSchema, z.int32()]).parse(cursor);
  } catch {
    throw createValidationError('cursor', 'must be the nextCursor of a request with the same sortBy');
  }
}
