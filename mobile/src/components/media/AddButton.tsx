import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import {
  createThemedStyles,
  Icon,
  radii,
  sizes,
  spacing,
  Text,
  Touchable,
  useTheme,
  type IconName,
} from '../ui';

interface AddButtonProps {
  icon: IconName;
  label: string;
  accessibilityLabel?: string;
  /** Makes the button a square of this edge, in place of a full-width row. */
  tileSize?: number;
  isInvalid?: boolean;
  isLoading?: boolean;
  onPress: () => void;
}

/** A dashed outline of the item that it adds. */
export function AddButton({
  icon,
  label,
  accessibilityLabel = label,
  tileSize,
  isInvalid,
  isLoading = false,
  onPress,
}: AddButtonProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable
      label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        tileSize ? { width: tileSize, height: tileSize } : styles.row,
        isInvalid && styles.invalid,
      ]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors.accent} />
      ) : (
        <Icon name={icon} size={22} color="accent" />
      )}
      <Text variant={tileSize ? 'label' : 'bodyStrong'} color="accent" maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    borderRadius: radii.input,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.accent,
  },
  row: { minHeight: sizes.control, flexDirection: 'row', gap: spacing.sm },
  invalid: { borderColor: colors.error },
}));
