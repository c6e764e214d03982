// The words for a task's values, shared by the app, the CSV exports and the proof of visit.
import type { CheckInState } from './check-in';
import type { Priority, Task } from './task';
import type { FailedVisitReason } from './task-event';
import type { TaskStatus } from './task-status';

export const STATUS_LABELS: Record<TaskStatus, string> = {
  draft: 'Draft',
  assigned: 'Assigned',
  accepted: 'Accepted',
  declined: 'Declined',
  in_progress: 'In progress',
  completed: 'Completed',
  cancelled: 'Cancelled',
};

export const PRIORITY_LABELS: Record<Priority, string> = {
  low: 'Low',
  normal: 'Normal',
  high: 'High',
  urgent: 'Urgent',
};

export const CHECK_IN_LABELS: Record<CheckInState, string> = {
  pending: 'To review',
  confirmed: 'Confirmed',
  rejected: 'Rejected',
};

export const FAILED_VISIT_LABELS: Record<FailedVisitReason, string> = {
  client_absent: 'Client not there',
  no_access: 'No access',
  wrong_address: 'Wrong address',
  client_refused: 'Client refused',
  missing_parts: 'Missing parts',
  other: 'Something else',
};

/** "#1040 · Replace door seal" */
export function formatTaskLabel({ number, title }: Pick<Task, 'number' | 'title'>): string {
  return `#${number} · ${title}`;
}
