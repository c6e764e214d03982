import { getLocalWindow } from '@waypost/domain/local-window';
import type { SeriesFields } from '@waypost/domain/series';
import type { TaskFields } from '@waypost/domain/task';
import { pickChangedValues } from '../../../forms/changed-values';
import { convertToTaskFields, getWindowDate, type TaskInputs } from './task-inputs';

export function pickTaskChanges(baseInputs: TaskInputs, inputs: TaskInputs): Partial<TaskFields> {
  return pickChangedValues(convertToTaskFields(baseInputs), convertToTaskFields(inputs));
}

/** Sends a changed window or location whole, because a following visit may differ in its other parts. */
export function pickSeriesChanges(
  baseInputs: TaskInputs,
  inputs: TaskInputs,
  timezone: string,
): Partial<SeriesFields> {
  const { windowStart, windowEnd, ...fields } = pickTaskChanges(baseInputs, inputs);
  const repeat = baseInputs.repeat && inputs.repeat && pickChangedValues(baseInputs.repeat, inputs.repeat);
  const startDate = getWindowDate(inputs, timezone);
  const hasNewDates = repeat?.recurrence !== undefined || startDate !== getWindowDate(baseInputs, timezone);
  const hasNewWindow = (windowStart ?? windowEnd) !== undefined;
  const hasNewLocation = (fields.address ?? fields.lat ?? fields.lng) !== undefined;
  const { address, lat, lng, siteId } = convertToTaskFields(inputs);
  return {
    ...fields,
    ...repeat,
    ...(hasNewLocation && { address, lat, lng, siteId }),
    ...(hasNewDates && { startDate }),
    ...(hasNewWindow && getLocalWindow(inputs.window, timezone)),
  };
}
