import { isReplacedByAssignment } from '@waypost/domain/bulk-actions';
import { isAssignable, type User } from '@waypost/domain/user';
import { useState, type ReactNode } from 'react';
import { getFirstName } from '../../format/text';
import { EmployeePicker } from '../tasks/EmployeePicker';
import { Banner } from '../ui';
import { BulkActionSheet } from './BulkActionSheet';
import {
  formatActionLabel,
  formatSubset,
  listTaskVersions,
  summarizeTitles,
  type SelectionSheetProps,
} from './selected-tasks';

export function AssignSheet({ tasks, ...callbacks }: SelectionSheetProps): ReactNode {
  const [assignee, setAssignee] = useState<User | null>(null);
  const replacedCount = tasks.filter((task) => isReplacedByAssignment(task, assignee?.id ?? null)).length;
  const hasAllTasks = (user: User): boolean =>
    tasks.every(({ assigneeId, status }) => assigneeId === user.id && status !== 'declined');

  return (
    <BulkActionSheet
      title={formatActionLabel('Assign', tasks)}
      subtitle={summarizeTitles(tasks)}
      action={assignee && { type: 'assign', tasks: listTaskVersions(tasks), assigneeId: assignee.id }}
      submitLabel={assignee ? `Assign to ${getFirstName(assignee.displayName)}` : 'Choose an employee'}
      {...callbacks}
    >
      {replacedCount > 0 && (
        <Banner
          severity="info"
          message={`${formatSubset(replacedCount, tasks)} already accepted, and will be cancelled and created again for the new employee.`}
        />
      )}
      <EmployeePicker
        isListed={(user) => isAssignable(user) && !hasAllTasks(user)}
        site={tasks.length === 1 ? tasks[0] : undefined}
        emptyMessage="Nobody can take this on. An admin can invite employees from Team."
        selectedId={assignee?.id}
        onSelect={setAssignee}
      />
    </BulkActionSheet>
  );
}
