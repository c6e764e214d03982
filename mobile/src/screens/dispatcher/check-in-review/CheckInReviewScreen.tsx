import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { MAX_PAGE_SIZE } from '@waypost/domain/limits';
import type { CheckInListResponse } from '@waypost/domain/task-responses';
import type { User } from '@waypost/domain/user';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { StackHeader } from '../../../components/layout/ScreenHeaders';
import {
  Button,
  EmptyState,
  PullToRefresh,
  QueryContent,
  Screen,
  spacing,
  useBottomInset,
} from '../../../components/ui';
import { useNow } from '../../../hooks/use-now';
import { useListPendingCheckInsQuery } from '../../../store/check-ins-api';
import { useListUsersQuery } from '../../../store/users-api';
import { CheckInCard, type PendingReview } from './CheckInCard';
import { RejectSheet } from './RejectSheet';

function listPendingReviews({ checkIns, tasks }: CheckInListResponse, users: User[] = []): PendingReview[] {
  return checkIns.flatMap((checkIn) => {
    const task = tasks.find(({ id }) => id === checkIn.taskId);
    const employeeName = users.find(({ id }) => id === checkIn.userId)?.displayName ?? 'Employee';
    return task ? { checkIn, task, employeeName } : [];
  });
}

function describeWaitingCount(count: number): string {
  if (count === 0) return 'None waiting';
  // The server sends one page of the oldest check-ins.
  return count < MAX_PAGE_SIZE ? `${count} waiting` : `${count} or more waiting`;
}

function NoCheckIns(): ReactNode {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="checkmark-done"
      color="success"
      title="Nothing to review"
      message="Check-ins made far from the site or with a weak GPS signal wait here for you."
    >
      <Button label="Done" onPress={() => navigation.goBack()} />
    </EmptyState>
  );
}

export function CheckInReviewScreen(): ReactNode {
  const query = useListPendingCheckInsQuery();
  const { data: users } = useListUsersQuery();
  const now = useNow();
  const bottomInset = useBottomInset();
  const [rejectedReview, setRejectedReview] = useState<PendingReview | null>(null);

  function renderList(response: CheckInListResponse): ReactNode {
    if (response.checkIns.length === 0) return <NoCheckIns />;
    return (
      <FlashList
        data={listPendingReviews(response, users)}
        keyExtractor={({ checkIn }) => checkIn.id}
        renderItem={({ item }) => (
          <View style={styles.item}>
            <CheckInCard {...item} now={now} onReject={() => setRejectedReview(item)} />
          </View>
        )}
        refreshControl={<PullToRefresh onRefresh={query.refetch} />}
        contentContainerStyle={{ paddingTop: spacing.lg, paddingBottom: bottomInset + spacing.md }}
      />
    );
  }

  return (
    <Screen>
      <StackHeader
        title="Check-in Review"
        subtitle={query.data && describeWaitingCount(query.data.checkIns.length)}
      />
      <QueryContent query={query} errorTitle="Couldn't load the check-ins">
        {renderList}
      </QueryContent>
      {rejectedReview && <RejectSheet {...rejectedReview} onClose={() => setRejectedReview(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ item: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md } });
