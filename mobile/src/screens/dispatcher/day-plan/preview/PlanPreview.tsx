import type { ApplyDayPlanResponse, DayPlan, PlanTask } from '@waypost/domain/day-plan';
import { dropTask, listAddedViolations, moveTask, type EditablePlan } from '@waypost/domain/plan-edits';
import type { TeamMember } from '@waypost/domain/user';
import { useState, type ReactNode } from 'react';
import { DISCARD_INPUT_DIALOG, Screen, useOverlay } from '../../../../components/ui';
import { useDiscardConfirmation } from '../../../../hooks/use-discard-confirmation';
import { ApplyFooter } from './ApplyFooter';
import { MoveSheet } from './MoveSheet';
import { PlanBrowser } from './PlanBrowser';
import { TaskMenu } from './TaskMenu';
import { useDisplayRoutes, type DisplayRoute } from './use-display-routes';

const DISCARD_PLAN_DIALOG = {
  ...DISCARD_INPUT_DIALOG,
  title: 'Discard this plan?',
  message: "It hasn't been applied, so every task stays as it is.",
};

interface PlanPreviewProps {
  date: string;
  initialPlan: DayPlan;
  employees: TeamMember[];
  onChangeSettings: () => void;
  onApplied: (response: ApplyDayPlanResponse) => void;
}

export function PlanPreview({
  date,
  initialPlan,
  employees,
  onChangeSettings,
  onApplied,
}: PlanPreviewProps): ReactNode {
  const { requestConfirmation, showToast } = useOverlay();
  const [plan, setPlan] = useState<EditablePlan>(initialPlan);
  const [sheet, setSheet] = useState<{ name: 'menu' | 'move'; task: PlanTask } | null>(null);
  const routes = useDisplayRoutes(plan, employees);
  useDiscardConfirmation(true, DISCARD_PLAN_DIALOG);

  const closeSheet = (): void => setSheet(null);

  async function changeSettings(): Promise<void> {
    if (plan === initialPlan || (await requestConfirmation(DISCARD_PLAN_DIALOG))) onChangeSettings();
  }

  function moveToRoute(task: PlanTask, route: DisplayRoute): void {
    setPlan(moveTask(plan, task, route.userId));
    closeSheet();
    showToast(`Moved to ${route.employeeName}`);
  }

  function dropFromPlan(task: PlanTask): void {
    setPlan(dropTask(plan, task));
    showToast('Left out of the plan', 'info');
  }

  return (
    <Screen>
      <PlanBrowser
        date={date}
        plan={plan}
        routes={routes}
        onSelectTask={(task) => setSheet({ name: 'menu', task })}
        onChangeSettings={() => void changeSettings()}
      />
      <ApplyFooter
        plan={plan}
        hasAddedViolations={listAddedViolations(initialPlan.routes, plan.routes).length > 0}
        onApplied={onApplied}
      />
      {sheet?.name === 'menu' && (
        <TaskMenu
          plan={plan}
          task={sheet.task}
          onReorder={setPlan}
          onDrop={() => dropFromPlan(sheet.task)}
          onMove={() => setSheet({ name: 'move', task: sheet.task })}
          onClose={closeSheet}
        />
      )}
      {sheet?.name === 'move' && (
        <MoveSheet
          plan={plan}
          routes={routes}
          task={sheet.task}
          onSelectRoute={(route) => moveToRoute(sheet.task, route)}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
