import type { Task } from '@waypost/domain/task';
import { isOpenStatus } from '@waypost/domain/task-status';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TabHeader } from '../../../components/layout/ScreenHeaders';
import {
  addOpacity,
  Column,
  darkColors,
  Icon,
  ProgressBar,
  radii,
  Row,
  sizes,
  spacing,
  Text,
  Touchable,
  useOverlay,
} from '../../../components/ui';
import { useAsyncAction } from '../../../hooks/use-async-action';
import { useFormatter } from '../../../hooks/use-formatter';
import { useShift } from '../../../hooks/use-shift';

function StartShiftButton(): ReactNode {
  const { setShiftOn } = useShift();
  const { showToast } = useOverlay();
  const shiftChange = useAsyncAction(setShiftOn, (message) => showToast(message, 'error'));
  return (
    <Touchable label="Start my shift" style={styles.startButton} onPress={() => shiftChange.run(true)}>
      <Icon name="play" size={14} color="onHeader" />
      <Text variant="secondaryStrong" color="onHeader">
        Start my shift
      </Text>
    </Touchable>
  );
}

function ShiftStatus(): ReactNode {
  const formatter = useFormatter();
  const { startedAt, isTracked } = useShift();
  if (startedAt === null) return <StartShiftButton />;
  return (
    <Row>
      <View style={[styles.shiftDot, isTracked && styles.activeShiftDot]} />
      <Text variant="secondaryStrong" color="onHeader">
        {isTracked ? `On shift since ${formatter.formatTime(startedAt)}` : 'On shift, not sharing'}
      </Text>
    </Row>
  );
}

export function TasksHeader({ todayTasks, now }: { todayTasks: Task[]; now: Date }): ReactNode {
  const formatter = useFormatter();
  const doneCount = todayTasks.filter(({ status }) => status === 'completed').length;
  const totalCount = doneCount + todayTasks.filter(({ status }) => isOpenStatus(status)).length;

  return (
    <TabHeader title="Tasks" subtitle={formatter.formatDate(formatter.getDate(now), 'long')}>
      <Column gap="sm">
        <Row wrap justify="space-between">
          {totalCount > 0 && (
            <Text variant="secondaryStrong" color="onHeader">
              {doneCount} of {totalCount} done today
            </Text>
          )}
          <ShiftStatus />
        </Row>
        {totalCount > 0 && (
          <ProgressBar label="Tasks done today" fraction={doneCount / totalCount} color="onHeaderSecondary" />
        )}
      </Column>
    </TabHeader>
  );
}

const styles = StyleSheet.create({
  // The header gradient is the same in both themes, and so are these colours.
  startButton: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.input,
    backgroundColor: addOpacity(darkColors.onPrimary, 0.45),
  },
  shiftDot: { width: 8, height: 8, borderRadius: radii.pill, backgroundColor: darkColors.secondaryText },
  activeShiftDot: { backgroundColor: darkColors.success },
});
