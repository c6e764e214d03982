import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useFormatter } from '../../hooks/use-formatter';
import type { ThreadEntry } from '../../store/chat/thread-entries';
import { useAppSelector } from '../../store/hooks';
import { selectUploadFraction } from '../../store/queue/queue-selectors';
import { Photo } from '../media/Photo';
import {
  createThemedStyles,
  Gradient,
  gradients,
  ProgressBar,
  radii,
  Row,
  spacing,
  Text,
  Touchable,
} from '../ui';
import { DeliveryMark } from './DeliveryMark';

const TIGHT_CORNER_RADIUS = 5;

function MessagePhoto({ mediaId, onPress }: { mediaId: string; onPress: () => void }): ReactNode {
  const styles = useStyles();
  const uploadFraction = useAppSelector((state) => selectUploadFraction(state, mediaId));
  return (
    <Touchable label="Open photo" onPress={onPress} style={styles.photo}>
      <Photo mediaId={mediaId} variant="thumbnail" />
      {uploadFraction !== undefined && <ProgressBar label="Uploading photo" fraction={uploadFraction} />}
    </Touchable>
  );
}

interface MessageBubbleProps {
  entry: ThreadEntry;
  showsSenderName: boolean;
  onOpenPhoto: (mediaId: string) => void;
}

export function MessageBubble({ entry, showsSenderName, onOpenPhoto }: MessageBubbleProps): ReactNode {
  const { senderName, text, mediaId, sentAt, delivery } = entry;
  const styles = useStyles();
  const formatter = useFormatter();
  const isOwnSide = delivery !== null;
  const isStored = delivery === null || delivery === 'sent' || delivery === 'read';

  return (
    <View
      style={[
        styles.bubble,
        isOwnSide ? styles.ownSide : styles.otherSide,
        mediaId !== null && styles.withPhoto,
      ]}
    >
      {isOwnSide && <Gradient name="ownMessage" />}
      {showsSenderName && (
        <Text variant="secondaryStrong" color={isOwnSide ? 'onHeaderSecondary' : 'accent'} numberOfLines={1}>
          {senderName}
        </Text>
      )}
      {mediaId !== null && <MessagePhoto mediaId={mediaId} onPress={() => onOpenPhoto(mediaId)} />}
      {text !== null && (
        <Text selectable color={isOwnSide ? 'onHeader' : 'text'}>
          {text}
        </Text>
      )}
      <Row gap="xs" justify="flex-end">
        {isStored && (
          <Text variant="caption" color={isOwnSide ? 'onHeader' : 'secondaryText'}>
            {formatter.formatTime(sentAt)}
          </Text>
        )}
        {delivery && <DeliveryMark delivery={delivery} color="onHeader" />}
      </Row>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bubble: {
    maxWidth: '82%',
    gap: spacing.xxs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  ownSide: {
    alignSelf: 'flex-end',
    borderBottomRightRadius: TIGHT_CORNER_RADIUS,
    backgroundColor: gradients.ownMessage[0],
  },
  otherSide: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: TIGHT_CORNER_RADIUS,
    backgroundColor: colors.raisedSurface,
  },
  withPhoto: { width: 248 },
  photo: {
    aspectRatio: 4 / 3,
    justifyContent: 'flex-end',
    marginVertical: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.small,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
}));
