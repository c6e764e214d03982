import { evaluateCheckIn } from '@waypost/domain/check-in';
import type { Task } from '@waypost/domain/task';
import type { ReactNode } from 'react';
import { useLocationProblem } from '../../../components/location/location-problems';
import { AssignmentButtons } from '../../../components/tasks/actions/AssignmentActions';
import { EMPTY_NOTE } from '../../../components/tasks/actions/NoteSheet';
import { useTaskAction } from '../../../components/tasks/actions/use-task-action';
import { Button, Icon, IconButton, Row, Text, type ChipProps } from '../../../components/ui';
import type { Formatter } from '../../../format/formatter';
import { formatCount } from '../../../format/text';
import { useFormatter } from '../../../hooks/use-formatter';
import type { LocationSample } from '../../../services/location-service';
import { selectMissingFields } from '../../../store/form-selectors';
import { useAppSelector } from '../../../store/hooks';
import type { SheetName } from './task-sheets';
import { useCheckIn } from './use-check-in';

interface TaskActionsProps {
  task: Task;
  position: LocationSample | null;
  onOpenSheet: (name: SheetName) => void;
}

function Hint({ label, icon, color }: ChipProps): ReactNode {
  return (
    <Row justify="center">
      <Icon name={icon} size={17} color={color} />
      <Text variant="secondaryStrong" color={color}>
        {label}
      </Text>
    </Row>
  );
}

function describePosition(task: Task, position: LocationSample | null, formatter: Formatter): ChipProps {
  if (!position) return { label: 'Finding your position…', icon: 'locate', color: 'secondaryText' };
  const { distanceM, radiusM, state } = evaluateCheckIn(task, position);
  const label = `You are ${formatter.formatDistance(distanceM)} from the site`;
  if (state === 'confirmed') return { label, icon: 'checkmark-circle', color: 'success' };
  if (distanceM > radiusM) return { label, icon: 'navigate', color: 'warning' };
  return { label: `${label} · weak GPS`, icon: 'warning', color: 'warning' };
}

function CheckInActions({ task, position, onOpenSheet }: TaskActionsProps): ReactNode {
  const formatter = useFormatter();
  const disabledReason = useLocationProblem()?.checkInDisabledReason;
  const prepareCheckIn = useCheckIn(task);
  const checkIn = useTaskAction(() => prepareCheckIn(EMPTY_NOTE));
  const isDisabled = Boolean(disabledReason);
  return (
    <>
      {disabledReason ? (
        <Hint label={disabledReason} icon="lock-closed" color="warning" />
      ) : (
        <Hint {...describePosition(task, position, formatter)} />
      )}
      <Row>
        <IconButton
          icon="camera"
          label="Check in with photos"
          isDisabled={isDisabled || checkIn.isRunning}
          onPress={() => onOpenSheet('checkIn')}
        />
        <Button
          flex
          label="Check in"
          icon="location"
          isDisabled={isDisabled}
          isLoading={checkIn.isRunning}
          onPress={checkIn.run}
        />
      </Row>
    </>
  );
}

function CompleteActions({ task, onOpenSheet }: TaskActionsProps): ReactNode {
  const missingFieldCount = useAppSelector((state) => selectMissingFields(state, task.id).length);
  return (
    <>
      {missingFieldCount > 0 && (
        <Hint
          label={`${formatCount(missingFieldCount, 'required field')} left in the form`}
          icon="document-text"
          color="warning"
        />
      )}
      <Button label="Complete" icon="checkmark-circle" onPress={() => onOpenSheet('complete')} />
    </>
  );
}

/** The next step of an open task. */
export function TaskActions(props: TaskActionsProps): ReactNode {
  const { task, onOpenSheet } = props;
  if (task.status === 'accepted') return <CheckInActions {...props} />;
  if (task.status === 'in_progress') return <CompleteActions {...props} />;
  return (
    <Row>
      <IconButton icon="camera" label="Accept with photos" onPress={() => onOpenSheet('accept')} />
      <AssignmentButtons task={task} onDecline={() => onOpenSheet('decline')} />
    </Row>
  );
}
