import type { TaskEvent } from '@waypost/domain/task-event';
import { isOpenStatus } from '@waypost/domain/task-status';
import type { ReactNode } from 'react';
import { Banner, type BannerProps } from '../../../components/ui';
import type { TaskEntry } from '../../../store/employee-tasks/task-entry';

function quoteEvent(event: TaskEvent | undefined): string {
  return event?.text ? `${event.userName}: “${event.text}”\n` : '';
}

function describeState({ task, events }: TaskEntry): BannerProps | null {
  if (task.status === 'cancelled') {
    const cancellation = events.findLast(({ toStatus }) => toStatus === 'cancelled');
    const title = task.replacedByTaskId ? 'This task was replaced' : 'This task was cancelled';
    return {
      severity: 'info',
      icon: 'ban',
      title,
      message: `${quoteEvent(cancellation)}There is nothing more to do here.`,
    };
  }
  if (!isOpenStatus(task.status)) return null;
  if (task.checkInState === 'rejected') {
    const rejection = events.findLast(({ details }) => details.reviewState === 'rejected');
    return {
      severity: 'error',
      title: 'Your check-in was rejected',
      message: `${quoteEvent(rejection)}Check in again at the site.`,
    };
  }
  if (task.failedVisitAt) {
    return {
      severity: 'info',
      icon: 'hand-left',
      title: "You couldn't complete this visit",
      message: 'The dispatcher can reschedule it. Until then you can still complete it.',
    };
  }
  if (task.hasConflictingWork && task.status !== 'in_progress') {
    return {
      severity: 'warning',
      title: 'This job may already be started',
      message: 'Ask your dispatcher before you go.',
    };
  }
  if (task.checkInState === 'pending') {
    return {
      severity: 'info',
      icon: 'time',
      title: 'Your check-in is waiting for review',
      message: 'You can carry on with the work.',
    };
  }
  return null;
}

/** Explains a state of the task that its status alone does not. */
export function TaskNotice({ entry }: { entry: TaskEntry }): ReactNode {
  const banner = describeState(entry);
  return banner && <Banner {...banner} />;
}
