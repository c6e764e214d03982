import { FlashList } from '@shopify/flash-list';
import type { TeamMember } from '@waypost/domain/user';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  EmptyState,
  FilterChip,
  FilterChipBar,
  PullToRefresh,
  SearchField,
  spacing,
  useBottomInset,
} from '../../../components/ui';
import { matchesSearch } from '../../../format/search';
import { hasState, MEMBER_STATES, STATE_APPEARANCES, type MemberState } from './member-state';
import { MemberRow } from './MemberRow';

interface MemberListProps {
  members: TeamMember[];
  onSelect: (memberId: string) => void;
  onRefresh: () => Promise<unknown>;
}

export function MemberList({ members, onSelect, onRefresh }: MemberListProps): ReactNode {
  const bottomInset = useBottomInset();
  const [searchText, setSearchText] = useState('');
  const [selectedState, setSelectedState] = useState<MemberState | null>(null);
  const matches = members.filter(({ displayName, email }) =>
    matchesSearch(`${displayName} ${email}`, searchText),
  );
  const filterByState = (state: MemberState | null): TeamMember[] =>
    matches.filter((member) => state === null || hasState(member, state));

  function clearFilters(): void {
    setSearchText('');
    setSelectedState(null);
  }

  return (
    <>
      <View style={styles.search}>
        <SearchField label="Search by name or e-mail" value={searchText} onChangeText={setSearchText} />
      </View>
      <FilterChipBar>
        {[null, ...MEMBER_STATES].map((state) => (
          <FilterChip
            key={state ?? 'all'}
            role="radio"
            aria-checked={state === selectedState}
            label={`${state ? STATE_APPEARANCES[state].label : 'All'} · ${filterByState(state).length}`}
            isSelected={state === selectedState}
            onPress={() => setSelectedState(state)}
          />
        ))}
      </FilterChipBar>
      <FlashList
        data={filterByState(selectedState)}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <MemberRow member={item} onSelect={onSelect} />}
        ListEmptyComponent={
          <EmptyState icon="search" title="Nobody matches" message="Try another name, or another filter.">
            <Button variant="secondary" label="Show everyone" onPress={clearFilters} />
          </EmptyState>
        }
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        refreshControl={<PullToRefresh onRefresh={onRefresh} />}
        contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom: bottomInset + spacing.lg }}
      />
    </>
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: spacing.lg, paddingTop: spacing.md } });
