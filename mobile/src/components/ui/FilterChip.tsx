import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { createThemedStyles, useTheme } from './theme/theme';
import { radii, sizes, spacing, type ColorName } from './theme/tokens';
import { Tint } from './Tint';
import { Touchable, type TouchableProps } from './Touchable';

type FilterChipProps = TouchableProps & {
  isSelected: boolean;
  icon?: IconName;
  selectedColor?: ColorName;
  /** Shows a chevron, for a chip that opens a list of options. */
  hasMenu?: boolean;
};

export function FilterChip({
  label,
  isSelected,
  icon,
  selectedColor = 'accent',
  hasMenu,
  style,
  ...props
}: FilterChipProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = isSelected ? selectedColor : 'text';
  return (
    <Touchable
      label={label}
      style={[styles.chip, isSelected && { borderColor: colors[color] }, style]}
      {...props}
    >
      {isSelected && <Tint color={color} />}
      {icon && <Icon name={icon} size={15} color={color} />}
      <Text variant="secondaryStrong" color={color} numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
      {hasMenu && <Icon name="chevron-down" size={15} color={color} />}
    </Touchable>
  );
}

/** A full-width line of chips that scrolls sideways. */
export function FilterChipBar({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      scrollsToTop={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.barContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    minHeight: sizes.touchTarget,
    maxWidth: 240,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  bar: { flexGrow: 0, flexShrink: 0 },
  barContent: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
}));
