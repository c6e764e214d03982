import type { Task } from '@waypost/domain/task';
import type { ReactNode } from 'react';
import { enqueueStatusChange } from '../../../store/queue/enqueue';
import { Button } from '../../ui';
import { EMPTY_NOTE, NoteSheet, type Note, type TaskSheetProps } from './NoteSheet';
import { useTaskAction, type TaskAction } from './use-task-action';

const COMMON_DECLINE_REASONS = ['Too far away', 'No time today', 'Wrong tools', 'Off sick'];

function prepareAcceptance(task: Task, { text, photos }: Note): TaskAction {
  return {
    enqueue: enqueueStatusChange(task, { status: 'accepted', text }, photos),
    successMessage: 'Task accepted',
  };
}

interface AssignmentButtonsProps {
  task: Task;
  /** In a list the buttons are smaller, and name their task for screen readers. */
  isInList?: boolean;
  onDecline: () => void;
}

/** Decline and Accept, to be placed in a Row. */
export function AssignmentButtons({ task, isInList, onDecline }: AssignmentButtonsProps): ReactNode {
  const acceptance = useTaskAction(() => prepareAcceptance(task, EMPTY_NOTE));
  const labelSuffix = isInList ? ` ${task.title}` : '';
  return (
    <>
      <Button
        flex
        variant="secondary"
        label="Decline"
        accessibilityLabel={`Decline${labelSuffix}`}
        isCompact={isInList}
        onPress={onDecline}
      />
      <Button
        flex
        label="Accept"
        accessibilityLabel={`Accept${labelSuffix}`}
        isCompact={isInList}
        onPress={acceptance.run}
      />
    </>
  );
}

export function AcceptSheet(props: TaskSheetProps): ReactNode {
  return (
    <NoteSheet
      {...props}
      title="Accept with photos"
      submitButton={{ label: 'Accept task' }}
      prepareAction={(note) => prepareAcceptance(props.task, note)}
    />
  );
}

export function DeclineSheet(props: TaskSheetProps): ReactNode {
  return (
    <NoteSheet
      {...props}
      title="Decline this task"
      textLabel="Reason"
      placeholder="Why can't you take it?"
      suggestions={COMMON_DECLINE_REASONS}
      submitButton={{ label: 'Save and decline', variant: 'danger' }}
      validateNote={({ text }) => (text ? undefined : 'Enter a reason to decline the task')}
      prepareAction={({ text, photos }) => ({
        enqueue: enqueueStatusChange(props.task, { status: 'declined', text }, photos),
        successMessage: 'Task declined',
      })}
    />
  );
}
