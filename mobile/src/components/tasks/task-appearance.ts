import type { CheckInState } from '@waypost/domain/check-in';
import type { Priority } from '@waypost/domain/task';
import { CHECK_IN_LABELS, PRIORITY_LABELS, STATUS_LABELS } from '@waypost/domain/task-labels';
import type { TaskStatus } from '@waypost/domain/task-status';
import type { ChipProps } from '../ui';

export const STATUS_APPEARANCES: Record<TaskStatus, ChipProps> = {
  draft: { label: STATUS_LABELS.draft, icon: 'create-outline', color: 'secondaryText' },
  assigned: { label: STATUS_LABELS.assigned, icon: 'mail-unread', color: 'info' },
  accepted: { label: STATUS_LABELS.accepted, icon: 'thumbs-up', color: 'violet' },
  declined: { label: STATUS_LABELS.declined, icon: 'close-circle', color: 'error' },
  in_progress: { label: STATUS_LABELS.in_progress, icon: 'play', color: 'accent' },
  completed: { label: STATUS_LABELS.completed, icon: 'checkmark-circle', color: 'success' },
  cancelled: { label: STATUS_LABELS.cancelled, icon: 'ban', color: 'secondaryText' },
};

export const PRIORITY_APPEARANCES: Record<Priority, ChipProps> = {
  low: { label: PRIORITY_LABELS.low, icon: 'arrow-down', color: 'secondaryText' },
  normal: { label: PRIORITY_LABELS.normal, icon: 'remove', color: 'secondaryText' },
  high: { label: PRIORITY_LABELS.high, icon: 'arrow-up', color: 'warning' },
  urgent: { label: PRIORITY_LABELS.urgent, icon: 'flame', color: 'error' },
};

export const CHECK_IN_APPEARANCES: Record<CheckInState, ChipProps> = {
  pending: { label: CHECK_IN_LABELS.pending, icon: 'time', color: 'warning' },
  confirmed: { label: CHECK_IN_LABELS.confirmed, icon: 'checkmark-circle', color: 'success' },
  rejected: { label: CHECK_IN_LABELS.rejected, icon: 'close-circle', color: 'error' },
};
