import { useState, type ComponentProps, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useBottomInset } from './TabBar';
import { createThemedStyles } from './theme/theme';
import { spacing } from './theme/tokens';

/** The root of every screen. */
export function Screen({ children }: PropsWithChildren): ReactNode {
  return <View style={useStyles().screen}>{children}</View>;
}

interface FooterProps {
  onHeightChange?: (height: number) => void;
}

/** Holds a screen's primary action within thumb reach, above the keyboard and the home bar. */
export function Footer({ onHeightChange, children }: PropsWithChildren<FooterProps>): ReactNode {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  return (
    <KeyboardStickyView offset={{ opened: bottomInset }}>
      <View
        style={[styles.footer, { paddingBottom: bottomInset + spacing.md }]}
        onLayout={(event) => onHeightChange?.(event.nativeEvent.layout.height)}
      >
        {children}
      </View>
    </KeyboardStickyView>
  );
}

type ScrollContentProps = ComponentProps<typeof KeyboardAwareScrollView> & { footer?: ReactNode };

/** A screen's padded, scrolling content. It keeps the focused input visible above the keyboard and `footer`. */
export function ScrollContent({ footer, contentContainerStyle, ...props }: ScrollContentProps): ReactNode {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);
  const paddingBottom = spacing.xl + (footer ? 0 : bottomInset);
  return (
    <>
      <KeyboardAwareScrollView
        keyboardShouldPersistTaps="handled"
        bottomOffset={footerHeight + spacing.xxl}
        style={styles.scrollView}
        contentContainerStyle={[styles.content, { paddingBottom }, contentContainerStyle]}
        {...props}
      />
      {footer ? <Footer onHeightChange={setFooterHeight}>{footer}</Footer> : null}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  scrollView: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.lg, padding: spacing.lg },
  footer: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
