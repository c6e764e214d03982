import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { InviteTeamButton } from '../../components/account/InviteTeamButton';
import { NotificationsBanner } from '../../components/chat/NotificationsBanner';
import { ThreadRow, ThreadRowSkeleton } from '../../components/chat/ThreadRow';
import { ThreadsGate } from '../../components/chat/ThreadsGate';
import { TabHeader } from '../../components/layout/ScreenHeaders';
import { EmptyState, PullToRefresh, Screen, SearchField, spacing, useBottomInset } from '../../components/ui';
import { matchesSearch } from '../../format/search';
import { formatCount } from '../../format/text';
import { useNow } from '../../hooks/use-now';
import { selectCompany } from '../../store/account-slice';
import { selectThreadSummaries, selectUnreadMessageCount } from '../../store/chat/chat-selectors';
import { refreshThreads } from '../../store/chat/chat-thunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';

const SKELETON_ROW_COUNT = 5;

function ThreadListSkeleton(): ReactNode {
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.section}>
      {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
        <ThreadRowSkeleton key={index} />
      ))}
    </View>
  );
}

function NoEmployees(): ReactNode {
  return (
    <EmptyState
      icon="chatbubbles-outline"
      title="No one to message yet"
      message="Each employee gets a chat here once an admin has invited them."
    >
      <InviteTeamButton />
    </EmptyState>
  );
}

function ThreadList(): ReactNode {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const bottomInset = useBottomInset();
  const now = useNow();
  const threads = useAppSelector(selectThreadSummaries);
  const [searchText, setSearchText] = useState('');
  if (threads.length === 0) return <NoEmployees />;

  const matchingThreads = threads.filter(({ employeeName, lastMessage }) =>
    matchesSearch(`${employeeName} ${lastMessage?.text ?? ''}`, searchText),
  );
  return (
    <>
      <View style={styles.section}>
        <SearchField label="Search chats" value={searchText} onChangeText={setSearchText} />
      </View>
      {matchingThreads.length === 0 ? (
        <EmptyState
          icon="search"
          title="No chats found"
          message="Try another name, or a word from the last message."
        />
      ) : (
        <FlashList
          data={matchingThreads}
          extraData={now}
          keyExtractor={(thread) => thread.threadId}
          renderItem={({ item }) => (
            <ThreadRow
              thread={item}
              now={now}
              onPress={() => navigation.navigate('Thread', { threadId: item.threadId })}
            />
          )}
          // A thread that moves to the top must appear there, not above the viewport.
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          refreshControl={<PullToRefresh onRefresh={() => dispatch(refreshThreads())} />}
          contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom: bottomInset + spacing.lg }}
        />
      )}
    </>
  );
}

export function ChatListScreen(): ReactNode {
  const unreadCount = useAppSelector(selectUnreadMessageCount);
  const companyName = useAppSelector((state) => selectCompany(state).name);
  return (
    <Screen>
      <TabHeader
        title="Chat"
        subtitle={unreadCount > 0 ? formatCount(unreadCount, 'unread message') : companyName}
      />
      <NotificationsBanner />
      <ThreadsGate skeleton={<ThreadListSkeleton />}>
        <ThreadList />
      </ThreadsGate>
    </Screen>
  );
}

const styles = StyleSheet.create({ section: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md } });
