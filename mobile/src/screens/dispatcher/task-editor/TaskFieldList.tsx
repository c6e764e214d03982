import { MAX_NAME_LENGTH, MAX_PHONE_LENGTH, MAX_TEXT_LENGTH } from '@waypost/domain/limits';
import type { TaskWindow } from '@waypost/domain/local-window';
import { alignRecurrence } from '@waypost/domain/recurrence';
import { PRIORITIES, type Priority } from '@waypost/domain/task';
import type { ReactNode } from 'react';
import { useController, useWatch, type UseFormReturn } from 'react-hook-form';
import { PRIORITY_APPEARANCES } from '../../../components/tasks/task-appearance';
import { ControlledTextField, Field, SegmentedControl, type Segment } from '../../../components/ui';
import { useFormatter } from '../../../hooks/use-formatter';
import { AssigneeField } from './AssigneeField';
import type { EditorTarget } from './editor-target';
import { LocationField } from './LocationField';
import { SaveSiteButton } from './SaveSiteButton';
import type { TaskInputs } from './task-inputs';
import { TaskOptions } from './TaskOptions';
import { WindowField } from './WindowField';

// The grey of the low and normal priorities would not read as selected.
const PRIORITY_SEGMENTS = PRIORITIES.map((value): Segment<Priority> => {
  const appearance = PRIORITY_APPEARANCES[value];
  return appearance.color === 'secondaryText' ? { value, label: appearance.label } : { value, ...appearance };
});

interface TaskFieldListProps {
  form: UseFormReturn<TaskInputs>;
  target: EditorTarget;
}

function ScheduleField({ form: { control }, target: { mode } }: TaskFieldListProps): ReactNode {
  const formatter = useFormatter();
  const { field: window } = useController({ control, name: 'window' });
  const { field: repeat } = useController({ control, name: 'repeat' });
  // Moving one existing visit leaves the schedule of its series alone.
  const startedRepeat = mode === 'edit' ? null : repeat.value;
  const scheduleLabel = mode === 'series' ? 'Next visit' : 'Starting';

  function changeWindow(nextWindow: TaskWindow): void {
    const date = formatter.getDate(nextWindow.windowStart);
    const hasNewDate = date !== formatter.getDate(window.value.windowStart);
    window.onChange(nextWindow);
    if (startedRepeat && hasNewDate)
      repeat.onChange({ ...startedRepeat, recurrence: alignRecurrence(startedRepeat.recurrence, date) });
  }

  return (
    <WindowField
      label={startedRepeat ? scheduleLabel : 'Window'}
      value={window.value}
      onChange={changeWindow}
    />
  );
}

export function TaskFieldList({ form, target }: TaskFieldListProps): ReactNode {
  const { control } = form;
  const location = useWatch({ control, name: 'location' });
  const { field: priority } = useController({ control, name: 'priority' });
  const { field: assignee, fieldState: assigneeState } = useController({ control, name: 'assigneeId' });

  return (
    <>
      <ControlledTextField
        control={control}
        name="title"
        label="Title"
        placeholder="What needs doing?"
        autoFocus={target.mode === 'create'}
        enterKeyHint="done"
        maxLength={MAX_NAME_LENGTH}
      />
      <LocationField form={form} />
      <ScheduleField form={form} target={target} />
      <Field label="Priority">
        <SegmentedControl
          label="Priority"
          segments={PRIORITY_SEGMENTS}
          value={priority.value}
          onChange={priority.onChange}
        />
      </Field>
      <AssigneeField
        site={location ?? undefined}
        value={assignee.value}
        error={assigneeState.error?.message}
        isOptional={target.mode !== 'edit' || target.detail.task.status === 'draft'}
        onChange={assignee.onChange}
      />
      <ControlledTextField
        control={control}
        name="clientName"
        label="Client"
        placeholder="Person or company"
        autoCapitalize="words"
        maxLength={MAX_NAME_LENGTH}
      />
      <ControlledTextField
        control={control}
        name="clientPhone"
        label="Phone"
        placeholder="The number to call"
        inputMode="tel"
        maxLength={MAX_PHONE_LENGTH}
      />
      <SaveSiteButton form={form} />
      <ControlledTextField
        control={control}
        name="comments"
        label="Comments"
        placeholder="What should the employee know?"
        multiline
        maxLength={MAX_TEXT_LENGTH}
      />
      <TaskOptions control={control} target={target} />
    </>
  );
}
