import { dayPlanRequestSchema, type DayPlan } from '@waypost/domain/day-plan';
import { MAX_DAY_PLAN_TASK_COUNT } from '@waypost/domain/limits';
import type { TeamMember } from '@waypost/domain/user';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { describeError } from '../../../../api/describe-error';
import { getErrorCode } from '../../../../api/request-errors';
import { Button, ErrorText, ScrollContent } from '../../../../components/ui';
import { createResolver } from '../../../../forms/resolvers';
import { useAsyncAction } from '../../../../hooks/use-async-action';
import { useFormatter } from '../../../../hooks/use-formatter';
import { useNow } from '../../../../hooks/use-now';
import { usePreviewDayPlanMutation } from '../../../../store/day-plans-api';
import { findInputErrors, type PlanInputs } from './plan-inputs';
import { RoutingFields, ScheduleFields } from './PlanFields';
import { PlanningState } from './PlanningState';

function describePreviewError(error: unknown): string {
  const errorCode = getErrorCode(error);
  if (errorCode === 'rate_limited') return 'Waypost is busy with other plans. Try again in a moment.';
  // The task count is the only rule that the form cannot check itself.
  if (errorCode === 'validation_failed')
    return `This day can't be planned. A plan holds up to ${MAX_DAY_PLAN_TASK_COUNT} tasks.`;
  return describeError(error);
}

interface PlanFormProps {
  employees: TeamMember[];
  initialInputs: PlanInputs;
  onPlanned: (inputs: PlanInputs, plan: DayPlan) => void;
}

export function PlanForm({ employees, initialInputs, onPlanned }: PlanFormProps): ReactNode {
  const formatter = useFormatter();
  const now = useNow();

  /** Omits employees who were deactivated after they were selected, and puts the others in the list's order. */
  function normalizeInputs(inputs: PlanInputs): PlanInputs {
    return {
      ...inputs,
      employeeIds: employees.map(({ id }) => id).filter((id) => inputs.employeeIds.includes(id)),
    };
  }

  const { control, formState, handleSubmit } = useForm({
    defaultValues: initialInputs,
    resolver: createResolver<PlanInputs>((inputs) =>
      findInputErrors(normalizeInputs(inputs), now, formatter.timezone),
    ),
  });
  const [previewDayPlan, preview] = usePreviewDayPlanMutation();
  const planning = useAsyncAction(
    handleSubmit(async (inputs) => {
      onPlanned(inputs, await previewDayPlan(dayPlanRequestSchema.parse(normalizeInputs(inputs))).unwrap());
    }),
  );

  // Repeated in the footer, because the invalid field may be scrolled out of view.
  const hasInputErrors = Object.keys(formState.errors).length > 0;
  const requestError = preview.error && describePreviewError(preview.error);

  if (preview.isLoading || preview.isSuccess) return <PlanningState />;
  return (
    <ScrollContent
      footer={
        <>
          <ErrorText message={hasInputErrors ? 'Check the marked settings.' : requestError} />
          <Button label="Plan routes" icon="git-branch-outline" onPress={planning.run} />
        </>
      }
    >
      <ScheduleFields control={control} employees={employees} />
      <RoutingFields control={control} today={formatter.getDate(now)} />
    </ScrollContent>
  );
}
