import type { MapTask } from '@waypost/domain/live-map';
import { getLastPosition, isPositionStale } from '@waypost/domain/tracking';
import type { User } from '@waypost/domain/user';
import { memo, useMemo, type ReactNode } from 'react';
import type { MapItem } from '../../../components/map/cluster-index';
import { ClusteredMarkers } from '../../../components/map/ClusteredMarkers';
import { EmployeeMarker } from '../../../components/map/EmployeeMarker';
import type { MapFocus } from '../../../components/map/MapCanvas';
import { TaskPin } from '../../../components/map/Pin';
import { formatAge } from '../../../format/text';
import type { MapCamera } from '../../../services/map-components';

interface LocatedEmployee extends MapItem {
  name: string;
  staleAge: string | undefined;
}

export function listLocatedEmployees(employees: User[], now: Date): LocatedEmployee[] {
  return employees.flatMap((employee) => {
    const position = getLastPosition(employee);
    if (!position) return [];
    const staleAge = isPositionStale(position.at, now) ? formatAge(position.at, now) : undefined;
    return { id: employee.id, name: employee.displayName, lat: position.lat, lng: position.lng, staleAge };
  });
}

interface SelectableProps {
  isSelected?: boolean;
  /** Must keep its identity between renders, or every marker renders again. */
  onSelect: (item: MapItem) => void;
}

const LiveEmployeeMarker = memo(function LiveEmployeeMarker({
  id,
  lat,
  lng,
  onSelect,
  ...props
}: LocatedEmployee & SelectableProps): ReactNode {
  return <EmployeeMarker point={{ lat, lng }} onPress={() => onSelect({ id, lat, lng })} {...props} />;
});

const LiveTaskPin = memo(function LiveTaskPin({
  task,
  isSelected,
  onSelect,
}: { task: MapTask } & SelectableProps): ReactNode {
  return <TaskPin task={task} isSelected={isSelected} onPress={() => onSelect(task)} />;
});

interface LayerProps<Item> extends Pick<SelectableProps, 'onSelect'> {
  items: Item[];
  camera: MapCamera;
  selectedId: string | null;
  onFocusChange: (focus: MapFocus) => void;
  onOpenItems: (items: MapItem[]) => void;
}

/** The selected item stays out of the clusters, so that it is visible at every zoom level. */
function useSelectedItem<Item extends MapItem>(
  items: Item[],
  selectedId: string | null,
): [selectedItem: Item | undefined, otherItems: Item[]] {
  return useMemo(
    () => [items.find(({ id }) => id === selectedId), items.filter(({ id }) => id !== selectedId)],
    [items, selectedId],
  );
}

export function EmployeeLayer({
  items,
  selectedId,
  onSelect,
  ...props
}: LayerProps<LocatedEmployee>): ReactNode {
  const [selectedEmployee, otherEmployees] = useSelectedItem(items, selectedId);
  return (
    <>
      <ClusteredMarkers
        items={otherEmployees}
        renderItem={(employee) => <LiveEmployeeMarker {...employee} onSelect={onSelect} />}
        getClusterKind={(cluster) =>
          cluster.listItems().every(({ staleAge }) => staleAge) ? 'staleEmployees' : 'employees'
        }
        {...props}
      />
      {selectedEmployee && <LiveEmployeeMarker isSelected {...selectedEmployee} onSelect={onSelect} />}
    </>
  );
}

export function TaskLayer({ items, selectedId, onSelect, ...props }: LayerProps<MapTask>): ReactNode {
  const [selectedTask, otherTasks] = useSelectedItem(items, selectedId);
  return (
    <>
      <ClusteredMarkers
        items={otherTasks}
        renderItem={(task) => <LiveTaskPin task={task} onSelect={onSelect} />}
        {...props}
      />
      {selectedTask && <LiveTaskPin isSelected task={selectedTask} onSelect={onSelect} />}
    </>
  );
}
