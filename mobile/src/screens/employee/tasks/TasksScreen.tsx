import { useNavigation } from '@react-navigation/native';
import type { Task } from '@waypost/domain/task';
import { groupTasksByDate } from '@waypost/domain/task-groups';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LocationBanner } from '../../../components/location/LocationBanner';
import { UnsentChangesBanner } from '../../../components/queue/UnsentChangesBanner';
import { DeclineSheet } from '../../../components/tasks/actions/AssignmentActions';
import {
  Button,
  Column,
  EmptyState,
  ErrorState,
  PullToRefresh,
  Screen,
  ScrollContent,
  SkeletonList,
} from '../../../components/ui';
import { useAsyncAction } from '../../../hooks/use-async-action';
import { useFormatter } from '../../../hooks/use-formatter';
import { useNow } from '../../../hooks/use-now';
import { useSession } from '../../../session/session-context';
import {
  selectAreTasksLoaded,
  selectEmployeeTasks,
  selectTaskFetchFailure,
} from '../../../store/employee-tasks/task-selectors';
import { useAppSelector } from '../../../store/hooks';
import { refreshTaskList } from '../../../sync/tasks-worker';
import { AcceptAllBanner } from './AcceptAllBanner';
import { TaskList } from './TaskList';
import { TasksHeader } from './TasksHeader';

function Banners({ tasks }: { tasks: Task[] }): ReactNode {
  return (
    <Column>
      {/* Puts a gap above the first banner, and takes no space when there is none. */}
      <View />
      <UnsentChangesBanner />
      <LocationBanner />
      <AcceptAllBanner tasks={tasks} />
    </Column>
  );
}

function NoTasks(): ReactNode {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="clipboard-outline"
      title="No tasks assigned"
      message="New tasks appear here as soon as your dispatcher assigns them."
    >
      <Button
        variant="secondary"
        label="Message dispatcher"
        onPress={() => navigation.navigate('EmployeeTabs', { screen: 'Chat' })}
      />
    </EmptyState>
  );
}

export function TasksScreen(): ReactNode {
  const session = useSession();
  const formatter = useFormatter();
  const now = useNow();
  const tasks = useAppSelector(selectEmployeeTasks);
  const isLoaded = useAppSelector(selectAreTasksLoaded);
  const fetchFailure = useAppSelector(selectTaskFetchFailure);
  const retry = useAsyncAction(() => refreshTaskList(session));
  const [taskToDecline, setTaskToDecline] = useState<Task | null>(null);

  const groups = useMemo(() => groupTasksByDate(tasks, now, formatter.timezone), [tasks, now, formatter]);
  const todayTasks = groups.find(({ key }) => key === formatter.getDate(now))?.tasks ?? [];

  function renderContent(): ReactNode {
    const banners = <Banners tasks={tasks} />;
    const refreshControl = <PullToRefresh onRefresh={() => refreshTaskList(session)} />;
    if (tasks.length > 0) {
      return (
        <TaskList
          groups={groups}
          now={now}
          header={banners}
          refreshControl={refreshControl}
          onDecline={setTaskToDecline}
        />
      );
    }
    if (!isLoaded && (!fetchFailure || retry.isRunning)) return <SkeletonList />;
    return (
      <ScrollContent refreshControl={refreshControl} contentContainerStyle={styles.emptyContent}>
        {banners}
        {isLoaded ? (
          <NoTasks />
        ) : (
          <ErrorState title="Couldn't load your tasks" error={fetchFailure} onRetry={retry.run} />
        )}
      </ScrollContent>
    );
  }

  return (
    <Screen>
      <TasksHeader todayTasks={todayTasks} now={now} />
      {renderContent()}
      {taskToDecline && <DeclineSheet task={taskToDecline} onClose={() => setTaskToDecline(null)} />}
    </Screen>
  );
}

// EmptyState adds the bottom inset itself.
const styles = StyleSheet.create({ emptyContent: { paddingTop: 0, paddingBottom: 0 } });
