import { FlashList } from '@shopify/flash-list';
import type { MapTask } from '@waypost/domain/live-map';
import type { TeamMember } from '@waypost/domain/user';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, SearchField, SegmentedControl, spacing, Text } from '../../../components/ui';
import { matchesSearch } from '../../../format/search';
import type { LiveMapData } from './use-live-map-data';

type ListKind = keyof LiveMapData;

function listMatches(
  { employees, tasks }: LiveMapData,
  kind: ListKind,
  searchText: string,
): (TeamMember | MapTask)[] {
  if (kind === 'employees') {
    return employees
      .filter(({ displayName }) => matchesSearch(displayName, searchText))
      .sort((first, second) => Number(second.shiftOn) - Number(first.shiftOn));
  }
  return tasks
    .filter(({ number, title, address }) => matchesSearch(`#${number} ${title} ${address}`, searchText))
    .sort((first, second) => Date.parse(first.windowStart) - Date.parse(second.windowStart));
}

interface LiveListProps {
  data: LiveMapData;
  bottomPadding?: number;
  renderEmployee: (employee: TeamMember) => ReactElement;
  renderTask: (task: MapTask) => ReactElement;
}

/** The map's employees and tasks as a searchable list. */
export function LiveList({ data, bottomPadding, renderEmployee, renderTask }: LiveListProps): ReactNode {
  const { employees, tasks } = data;
  const [selectedKind, setSelectedKind] = useState<ListKind>('employees');
  const [searchText, setSearchText] = useState('');
  const hasBothKinds = employees.length > 0 && tasks.length > 0;
  const onlyKind = tasks.length > 0 ? 'tasks' : 'employees';
  const kind = hasBothKinds ? selectedKind : onlyKind;

  return (
    <Column flex>
      {hasBothKinds && (
        <SegmentedControl<ListKind>
          label="List"
          segments={[
            { value: 'employees', label: `Employees · ${employees.length}` },
            { value: 'tasks', label: `Tasks · ${tasks.length}` },
          ]}
          value={kind}
          onChange={setSelectedKind}
        />
      )}
      <SearchField label={`Search ${kind}`} value={searchText} onChangeText={setSearchText} />
      <FlashList
        key={kind}
        data={listMatches(data, kind, searchText)}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => ('role' in item ? renderEmployee(item) : renderTask(item))}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingBottom: bottomPadding }}
        ListEmptyComponent={
          <Text color="secondaryText" align="center" style={styles.emptyMessage}>
            {searchText
              ? 'Nothing matches your search.'
              : 'No employees yet. An admin can invite them from Team.'}
          </Text>
        }
      />
    </Column>
  );
}

const styles = StyleSheet.create({ emptyMessage: { padding: spacing.xl } });
