// The domain schemas hold the rules. This file converts the editor's inputs, and words what the schemas refuse.
import { MAX_SERVICE_DURATION_MINUTES, MAX_TEXT_LENGTH } from '@waypost/domain/limits';
import type { TaskWindow } from '@waypost/domain/local-window';
import { findNextOccurrence, type Schedule } from '@waypost/domain/recurrence';
import { DEFAULT_TASK_FIELDS, pickTaskFields, taskFieldsSchema, type TaskFields } from '@waypost/domain/task';
import { addMilliseconds, getLocalDate, HOUR_MS, MINUTE_MS } from '@waypost/domain/time';
import type { PinnedAddress } from '../../../components/inputs/address/AddressSheet';
import { findRadiusError } from '../../../forms/radius-input';
import type { InputErrors } from '../../../forms/resolvers';

const DEFAULT_START_STEP_MS = 30 * MINUTE_MS;
const DEFAULT_WINDOW_DURATION_MS = HOUR_MS;

/** A schedule starts on the date of the window. */
export type Repeat = Omit<Schedule, 'startDate'>;

/** Fields that only make sense together are one input, so that a concurrent edit never changes half of one. */
export interface TaskInputs extends Pick<
  TaskFields,
  'title' | 'priority' | 'clientName' | 'comments' | 'assigneeId' | 'templateId' | 'siteId'
> {
  location: PinnedAddress | null;
  window: TaskWindow;
  repeat: Repeat | null;
  clientPhone: string;
  reference: string;
  checkInRadiusM: number | null;
  serviceDurationMinutes: number | null;
}

/** One hour from the next half hour. */
export function buildDefaultWindow(now: Date): TaskWindow {
  const start = new Date(Math.ceil(now.getTime() / DEFAULT_START_STEP_MS) * DEFAULT_START_STEP_MS);
  return { windowStart: start.toISOString(), windowEnd: addMilliseconds(start, DEFAULT_WINDOW_DURATION_MS) };
}

export function convertToTaskInputs(
  source: Partial<TaskFields> & TaskWindow,
  schedule?: Repeat | null,
): TaskInputs {
  const {
    title = '',
    address,
    lat,
    lng,
    windowStart,
    windowEnd,
    clientPhone,
    reference,
    ...fields
  } = { ...DEFAULT_TASK_FIELDS, ...pickTaskFields(source) };
  return {
    ...fields,
    title,
    location: address && lat !== undefined && lng !== undefined ? { address, lat, lng } : null,
    window: { windowStart, windowEnd },
    repeat: schedule ? { recurrence: schedule.recurrence, endDate: schedule.endDate } : null,
    clientPhone: clientPhone ?? '',
    reference: reference ?? '',
  };
}

/** Throws for inputs that findTaskInputErrors refuses. */
export function convertToTaskFields({
  location,
  window,
  clientPhone,
  reference,
  ...inputs
}: TaskInputs): TaskFields {
  return taskFieldsSchema.parse({
    ...inputs,
    ...location,
    ...window,
    clientPhone: clientPhone.trim() || null,
    reference: reference.trim() || null,
  });
}

export function findRepeatError(repeat: Repeat | null, startDate: string): string | false {
  return (
    repeat !== null &&
    !findNextOccurrence({ ...repeat, startDate }, startDate) &&
    'The end date is before the first visit'
  );
}

export function findTaskInputErrors(inputs: TaskInputs): InputErrors<TaskInputs> {
  const isInvalid = (name: keyof TaskFields & keyof TaskInputs): boolean =>
    !taskFieldsSchema.shape[name].safeParse(inputs[name]).success;
  return {
    title: isInvalid('title') && 'Enter a title',
    location: inputs.location === null && 'Choose an address',
    comments: isInvalid('comments') && `Use at most ${MAX_TEXT_LENGTH} characters`,
    checkInRadiusM: findRadiusError(inputs.checkInRadiusM),
    serviceDurationMinutes:
      isInvalid('serviceDurationMinutes') && `Enter 0 to ${MAX_SERVICE_DURATION_MINUTES} minutes`,
  };
}

export function getWindowDate({ window }: Pick<TaskInputs, 'window'>, timezone: string): string {
  return getLocalDate(window.windowStart, timezone);
}
