import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type FlatList } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { THREAD_CLOSED_MESSAGE } from '../../api/describe-error';
import { selectThread } from '../../store/chat/chat-selectors';
import { selectThreadEntries, type ThreadEntry } from '../../store/chat/thread-entries';
import { useAppSelector } from '../../store/hooks';
import { Banner, Column, EmptyState, radii, Skeleton, spacing, useBottomInset } from '../ui';
import { Composer } from './Composer';
import { MessageList } from './MessageList';
import { ThreadsGate } from './ThreadsGate';
import { useOpenThread } from './use-open-thread';

const SKELETON_BUBBLES = [
  { align: 'flex-start', width: '72%', height: 84 },
  { align: 'flex-end', width: '58%', height: 54 },
  { align: 'flex-start', width: '50%', height: 54 },
  { align: 'flex-end', width: '66%', height: 74 },
] as const;

function SkeletonBubbles(): ReactNode {
  return (
    <Column flex accessible role="progressbar" aria-label="Loading" justify="flex-end" style={styles.padded}>
      {SKELETON_BUBBLES.map(({ align, ...size }) => (
        <Column key={size.width} align={align}>
          <Skeleton {...size} borderRadius={radii.card} />
        </Column>
      ))}
    </Column>
  );
}

/** The messages of a thread above its composer. It fills the screen below the header. */
export function Conversation({
  threadId,
  emptyMessage,
}: {
  threadId: string;
  emptyMessage: string;
}): ReactNode {
  const bottomInset = useBottomInset();
  const listRef = useRef<FlatList<ThreadEntry>>(null);
  const entries = useAppSelector((state) => selectThreadEntries(state, threadId));
  const isReadOnly = useAppSelector((state) => selectThread(state, threadId)?.isReadOnly);
  useOpenThread(threadId);

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.container, { marginBottom: bottomInset }]}>
      {entries.length > 0 ? (
        <MessageList threadId={threadId} entries={entries} listRef={listRef} />
      ) : (
        <ScrollView contentContainerStyle={styles.placeholder}>
          <ThreadsGate skeleton={<SkeletonBubbles />}>
            <EmptyState icon="chatbubbles-outline" title="No messages yet" message={emptyMessage} />
          </ThreadsGate>
        </ScrollView>
      )}
      {isReadOnly ? (
        <View style={styles.padded}>
          <Banner severity="info" icon="lock-closed" message={THREAD_CLOSED_MESSAGE} />
        </View>
      ) : (
        <Composer threadId={threadId} onSent={() => listRef.current?.scrollToOffset({ offset: 0 })} />
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  placeholder: { flexGrow: 1 },
  padded: { padding: spacing.lg },
});
