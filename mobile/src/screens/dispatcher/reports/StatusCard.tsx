import type { ReportFigures } from '@waypost/domain/report';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Divider, Icon, Row, sizes, spacing, Text, Touchable } from '../../../components/ui';
import { useFormatter } from '../../../hooks/use-formatter';
import { listOverlappingCounts, listStatusCounts, type TaskCount, type TaskOpener } from './report-figures';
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
          <Text variant="secondary" maxFontSizeMultiplier={1.2}>
            {label}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

interface StatusCardProps {
  figures: ReportFigures;
  isInitiallyExpanded?: boolean;
  onOpenTasks: TaskOpener;
}

export function StatusCard({
  figures,
  isInitiallyExpanded = false,
  onOpenTasks,
}: StatusCardProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const statusCounts = listStatusCounts(figures);
  return (
    <Card style={isExpanded && styles.expandedCard}>
      <TotalHeading
        title="Tasks by status"
        total={figures.taskCount}
        isExpanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      <StatusShares counts={statusCounts} />
      {isExpanded && (
        <View>
          <CountGrid counts={statusCounts} onOpenTasks={onOpenTasks} />
          <Divider />
          <CountGrid counts={listOverlappingCounts(figures)} onOpenTasks={onOpenTasks} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  expandedCard: { paddingBottom: spacing.sm },
  cell: {
    width: '33.3%',
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.sm,
    paddingRight: spacing.xs,
  },
});
