import { useNavigation } from '@react-navigation/native';
import type { PlanTask } from '@waypost/domain/day-plan';
import { findTaskRoute, listAddedViolations, shiftStop, type EditablePlan } from '@waypost/domain/plan-edits';
import { isTaskFixed } from '@waypost/domain/route-schedule';
import type { ReactNode } from 'react';
import { ActionSheet, type SheetAction } from '../../../../components/ui';

const SHIFT_DIRECTIONS = [
  { offset: -1, title: 'Visit earlier', icon: 'arrow-up' },
  { offset: 1, title: 'Visit later', icon: 'arrow-down' },
] as const;

interface TaskMenuProps {
  plan: EditablePlan;
  task: PlanTask;
  onReorder: (plan: EditablePlan) => void;
  onMove: () => void;
  onDrop: () => void;
  onClose: () => void;
}

function listShiftActions({ plan, task, onReorder }: TaskMenuProps): SheetAction[] {
  return SHIFT_DIRECTIONS.flatMap(({ offset, title, icon }) => {
    const newPlan = shiftStop(plan, task, offset);
    if (!newPlan) return [];
    const addsLateViolation = listAddedViolations(plan.routes, newPlan.routes).includes('late');
    const subtitle = addsLateViolation ? 'A time window would be missed' : undefined;
    return [{ title, subtitle, icon, onPress: () => onReorder(newPlan) }];
  });
}

function listAssignmentActions({ plan, task, onMove, onDrop }: TaskMenuProps): SheetAction[] {
  if (isTaskFixed(task)) return [];
  if (!findTaskRoute(plan, task.id))
    return [{ title: 'Add to a route', icon: 'person-add', onPress: onMove }];
  const moveAction: SheetAction = {
    title: 'Move to another employee',
    icon: 'swap-horizontal',
    onPress: onMove,
  };
  const dropAction: SheetAction = {
    title: 'Drop from the plan',
    subtitle: 'It stays on the Board as it is',
    icon: 'remove-circle',
    isDestructive: true,
    onPress: onDrop,
  };
  return plan.routes.length > 1 ? [moveAction, dropAction] : [dropAction];
}

export function TaskMenu(props: TaskMenuProps): ReactNode {
  const { task, onClose } = props;
  const navigation = useNavigation();
  const openAction: SheetAction = {
    title: 'View task',
    icon: 'document-text',
    onPress: () => navigation.navigate('TaskHistory', { taskId: task.id }),
  };
  return (
    <ActionSheet
      title={task.title}
      subtitle={isTaskFixed(task) ? 'Already assigned, so it stays with its employee' : task.address}
      actions={[openAction, ...listShiftActions(props), ...listAssignmentActions(props)]}
      onClose={onClose}
    />
  );
}
