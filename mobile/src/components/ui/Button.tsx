import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { Gradient } from './Gradient';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { createThemedStyles, useTheme } from './theme/theme';
import { addOpacity, getTintColor, gradients, radii, sizes, spacing, type ColorName } from './theme/tokens';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'link';

const CONTENT_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'onPrimary',
  secondary: 'text',
  danger: 'error',
  link: 'accent',
};

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  /** Replaces `label` for screen readers, where several buttons have the same one. */
  accessibilityLabel?: string;
  isCompact?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  /** Shares the width of a Row with its siblings. */
  flex?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  accessibilityLabel,
  isCompact,
  isDisabled = false,
  isLoading = false,
  flex,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const isLink = variant === 'link';
  const contentColor = isDisabled ? 'secondaryText' : CONTENT_COLORS[variant];
  const borderRadius = isCompact ? radii.input : radii.card;

  return (
    <Touchable
      label={accessibilityLabel ?? label}
      onPress={() => onPress()}
      disabled={isDisabled || isLoading}
      aria-busy={isLoading}
      style={[
        styles.button,
        { borderRadius },
        isCompact && styles.compact,
        isDisabled && !isLink ? styles.disabled : styles[variant],
        flex && styles.flex,
      ]}
    >
      {variant === 'primary' && !isDisabled && <Gradient name="primary" borderRadius={borderRadius} />}
      {isLoading && <ActivityIndicator aria-hidden color={colors[contentColor]} />}
      {!isLoading && icon && <Icon name={icon} size={isLink ? 17 : 20} color={contentColor} />}
      <Text variant={isCompact || isLink ? 'bodyStrong' : 'cardTitle'} color={contentColor} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
  flex: { flex: 1 },
  primary: {
    backgroundColor: gradients.primary[1],
    boxShadow: `0 6px 18px ${addOpacity(gradients.primary[1], 0.26)}`,
  },
  secondary: { backgroundColor: colors.raisedSurface },
  danger: { backgroundColor: getTintColor('error') },
  disabled: { backgroundColor: addOpacity(colors.raisedSurface, 0.5) },
  link: { minHeight: sizes.touchTarget, paddingHorizontal: 0, gap: 6 },
}));
