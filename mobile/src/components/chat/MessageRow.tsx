import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useFormatter } from '../../hooks/use-formatter';
import { useNow } from '../../hooks/use-now';
import { useSession } from '../../session/session-context';
import type { ThreadEntry } from '../../store/chat/thread-entries';
import { useAppDispatch } from '../../store/hooks';
import { mutationRetried } from '../../store/queue/queue-slice';
import { UPLOAD_FAILED_LABEL } from '../queue/DeliveryChip';
import { Button, createThemedStyles, radii, spacing, Text } from '../ui';
import { MessageBubble } from './MessageBubble';

function DaySeparator({ date }: { date: string }): ReactNode {
  const styles = useStyles();
  const label = useFormatter().formatRelativeDate(date, useNow());
  return (
    <View style={styles.daySeparator}>
      <Text role="heading" variant="label" color="secondaryText">
        {label}
      </Text>
    </View>
  );
}

/** Renders nothing unless sending `entry` has stopped. */
function RecoveryButton({ entry: { delivery, clientId } }: { entry: ThreadEntry }): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  if (delivery !== 'failed' && delivery !== 'refused') return null;
  return (
    <View style={styles.recovery}>
      {delivery === 'failed' ? (
        <Button
          isCompact
          variant="danger"
          icon="refresh"
          label={UPLOAD_FAILED_LABEL}
          onPress={() => dispatch(mutationRetried(clientId))}
        />
      ) : (
        <Button
          isCompact
          variant="danger"
          icon="alert-circle"
          label="Not sent — see why"
          onPress={() => navigation.navigate('UnsentChanges')}
        />
      )}
    </View>
  );
}

interface MessageRowProps {
  threadId: string;
  entry: ThreadEntry;
  previousEntry: ThreadEntry | undefined;
  onOpenPhoto: (mediaId: string) => void;
}

/** A bubble, with the day separator and the sender's name where they differ from `previousEntry`. */
export const MessageRow = memo(function MessageRow({
  threadId,
  entry,
  previousEntry,
  onOpenPhoto,
}: MessageRowProps): ReactNode {
  const styles = useStyles();
  const formatter = useFormatter();
  const { userId } = useSession();
  const date = formatter.getDate(entry.sentAt);
  const startsDay = !previousEntry || formatter.getDate(previousEntry.sentAt) !== date;
  const startsGroup = startsDay || previousEntry.senderId !== entry.senderId;
  // The header already names the thread's employee.
  const isSenderImplied = entry.senderId === userId || entry.senderId === threadId;

  return (
    <View style={startsGroup ? styles.groupStart : styles.groupMember}>
      {startsDay && <DaySeparator date={date} />}
      <MessageBubble
        entry={entry}
        showsSenderName={startsGroup && !isSenderImplied}
        onOpenPhoto={onOpenPhoto}
      />
      <RecoveryButton entry={entry} />
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  groupStart: { paddingTop: spacing.md },
  groupMember: { paddingTop: spacing.xs },
  daySeparator: {
    alignSelf: 'center',
    marginBottom: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  recovery: { alignSelf: 'flex-end', marginTop: spacing.xs },
}));
