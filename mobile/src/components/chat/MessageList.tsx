import { useMemo, useState, type ReactNode, type RefObject } from 'react';
import { ActivityIndicator, FlatList, StyleSheet, View } from 'react-native';
import type { ThreadEntry } from '../../store/chat/thread-entries';
import { PhotoViewer } from '../media/PhotoViewer';
import { Button, Column, IconButton, spacing, Text, useTheme } from '../ui';
import { MessageRow } from './MessageRow';
import { useMessageHistory, type MessageHistory } from './use-message-history';

/** Within this distance of the newest message, the list follows new messages. Beyond it, it stays put. */
const FOLLOW_THRESHOLD = 160;
const SCROLL_ANCHORING = { minIndexForVisible: 0, autoscrollToTopThreshold: FOLLOW_THRESHOLD };

function HistoryStatus({ history }: { history: MessageHistory }): ReactNode {
  const { colors } = useTheme();
  if (history.hasFailed) {
    return (
      <Column gap="none" align="center" style={styles.historyStatus}>
        <Text variant="secondary">{"Couldn't load earlier messages"}</Text>
        <Button variant="link" icon="refresh" label="Retry" onPress={history.loadMore} />
      </Column>
    );
  }
  if (!history.hasOlder) return null;
  return (
    <ActivityIndicator
      aria-label="Loading earlier messages"
      color={colors.accent}
      style={styles.historyStatus}
    />
  );
}

interface MessageListProps {
  threadId: string;
  entries: ThreadEntry[];
  listRef: RefObject<FlatList<ThreadEntry> | null>;
}

/** The list is inverted, so that offset 0 is the newest message, whatever the keyboard and older pages do. */
export function MessageList({ threadId, entries, listRef }: MessageListProps): ReactNode {
  const history = useMessageHistory(threadId);
  const newestFirstEntries = useMemo(() => [...entries].reverse(), [entries]);
  const [isScrolledBack, setIsScrolledBack] = useState(false);
  const [openMediaId, setOpenMediaId] = useState<string | null>(null);

  return (
    <View style={styles.container}>
      <FlatList
        ref={listRef}
        inverted
        data={newestFirstEntries}
        keyExtractor={(entry) => `${entry.senderId}/${entry.clientId}`}
        renderItem={({ item, index }) => (
          <MessageRow
            threadId={threadId}
            entry={item}
            previousEntry={newestFirstEntries[index + 1]}
            onOpenPhoto={setOpenMediaId}
          />
        )}
        ListFooterComponent={<HistoryStatus history={history} />}
        // The list calls this after each change of its height, which showing a failure also causes.
        onEndReached={() => {
          if (!history.hasFailed) history.loadMore();
        }}
        onScroll={({ nativeEvent }) => setIsScrolledBack(nativeEvent.contentOffset.y > FOLLOW_THRESHOLD)}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        initialNumToRender={15}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {isScrolledBack && (
        <View style={styles.scrollButton}>
          <IconButton
            variant="surface"
            icon="chevron-down"
            label="Go to the latest message"
            onPress={() => listRef.current?.scrollToOffset({ offset: 0 })}
          />
        </View>
      )}
      {openMediaId !== null && (
        <PhotoViewer mediaIds={[openMediaId]} initialIndex={0} onClose={() => setOpenMediaId(null)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  historyStatus: { paddingTop: spacing.lg },
  scrollButton: { position: 'absolute', right: spacing.lg, bottom: spacing.sm },
});
