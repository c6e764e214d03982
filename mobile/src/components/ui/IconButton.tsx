import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { Icon, type IconName } from './Icon';
import { createThemedStyles, useTheme } from './theme/theme';
import { addOpacity, getTintColor, radii, sizes, type ColorName } from './theme/tokens';
import { Touchable } from './Touchable';

/** `header` sits on the header gradient, and `surface` floats over a map or photo. */
type IconButtonVariant = 'tinted' | 'header' | 'surface' | 'plain';

const DEFAULT_COLORS: Record<IconButtonVariant, ColorName> = {
  tinted: 'accent',
  header: 'onHeader',
  surface: 'text',
  plain: 'secondaryText',
};

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: IconButtonVariant;
  color?: ColorName;
  isDisabled?: boolean;
  isLoading?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'tinted',
  color = DEFAULT_COLORS[variant],
  isDisabled = false,
  isLoading = false,
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const variantStyle = variant === 'tinted' ? { backgroundColor: getTintColor(color) } : styles[variant];
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      disabled={isDisabled || isLoading}
      style={[styles.button, variantStyle, isDisabled && styles.disabled]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        <Icon name={icon} size={22} color={color} />
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
  },
  header: {
    backgroundColor: addOpacity(colors.onHeader),
    borderWidth: 1,
    borderColor: addOpacity(colors.onHeader, 0.16),
  },
  surface: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  plain: {},
  disabled: { opacity: 0.35 },
}));
