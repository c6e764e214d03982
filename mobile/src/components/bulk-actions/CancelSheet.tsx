import { useState, type ReactNode } from 'react';
import { ReasonField } from '../inputs/ReasonField';
import { Banner } from '../ui';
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
      <Banner severity="warning" message="Assigned employees are told at once. This can't be undone." />
      <ReasonField value={reason} onChangeText={setReason} />
    </BulkActionSheet>
  );
}
