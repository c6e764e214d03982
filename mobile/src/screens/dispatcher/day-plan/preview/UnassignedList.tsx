import { FlashList } from '@shopify/flash-list';
import { getPlanTask, type PlanTask } from '@waypost/domain/day-plan';
import type { EditablePlan } from '@waypost/domain/plan-edits';
import type { ReactNode } from 'react';
import { Banner, spacing } from '../../../../components/ui';
import { ExcludedTaskCard } from '../ExcludedTaskCard';
import { UNASSIGNED_REASON_TEXTS } from '../plan-text';

interface UnassignedListProps {
  plan: EditablePlan;
  onSelectTask: (task: PlanTask) => void;
  onClose: () => void;
}

export function UnassignedList({ plan, onSelectTask, onClose }: UnassignedListProps): ReactNode {
  return (
    <FlashList
      data={plan.unassignedTasks}
      keyExtractor={({ taskId }) => taskId}
      renderItem={({ item: { taskId, reason } }) => {
        const task = getPlanTask(plan, taskId);
        return (
          <ExcludedTaskCard
            task={task}
            reasonText={UNASSIGNED_REASON_TEXTS[reason]}
            onPress={() => onSelectTask(task)}
          />
        );
      }}
      ListEmptyComponent={
        <Banner
          severity="success"
          message="Every task is on a route."
          actionLabel="All routes"
          onPress={onClose}
        />
      }
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingVertical: spacing.md }}
    />
  );
}
