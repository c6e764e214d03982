import type { ReportFigures } from '@waypost/domain/report';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Divider, Icon, Row, sizes, spacing, Text, Touchable } from '../../../components/ui';
import { useFormatter } from '../../../hooks/use-formatter';
import { listProblemCounts, listStatusCounts, type TaskCount, type TaskOpener } from './report-figures';
import { StatusShares } from './StatusShares';
import { TotalHeading } from './TotalHeading';

function CountGrid({ counts, onOpenTasks }: { counts: TaskCount[]; onOpenTasks: TaskOpener }): ReactNode {
  const formatter = useFormatter();
  return (
    <Row wrap gap="none" align="flex-start">
      {counts.map(({ label, icon, color, count, filters }) => (
        <Touchable
          key={label}
          label={`${label}: ${count}`}
          disabled={count === 0}
          onPress={() => onOpenTasks(filters)}
          style={styles.cell}
        >
          <Row gap="xs">
            <Icon name={icon} size={15} color={count === 0 ? 'secondaryText' : color} />
            <Text variant="detailTitle" numberOfLines={1} adjustsFontSizeToFit>
              {formatter.formatNumber(count)}
            </Text>
          </Row>
          <Text variant="secondary" numberOfLines={1} adjustsFontSizeToFit>
            {label}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

export function StatusCard({
  figures,
  onOpenTasks,
}: {
  figures: ReportFigures;
  onOpenTasks: TaskOpener;
}): ReactNode {
  const statusCounts = listStatusCounts(figures);
  return (
    <Card style={styles.card}>
      <TotalHeading title="Tasks by status" total={figures.taskCount} onPress={() => onOpenTasks({})} />
      <StatusShares counts={statusCounts} />
      <View>
        <CountGrid counts={statusCounts} onOpenTasks={onOpenTasks} />
        <Divider />
        <CountGrid counts={listProblemCounts(figures)} onOpenTasks={onOpenTasks} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.sm },
  cell: {
    width: '33.3%',
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.sm,
    paddingRight: spacing.xs,
  },
});
