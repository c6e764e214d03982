import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { Task } from '@waypost/domain/task';
import type { TaskFilters, TaskSort } from '@waypost/domain/task-list';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { describeError } from '../../api/describe-error';
import { useFormatter } from '../../hooks/use-formatter';
import { useNow } from '../../hooks/use-now';
import { useTaskPages, type TaskPages } from '../../hooks/use-task-pages';
import { useListUsersQuery } from '../../store/users-api';
import {
  Banner,
  Column,
  IconLine,
  PullToRefresh,
  radii,
  Row,
  SectionHeader,
  Skeleton,
  spacing,
  Text,
  TouchableCard,
} from '../ui';
import { STATUS_APPEARANCES } from './task-appearance';
import { StatusChip } from './TaskChips';

interface VisitCardProps {
  task: Task;
  assigneeName: string | undefined;
  now: Date;
}

function VisitCard({ task, assigneeName, now }: VisitCardProps): ReactNode {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const date = formatter.formatRelativeDate(formatter.getDate(task.windowStart), now);
  return (
    <TouchableCard
      label={`${date}, ${task.title}, ${STATUS_APPEARANCES[task.status].label}`}
      style={styles.card}
      onPress={() => navigation.navigate('TaskHistory', { taskId: task.id }, { pop: true })}
    >
      <Row justify="space-between">
        <Text variant="cardTitle">{date}</Text>
        <StatusChip status={task.status} />
      </Row>
      <Text numberOfLines={2}>{task.title}</Text>
      <IconLine
        icon="time-outline"
        text={[formatter.formatWindow(task), assigneeName].filter(Boolean).join(' · ')}
      />
    </TouchableCard>
  );
}

function ListStatus({ pages, emptyMessage }: { pages: TaskPages; emptyMessage: string }): ReactNode {
  if (pages.error) {
    return (
      <Banner
        severity="error"
        message={describeError(pages.error)}
        actionLabel="Retry"
        onPress={() => void pages.refreshPages()}
      />
    );
  }
  if (!pages.tasks) return <Skeleton height={104} borderRadius={radii.card} />;
  return pages.tasks.length === 0 && <Banner severity="info" message={emptyMessage} />;
}

interface VisitListProps {
  title: string;
  query: TaskFilters & TaskSort;
  emptyMessage: string;
}

/** The tasks of a site or a series. `children` scroll with them, above the title. */
export function VisitList({
  title,
  query,
  emptyMessage,
  children,
}: PropsWithChildren<VisitListProps>): ReactNode {
  const pages = useTaskPages(query);
  const { data: users } = useListUsersQuery();
  const now = useNow();
  return (
    <FlashList
      data={pages.tasks}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <VisitCard
          task={item}
          now={now}
          assigneeName={users?.find(({ id }) => id === item.assigneeId)?.displayName}
        />
      )}
      ListHeaderComponent={
        <Column gap="lg" style={styles.header}>
          {children}
          <SectionHeader title={title} />
        </Column>
      }
      ListFooterComponent={<ListStatus pages={pages} emptyMessage={emptyMessage} />}
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={pages.loadNextPage}
      refreshControl={<PullToRefresh onRefresh={pages.refreshPages} />}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg },
  header: { marginBottom: spacing.md },
  card: { gap: spacing.xs, marginBottom: spacing.md },
});
