import { z } from 'zod';
import { calculateDistanceM, pointSchema, type Point } from './geo';
import { idSchema, longTextSchema, photoIdsSchema, timestampSchema, versionSchema } from './primitives';

const MAX_AUTO_CONFIRM_ACCURACY_M = 100;

export const checkInStateSchema = z.enum(['pending', 'confirmed', 'rejected']);
export type CheckInState = z.infer<typeof checkInStateSchema>;

export const checkInSchema = pointSchema.extend({
  id: idSchema,
  taskId: idSchema,
  userId: idSchema,
  accuracyM: z.number().nullable(),
  distanceM: z.number(),
  /** The task's checkInRadiusM at the time of the check-in. */
  radiusM: z.int(),
  isMocked: z.boolean(),
  at: timestampSchema,
  mediaIds: z.array(idSchema),
  state: checkInStateSchema,
  reviewedBy: idSchema.nullable(),
});
export type CheckIn = z.infer<typeof checkInSchema>;

export const checkInRequestSchema = pointSchema.extend({
  clientId: idSchema,
  version: versionSchema,
  accuracyM: z.number().nullable(),
  isMocked: z.boolean().default(false),
  at: timestampSchema,
  text: longTextSchema.nullish(),
  mediaIds: photoIdsSchema.default([]),
});
export type CheckInRequest = z.infer<typeof checkInRequestSchema>;

export const reviewRequestSchema = z.object({
  clientId: idSchema,
  state: checkInStateSchema.exclude(['pending']),
  text: longTextSchema.nullish(),
});
export type ReviewRequest = z.infer<typeof reviewRequestSchema>;

export const checkInListQuerySchema = z.object({ state: checkInStateSchema.default('pending') });

export type ReviewReason = 'outside_radius' | 'accuracy_low' | 'accuracy_unknown';
type CheckInMeasurement = Pick<CheckIn, 'distanceM' | 'radiusM' | 'accuracyM'>;

/** An empty list means that the check-in is confirmed automatically. */
export function listReviewReasons({ distanceM, radiusM, accuracyM }: CheckInMeasurement): ReviewReason[] {
  const reasons: ReviewReason[] = [];
  if (distanceM > radiusM) reasons.push('outside_radius');
  if (accuracyM === null) reasons.push('accuracy_unknown');
  else if (accuracyM > MAX_AUTO_CONFIRM_ACCURACY_M) reasons.push('accuracy_low');
  return reasons;
}

/** Android reports unknown accuracy as 0, and iOS as a negative value. */
export function normalizeAccuracyM(accuracyM: number | null): number | null {
  return accuracyM !== null && Number.isFinite(accuracyM) && accuracyM > 0 ? accuracyM : null;
}

export function evaluateCheckIn(
  site: Point & { checkInRadiusM: number },
  position: Point & { accuracyM: number | null },
): CheckInMeasurement & { state: CheckInState } {
  const measurement = {
    distanceM: calculateDistanceM(position, site),
    radiusM: site.checkInRadiusM,
    accuracyM: normalizeAccuracyM(position.accuracyM),
  };
  return { ...measurement, state: listReviewReasons(measurement).length === 0 ? 'confirmed' : 'pending' };
}
