import { TASK_STATUSES, type TaskStatus } from '@waypost/domain/task-status';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { STATUS_APPEARANCES } from '../../../../components/tasks/task-appearance';
import { Button, Icon, OptionRow, Row, Sheet } from '../../../../components/ui';

interface StatusFilterSheetProps {
  /** Undefined selects every status. */
  statuses: TaskStatus[] | undefined;
  onChange: (statuses: TaskStatus[] | undefined) => void;
  onClose: () => void;
}

export function StatusFilterSheet({ statuses = [], onChange, onClose }: StatusFilterSheetProps): ReactNode {
  function toggleStatus(status: TaskStatus): void {
    const nextStatuses = statuses.includes(status)
      ? statuses.filter((other) => other !== status)
      : [...statuses, status];
    onChange(nextStatuses.length > 0 ? nextStatuses : undefined);
  }

  return (
    <Sheet
      title="Filter by status"
      onClose={onClose}
      footer={
        <Row>
          {statuses.length > 0 && (
            <Button flex variant="secondary" label="Clear" onPress={() => onChange(undefined)} />
          )}
          <Button flex label="Show tasks" onPress={onClose} />
        </Row>
      }
    >
      <View>
        {TASK_STATUSES.map((status) => {
          const { label, icon, color } = STATUS_APPEARANCES[status];
          return (
            <OptionRow
              key={status}
              role="checkbox"
              title={label}
              leading={<Icon name={icon} color={color} />}
              isSelected={statuses.includes(status)}
              onPress={() => toggleStatus(status)}
            />
          );
        })}
      </View>
    </Sheet>
  );
}
