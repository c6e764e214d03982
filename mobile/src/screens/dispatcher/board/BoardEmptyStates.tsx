import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { InviteTeamButton } from '../../../components/account/InviteTeamButton';
import { Button, EmptyState, ErrorState, Row } from '../../../components/ui';
import { getSingleDate } from './filters/board-filters';
import type { BoardFilterState } from './filters/use-board-filters';
import { NewTaskButton } from './NewTaskButton';

/** The Board's header can leave too little height for these states on a small phone. */
function ScrollingArea({ children }: PropsWithChildren): ReactNode {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      {children}
    </ScrollView>
  );
}

/** For a company that has never had a task. */
export function NoTasksState(): ReactNode {
  return (
    <ScrollingArea>
      <EmptyState
        icon="clipboard-outline"
        title="No tasks"
        message="Create your first task and assign it to someone in the field."
      >
        <NewTaskButton />
        <InviteTeamButton variant="secondary" />
      </EmptyState>
    </ScrollingArea>
  );
}

/** For a company whose tasks are all outside the current filters. */
export function NoMatchesState({ filterState }: { filterState: BoardFilterState }): ReactNode {
  const { taskFilters, isFiltered, resetFilters } = filterState;
  return (
    <ScrollingArea>
      <EmptyState
        icon={isFiltered ? 'funnel-outline' : 'calendar-clear-outline'}
        title={isFiltered ? 'Nothing matches these filters' : 'Nothing planned for today'}
        message={isFiltered ? 'Try other dates, or fewer filters.' : 'Your tasks are all on other dates.'}
      >
        <Row wrap justify="center">
          {isFiltered ? (
            <Button variant="secondary" label="Clear filters" onPress={resetFilters} />
          ) : (
            <Button variant="secondary" label="Show all" onPress={() => resetFilters({ dateRange: {} })} />
          )}
          <NewTaskButton date={getSingleDate(taskFilters)} />
        </Row>
      </EmptyState>
    </ScrollingArea>
  );
}

export function LoadErrorState(props: { error: unknown; onRetry: () => void }): ReactNode {
  return (
    <ScrollingArea>
      <ErrorState title="Couldn't load the tasks" {...props} />
    </ScrollingArea>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
