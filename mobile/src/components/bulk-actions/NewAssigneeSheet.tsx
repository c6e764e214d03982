import { isAssignable, type User } from '@waypost/domain/user';
import { useState, type ReactNode } from 'react';
import { getFirstName } from '../../format/text';
import { useFormatter } from '../../hooks/use-formatter';
import { useNow } from '../../hooks/use-now';
import { EmployeePicker } from '../tasks/EmployeePicker';
import { Banner, Column, SegmentedControl, Text } from '../ui';
import { BulkActionSheet, type BulkSheetCallbacks } from './BulkActionSheet';

const SCOPE_OPTIONS = [
  { value: false, label: 'Today and overdue' },
  { value: true, label: 'All open tasks' },
];

interface NewAssigneeSheetProps extends BulkSheetCallbacks {
  previousAssignee: User;
  defaultsToAllDates?: boolean;
}

export function NewAssigneeSheet({
  previousAssignee,
  defaultsToAllDates = false,
  ...callbacks
}: NewAssigneeSheetProps): ReactNode {
  const today = useFormatter().getDate(useNow());
  const [includesLaterDates, setIncludesLaterDates] = useState(defaultsToAllDates);
  const [assignee, setAssignee] = useState<User | null>(null);
  const endDate = includesLaterDates ? undefined : today;

  return (
    <BulkActionSheet
      title={`Move ${getFirstName(previousAssignee.displayName)}'s tasks`}
      subtitle="Both employees are told"
      action={
        assignee && {
          type: 'transfer',
          previousAssigneeId: previousAssignee.id,
          assigneeId: assignee.id,
          endDate,
        }
      }
      submitLabel={assignee ? `Move to ${getFirstName(assignee.displayName)}` : 'Choose an employee'}
      {...callbacks}
    >
      <SegmentedControl
        label="Tasks to move"
        segments={SCOPE_OPTIONS}
        value={includesLaterDates}
        onChange={setIncludesLaterDates}
      />
      <Banner
        severity="info"
        message="Accepted and started tasks are cancelled and created again for the new employee."
      />
      <Column gap="xs">
        <Text variant="overline">Who takes over?</Text>
        <EmployeePicker
          isListed={(user) => isAssignable(user) && user.id !== previousAssignee.id}
          emptyMessage="There is no other active employee. An admin can invite one from Team."
          selectedId={assignee?.id}
          onSelect={setAssignee}
        />
      </Column>
    </BulkActionSheet>
  );
}
