import type { Task } from '@waypost/domain/task';
import { isTaskLate } from '@waypost/domain/task-list';
import { isTaskAtRisk } from '@waypost/domain/travel';
import type { User } from '@waypost/domain/user';
import type { ChipProps } from '../../../../components/ui';
import { ATTENTION_LABELS } from '../filters/board-filters';

const FLAGS = {
  late: { label: ATTENTION_LABELS.late, icon: 'alarm', color: 'error' },
  atRisk: { label: 'At risk', icon: 'hourglass', color: 'warning' },
  mockLocation: { label: 'Mock location', icon: 'warning', color: 'error' },
  conflictingWork: { label: ATTENTION_LABELS.conflicting_work, icon: 'swap-horizontal', color: 'warning' },
  replaced: { label: 'Replaced', icon: 'arrow-redo', color: 'secondaryText' },
} satisfies Record<string, ChipProps>;

/** Returns a constant, so that a row renders again only when the clock or a position changes its flag. */
export function getTimingFlag(task: Task, assignee: User | undefined, now: Date): ChipProps | null {
  if (isTaskLate(task, now)) return FLAGS.late;
  return isTaskAtRisk(task, assignee, now) ? FLAGS.atRisk : null;
}

export function listTaskFlags(task: Task, timingFlag: ChipProps | null): ChipProps[] {
  return [
    timingFlag,
    task.hasMockedCheckIn ? FLAGS.mockLocation : null,
    task.hasConflictingWork ? FLAGS.conflictingWork : null,
    task.replacedByTaskId ? FLAGS.replaced : null,
  ].filter((flag) => flag !== null);
}
