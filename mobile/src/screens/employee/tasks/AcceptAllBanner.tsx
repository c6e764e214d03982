import type { Task } from '@waypost/domain/task';
import type { ReactNode } from 'react';
import { useTaskAction } from '../../../components/tasks/actions/use-task-action';
import { Banner, useOverlay } from '../../../components/ui';
import { enqueueAcceptances } from '../../../store/queue/enqueue';

/** Renders nothing unless several of `tasks` wait for an answer. */
export function AcceptAllBanner({ tasks }: { tasks: Task[] }): ReactNode {
  const { requestConfirmation } = useOverlay();
  const newTasks = tasks.filter(({ status }) => status === 'assigned');
  const acceptance = useTaskAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: `Accept ${newTasks.length} tasks?`,
      message: "This includes new tasks on later days. You can't decline a task after accepting it.",
      confirmLabel: `Accept ${newTasks.length} tasks`,
    });
    return isConfirmed
      ? { enqueue: enqueueAcceptances(newTasks), successMessage: `${newTasks.length} tasks accepted` }
      : null;
  });

  if (newTasks.length < 2) return null;
  return (
    <Banner
      severity="info"
      icon="mail-unread"
      message={`${newTasks.length} new tasks`}
      actionLabel="Accept all"
      onPress={acceptance.run}
    />
  );
}
