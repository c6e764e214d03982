import type { TaskSort, TaskSortColumn } from '@waypost/domain/task-list';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import {
  createThemedStyles,
  Icon,
  sizes,
  spacing,
  Text,
  Touchable,
  useTheme,
} from '../../../../components/ui';
import type { TableLayout } from './table-layout';
import { PinnedCell, TableCell } from './TableCell';

const DIRECTIONS = {
  asc: { icon: 'arrow-up', label: 'ascending' },
  desc: { icon: 'arrow-down', label: 'descending' },
} as const;

export const DEFAULT_SORT: TaskSort = { sortBy: 'unfinished', sortDirection: 'asc' };

/** Taps on one column cycle through ascending, descending and the default order. */
function getNextSort(sort: TaskSort, column: TaskSortColumn): TaskSort {
  if (sort.sortBy !== column) return { sortBy: column, sortDirection: 'asc' };
  return sort.sortDirection === 'asc' ? { sortBy: column, sortDirection: 'desc' } : DEFAULT_SORT;
}

export interface SortProps {
  sort: TaskSort;
  onSortChange: (sort: TaskSort) => void;
}

function SortButton({
  name,
  label,
  sort,
  onSortChange,
}: SortProps & { name: TaskSortColumn; label: string }): ReactNode {
  const styles = useStyles();
  const direction = sort.sortBy === name ? sort.sortDirection : null;
  return (
    <Touchable
      label={direction ? `Sort by ${label}, now ${DIRECTIONS[direction].label}` : `Sort by ${label}`}
      onPress={() => onSortChange(getNextSort(sort, name))}
      style={styles.sortButton}
    >
      <Text variant="overline" color={direction ? 'accent' : 'secondaryText'} numberOfLines={1}>
        {label}
      </Text>
      {direction && <Icon name={DIRECTIONS[direction].icon} size={13} color="accent" />}
    </Touchable>
  );
}

interface TableHeaderProps extends SortProps {
  layout: TableLayout;
  isUpdating: boolean;
}

export function TableHeader({ layout, isUpdating, ...sortProps }: TableHeaderProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={[styles.header, styles.background]}>
      <PinnedCell layout={layout} style={styles.background}>
        <SortButton name="title" label="Title" {...sortProps} />
        {isUpdating && (
          <ActivityIndicator aria-label="Updating" color={colors.accent} style={styles.spinner} />
        )}
      </PinnedCell>
      {layout.columns.map(({ name, label, width }) => (
        <TableCell key={name} width={width}>
          <SortButton name={name} label={label} {...sortProps} />
        </TableCell>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { flexDirection: 'row', borderBottomWidth: 1, borderBottomColor: colors.border },
  background: { backgroundColor: colors.surface },
  sortButton: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
  spinner: { position: 'absolute', right: spacing.md },
}));
