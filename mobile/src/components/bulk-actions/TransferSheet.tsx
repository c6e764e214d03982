import type { User } from '@waypost/domain/user';
import { useState, type ReactNode } from 'react';
import { EmployeePicker } from '../tasks/EmployeePicker';
import { Sheet } from '../ui';
import type { BulkSheetCallbacks } from './BulkActionSheet';
import { NewAssigneeSheet } from './NewAssigneeSheet';

/** Moves one employee's open tasks to another, in two steps: from whom, then to whom. */
export function TransferSheet(callbacks: BulkSheetCallbacks): ReactNode {
  const [previousAssignee, setPreviousAssignee] = useState<User>();

  if (previousAssignee) return <NewAssigneeSheet previousAssignee={previousAssignee} {...callbacks} />;
  return (
    <Sheet title="Move an employee's tasks" subtitle="Who can't do their tasks?" onClose={callbacks.onClose}>
      <EmployeePicker
        isListed={(user) => user.openTaskCount > 0}
        emptyMessage="Nobody has open tasks."
        onSelect={setPreviousAssignee}
      />
    </Sheet>
  );
}
