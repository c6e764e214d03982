import type { Point } from '@waypost/domain/geo';
import type { Task } from '@waypost/domain/task';
import { groupTasksByDate, OVERDUE_GROUP_KEY } from '@waypost/domain/task-groups';
import { isOpenStatus } from '@waypost/domain/task-status';
import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { LocationBanner } from '../../../components/location/LocationBanner';
import { useLocationProblem } from '../../../components/location/location-problems';
import { ClusteredMarkers } from '../../../components/map/ClusteredMarkers';
import { OwnPositionMarker } from '../../../components/map/DotMarkers';
import { FullScreenMap } from '../../../components/map/FullScreenMap';
import { MapNotice } from '../../../components/map/MapNotice';
import { TaskPin } from '../../../components/map/Pin';
import { useMapFocus } from '../../../components/map/use-map-focus';
import { TaskCard } from '../../../components/tasks/TaskCard';
import {
  createThemedStyles,
  FilterChip,
  FilterChipBar,
  IconButton,
  radii,
  Sheet,
} from '../../../components/ui';
import { useFormatter } from '../../../hooks/use-formatter';
import { useNow } from '../../../hooks/use-now';
import type { MapCamera } from '../../../services/map-components';
import { numberStops } from './stop-numbers';

const ALL_DAYS_KEY = 'all';

export interface TaskMapProps {
  tasks: Task[];
  position: Point | null;
  onOpenTask: (task: Task) => void;
}

interface DayFilter {
  key: string;
  label: string;
  tasks: Task[];
  stopNumbers: Map<string, number>;
}

/** The first filter has every task, with the stop numbers of the next working day. */
function useDayFilters(allTasks: Task[]): [DayFilter, ...DayFilter[]] {
  const formatter = useFormatter();
  const now = useNow();
  return useMemo(() => {
    const tasks = allTasks.filter(({ status }) => isOpenStatus(status) || status === 'completed');
    const days = groupTasksByDate(tasks, now, formatter.timezone).map((group) => ({
      ...group,
      label: group.key === OVERDUE_GROUP_KEY ? 'Overdue' : formatter.formatRelativeDate(group.key, now),
      stopNumbers: numberStops(group.tasks),
    }));
    return [
      { key: ALL_DAYS_KEY, label: 'All', tasks, stopNumbers: numberStops(days[0]?.tasks ?? []) },
      ...days,
    ];
  }, [allTasks, now, formatter]);
}

export function TaskMap({ tasks, position, onOpenTask }: TaskMapProps): ReactNode {
  const styles = useStyles();
  const hasLocationProblem = Boolean(useLocationProblem());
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
        cards={
          <>
            {hasLocationProblem && (
              <View style={styles.bannerBackground}>
                <LocationBanner />
              </View>
            )}
            {filter.tasks.length === 0 && (
              <MapNotice
                icon="map-outline"
                title="No places to visit"
                message="New tasks will appear here as pins."
              />
            )}
          </>
        }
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

const useStyles = createThemedStyles((colors) => ({
  bannerBackground: { borderRadius: radii.input, backgroundColor: colors.surface },
}));
