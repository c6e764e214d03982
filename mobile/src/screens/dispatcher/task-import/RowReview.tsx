import { FlashList } from '@shopify/flash-list';
import type { Point } from '@waypost/domain/geo';
import { DEFAULT_TASK_FIELDS } from '@waypost/domain/task';
import type { ImportRow } from '@waypost/domain/task-import';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { PinPickerSheet } from '../../../components/map/PinPickerSheet';
import { FilterChip, FilterChipBar, spacing } from '../../../components/ui';
import { CommitFooter } from './CommitFooter';
import { RowCard } from './RowCard';
import type { RowFilter, TaskImport } from './use-task-import';

const FILTERS: { filter: RowFilter; label: string }[] = [
  { filter: 'all', label: 'All' },
  { filter: 'problems', label: 'Problems' },
  { filter: 'ready', label: 'Ready' },
  { filter: 'imported', label: 'Imported' },
];

/** After an import, the rows that remain come first. */
function getInitialFilter({ createdCount, rowsByFilter }: TaskImport): RowFilter {
  if (createdCount === 0) return 'all';
  return rowsByFilter.ready.length > 0 ? 'ready' : 'problems';
}

function listPoints(rows: ImportRow[]): Point[] {
  return rows.flatMap(({ task: { lat, lng } }) => (lat === null || lng === null ? [] : { lat, lng }));
}

export function RowReview({
  taskImport,
  notices,
}: {
  taskImport: TaskImport;
  notices: ReactElement;
}): ReactNode {
  const { rowsByFilter, locations } = taskImport;
  const [selectedFilter, setSelectedFilter] = useState<RowFilter>(getInitialFilter(taskImport));
  const [pinAddress, setPinAddress] = useState<string | null>(null);
  // Setting the last missing pin empties the problems filter.
  const activeFilter = rowsByFilter[selectedFilter].length > 0 ? selectedFilter : 'all';

  return (
    <>
      <FilterChipBar>
        {FILTERS.filter(({ filter }) => rowsByFilter[filter].length > 0).map(({ filter, label }) => (
          <FilterChip
            key={filter}
            role="radio"
            aria-checked={filter === activeFilter}
            label={`${label} · ${rowsByFilter[filter].length}`}
            icon={filter === 'problems' ? 'warning' : undefined}
            isSelected={filter === activeFilter}
            onPress={() => setSelectedFilter(filter)}
          />
        ))}
      </FilterChipBar>
      <FlashList
        key={activeFilter}
        data={rowsByFilter[activeFilter]}
        keyExtractor={({ importKey }) => importKey}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={notices}
        renderItem={({ item }) => <RowCard row={item} onSetPin={() => setPinAddress(item.task.address)} />}
        contentContainerStyle={styles.list}
      />
      <CommitFooter taskImport={taskImport} />
      {pinAddress !== null && (
        <PinPickerSheet
          address={pinAddress}
          initialPoint={locations.get(pinAddress) ?? null}
          nearbyPoints={listPoints(rowsByFilter.all)}
          radiusM={DEFAULT_TASK_FIELDS.checkInRadiusM}
          onConfirm={(point) => {
            taskImport.confirmPin(pinAddress, point);
            setPinAddress(null);
          }}
          onClose={() => setPinAddress(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ list: { paddingHorizontal: spacing.lg } });
