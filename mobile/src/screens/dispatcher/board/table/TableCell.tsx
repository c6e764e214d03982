import type { PropsWithChildren, ReactNode } from 'react';
import { Animated, View, type ViewProps } from 'react-native';
import { createThemedStyles, spacing } from '../../../../components/ui';
import type { TableLayout } from './table-layout';

export function TableCell({ width, children }: PropsWithChildren<{ width: number }>): ReactNode {
  return <View style={[useStyles().cell, { width }]}>{children}</View>;
}

interface PinnedCellProps {
  layout: TableLayout;
  /** Must set an opaque background, which hides the cells that scroll underneath. */
  style: ViewProps['style'];
}

export function PinnedCell({ layout, style, children }: PropsWithChildren<PinnedCellProps>): ReactNode {
  const styles = useStyles();
  const position = { width: layout.titleWidth, transform: [{ translateX: layout.scrollOffset }] };
  return <Animated.View style={[styles.cell, styles.pinned, style, position]}>{children}</Animated.View>;
}

const useStyles = createThemedStyles((colors) => ({
  cell: { justifyContent: 'center', gap: spacing.xxs, paddingLeft: spacing.sm },
  pinned: {
    zIndex: 1,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    borderRightWidth: 1,
    borderRightColor: colors.border,
  },
}));
