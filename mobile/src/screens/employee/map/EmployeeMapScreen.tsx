import { useNavigation } from '@react-navigation/native';
import type { Task } from '@waypost/domain/task';
import type { ReactNode } from 'react';
import { TabHeader } from '../../../components/layout/ScreenHeaders';
import { useHasMap } from '../../../components/map/use-map-components';
import { ErrorState, Screen, SkeletonList } from '../../../components/ui';
import { useCurrentPosition } from '../../../hooks/use-location';
import { useSession } from '../../../session/session-context';
import {
  selectAreTasksLoaded,
  selectEmployeeTasks,
  selectTaskFetchFailure,
} from '../../../store/employee-tasks/task-selectors';
import { useAppSelector } from '../../../store/hooks';
import { refreshTaskList } from '../../../sync/tasks-worker';
import { NearestTaskList } from './NearestTaskList';
import { TaskMap } from './TaskMap';

function TasksNotLoaded(): ReactNode {
  const session = useSession();
  const failure = useAppSelector(selectTaskFetchFailure);
  if (!failure) return <SkeletonList />;
  return (
    <ErrorState
      title="Couldn't load your tasks"
      error={failure}
      onRetry={() => void refreshTaskList(session)}
    />
  );
}

export function EmployeeMapScreen(): ReactNode {
  const navigation = useNavigation();
  const hasMap = useHasMap();
  const isLoaded = useAppSelector(selectAreTasksLoaded);
  const tasks = useAppSelector(selectEmployeeTasks);
  const position = useCurrentPosition();
  const openTask = (task: Task): void => navigation.navigate('TaskDetail', { taskId: task.id });

  if (hasMap && isLoaded) return <TaskMap tasks={tasks} position={position} onOpenTask={openTask} />;
  return (
    <Screen>
      <TabHeader title="Map" subtitle={hasMap ? undefined : 'No map in this version of the app'} />
      {isLoaded ? (
        <NearestTaskList tasks={tasks} position={position} onOpenTask={openTask} />
      ) : (
        <TasksNotLoaded />
      )}
    </Screen>
  );
}
