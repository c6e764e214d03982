import type { SkippedTask } from '@waypost/domain/bulk-actions';
import { formatTaskLabel } from '@waypost/domain/task-labels';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { formatCount } from '../../format/text';
import { useAsyncAction } from '../../hooks/use-async-action';
import { useClientId } from '../../hooks/use-client-id';
import { useApplyBulkActionMutation, type BulkAction } from '../../store/bulk-actions-api';
import { Banner, Button, ListRow, playHaptic, Sheet, useOverlay, type SheetProps } from '../ui';

const MAX_LISTED_TASK_COUNT = 50;

const RESULT_VERBS: Record<BulkAction['type'], string> = {
  assign: 'assigned',
  reschedule: 'rescheduled',
  cancel: 'cancelled',
  transfer: 'moved',
};

const SKIP_REASONS: Record<SkippedTask['reason'], string> = {
  closed: 'Already completed or cancelled',
  changed: 'Changed after you selected it',
};

export interface BulkSheetCallbacks {
  /** Called instead of `onClose` once the action has been applied. */
  onDone: () => void;
  onClose: () => void;
}

function SkippedTaskList({ tasks }: { tasks: SkippedTask[] }): ReactNode {
  return (
    <View>
      <Banner
        severity="warning"
        title={`${formatCount(tasks.length, 'task was', 'tasks were')} left unchanged`}
      />
      {tasks.slice(0, MAX_LISTED_TASK_COUNT).map((task) => (
        <ListRow key={task.id} title={formatTaskLabel(task)} subtitle={SKIP_REASONS[task.reason]} />
      ))}
      {tasks.length > MAX_LISTED_TASK_COUNT && (
        <ListRow title={`And ${tasks.length - MAX_LISTED_TASK_COUNT} more`} />
      )}
    </View>
  );
}

interface BulkActionSheetProps
  extends BulkSheetCallbacks, Pick<SheetProps, 'title' | 'subtitle' | 'hasUnsavedInput'> {
  /** Null disables the button, whose label then says what is missing. */
  action: BulkAction | null;
  submitLabel: string;
}

/** Submits `action`, keeps the input after a failure, and lists the tasks that the server skipped. */
export function BulkActionSheet({
  action,
  submitLabel,
  onDone,
  children,
  ...sheetProps
}: PropsWithChildren<BulkActionSheetProps>): ReactNode {
  const { showToast } = useOverlay();
  const addClientId = useClientId();
  const [applyBulkAction] = useApplyBulkActionMutation();
  const [partialResult, setPartialResult] = useState<{ summary: string; skippedTasks: SkippedTask[] }>();

  const submission = useAsyncAction(async () => {
    if (!action) return;
    const { appliedCount, skippedTasks } = await applyBulkAction(addClientId(action)).unwrap();
    const verb = RESULT_VERBS[action.type];
    const summary = `${formatCount(appliedCount, 'task')} ${verb}`;
    if (skippedTasks.length > 0) {
      playHaptic('warning');
      setPartialResult({ summary, skippedTasks });
    } else {
      showToast(appliedCount === 1 ? `Task ${verb}` : summary);
      onDone();
    }
  });

  if (partialResult) {
    return (
      <Sheet title={partialResult.summary} onClose={onDone} footer={<Button label="OK" onPress={onDone} />}>
        <SkippedTaskList tasks={partialResult.skippedTasks} />
      </Sheet>
    );
  }
  return (
    <Sheet
      {...sheetProps}
      footer={
        <>
          {submission.errorMessage ? <Banner severity="error" message={submission.errorMessage} /> : null}
          <Button
            label={submitLabel}
            variant={action?.type === 'cancel' ? 'danger' : 'primary'}
            isDisabled={!action}
            isLoading={submission.isRunning}
            onPress={submission.run}
          />
        </>
      }
    >
      {children}
    </Sheet>
  );
}
