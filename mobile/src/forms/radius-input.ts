import { MAX_CHECK_IN_RADIUS_M, MIN_CHECK_IN_RADIUS_M } from '@waypost/domain/limits';
import { DEFAULT_TASK_FIELDS, taskFieldsSchema } from '@waypost/domain/task';

const radiusSchema = taskFieldsSchema.shape.checkInRadiusM;

export function findRadiusError(radiusM: number | null): string | false {
  return (
    !radiusSchema.safeParse(radiusM).success && `Enter ${MIN_CHECK_IN_RADIUS_M} to ${MAX_CHECK_IN_RADIUS_M} m`
  );
}

/** The radius to draw on a map, also while the input is half typed. */
export function getDrawnRadiusM(radiusM: number | null): number {
  return radiusSchema.safeParse(radiusM).data ?? DEFAULT_TASK_FIELDS.checkInRadiusM;
}
