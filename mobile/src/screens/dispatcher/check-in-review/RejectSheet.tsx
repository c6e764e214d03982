import { formatTaskLabel } from '@waypost/domain/task-labels';
import { useState, type ReactNode } from 'react';
import { ReasonField } from '../../../components/inputs/ReasonField';
import { Banner, Button, Sheet, Text } from '../../../components/ui';
import { useAsyncAction } from '../../../hooks/use-async-action';
import type { PendingReview } from './CheckInCard';
import { useSubmitReview } from './use-submit-review';

export function RejectSheet({
  checkIn,
  task,
  employeeName,
  onClose,
}: PendingReview & { onClose: () => void }): ReactNode {
  const [reason, setReason] = useState('');
  const submitReview = useSubmitReview(checkIn);
  const rejection = useAsyncAction(async () => {
    await submitReview({ state: 'rejected', text: reason.trim() || null });
    onClose();
  });

  return (
    <Sheet
      title="Reject this check-in?"
      subtitle={formatTaskLabel(task)}
      hasUnsavedInput={reason.trim() !== ''}
      onClose={onClose}
      footer={
        <>
          {rejection.errorMessage ? <Banner severity="error" message={rejection.errorMessage} /> : null}
          <Button
            variant="danger"
            label="Reject check-in"
            isLoading={rejection.isRunning}
            onPress={rejection.run}
          />
        </>
      }
    >
      <Text color="secondaryText">
        {task.status === 'in_progress'
          ? `The task goes back to Accepted, and ${employeeName} has to check in again.`
          : 'The task has already ended and keeps its status. Its history will show the check-in as rejected.'}
      </Text>
      <ReasonField value={reason} onChangeText={setReason} />
    </Sheet>
  );
}
