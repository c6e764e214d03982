import type { Task } from '@waypost/domain/task';
import { isOpenStatus } from '@waypost/domain/task-status';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TabHeader } from '../../../components/layout/ScreenHeaders';
import { Column, darkColors, ProgressBar, radii, Row, Text } from '../../../components/ui';
import type { Formatter } from '../../../format/formatter';
import { useFormatter } from '../../../hooks/use-formatter';
import { useShift, type Shift } from '../../../hooks/use-shift';

function describeShift({ startedAt, isTracked }: Shift, formatter: Formatter): string {
  if (startedAt === null) return 'Off shift';
  return isTracked ? `On shift since ${formatter.formatTime(startedAt)}` : 'On shift, not sharing';
}

function ShiftStatus(): ReactNode {
  const formatter = useFormatter();
  const shift = useShift();
  return (
    <Row>
      <View style={[styles.shiftDot, shift.isTracked && styles.activeShiftDot]} />
      <Text variant="secondaryStrong" color="onHeader">
        {describeShift(shift, formatter)}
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
  // The header gradient is the same in both themes, and so are these dots.
  shiftDot: { width: 8, height: 8, borderRadius: radii.pill, backgroundColor: darkColors.secondaryText },
  activeShiftDot: { backgroundColor: darkColors.success },
});
