import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { getTintColor, radii, spacing, type ColorName } from './theme/tokens';

export interface ChipProps {
  label: string;
  icon: IconName;
  color: ColorName;
  /** Omits the tinted background. */
  isPlain?: boolean;
}

export function Chip({ label, icon, color, isPlain }: ChipProps): ReactNode {
  return (
    <Row gap="xs" style={!isPlain && [styles.pill, { backgroundColor: getTintColor(color) }]}>
      <Icon name={icon} size={13} color={color} />
      <Text variant="label" color={color} numberOfLines={1}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: { paddingHorizontal: 9, paddingVertical: spacing.xs, borderRadius: radii.pill },
});
