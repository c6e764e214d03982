import type { Task } from '@waypost/domain/task';
import type { TaskDetail } from '@waypost/domain/task-responses';
import { useState, type ReactNode } from 'react';
import { AssignSheet } from '../../../components/bulk-actions/AssignSheet';
import { CancelSheet } from '../../../components/bulk-actions/CancelSheet';
import { RescheduleSheet } from '../../../components/bulk-actions/RescheduleSheet';
import { StackHeader } from '../../../components/layout/ScreenHeaders';
import {
  ActionSheet,
  Button,
  IconButton,
  PullToRefresh,
  QueryContent,
  Screen,
  ScrollContent,
} from '../../../components/ui';
import type { ScreenProps } from '../../../navigation/routes';
import { useGetTaskDetailQuery } from '../../../store/tasks-api';
import { useListUsersQuery } from '../../../store/users-api';
import { EndSeriesSheet } from '../series/EndSeriesSheet';
import { FormResponses } from './FormResponses';
import { RouteAndTimeline } from './RouteAndTimeline';
import { ShareProofButton } from './ShareProofButton';
import { getPrimaryAction, listTaskActions } from './task-actions';
import { TaskDetails } from './TaskDetails';
import { TaskNotices } from './TaskNotices';
import { TaskSummary } from './TaskSummary';
import { useTaskActions, type TaskActions, type TaskSheetName } from './use-task-actions';

function PrimaryButton({ task, actions }: { task: Task; actions: TaskActions }): ReactNode {
  const actionName = getPrimaryAction(task);
  if (actionName === 'shareProof') return <ShareProofButton variant="primary" task={task} />;
  const { title, icon, onPress } = actions[actionName];
  return <Button label={title} icon={icon} onPress={onPress} />;
}

interface TaskHistoryProps {
  detail: TaskDetail;
  openSheet: TaskSheetName | null;
  onSheetChange: (name: TaskSheetName | null) => void;
  onRefresh: () => Promise<unknown>;
}

function TaskHistory({ detail, openSheet, onSheetChange, onRefresh }: TaskHistoryProps): ReactNode {
  const { task } = detail;
  // Selecting only the name keeps position updates from rendering this screen.
  const { assigneeName } = useListUsersQuery(undefined, {
    selectFromResult: ({ data }) => ({
      assigneeName: data?.find(({ id }) => id === task.assigneeId)?.displayName,
    }),
  });
  const actions = useTaskActions(task, assigneeName, onSheetChange);
  const closeSheet = (): void => onSheetChange(null);
  const sheetProps = { tasks: [task], onDone: closeSheet, onClose: closeSheet };

  return (
    <>
      <ScrollContent
        refreshControl={<PullToRefresh onRefresh={onRefresh} />}
        footer={<PrimaryButton task={task} actions={actions} />}
      >
        <TaskSummary task={task} />
        <TaskNotices detail={detail} />
        <RouteAndTimeline detail={detail} />
        <TaskDetails detail={detail} assigneeName={assigneeName} actions={actions} />
        <FormResponses detail={detail} />
      </ScrollContent>
      {openSheet === 'menu' && (
        <ActionSheet
          title={`Task #${task.number}`}
          subtitle={task.title}
          actions={listTaskActions(task).map((name) => actions[name])}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'assign' && <AssignSheet {...sheetProps} />}
      {openSheet === 'reschedule' && <RescheduleSheet {...sheetProps} />}
      {openSheet === 'cancel' && <CancelSheet {...sheetProps} />}
      {openSheet === 'cancelFollowing' && task.seriesId ? (
        <EndSeriesSheet seriesId={task.seriesId} task={task} onClose={closeSheet} />
      ) : null}
    </>
  );
}

export function TaskHistoryScreen({ route }: ScreenProps<'TaskHistory'>): ReactNode {
  const query = useGetTaskDetailQuery(route.params.taskId);
  const task = query.currentData?.task;
  const [openSheet, setOpenSheet] = useState<TaskSheetName | null>(null);

  return (
    <Screen>
      <StackHeader
        title="Task History"
        subtitle={task && `#${task.number} · ${task.clientName || task.address}`}
        actions={
          task && (
            <>
              {getPrimaryAction(task) !== 'shareProof' && <ShareProofButton variant="header" task={task} />}
              <IconButton
                variant="header"
                icon="ellipsis-horizontal"
                label="Task actions"
                onPress={() => setOpenSheet('menu')}
              />
            </>
          )
        }
      />
      <QueryContent query={query} errorTitle="Couldn't load the task">
        {(detail) => (
          <TaskHistory
            detail={detail}
            openSheet={openSheet}
            onSheetChange={setOpenSheet}
            onRefresh={query.refetch}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
