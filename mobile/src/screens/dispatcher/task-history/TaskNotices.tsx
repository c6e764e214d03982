import { useNavigation } from '@react-navigation/native';
import type { TaskDetail } from '@waypost/domain/task-responses';
import type { ReactNode } from 'react';
import { describeEvent } from '../../../components/tasks/timeline/describe-event';
import { Banner } from '../../../components/ui';
import type { ScreenProps } from '../../../navigation/routes';
import { SeriesBanner } from '../series/SeriesBanner';

/** What a dispatcher should know about the task before acting on it. */
export function TaskNotices({ detail: { task, events } }: { detail: TaskDetail }): ReactNode {
  const navigation = useNavigation<ScreenProps<'TaskHistory'>['navigation']>();
  const { replacesTaskId, replacedByTaskId } = task;
  const decline = task.status === 'declined' && events.findLast(({ toStatus }) => toStatus === 'declined');
  const failedVisit =
    task.failedVisitAt !== null && events.findLast(({ details }) => details.failedVisitReason);
  const attempt = events.findLast(({ details }) => details.attemptedAction);
  const originalNumber = events.find(({ details }) => details.replacesTaskNumber)?.details.replacesTaskNumber;
  const replacementNumber = events.find(({ details }) => details.replacedByTaskNumber)?.details
    .replacedByTaskNumber;

  return (
    <>
      {decline && (
        <Banner
          severity="error"
          icon="close-circle"
          title={`Declined by ${decline.userName}`}
          message={decline.text ?? undefined}
        />
      )}
      {failedVisit && (
        <Banner
          severity="error"
          icon="hand-left"
          title={describeEvent(failedVisit).label}
          message={failedVisit.text ?? `Reported by ${failedVisit.userName}.`}
        />
      )}
      {task.hasConflictingWork && (
        <Banner
          severity="warning"
          title="This work may already be done"
          message={
            attempt
              ? `${attempt.userName} acted on this task before seeing that it had changed. Check the timeline.`
              : 'Someone acted on the task that this one replaces. Check its timeline.'
          }
        />
      )}
      {task.hasMockedCheckIn && (
        <Banner
          severity="error"
          title="Check-in from a mock location"
          message="An app on the phone set the position, so it may not be real."
        />
      )}
      {replacedByTaskId && replacementNumber ? (
        <Banner
          severity="info"
          icon="swap-horizontal"
          title={`Replaced by task #${replacementNumber}`}
          onPress={() => navigation.push('TaskHistory', { taskId: replacedByTaskId })}
        />
      ) : null}
      {replacesTaskId && originalNumber ? (
        <Banner
          severity="info"
          icon="swap-horizontal"
          title={`Replaces task #${originalNumber}`}
          onPress={() => navigation.push('TaskHistory', { taskId: replacesTaskId })}
        />
      ) : null}
      {task.seriesId ? <SeriesBanner seriesId={task.seriesId} /> : null}
    </>
  );
}
