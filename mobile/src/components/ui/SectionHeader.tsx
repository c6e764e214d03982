import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from './Layout';
import { Text } from './Text';
import { spacing, type ColorName } from './theme/tokens';

interface SectionHeaderProps {
  title: string;
  color?: ColorName;
  trailing?: ReactNode;
}

export function SectionHeader({ title, color, trailing }: SectionHeaderProps): ReactNode {
  return (
    <Row justify="space-between" style={styles.header}>
      <Text role="heading" variant="overline" color={color}>
        {title}
      </Text>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({ header: { paddingHorizontal: spacing.xs, paddingTop: spacing.xs } });
