import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Formatter } from '../../format/formatter';
import { getFirstName } from '../../format/text';
import { useFormatter } from '../../hooks/use-formatter';
import { useSession } from '../../session/session-context';
import { selectChatDraft } from '../../store/chat/chat-drafts-slice';
import type { ThreadSummary } from '../../store/chat/chat-selectors';
import { selectThreadEntries, type ThreadEntry } from '../../store/chat/thread-entries';
import { useAppSelector } from '../../store/hooks';
import { Avatar, Badge, Card, Column, radii, Row, Skeleton, spacing, Text, TouchableCard } from '../ui';
import { DeliveryMark } from './DeliveryMark';

const AVATAR_SIZE = 46;

function describeEntry(
  { text, senderId, senderName }: ThreadEntry,
  threadId: string,
  userId: string,
): string {
  const content = text?.replace(/\s+/g, ' ') ?? 'Photo';
  if (senderId === threadId) return content;
  return `${senderId === userId ? 'You' : getFirstName(senderName)}: ${content}`;
}

function formatSentAt(formatter: Formatter, sentAt: string, now: Date): string {
  const date = formatter.getDate(sentAt);
  return date === formatter.getDate(now)
    ? formatter.formatTime(sentAt)
    : formatter.formatRelativeDate(date, now, 'short');
}

interface ThreadRowProps {
  thread: ThreadSummary;
  now: Date;
  onPress: () => void;
}

export function ThreadRow({ thread, now, onPress }: ThreadRowProps): ReactNode {
  const { threadId, employeeName, unreadCount } = thread;
  const { userId } = useSession();
  const formatter = useFormatter();
  const lastEntry = useAppSelector((state) => selectThreadEntries(state, threadId).at(-1));
  const draft = useAppSelector((state) => selectChatDraft(state, threadId).trim());
  const preview = lastEntry ? describeEntry(lastEntry, threadId, userId) : 'No messages yet';
  const isUnread = unreadCount > 0;

  return (
    <TouchableCard
      label={[employeeName, isUnread && `${unreadCount} unread`, preview].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.card}
    >
      <Avatar name={employeeName} size={AVATAR_SIZE} />
      <Column flex gap="xxs">
        <Row>
          <Text variant="cardTitle" numberOfLines={1} style={styles.flexible}>
            {employeeName}
          </Text>
          {lastEntry && (
            <Text variant="caption" color={isUnread ? 'accent' : 'secondaryText'}>
              {formatSentAt(formatter, lastEntry.sentAt, now)}
            </Text>
          )}
        </Row>
        <Row>
          <Text
            variant="secondary"
            color={isUnread ? 'text' : 'secondaryText'}
            numberOfLines={1}
            style={styles.flexible}
          >
            {draft && !isUnread ? (
              <>
                <Text variant="secondaryStrong" color="warning">
                  Draft:
                </Text>{' '}
                {draft}
              </>
            ) : (
              preview
            )}
          </Text>
          {lastEntry?.delivery && !draft && (
            <DeliveryMark delivery={lastEntry.delivery} color="secondaryText" />
          )}
          <Badge count={unreadCount} />
        </Row>
      </Column>
    </TouchableCard>
  );
}

export function ThreadRowSkeleton(): ReactNode {
  return (
    <Card style={styles.card}>
      <Skeleton width={AVATAR_SIZE} height={AVATAR_SIZE} borderRadius={radii.pill} />
      <Column flex gap="sm">
        <Skeleton width="45%" />
        <Skeleton width="85%" height={12} />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', marginBottom: spacing.sm, paddingVertical: spacing.md },
  flexible: { flex: 1 },
});
