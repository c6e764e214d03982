import type { ReactNode } from 'react';
import { StatusChip } from '../../../components/tasks/TaskChips';
import { Avatar, ListRow, Sheet } from '../../../components/ui';
import { describePresence } from './employee-status';
import { LiveList } from './LiveList';
import type { LiveMapData } from './use-live-map-data';

interface SearchSheetProps {
  data: LiveMapData;
  /** Limits the list to the members of one cluster. */
  itemIds?: string[];
  now: Date;
  onSelect: (id: string) => void;
  onClose: () => void;
}

function pickItems({ employees, tasks }: LiveMapData, itemIds: string[]): LiveMapData {
  const idSet = new Set(itemIds);
  return {
    employees: employees.filter(({ id }) => idSet.has(id)),
    tasks: tasks.filter(({ id }) => idSet.has(id)),
  };
}

export function SearchSheet({ data, itemIds, now, onSelect, onClose }: SearchSheetProps): ReactNode {
  return (
    <Sheet title={itemIds ? 'At this place' : 'Find on the map'} isScrollable={false} onClose={onClose}>
      <LiveList
        data={itemIds ? pickItems(data, itemIds) : data}
        renderEmployee={(employee) => (
          <ListRow
            title={employee.displayName}
            subtitle={describePresence(employee, now)}
            leading={<Avatar name={employee.displayName} />}
            onPress={() => onSelect(employee.id)}
          />
        )}
        renderTask={(task) => (
          <ListRow
            title={task.title}
            subtitle={task.address}
            trailing={<StatusChip status={task.status} />}
            onPress={() => onSelect(task.id)}
          />
        )}
      />
    </Sheet>
  );
}
