import { useNavigation } from '@react-navigation/native';
import type { AttentionReason, TaskCounts } from '@waypost/domain/task-list';
import type { ReactNode } from 'react';
import { TabHeader } from '../../../components/layout/ScreenHeaders';
import { IconButton, SearchField } from '../../../components/ui';
import { formatCount } from '../../../format/text';
import { useFormatter } from '../../../hooks/use-formatter';
import { AttentionCounts } from './AttentionCounts';
import type { BoardFilterState } from './filters/use-board-filters';
import { SelectAllButton } from './selection/SelectAllButton';
import type { TaskSelection } from './selection/use-task-selection';

interface BoardHeaderProps {
  counts: TaskCounts | undefined;
  today: string;
  filterState: BoardFilterState;
  selection: TaskSelection;
  onOpenMenu: () => void;
}

/** The search field while it is open, and otherwise the attention counts. */
function HeaderContent({ counts, filterState }: Pick<BoardHeaderProps, 'counts' | 'filterState'>): ReactNode {
  const navigation = useNavigation();
  const { taskFilters, searchText, setSearchText, resetFilters } = filterState;

  function openAttentionReason(reason: AttentionReason): void {
    if (reason === 'to_review') navigation.navigate('CheckInReview');
    else resetFilters(reason === taskFilters.attention ? {} : { attention: reason });
  }

  if (searchText !== null) {
    return (
      <SearchField
        autoFocus
        label="Search tasks"
        placeholder="Title, client, address or number"
        value={searchText}
        onChangeText={setSearchText}
      />
    );
  }
  return (
    <AttentionCounts
      counts={counts?.attentionCounts}
      selectedReason={taskFilters.attention}
      onSelect={openAttentionReason}
    />
  );
}

function SearchButton({
  filterState: { searchText, setSearchText },
}: Pick<BoardHeaderProps, 'filterState'>): ReactNode {
  if (searchText === null)
    return <IconButton variant="header" icon="search" label="Search" onPress={() => setSearchText('')} />;
  return (
    <IconButton variant="header" icon="close" label="Close search" onPress={() => setSearchText(null)} />
  );
}

export function BoardHeader({
  counts,
  today,
  filterState,
  selection,
  onOpenMenu,
}: BoardHeaderProps): ReactNode {
  const formatter = useFormatter();
  const hasTasks = counts?.hasTasks ?? true;
  const content = hasTasks && <HeaderContent counts={counts} filterState={filterState} />;

  if (selection.isActive) {
    return (
      <TabHeader
        title={`${selection.tasks.length} selected`}
        subtitle="Assign, reschedule or cancel"
        leading={
          <IconButton variant="header" icon="close" label="Stop selecting" onPress={selection.endSelection} />
        }
        actions={<SelectAllButton filters={filterState.taskFilters} onSelect={selection.selectTasks} />}
      >
        {content}
      </TabHeader>
    );
  }
  return (
    <TabHeader
      title="Board"
      subtitle={
        counts?.todayCount
          ? `${formatCount(counts.todayCount, 'task')} today · ${counts.todayCompletedCount}\u00a0done`
          : formatter.formatDate(today, 'long')
      }
      actions={
        <>
          {hasTasks && <SearchButton filterState={filterState} />}
          <IconButton variant="header" icon="ellipsis-horizontal" label="More" onPress={onOpenMenu} />
        </>
      }
    >
      {content}
    </TabHeader>
  );
}
