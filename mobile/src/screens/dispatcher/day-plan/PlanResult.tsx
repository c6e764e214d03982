import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { getPlanTask, type ApplyDayPlanResponse, type DayPlan } from '@waypost/domain/day-plan';
import { isTaskFixed } from '@waypost/domain/route-schedule';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { StackHeader } from '../../../components/layout/ScreenHeaders';
import {
  Banner,
  Button,
  Column,
  EmptyState,
  Footer,
  Screen,
  SectionHeader,
  spacing,
} from '../../../components/ui';
import { formatCount } from '../../../format/text';
import { useFormatter } from '../../../hooks/use-formatter';
import { ExcludedTaskCard } from './ExcludedTaskCard';
import { SKIP_REASON_TEXTS } from './plan-text';

interface AppliedPlan {
  plan: DayPlan;
  response: ApplyDayPlanResponse;
}

function describeAppliedTasks({ plan, response: { appliedTaskIds, skippedTasks } }: AppliedPlan): string {
  const assignedCount = appliedTaskIds.filter((taskId) => !isTaskFixed(getPlanTask(plan, taskId))).length;
  const unroutedCount = plan.tasks.length - appliedTaskIds.length - skippedTasks.length;
  return [
    assignedCount > 0 && `${formatCount(assignedCount, 'task')} assigned.`,
    `Employees now see a planned time for ${formatCount(appliedTaskIds.length, 'stop')}.`,
    unroutedCount > 0 && `You still have ${formatCount(unroutedCount, 'task')} to assign.`,
  ]
    .filter(Boolean)
    .join(' ');
}

function SkippedTaskList({ plan, response }: AppliedPlan): ReactNode {
  const navigation = useNavigation();
  return (
    <FlashList
      data={response.skippedTasks}
      keyExtractor={({ taskId }) => taskId}
      renderItem={({ item: { taskId, reason } }) => (
        <ExcludedTaskCard
          task={getPlanTask(plan, taskId)}
          reasonText={SKIP_REASON_TEXTS[reason]}
          onPress={() => navigation.navigate('TaskHistory', { taskId })}
        />
      )}
      ListHeaderComponent={
        <Column gap="lg" style={styles.listHeader}>
          {response.appliedTaskIds.length > 0 ? (
            <Banner
              severity="success"
              title="Plan partly applied"
              message={describeAppliedTasks({ plan, response })}
            />
          ) : (
            <Banner
              severity="warning"
              title="Nothing was applied"
              message="Plan again to use the latest changes."
            />
          )}
          <SectionHeader title={`${formatCount(response.skippedTasks.length, 'task')} left untouched`} />
        </Column>
      }
      contentContainerStyle={styles.list}
    />
  );
}

interface PlanResultProps extends AppliedPlan {
  date: string;
  onPlanAgain: () => void;
  onOpenBoard: () => void;
}

export function PlanResult({ date, onPlanAgain, onOpenBoard, ...appliedPlan }: PlanResultProps): ReactNode {
  const formatter = useFormatter();
  const hasSkippedTasks = appliedPlan.response.skippedTasks.length > 0;
  return (
    <Screen>
      <StackHeader title="Plan the day" subtitle={formatter.formatDate(date, 'long')} />
      {hasSkippedTasks ? (
        <SkippedTaskList {...appliedPlan} />
      ) : (
        <EmptyState
          icon="checkmark-done"
          color="success"
          title="Plan applied"
          message={describeAppliedTasks(appliedPlan)}
        />
      )}
      <Footer>
        <Button label="Show on the Board" onPress={onOpenBoard} />
        {hasSkippedTasks && (
          <Button variant="secondary" label="Plan again" icon="refresh" onPress={onPlanAgain} />
        )}
      </Footer>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { padding: spacing.lg },
  listHeader: { paddingBottom: spacing.sm },
});
