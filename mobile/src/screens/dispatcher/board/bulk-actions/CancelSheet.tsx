import { MAX_TEXT_LENGTH } from '@waypost/domain/limits';
import { useState, type ReactNode } from 'react';
import { Banner, TextField } from '../../../../components/ui';
import { BulkActionSheet } from './BulkActionSheet';
import {
  formatActionLabel,
  listTaskVersions,
  summarizeTitles,
  type SelectionSheetProps,
} from './selected-tasks';

export function CancelSheet({ tasks, ...callbacks }: SelectionSheetProps): ReactNode {
  const [reason, setReason] = useState('');
  const label = formatActionLabel('Cancel', tasks);

  return (
    <BulkActionSheet
      title={`${label}?`}
      subtitle={summarizeTitles(tasks)}
      action={{ type: 'cancel', tasks: listTaskVersions(tasks), text: reason }}
      submitLabel={label}
      hasUnsavedInput={reason.trim() !== ''}
      {...callbacks}
    >
      <Banner severity="warning" message="Assigned employees are told at once. This can’t be undone." />
      <TextField
        label="Reason (optional)"
        multiline
        maxLength={MAX_TEXT_LENGTH}
        value={reason}
        onChangeText={setReason}
      />
    </BulkActionSheet>
  );
}
