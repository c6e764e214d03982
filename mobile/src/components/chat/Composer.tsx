import { MAX_TEXT_LENGTH } from '@waypost/domain/limits';
import type { ReactNode } from 'react';
import { TextInput, useWindowDimensions, View } from 'react-native';
import { useAsyncAction } from '../../hooks/use-async-action';
import { usePhotoCapture } from '../../hooks/use-photo-capture';
import { usePhotoDraft, type PhotoDraft } from '../../hooks/use-photo-draft';
import { chatDraftChanged, selectChatDraft } from '../../store/chat/chat-drafts-slice';
import { sendDraft } from '../../store/chat/send-draft';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { PhotoGrid } from '../media/PhotoGrid';
import {
  Column,
  createThemedStyles,
  fonts,
  Gradient,
  Icon,
  IconButton,
  MAX_FONT_SCALE,
  radii,
  Row,
  sizes,
  spacing,
  Touchable,
  useOverlay,
  useTheme,
} from '../ui';

const INPUT_LINE_HEIGHT = 22;
const INPUT_PADDING = 14;
const MAX_INPUT_LINE_COUNT = 5;

function PhotoButtons({ photoDraft }: { photoDraft: PhotoDraft }): ReactNode {
  const styles = useStyles();
  const { capturePhotos, activeSource } = usePhotoCapture(photoDraft, 1);
  if (photoDraft.photos.length > 0) return null;
  return (
    <Row gap="none" style={styles.photoButtons}>
      <IconButton
        variant="plain"
        icon="image-outline"
        label="Choose a photo"
        isLoading={activeSource === 'gallery'}
        onPress={() => capturePhotos('gallery')}
      />
      <IconButton
        variant="plain"
        icon="camera-outline"
        label="Take a photo"
        isLoading={activeSource === 'camera'}
        onPress={() => capturePhotos('camera')}
      />
    </Row>
  );
}

function SendButton({ isEnabled, onPress }: { isEnabled: boolean; onPress: () => void }): ReactNode {
  const styles = useStyles();
  return (
    <Touchable label="Send" disabled={!isEnabled} onPress={() => onPress()} style={styles.sendButton}>
      {isEnabled && <Gradient name="primary" borderRadius={radii.card} />}
      <Icon name="send" color={isEnabled ? 'onPrimary' : 'secondaryText'} />
    </Touchable>
  );
}

export function Composer({ threadId, onSent }: { threadId: string; onSent: () => void }): ReactNode {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const { showToast } = useOverlay();
  const dispatch = useAppDispatch();
  const text = useAppSelector((state) => selectChatDraft(state, threadId));
  const photoDraft = usePhotoDraft(`chat/${threadId}`);
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  // The input grows with its text. A fixed height collapses it again when sending clears it.
  const singleLineHeight = INPUT_LINE_HEIGHT * fontScale + 2 * INPUT_PADDING;

  const sending = useAsyncAction(
    async () => {
      await dispatch(sendDraft(threadId, photoDraft.photos));
      photoDraft.clearPhotos();
      onSent();
    },
    () => showToast("Couldn't save your message. Check your phone's free space and try again.", 'error'),
  );

  return (
    <Column gap="sm" style={styles.composer}>
      {photoDraft.photos.length > 0 && (
        <PhotoGrid mediaIds={photoDraft.mediaIds} onRemove={photoDraft.removePhoto} />
      )}
      <Row align="flex-end">
        <View style={styles.inputBox}>
          <TextInput
            multiline
            aria-label="Message"
            placeholder="Message"
            value={text}
            onChangeText={(newText) => dispatch(chatDraftChanged({ threadId, text: newText }))}
            maxLength={MAX_TEXT_LENGTH}
            placeholderTextColor={colors.secondaryText}
            cursorColor={colors.accent}
            keyboardAppearance={scheme}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={[styles.input, text === '' && { height: singleLineHeight }]}
          />
          <PhotoButtons photoDraft={photoDraft} />
        </View>
        <SendButton isEnabled={text.trim() !== '' || photoDraft.photos.length > 0} onPress={sending.run} />
      </Row>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  composer: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.md },
  inputBox: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  input: {
    flex: 1,
    minWidth: 0,
    maxHeight: MAX_INPUT_LINE_COUNT * INPUT_LINE_HEIGHT + 2 * INPUT_PADDING,
    paddingHorizontal: 0,
    paddingTop: INPUT_PADDING,
    paddingBottom: INPUT_PADDING,
    fontFamily: fonts.regular,
    fontSize: 16,
    lineHeight: INPUT_LINE_HEIGHT,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  photoButtons: { height: sizes.control - 2 },
  sendButton: {
    width: sizes.control,
    height: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.raisedSurface,
  },
}));
