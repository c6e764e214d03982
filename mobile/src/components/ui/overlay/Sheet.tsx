import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FadeIn } from '../FadeIn';
import { IconButton } from '../IconButton';
import { Column, Row } from '../Layout';
import { Text } from '../Text';
import { createThemedStyles } from '../theme/theme';
import { radii, spacing } from '../theme/tokens';
import { Backdrop } from './Backdrop';
import { ModalLayer } from './ModalLayer';
import { DISCARD_INPUT_DIALOG, useOverlay } from './overlay-context';

const HORIZONTAL_PADDING = 20;

export interface SheetProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** Stays below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  /** Makes closing ask first. */
  hasUnsavedInput?: boolean;
  /** False for content that scrolls itself, such as a virtualised list. The sheet then takes the full height. */
  isScrollable?: boolean;
  onClose: () => void;
}

/** A bottom sheet, shown while mounted. */
export function Sheet({
  title,
  subtitle,
  leading,
  footer,
  hasUnsavedInput,
  isScrollable = true,
  onClose,
  children,
}: PropsWithChildren<SheetProps>): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { requestConfirmation } = useOverlay();

  async function closeAfterConfirmation(): Promise<void> {
    if (!hasUnsavedInput || (await requestConfirmation(DISCARD_INPUT_DIALOG))) onClose();
  }
  const requestClose = (): void => void closeAfterConfirmation();

  return (
    <ModalLayer label={title} onRequestClose={requestClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.container, { paddingTop: insets.top + spacing.lg }]}
      >
        <Backdrop onPress={requestClose} />
        <FadeIn
          offsetY={48}
          style={[
            styles.sheet,
            !isScrollable && styles.fullHeight,
            { paddingBottom: insets.bottom + spacing.sm },
          ]}
        >
          <Row gap="md" style={styles.header}>
            {leading}
            <Column flex gap="none">
              <Text role="heading" variant="detailTitle" numberOfLines={3}>
                {title}
              </Text>
              {subtitle ? (
                <Text variant="secondary" numberOfLines={3}>
                  {subtitle}
                </Text>
              ) : null}
            </Column>
            <IconButton variant="plain" icon="close" label="Close" onPress={requestClose} />
          </Row>
          {isScrollable ? (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          ) : (
            <Column flex style={styles.content}>
              {children}
            </Column>
          )}
          {footer ? (
            <Column gap="sm" style={styles.footer}>
              {footer}
            </Column>
          ) : null}
        </FadeIn>
      </KeyboardAvoidingView>
    </ModalLayer>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flex: 1, justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: `0 -1px 0 ${colors.border}`,
  },
  fullHeight: { flex: 1 },
  header: {
    paddingTop: spacing.lg,
    paddingBottom: spacing.xs,
    paddingLeft: HORIZONTAL_PADDING,
    paddingRight: spacing.sm,
  },
  content: {
    gap: spacing.lg,
    paddingHorizontal: HORIZONTAL_PADDING,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  footer: {
    paddingHorizontal: HORIZONTAL_PADDING,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
