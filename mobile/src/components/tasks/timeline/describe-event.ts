import type { CheckIn } from '@waypost/domain/check-in';
import type { AttemptedAction, TaskEvent } from '@waypost/domain/task-event';
import { FAILED_VISIT_LABELS } from '@waypost/domain/task-labels';
import type { TaskStatus } from '@waypost/domain/task-status';
import type { Formatter } from '../../../format/formatter';
import { formatCount } from '../../../format/text';
import type { ChipProps } from '../../ui';
import { STATUS_APPEARANCES } from '../task-appearance';

const ATTEMPT_LABELS: Record<AttemptedAction, string> = {
  accept: 'Tried to accept',
  decline: 'Tried to decline',
  check_in: 'Tried to check in',
  complete: 'Tried to complete',
};

function describeStatusChange({ details }: TaskEvent, status: TaskStatus): string {
  if (details.assigneeName) return `Assigned to ${details.assigneeName}`;
  if (details.replacedByTaskNumber) return `Replaced by #${details.replacedByTaskNumber}`;
  return status === 'draft' ? 'Created as a draft' : STATUS_APPEARANCES[status].label;
}

/** The heading of an event, with its icon and colour. */
export function describeEvent(event: TaskEvent): ChipProps {
  const { type, toStatus, mediaIds, details } = event;
  if (details.reviewState === 'rejected')
    return { label: 'Check-in rejected', icon: 'close-circle', color: 'error' };
  if (details.reviewState) return { label: 'Check-in confirmed', icon: 'shield-checkmark', color: 'success' };
  if (details.attemptedAction) {
    return { label: ATTEMPT_LABELS[details.attemptedAction], icon: 'swap-horizontal', color: 'warning' };
  }
  if (details.failedVisitReason) {
    return {
      label: `Couldn't complete: ${FAILED_VISIT_LABELS[details.failedVisitReason]}`,
      icon: 'hand-left',
      color: 'error',
    };
  }
  if (type === 'checkin') return { label: 'Checked in', icon: 'location', color: 'accent' };
  if (toStatus) return { ...STATUS_APPEARANCES[toStatus], label: describeStatusChange(event, toStatus) };
  if (details.assigneeName)
    return { ...STATUS_APPEARANCES.assigned, label: `Reassigned to ${details.assigneeName}` };
  if (type === 'edit') return { label: 'Task edited', icon: 'create', color: 'secondaryText' };
  if (type === 'photo')
    return { label: `${formatCount(mediaIds.length, 'photo')} added`, icon: 'camera', color: 'info' };
  return { label: 'Comment', icon: 'chatbubble', color: 'info' };
}

/** "80 m from the site · accuracy 12 m" */
export function describeCheckIn({ distanceM, accuracyM }: CheckIn, formatter: Formatter): string {
  const accuracy = accuracyM === null ? 'unknown' : formatter.formatDistance(accuracyM);
  return `${formatter.formatDistance(distanceM)} from the site · accuracy ${accuracy}`;
}
