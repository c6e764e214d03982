import type { DayPlan } from '@waypost/domain/day-plan';
import { isAssignable, type TeamMember } from '@waypost/domain/user';
import type { ReactNode } from 'react';
import { InviteTeamButton } from '../../../../components/account/InviteTeamButton';
import { StackHeader } from '../../../../components/layout/ScreenHeaders';
import { EmptyState, QueryContent, Screen } from '../../../../components/ui';
import { useFormatter } from '../../../../hooks/use-formatter';
import { useNow } from '../../../../hooks/use-now';
import { useAppDispatch, useAppSelector } from '../../../../store/hooks';
import { planPreferencesUsed, selectPlanPreferences } from '../../../../store/plan-preferences-slice';
import { useListUsersQuery } from '../../../../store/users-api';
import { buildDefaultInputs, type PlanInputs } from './plan-inputs';
import { PlanForm } from './PlanForm';

interface PlanSetupProps {
  /** Defaults to today. */
  initialDate: string | undefined;
  /** The inputs of the previous plan, which replace the defaults. */
  previousInputs: PlanInputs | undefined;
  onPlanned: (inputs: PlanInputs, plan: DayPlan, employees: TeamMember[]) => void;
}

export function PlanSetup({ initialDate, previousInputs, onPlanned }: PlanSetupProps): ReactNode {
  const formatter = useFormatter();
  const now = useNow();
  const usersQuery = useListUsersQuery();
  const dispatch = useAppDispatch();
  const preferences = useAppSelector(selectPlanPreferences);

  function savePreferences({ date, employeeIds, ...usedPreferences }: PlanInputs): void {
    dispatch(planPreferencesUsed(usedPreferences));
  }

  function renderForm(users: TeamMember[]): ReactNode {
    const employees = users.filter(isAssignable);
    if (employees.length === 0) {
      return (
        <EmptyState
          icon="people-outline"
          title="No employees to plan for"
          message="You can plan routes once an admin has invited an employee."
        >
          <InviteTeamButton />
        </EmptyState>
      );
    }
    const date = initialDate ?? formatter.getDate(now);
    const employeeIds = employees.map(({ id }) => id);
    return (
      <PlanForm
        employees={employees}
        initialInputs={
          previousInputs ?? buildDefaultInputs({ ...preferences, date, employeeIds }, now, formatter.timezone)
        }
        onPlanned={(inputs, plan) => {
          savePreferences(inputs);
          onPlanned(inputs, plan, employees);
        }}
      />
    );
  }

  return (
    <Screen>
      <StackHeader title="Plan the day" subtitle={`Times are in ${formatter.formatTimezone()}`} />
      <QueryContent query={usersQuery} errorTitle="Couldn't load the employees">
        {renderForm}
      </QueryContent>
    </Screen>
  );
}
