import { useNavigation } from '@react-navigation/native';
import { MAX_MAP_TASK_COUNT } from '@waypost/domain/live-map';
import { useCallback, useMemo, useState, type ReactNode } from 'react';
import type { MapItem } from '../../../components/map/cluster-index';
import { FullScreenMap } from '../../../components/map/FullScreenMap';
import { MapNotice } from '../../../components/map/MapNotice';
import { useMapFocus } from '../../../components/map/use-map-focus';
import { FilterChip, FilterChipBar, IconButton, type IconName } from '../../../components/ui';
import type { MapCamera } from '../../../services/map-components';
import { EmployeeLayer, listLocatedEmployees, TaskLayer } from './LiveMarkers';
import { SearchSheet } from './SearchSheet';
import { SelectionCard } from './SelectionCard';
import type { LiveMapData } from './use-live-map-data';

/** Selecting zooms in at least this far, where the surrounding streets can be told apart. */
const MIN_SELECTION_ZOOM = 14;

interface LayerChipProps {
  label: string;
  icon: IconName;
  isShown: boolean;
  onChange: (isShown: boolean) => void;
}

function LayerChip({ isShown, onChange, ...props }: LayerChipProps): ReactNode {
  return (
    <FilterChip
      role="switch"
      aria-checked={isShown}
      isSelected={isShown}
      onPress={() => onChange(!isShown)}
      {...props}
    />
  );
}

function EmptyMapNotice(): ReactNode {
  const navigation = useNavigation();
  return (
    <MapNotice
      icon="map"
      title="Nothing on the map yet"
      message="Employees appear when they start a shift. Tap to create a task for today."
      onPress={() => navigation.navigate('TaskEditor', { mode: 'create' })}
    />
  );
}

export function LiveMap({ data, now }: { data: LiveMapData; now: Date }): ReactNode {
  const { employees, tasks } = data;
  const locatedEmployees = useMemo(() => listLocatedEmployees(employees, now), [employees, now]);
  const items = [...locatedEmployees, ...tasks];

  const [focus, setFocus] = useMapFocus(items);
  const [camera, setCamera] = useState<MapCamera | null>(null);
  const [showsEmployees, setShowsEmployees] = useState(true);
  const [showsTasks, setShowsTasks] = useState(true);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [search, setSearch] = useState<{ itemIds?: string[] } | null>(null);

  const selectionZoom = Math.max(camera?.zoom ?? 0, MIN_SELECTION_ZOOM);
  const selectMarker = useCallback(
    (item: MapItem) => {
      setSelectedId(item.id);
      setFocus({ points: [item], maxZoom: selectionZoom });
    },
    [setFocus, selectionZoom],
  );

  function selectSearchResult(id: string): void {
    const item = items.find((candidate) => candidate.id === id);
    setSearch(null);
    setSelectedId(id);
    // An employee without a position has a card but no marker.
    if (!item) return;
    selectMarker(item);
    if ('status' in item) setShowsTasks(true);
    else setShowsEmployees(true);
  }

  const clearSelection = (): void => setSelectedId(null);
  const layerProps = {
    selectedId,
    onSelect: selectMarker,
    onFocusChange: setFocus,
    onOpenItems: (clusterItems: MapItem[]) => setSearch({ itemIds: clusterItems.map(({ id }) => id) }),
  };

  return (
    <>
      <FullScreenMap
        label="Live Map"
        focus={focus}
        onCameraChange={setCamera}
        onPress={clearSelection}
        filters={
          <FilterChipBar>
            <LayerChip
              icon="people"
              label={`${employees.filter(({ shiftOn }) => shiftOn).length} on shift`}
              isShown={showsEmployees}
              onChange={setShowsEmployees}
            />
            <LayerChip icon="location" label="Tasks" isShown={showsTasks} onChange={setShowsTasks} />
          </FilterChipBar>
        }
        buttons={
          <>
            <IconButton
              variant="surface"
              icon="search"
              label="Find on the map"
              onPress={() => setSearch({})}
            />
            <IconButton
              variant="surface"
              icon="scan"
              label="Show everything"
              onPress={() => setFocus({ points: items })}
            />
          </>
        }
        cards={
          <>
            {items.length === 0 && !selectedId && <EmptyMapNotice />}
            {tasks.length >= MAX_MAP_TASK_COUNT && !selectedId && (
              <MapNotice
                icon="layers"
                title="Too many tasks to show"
                message="The oldest ones are only on the Board."
              />
            )}
            {selectedId ? (
              <SelectionCard {...data} selectedId={selectedId} now={now} onClose={clearSelection} />
            ) : null}
          </>
        }
      >
        {camera && showsTasks && <TaskLayer items={tasks} camera={camera} {...layerProps} />}
        {camera && showsEmployees && (
          <EmployeeLayer items={locatedEmployees} camera={camera} {...layerProps} />
        )}
      </FullScreenMap>
      {search && (
        <SearchSheet
          {...search}
          data={data}
          now={now}
          onSelect={selectSearchResult}
          onClose={() => setSearch(null)}
        />
      )}
    </>
  );
}
