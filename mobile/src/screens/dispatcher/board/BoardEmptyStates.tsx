import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Button, EmptyState, sizes } from '../../../components/ui';
import { selectUser } from '../../../store/account-slice';
import { useAppSelector } from '../../../store/hooks';
import type { BoardFilterState } from './filters/use-board-filters';
import { NewTaskButton } from './NewTaskButton';

/** The Board's header leaves too little height for an EmptyState on a small phone. */
function ScrollingEmptyState(props: ComponentProps<typeof EmptyState>): ReactNode {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <EmptyState {...props} />
    </ScrollView>
  );
}

/** For a company that has never had a task. */
export function NoTasksState(): ReactNode {
  const navigation = useNavigation();
  const isAdmin = useAppSelector((state) => selectUser(state).isAdmin);
  return (
    <ScrollingEmptyState
      icon="clipboard-outline"
      title="No tasks"
      message="Create your first task and assign it to someone in the field."
    >
      <NewTaskButton />
      {isAdmin && (
        <Button
          variant="secondary"
          label="Invite your team"
          onPress={() => navigation.navigate('DispatcherTabs', { screen: 'Team' })}
        />
      )}
    </ScrollingEmptyState>
  );
}

/** For a company whose tasks are all outside the current filters. */
export function NoMatchesState({ filterState }: { filterState: BoardFilterState }): ReactNode {
  if (filterState.isFiltered) {
    return (
      <ScrollingEmptyState
        icon="funnel-outline"
        title="Nothing matches these filters"
        message="Try other dates, or fewer filters."
      >
        <Button variant="secondary" label="Clear filters" onPress={() => filterState.resetFilters()} />
      </ScrollingEmptyState>
    );
  }
  return (
    <ScrollingEmptyState
      icon="calendar-clear-outline"
      title="Nothing planned for today"
      message="Your tasks are all on other dates."
    >
      <Button
        variant="secondary"
        label="Show all dates"
        onPress={() => filterState.updateFilters({ dateRange: {} })}
      />
    </ScrollingEmptyState>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, paddingBottom: sizes.control } });
