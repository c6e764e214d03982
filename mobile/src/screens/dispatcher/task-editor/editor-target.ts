import { buildWindowOnDate } from '@waypost/domain/local-window';
import { buildRecurrence, findNextOccurrence } from '@waypost/domain/recurrence';
import type { Series } from '@waypost/domain/series';
import type { TaskDetail } from '@waypost/domain/task-responses';
import { convertLocalTime, getLocalDate } from '@waypost/domain/time';
import type { TaskEditorParams } from '../../../navigation/routes';
import { buildDefaultWindow, convertToTaskInputs, type TaskInputs } from './task-inputs';

const LATER_DATE_START_TIME = '09:00';

/** What the editor was opened on, as the server has it now. */
export type EditorTarget =
  | Extract<TaskEditorParams, { mode: 'create' }>
  | { mode: 'duplicate'; detail: TaskDetail }
  | { mode: 'edit'; detail: TaskDetail; series?: Series }
  | { mode: 'series'; series: Series };

/** The task that saving changes. A duplicate leaves its source alone. */
export function getEditedDetail(target: EditorTarget): TaskDetail | null {
  return target.mode === 'edit' ? target.detail : null;
}

export function getEditedSeries(target: EditorTarget): Series | undefined {
  return 'series' in target ? target.series : undefined;
}

function getDefaultStart(date: string | undefined, now: Date, timezone: string): Date {
  const isLaterDate = date !== undefined && date > getLocalDate(now, timezone);
  return isLaterDate ? new Date(convertLocalTime(date, LATER_DATE_START_TIME, timezone)) : now;
}

/** The inputs of an editor in which nothing has been typed. */
export function buildBaseInputs(target: EditorTarget, openedAt: Date, timezone: string): TaskInputs {
  switch (target.mode) {
    case 'create': {
      const window = buildDefaultWindow(getDefaultStart(target.date, openedAt, timezone));
      const fields = { ...window, ...target.initialFields };
      const recurrence = buildRecurrence('weekly', getLocalDate(fields.windowStart, timezone));
      return convertToTaskInputs(fields, target.isRecurring ? { recurrence, endDate: null } : null);
    }
    case 'duplicate': {
      const { task } = target.detail;
      const window = new Date(task.windowStart) < openedAt ? buildDefaultWindow(openedAt) : null;
      return convertToTaskInputs({ ...task, ...window, reference: null });
    }
    case 'edit':
      return convertToTaskInputs(target.detail.task, target.series);
    case 'series': {
      const { series } = target;
      const today = getLocalDate(openedAt, timezone);
      const window = buildWindowOnDate(findNextOccurrence(series, today) ?? today, series, timezone);
      return convertToTaskInputs({ ...series, ...window }, series);
    }
  }
}
