import { z } from 'zod';
import { calculateDistanceM, pointSchema, type Point } from './geo';
import { MAX_FIXES_PER_BATCH } from './limits';
import { idSchema, latitudeSchema, longitudeSchema, timestampSchema } from './primitives';
import { addMilliseconds, HOUR_MS, MINUTE_MS } from './time';
import type { User } from './user';

export const MAX_SHIFT_DURATION_MS = 16 * HOUR_MS;
export const STALE_POSITION_AGE_MS = 10 * MINUTE_MS;
export const MAX_SUGGESTION_POSITION_AGE_MS = 30 * MINUTE_MS;

export const shiftChangeSchema = z.object({ clientId: idSchema, shiftOn: z.boolean(), at: timestampSchema });
export type ShiftChange = z.infer<typeof shiftChangeSchema>;

/** Checks types only. A fix with a value out of range is discarded, and must not fail its batch. */
const locationFixSchema = z.object({
  at: z.iso.datetime({ offset: true, error: 'must be an ISO 8601 timestamp' }),
  lat: z.number(),
  lng: z.number(),
  /** Null when the device reports no value. */
  accuracyM: z.number().nullable(),
  /** Charge from 0 to 1. */
  battery: z.number().nullish(),
});
export type LocationFix = z.infer<typeof locationFixSchema>;

export const fixBatchRequestSchema = z.object({
  fixes: z
    .array(locationFixSchema)
    .max(MAX_FIXES_PER_BATCH, `must have at most ${MAX_FIXES_PER_BATCH} items`),
});
export const fixBatchResponseSchema = z.object({
  storedCount: z.int(),
  discardedCount: z.int(),
  shiftOn: z.boolean(),
});
export type FixBatchResponse = z.infer<typeof fixBatchResponseSchema>;

/** An employee's last known position. */
export const positionSchema = pointSchema.extend({
  userId: idSchema,
  at: timestampSchema,
  battery: z.number().nullable(),
});
export type Position = z.infer<typeof positionSchema>;
export type EmployeePoint = Pick<Position, 'userId' | 'lat' | 'lng'>;

const trackPointSchema = pointSchema.extend({ at: timestampSchema });
export type TrackPoint = z.infer<typeof trackPointSchema>;

export const trackSchema = z.object({
  /** Oldest first. A segment has at least one point; the position between two segments is unknown. */
  segments: z.array(z.array(trackPointSchema)),
  /** Length of the segments, without the gaps between them. */
  distanceM: z.number(),
});
export type Track = z.infer<typeof trackSchema>;

const numericParameterSchema = z.string().trim().min(1, 'must be a number').transform(Number);
export const suggestionQuerySchema = z.object({
  lat: numericParameterSchema.pipe(latitudeSchema),
  lng: numericParameterSchema.pipe(longitudeSchema),
});

const assigneeSuggestionSchema = z.object({ userId: idSchema, distanceM: z.number() });
type AssigneeSuggestion = z.infer<typeof assigneeSuggestionSchema>;

export const suggestionsResponseSchema = z.object({ suggestions: z.array(assigneeSuggestionSchema) });
export type SuggestionsResponse = z.infer<typeof suggestionsResponseSchema>;

/** Devices report an unknown charge as -1. */
export function normalizeBattery(battery: number | null): number | null {
  return battery !== null && battery >= 0 && battery <= 1 ? battery : null;
}

/** The time at which a shift ends if nobody ends it. */
export function getShiftExpiry(startedAt: string): string {
  return addMilliseconds(startedAt, MAX_SHIFT_DURATION_MS);
}

/** Whether the open shift that began at `startedAt` contains `at`. */
export function isWithinShift(startedAt: string | null, at: string): boolean {
  return startedAt !== null && startedAt <= at && at < getShiftExpiry(startedAt);
}

export function isShiftOpen(startedAt: string | null, now: Date | string): boolean {
  return startedAt !== null && new Date(now).toISOString() < getShiftExpiry(startedAt);
}

type TrackedUser = Pick<User, 'id' | 'lastLat' | 'lastLng' | 'lastFixAt' | 'lastBattery'>;

export function getLastPosition({
  id,
  lastLat,
  lastLng,
  lastFixAt,
  lastBattery,
}: TrackedUser): Position | null {
  if (lastLat === null || lastLng === null || lastFixAt === null) return null;
  return { userId: id, lat: lastLat, lng: lastLng, at: lastFixAt, battery: lastBattery };
}

function isOlderThan(maxAgeMs: number, fixAt: string | null, now: Date | string): boolean {
  return fixAt === null || new Date(now).getTime() - Date.parse(fixAt) > maxAgeMs;
}

/** The Live Map shows an employee with a stale position in grey. */
export function isPositionStale(fixAt: string | null, now: Date | string): boolean {
  return isOlderThan(STALE_POSITION_AGE_MS, fixAt, now);
}

export function isPositionSuggestible(fixAt: string | null, now: Date | string): boolean {
  return !isOlderThan(MAX_SUGGESTION_POSITION_AGE_MS, fixAt, now);
}

/** Nearest first. */
export function suggestAssignees(positions: EmployeePoint[], site: Point): AssigneeSuggestion[] {
  return positions
    .map((position) => ({ userId: position.userId, distanceM: calculateDistanceM(position, site) }))
    .sort((first, second) => first.distanceM - second.distanceM);
}
