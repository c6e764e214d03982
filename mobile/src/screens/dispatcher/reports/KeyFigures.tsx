import type { ReportFigures } from '@waypost/domain/report';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, Row, spacing, Text, TouchableCard, type ChipProps } from '../../../components/ui';
import { formatAverageDuration, formatOnTimePercent, type TaskOpener } from './report-figures';

interface FigureCardProps extends ChipProps {
  value: string;
  taskCount: number;
  onPress: () => void;
}

function FigureCard({ label, icon, color, value, taskCount, onPress }: FigureCardProps): ReactNode {
  return (
    <TouchableCard
      label={`${label}: ${value}`}
      disabled={taskCount === 0}
      onPress={onPress}
      style={styles.card}
    >
      <Row justify="space-between" gap="xs">
        <Text variant="screenTitle" numberOfLines={1} adjustsFontSizeToFit>
          {value}
        </Text>
        <Icon name={icon} color={color} />
      </Row>
      <Text variant="secondary">{label}</Text>
    </TouchableCard>
  );
}

export function KeyFigures({
  figures,
  onOpenTasks,
}: {
  figures: ReportFigures;
  onOpenTasks: TaskOpener;
}): ReactNode {
  return (
    <Row gap="md" align="stretch">
      <FigureCard
        label="Arrived on time"
        icon="timer"
        color="success"
        value={formatOnTimePercent(figures)}
        taskCount={figures.onTimeCount}
        onPress={() => onOpenTasks({ outcome: 'on_time' })}
      />
      <FigureCard
        label="Average on site"
        icon="hourglass"
        color="accent"
        value={formatAverageDuration(figures)}
        taskCount={figures.measuredCount}
        onPress={() => onOpenTasks({ outcome: 'measured' })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1, flexShrink: 1, gap: spacing.xxs } });
