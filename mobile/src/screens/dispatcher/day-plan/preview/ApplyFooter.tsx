import { buildApplyRequest, type ApplyDayPlanResponse } from '@waypost/domain/day-plan';
import type { EditablePlan } from '@waypost/domain/plan-edits';
import type { ReactNode } from 'react';
import { Button, ErrorText, Footer, playHaptic, Text, useOverlay } from '../../../../components/ui';
import { useAsyncAction } from '../../../../hooks/use-async-action';
import { useClientId } from '../../../../hooks/use-client-id';
import { useApplyDayPlanMutation } from '../../../../store/day-plans-api';

const VIOLATIONS_DIALOG = {
  title: 'Apply with problems?',
  message: 'After your changes, a stop misses its window, ends after hours or is over the task limit.',
  confirmLabel: 'Apply anyway',
  cancelLabel: 'Keep editing',
};

interface ApplyFooterProps {
  plan: EditablePlan;
  /** Makes applying ask first. */
  hasAddedViolations: boolean;
  onApplied: (response: ApplyDayPlanResponse) => void;
}

export function ApplyFooter({ plan, hasAddedViolations, onApplied }: ApplyFooterProps): ReactNode {
  const { requestConfirmation } = useOverlay();
  const addClientId = useClientId();
  const [applyDayPlan, { isLoading }] = useApplyDayPlanMutation();
  const hasStops = plan.routes.some(({ stops }) => stops.length > 0);

  const applying = useAsyncAction(async () => {
    if (hasAddedViolations && !(await requestConfirmation(VIOLATIONS_DIALOG))) return;
    const response = await applyDayPlan(addClientId(buildApplyRequest(plan))).unwrap();
    playHaptic(response.skippedTasks.length > 0 ? 'warning' : 'success');
    onApplied(response);
  });

  return (
    <Footer>
      {applying.errorMessage ? (
        <ErrorText message={applying.errorMessage} />
      ) : (
        <Text variant="caption" align="center">
          Times and distances are estimates, without traffic.
        </Text>
      )}
      <Button
        label={hasStops ? 'Apply plan' : 'No stops to apply'}
        isDisabled={!hasStops}
        isLoading={isLoading}
        onPress={applying.run}
      />
    </Footer>
  );
}
