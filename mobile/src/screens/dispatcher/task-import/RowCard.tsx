import { getRowState, type RowState } from '@waypost/domain/import-rows';
import type { ImportRow } from '@waypost/domain/task-import';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { PriorityLabel } from '../../../components/tasks/TaskChips';
import {
  Banner,
  Button,
  Card,
  Chip,
  Column,
  IconLine,
  Row,
  spacing,
  Text,
  type ChipProps,
} from '../../../components/ui';
import type { Formatter } from '../../../format/formatter';
import { useFormatter } from '../../../hooks/use-formatter';

const STATE_APPEARANCES: Record<RowState, ChipProps> = {
  ready: { label: 'Ready', icon: 'checkmark-circle', color: 'success' },
  pin_required: { label: 'Needs a pin', icon: 'location', color: 'warning' },
  invalid: { label: 'Fix in the file', icon: 'alert-circle', color: 'error' },
  imported: { label: 'Already imported', icon: 'checkmark-done', color: 'secondaryText' },
};

function describeWindow({ windowStart, windowEnd }: ImportRow['task'], formatter: Formatter): string {
  if (!windowStart || !windowEnd) return '';
  return `${formatter.formatDate(formatter.getDate(windowStart), 'withYear')}, ${formatter.formatWindow({ windowStart, windowEnd })}`;
}

function TaskLines({ row: { task, assigneeName } }: { row: ImportRow }): ReactNode {
  const lines = [
    { icon: 'location-outline', text: task.address },
    { icon: 'time-outline', text: describeWindow(task, useFormatter()) },
    { icon: 'business-outline', text: [task.clientName, task.clientPhone].filter(Boolean).join(' · ') },
    { icon: 'person-outline', text: assigneeName ?? '' },
    { icon: 'document-text-outline', text: [task.reference, task.comments].filter(Boolean).join(' · ') },
  ] as const;
  return lines
    .filter(({ text }) => text)
    .map((line) => <IconLine key={line.icon} numberOfLines={1} {...line} />);
}

export function RowCard({ row, onSetPin }: { row: ImportRow; onSetPin: () => void }): ReactNode {
  const { rowNumber, task, existingTaskNumber } = row;
  const state = getRowState(row);
  const errors = state === 'imported' ? [] : row.errors;
  return (
    <Card style={styles.card}>
      <Column gap="xs">
        <Row justify="space-between" style={styles.heading}>
          <Row>
            <Text variant="secondaryStrong" color="secondaryText">
              {existingTaskNumber === null
                ? `Row ${rowNumber}`
                : `Row ${rowNumber} · Task #${existingTaskNumber}`}
            </Text>
            {state !== 'imported' && task.priority !== 'normal' && <PriorityLabel priority={task.priority} />}
          </Row>
          <Chip {...STATE_APPEARANCES[state]} />
        </Row>
        <Text variant="cardTitle" color={task.title ? 'text' : 'secondaryText'} numberOfLines={2}>
          {task.title || 'No title'}
        </Text>
        <TaskLines row={row} />
      </Column>
      {errors.map(({ code, message }) => (
        <Banner key={message} severity={code === 'pin_required' ? 'warning' : 'error'} message={message} />
      ))}
      {state === 'pin_required' && (
        <Button
          isCompact
          variant="secondary"
          icon="location-outline"
          label="Set the pin"
          accessibilityLabel={`Set the pin for row ${rowNumber}`}
          onPress={onSetPin}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { marginBottom: spacing.md }, heading: { flexWrap: 'wrap' } });
