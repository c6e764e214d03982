import type { EmployeeFigures } from '@waypost/domain/report';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar, Column, Row, spacing, Text, TouchableCard } from '../../../components/ui';
import { formatOnTimePercent, listStatusCounts } from './report-figures';
import { StatusShares } from './StatusShares';

export function EmployeeRow({
  employee,
  onPress,
}: {
  employee: EmployeeFigures;
  onPress: () => void;
}): ReactNode {
  const counts = listStatusCounts(employee);
  // No-break spaces keep each count on one line with its label.
  const countTexts = counts.map(({ count, label }) =>
    `${count} ${label.toLowerCase()}`.replaceAll(' ', '\u00a0'),
  );
  const summary = countTexts.join('\u00a0· ') || 'No tasks';
  const onTimeText = formatOnTimePercent(employee);
  const isMeasured = employee.onTimePercent !== null;

  return (
    <TouchableCard
      label={[employee.displayName, summary, isMeasured && `${onTimeText} on time`]
        .filter(Boolean)
        .join(', ')}
      onPress={onPress}
      style={styles.card}
    >
      <Row gap="md">
        <Avatar name={employee.displayName} size={36} />
        <Column flex gap="none">
          <Row>
            <Text variant="bodyStrong" numberOfLines={2} style={styles.name}>
              {employee.displayName}
            </Text>
            <Text variant="cardTitle" color={isMeasured ? 'text' : 'secondaryText'}>
              {onTimeText}
            </Text>
          </Row>
          <Text variant="secondary">{summary}</Text>
        </Column>
      </Row>
      {counts.length > 0 && <StatusShares counts={counts} />}
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.sm, paddingVertical: 14 },
  name: { flex: 1 },
});
