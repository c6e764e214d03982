import type { Point } from '@waypost/domain/geo';
import type { Task } from '@waypost/domain/task';
import { isOpenStatus } from '@waypost/domain/task-status';
import { useState, type ReactNode } from 'react';
import { ClusteredMarkers } from '../../../components/map/ClusteredMarkers';
import { OwnPositionMarker } from '../../../components/map/DotMarkers';
import { FullScreenMap } from '../../../components/map/FullScreenMap';
import { TaskPin } from '../../../components/map/Pin';
import { useMapFocus } from '../../../components/map/use-map-focus';
import { TaskCard } from '../../../components/tasks/TaskCard';
import { FilterChip, FilterChipBar, IconButton, Sheet } from '../../../components/ui';
import type { MapCamera } from '../../../services/map-components';
import { TaskMapCard } from './TaskMapCard';
import { ALL_DAYS_KEY, useDayFilters, type DayFilter } from './use-day-filters';

export interface TaskMapProps {
  tasks: Task[];
  position: Point | null;
  onOpenTask: (task: Task) => void;
}

export function TaskMap({ tasks, position, onOpenTask }: TaskMapProps): ReactNode {
  const filters = useDayFilters(tasks);
  const [filterKey, setFilterKey] = useState(ALL_DAYS_KEY);
  const filter = filters.find(({ key }) => key === filterKey) ?? filters[0];

  const [focus, setFocus] = useMapFocus(filter.tasks, position ? [position] : []);
  const [camera, setCamera] = useState<MapCamera | null>(null);
  const [siteTasks, setSiteTasks] = useState<Task[] | null>(null);

  function selectFilter(selectedFilter: DayFilter): void {
    setFilterKey(selectedFilter.key);
    setFocus({ points: position ? [...selectedFilter.tasks, position] : selectedFilter.tasks });
  }

  function openTask(task: Task): void {
    setSiteTasks(null);
    onOpenTask(task);
  }

  return (
    <>
      <FullScreenMap
        label="Map of your tasks"
        focus={focus}
        onCameraChange={setCamera}
        filters={
          filters.length > 2 && (
            <FilterChipBar>
              {filters.map((option) => (
                <FilterChip
                  key={option.key}
                  role="radio"
                  aria-checked={option === filter}
                  label={option.label}
                  isSelected={option === filter}
                  onPress={() => selectFilter(option)}
                />
              ))}
            </FilterChipBar>
          )
        }
        buttons={
          <>
            <IconButton
              variant="surface"
              icon="scan"
              label="Show everything"
              onPress={() => selectFilter(filter)}
            />
            {position && (
              <IconButton
                variant="surface"
                icon="locate"
                label="Show my position"
                onPress={() => setFocus({ points: [position] })}
              />
            )}
          </>
        }
        cards={<TaskMapCard tasks={filter.tasks} position={position} onOpenTask={onOpenTask} />}
      >
        {position && <OwnPositionMarker point={position} />}
        {camera && (
          <ClusteredMarkers
            items={filter.tasks}
            camera={camera}
            onFocusChange={setFocus}
            onOpenItems={setSiteTasks}
            renderItem={(task) => (
              <TaskPin
                task={task}
                stopNumber={isOpenStatus(task.status) ? filter.stopNumbers.get(task.id) : undefined}
                onPress={() => openTask(task)}
              />
            )}
          />
        )}
      </FullScreenMap>
      {siteTasks && (
        <Sheet title="Tasks at this place" onClose={() => setSiteTasks(null)}>
          {siteTasks.map((task) => (
            <TaskCard
              key={task.id}
              showsDate
              task={task}
              position={position}
              onPress={() => openTask(task)}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
