import { TRAVEL_MODES } from '@waypost/domain/travel';
import type { TeamMember } from '@waypost/domain/user';
import type { ReactNode } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { DateTimeField } from '../../../../components/inputs/DateTimeField';
import { IntegerField } from '../../../../components/inputs/IntegerField';
import { Column, Field, Row, SegmentedControl, Text, type Segment } from '../../../../components/ui';
import { TRAVEL_APPEARANCES } from '../travel-appearance';
import { EmployeesField } from './EmployeesField';
import type { PlanInputs } from './plan-inputs';
import { StartPointField } from './StartPointField';

const OBJECTIVE_SEGMENTS: Segment<PlanInputs['objective']>[] = [
  { value: 'least_travel', label: 'Least travel', icon: 'navigate' },
  { value: 'even_workload', label: 'Even workload', icon: 'people' },
];

const OBJECTIVE_HINTS: Record<PlanInputs['objective'], string> = {
  least_travel: 'The shortest routes. Some people may get few tasks.',
  even_workload: 'Similar hours for everyone, with more travel.',
};

const TRAVEL_SEGMENTS = TRAVEL_MODES.map((value) => ({ value, ...TRAVEL_APPEARANCES[value] }));

interface FieldsProps {
  control: Control<PlanInputs>;
}

export function ScheduleFields({ control, employees }: FieldsProps & { employees: TeamMember[] }): ReactNode {
  const date = useController({ control, name: 'date', rules: { deps: 'workEndTime' } });
  const employeeIds = useController({ control, name: 'employeeIds' });
  const workStart = useController({ control, name: 'workStartTime', rules: { deps: 'workEndTime' } });
  const workEnd = useController({ control, name: 'workEndTime' });
  return (
    <>
      <DateTimeField
        label="Date"
        mode="date"
        value={date.field.value}
        error={date.fieldState.error?.message}
        onChange={date.field.onChange}
      />
      <EmployeesField
        employees={employees}
        selectedIds={employeeIds.field.value}
        error={employeeIds.fieldState.error?.message}
        onChange={employeeIds.field.onChange}
      />
      <Field label="Working hours" error={workEnd.fieldState.error?.message}>
        <Row>
          <Column flex>
            <DateTimeField
              isLabelHidden
              label="Work starts"
              mode="time"
              value={workStart.field.value}
              onChange={workStart.field.onChange}
            />
          </Column>
          <Text color="secondaryText">–</Text>
          <Column flex>
            <DateTimeField
              isLabelHidden
              label="Work ends"
              mode="time"
              value={workEnd.field.value}
              onChange={workEnd.field.onChange}
            />
          </Column>
        </Row>
      </Field>
    </>
  );
}

export function RoutingFields({ control, today }: FieldsProps & { today: string }): ReactNode {
  const date = useWatch({ control, name: 'date' });
  const objective = useController({ control, name: 'objective' });
  const travelMode = useController({ control, name: 'travelMode' });
  const startPoint = useController({ control, name: 'startPoint' });
  const maxTasks = useController({ control, name: 'maxTasksPerEmployee' });
  return (
    <>
      <Field label="Aim for" hint={OBJECTIVE_HINTS[objective.field.value]}>
        <SegmentedControl
          label="Aim for"
          segments={OBJECTIVE_SEGMENTS}
          value={objective.field.value}
          onChange={objective.field.onChange}
        />
      </Field>
      <Field label="Travel">
        <SegmentedControl
          label="Travel"
          segments={TRAVEL_SEGMENTS}
          value={travelMode.field.value}
          onChange={travelMode.field.onChange}
        />
      </Field>
      <StartPointField
        value={startPoint.field.value}
        isToday={date === today}
        onChange={startPoint.field.onChange}
      />
      <IntegerField
        label="Task limit per employee"
        unit={maxTasks.field.value === null ? 'No limit' : 'tasks'}
        hint="Includes the tasks that they already have."
        value={maxTasks.field.value}
        error={maxTasks.fieldState.error?.message}
        onChange={maxTasks.field.onChange}
      />
    </>
  );
}
