import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FadeIn } from '../FadeIn';
import { Icon } from '../Icon';
import { SEVERITY_ICONS } from '../severity';
import { Text } from '../Text';
import { createThemedStyles } from '../theme/theme';
import { radii, spacing } from '../theme/tokens';
import type { ToastContent } from './overlay-context';

export function Toast({ message, severity }: ToastContent): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <FadeIn role="status" offsetY={-16} style={[styles.toast, { top: insets.top + spacing.sm }]}>
      <Icon name={SEVERITY_ICONS[severity]} size={22} color={severity} />
      <Text variant="bodyStrong">{message}</Text>
    </FadeIn>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toast: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: `0 8px 24px ${colors.shadow}`,
    pointerEvents: 'none',
  },
}));
