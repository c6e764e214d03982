import type { Task } from '@waypost/domain/task';
import { isClosedStatus } from '@waypost/domain/task-status';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  CHECK_IN_APPEARANCES,
  PRIORITY_APPEARANCES,
  STATUS_APPEARANCES,
} from '../../../../components/tasks/task-appearance';
import {
  Chip,
  Column,
  createThemedStyles,
  Icon,
  Row,
  spacing,
  Text,
  Touchable,
  type ChipProps,
} from '../../../../components/ui';
import type { Formatter } from '../../../../format/formatter';
import { useFormatter } from '../../../../hooks/use-formatter';
import { FailedVisitBar } from './FailedVisitBar';
import type { TableLayout } from './table-layout';
import { PinnedCell, TableCell } from './TableCell';
import { listTaskFlags } from './task-flags';
import { CELL_COMPONENTS, type CellProps } from './TaskCells';

interface RowContent extends CellProps {
  /** The date of windowStart, such as "Today". */
  dateLabel: string;
}

/** The whole row as one sentence, for screen readers. */
function describeRow(
  { task, assigneeName, dateLabel }: RowContent,
  flags: ChipProps[],
  formatter: Formatter,
): string {
  return [
    task.title,
    assigneeName,
    STATUS_APPEARANCES[task.status].label,
    `${PRIORITY_APPEARANCES[task.priority].label} priority`,
    `${dateLabel} ${formatter.formatWindow(task)}`,
    task.checkInState && `Check-in: ${CHECK_IN_APPEARANCES[task.checkInState].label}`,
    ...flags.map((flag) => flag.label),
  ]
    .filter(Boolean)
    .join(', ');
}

function SelectionMark({ isSelected, isClosed }: { isSelected: boolean; isClosed: boolean }): ReactNode {
  if (isClosed) return <Icon name="square" color="raisedSurface" />;
  return isSelected ? <Icon name="checkbox" color="accent" /> : <Icon name="square-outline" />;
}

interface TaskRowProps extends RowContent {
  layout: TableLayout;
  timingFlag: ChipProps | null;
  /** Shows the start time instead of `dateLabel`. */
  showsTime: boolean;
  isSelecting: boolean;
  isSelected: boolean;
  onOpen: (task: Task) => void;
  onToggle: (task: Task) => void;
  onReschedule: (task: Task) => void;
}

export const TaskRow = memo(function TaskRow({
  layout,
  timingFlag,
  showsTime,
  isSelecting,
  isSelected,
  onOpen,
  onToggle,
  onReschedule,
  ...content
}: TaskRowProps): ReactNode {
  const styles = useStyles();
  const formatter = useFormatter();
  const { task, assigneeName, dateLabel } = content;
  const flags = listTaskFlags(task, timingFlag);
  const isClosed = isClosedStatus(task.status);
  const background = isSelected ? styles.selectedBackground : styles.background;

  return (
    <View style={styles.row}>
      <Touchable
        label={describeRow(content, flags, formatter)}
        role={isSelecting ? 'checkbox' : 'button'}
        aria-checked={isSelecting ? isSelected : undefined}
        disabled={isSelecting && isClosed && !isSelected}
        onPress={() => (isSelecting ? onToggle(task) : onOpen(task))}
        onLongPress={isClosed ? undefined : () => onToggle(task)}
        // Otherwise Android applies the pressed opacity per cell, and scrolled cells show through the title.
        needsOffscreenAlphaCompositing
        style={[styles.cells, background]}
      >
        <PinnedCell layout={layout} style={background}>
          <Row style={styles.titleContent}>
            {isSelecting && <SelectionMark isSelected={isSelected} isClosed={isClosed && !isSelected} />}
            <Column flex gap="xxs">
              <Text variant="bodyStrong" numberOfLines={2} style={styles.title}>
                {task.title}
              </Text>
              <Row wrap style={styles.details}>
                <Text variant="secondary">
                  {showsTime ? formatter.formatTime(task.windowStart) : dateLabel}
                </Text>
                {flags.map((flag) => (
                  <Chip key={flag.label} isPlain {...flag} />
                ))}
              </Row>
            </Column>
          </Row>
        </PinnedCell>
        {layout.columns.map(({ name, width }) => {
          const Cell = CELL_COMPONENTS[name];
          return (
            <TableCell key={name} width={width}>
              <Cell task={task} assigneeName={assigneeName} />
            </TableCell>
          );
        })}
      </Touchable>
      {task.failedVisitAt !== null && !isClosed && (
        <FailedVisitBar taskTitle={task.title} layout={layout} onPress={() => onReschedule(task)} />
      )}
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  row: { borderBottomWidth: 1, borderBottomColor: colors.border },
  cells: { flexDirection: 'row' },
  background: { backgroundColor: colors.background },
  selectedBackground: { backgroundColor: colors.surface },
  titleContent: { paddingVertical: 9 },
  title: { fontSize: 14, lineHeight: 18 },
  details: { rowGap: spacing.xxs },
}));
