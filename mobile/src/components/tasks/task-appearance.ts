import type { CheckInState } from '@waypost/domain/check-in';
import type { Priority } from '@waypost/domain/task';
import type { FailedVisitReason } from '@waypost/domain/task-event';
import type { TaskStatus } from '@waypost/domain/task-status';
import type { ChipProps } from '../ui';

export const STATUS_APPEARANCES: Record<TaskStatus, ChipProps> = {
  draft: { label: 'Draft', icon: 'create-outline', color: 'secondaryText' },
  assigned: { label: 'Assigned', icon: 'mail-unread', color: 'info' },
  accepted: { label: 'Accepted', icon: 'thumbs-up', color: 'violet' },
  declined: { label: 'Declined', icon: 'close-circle', color: 'error' },
  in_progress: { label: 'In progress', icon: 'play', color: 'accent' },
  completed: { label: 'Completed', icon: 'checkmark-circle', color: 'success' },
  cancelled: { label: 'Cancelled', icon: 'ban', color: 'secondaryText' },
};

export const PRIORITY_APPEARANCES: Record<Priority, ChipProps> = {
  low: { label: 'Low', icon: 'arrow-down', color: 'secondaryText' },
  normal: { label: 'Normal', icon: 'remove', color: 'secondaryText' },
  high: { label: 'High', icon: 'arrow-up', color: 'warning' },
  urgent: { label: 'Urgent', icon: 'flame', color: 'error' },
};

export const CHECK_IN_APPEARANCES: Record<CheckInState, ChipProps> = {
  pending: { label: 'To review', icon: 'time', color: 'warning' },
  confirmed: { label: 'Confirmed', icon: 'checkmark-circle', color: 'success' },
  rejected: { label: 'Rejected', icon: 'close-circle', color: 'error' },
};

export const FAILED_VISIT_LABELS: Record<FailedVisitReason, string> = {
  client_absent: 'Client not there',
  no_access: 'No access',
  wrong_address: 'Wrong address',
  client_refused: 'Client refused',
  missing_parts: 'Missing parts',
  other: 'Something else',
};
