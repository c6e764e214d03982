import type { Task } from '@waypost/domain/task';
import { useState, type ReactNode } from 'react';
import { ReasonField } from '../../../components/inputs/ReasonField';
import { Banner, Button, ErrorText, Sheet, useOverlay } from '../../../components/ui';
import { useAsyncAction } from '../../../hooks/use-async-action';
import { useClientId } from '../../../hooks/use-client-id';
import { useEndSeriesMutation } from '../../../store/series-api';

interface EndSeriesSheetProps {
  seriesId: string;
  /** The first visit to cancel. Without it, the visits from today are cancelled. */
  task?: Task;
  onClose: () => void;
}

export function EndSeriesSheet({ seriesId, task, onClose }: EndSeriesSheetProps): ReactNode {
  const [reason, setReason] = useState('');
  const { showToast } = useOverlay();
  const addClientId = useClientId();
  const [sendEndRequest] = useEndSeriesMutation();
  const ending = useAsyncAction(async () => {
    const fromTask = task && { id: task.id, version: task.version };
    await sendEndRequest(addClientId({ seriesId, fromTask, text: reason })).unwrap();
    onClose();
    showToast('Visits cancelled');
  });

  return (
    <Sheet
      title={task ? 'Cancel this and all following visits?' : 'Cancel all upcoming visits?'}
      hasUnsavedInput={reason.trim() !== ''}
      footer={
        <>
          <ErrorText message={ending.errorMessage} />
          <Button variant="danger" label="Cancel visits" isLoading={ending.isRunning} onPress={ending.run} />
        </>
      }
      onClose={onClose}
    >
      <Banner
        severity="warning"
        message="The task stops repeating, and assigned employees are told at once. Earlier and finished visits stay as they are."
      />
      <ReasonField value={reason} onChangeText={setReason} />
    </Sheet>
  );
}
