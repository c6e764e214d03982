import type { ReactNode } from 'react';
import { Animated, StyleSheet } from 'react-native';
import { getTintColor, Icon, sizes, spacing, Text, Touchable } from '../../../../components/ui';
import type { TableLayout } from './table-layout';

interface FailedVisitBarProps {
  taskTitle: string;
  layout: TableLayout;
  onPress: () => void;
}

/** A pinned line under a task's row, which reschedules the visit. */
export function FailedVisitBar({ taskTitle, layout, onPress }: FailedVisitBarProps): ReactNode {
  return (
    <Animated.View style={{ width: layout.screenWidth, transform: [{ translateX: layout.scrollOffset }] }}>
      <Touchable label={`Reschedule failed visit: ${taskTitle}`} onPress={onPress} style={styles.bar}>
        <Icon name="return-down-forward" size={16} color="warning" />
        <Text variant="secondaryStrong" color="warning" style={styles.message}>
          Couldn&apos;t be completed
        </Text>
        <Text variant="secondaryStrong" color="accent">
          Reschedule
        </Text>
      </Touchable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    backgroundColor: getTintColor('warning'),
  },
  message: { flex: 1 },
});
