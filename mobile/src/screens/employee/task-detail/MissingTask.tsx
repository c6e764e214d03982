import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { Button, EmptyState, ErrorState, SkeletonList } from '../../../components/ui';
import { useSession } from '../../../session/session-context';
import { selectTaskFetchFailure } from '../../../store/employee-tasks/task-selectors';
import { useAppSelector } from '../../../store/hooks';
import { refreshTaskList } from '../../../sync/tasks-worker';

/** For a task that is not on the phone. It refreshes first, because a push can open a task before it is fetched. */
export function MissingTask(): ReactNode {
  const navigation = useNavigation();
  const session = useSession();
  const fetchFailure = useAppSelector(selectTaskFetchFailure);
  const [isRefreshing, setIsRefreshing] = useState(true);

  useEffect(() => {
    if (isRefreshing) void refreshTaskList(session).then(() => setIsRefreshing(false));
  }, [isRefreshing, session]);

  if (isRefreshing) return <SkeletonList cardCount={3} />;
  if (fetchFailure)
    return (
      <ErrorState
        title="Couldn't load this task"
        error={fetchFailure}
        onRetry={() => setIsRefreshing(true)}
      />
    );
  return (
    <EmptyState
      icon="swap-horizontal"
      title="This task is no longer assigned to you"
      message="Anything that you recorded on it stays in its history, where the dispatcher can see it."
    >
      <Button label="Back to tasks" onPress={() => navigation.goBack()} />
    </EmptyState>
  );
}
