import type { ApplyDayPlanResponse, DayPlan } from '@waypost/domain/day-plan';
import type { TeamMember } from '@waypost/domain/user';
import { useState, type ReactNode } from 'react';
import type { ScreenProps } from '../../../navigation/routes';
import { EmptyPlan } from './EmptyPlan';
import { PlanResult } from './PlanResult';
import { PlanPreview } from './preview/PlanPreview';
import type { PlanInputs } from './setup/plan-inputs';
import { PlanSetup } from './setup/PlanSetup';

type Step =
  | { name: 'setup'; inputs?: PlanInputs }
  | { name: 'preview'; inputs: PlanInputs; plan: DayPlan; employees: TeamMember[] }
  | { name: 'result'; inputs: PlanInputs; plan: DayPlan; response: ApplyDayPlanResponse };

export function DayPlanScreen({ navigation, route }: ScreenProps<'DayPlan'>): ReactNode {
  const [step, setStep] = useState<Step>({ name: 'setup' });

  if (step.name === 'setup') {
    return (
      <PlanSetup
        initialDate={route.params?.date}
        previousInputs={step.inputs}
        onPlanned={(inputs, plan, employees) => setStep({ name: 'preview', inputs, plan, employees })}
      />
    );
  }

  const { inputs, plan } = step;
  const { date } = inputs;
  const showSetup = (): void => setStep({ name: 'setup', inputs });
  const openBoard = (): void =>
    navigation.popTo('DispatcherTabs', {
      screen: 'Board',
      params: { filters: { startDate: date, endDate: date } },
    });

  if (step.name === 'result') {
    return (
      <PlanResult
        date={date}
        plan={plan}
        response={step.response}
        onPlanAgain={showSetup}
        onOpenBoard={openBoard}
      />
    );
  }
  if (plan.tasks.length === 0) return <EmptyPlan date={date} onChangeSettings={showSetup} />;
  return (
    <PlanPreview
      date={date}
      initialPlan={plan}
      employees={step.employees}
      onChangeSettings={showSetup}
      onApplied={(response) => setStep({ name: 'result', inputs, plan, response })}
    />
  );
}
