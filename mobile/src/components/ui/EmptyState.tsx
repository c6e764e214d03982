import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { IconTile, type IconName } from './Icon';
import { Column } from './Layout';
import { useBottomInset } from './TabBar';
import { Text } from './Text';
import { spacing, type ColorName } from './theme/tokens';

/** Below this window height, the full-size icon would push the buttons behind the tab bar. */
const COMPACT_WINDOW_HEIGHT = 700;

interface EmptyStateProps {
  icon: IconName;
  color?: ColorName;
  title: string;
  message: string;
}

/** Fills its parent. `children` are the buttons for the next step. */
export function EmptyState({
  icon,
  color,
  title,
  message,
  children,
}: PropsWithChildren<EmptyStateProps>): ReactNode {
  const bottomInset = useBottomInset();
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  return (
    <Column
      gap={isCompact ? 'lg' : 'xl'}
      align="center"
      justify="center"
      style={[styles.container, { paddingBottom: bottomInset + spacing.lg }]}
    >
      <IconTile isRound name={icon} size={isCompact ? 72 : 104} color={color} />
      <Column gap="sm">
        <Text role="heading" variant="detailTitle" align="center">
          {title}
        </Text>
        <Text color="secondaryText" align="center">
          {message}
        </Text>
      </Column>
      {children ? <Column style={styles.actions}>{children}</Column> : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingHorizontal: spacing.xxl, paddingTop: spacing.md },
  actions: { minWidth: 220 },
});
