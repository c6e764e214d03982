import type { ReportDay } from '@waypost/domain/report';
import { useMemo, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import {
  Card,
  createThemedStyles,
  Gradient,
  IconLine,
  sizes,
  spacing,
  Text,
  Touchable,
} from '../../../components/ui';
import { useFormatter } from '../../../hooks/use-formatter';
import { buildChartBars, chooseChartUnit, type ChartBar, type ChartUnit } from './chart-bars';
import type { TaskOpener } from './report-figures';
import { TotalHeading } from './TotalHeading';

const VISIBLE_BAR_COUNT = 7;
const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 60;

const UNIT_APPEARANCES = {
  day: { title: 'Completed per day', dateStyle: 'short' },
  isoWeek: { title: 'Completed per week', dateStyle: 'short' },
  month: { title: 'Completed per month', dateStyle: 'month' },
} as const satisfies Record<ChartUnit, object>;

interface BarProps {
  bar: ChartBar;
  axisLabel: string;
  maxCount: number;
  onOpenTasks: TaskOpener;
}

function Bar({ bar: { completedCount, ...range }, axisLabel, maxCount, onOpenTasks }: BarProps): ReactNode {
  const styles = useStyles();
  const formatter = useFormatter();
  const isEmpty = completedCount === 0;
  const height = Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * completedCount) / maxCount);
  return (
    <Touchable
      label={`${formatter.formatDateRange(range.startDate, range.endDate)}: ${completedCount} completed`}
      disabled={isEmpty}
      onPress={() => onOpenTasks({ ...range, status: ['completed'] })}
      style={styles.column}
    >
      <Text
        variant="label"
        align="center"
        color={isEmpty ? 'secondaryText' : 'text'}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {formatter.formatNumber(completedCount)}
      </Text>
      <View style={[styles.bar, { height }]}>{!isEmpty && <Gradient name="primary" />}</View>
      <Text variant="caption" align="center" numberOfLines={1} adjustsFontSizeToFit>
        {axisLabel}
      </Text>
    </Touchable>
  );
}

export function CompletionChart({
  days,
  onOpenTasks,
}: {
  days: ReportDay[];
  onOpenTasks: TaskOpener;
}): ReactNode {
  const styles = useStyles();
  const formatter = useFormatter();
  const unit = chooseChartUnit(days.length);
  const bars = useMemo(() => buildChartBars(days, unit), [days, unit]);
  const counts = bars.map((bar) => bar.completedCount);
  const { title, dateStyle } = UNIT_APPEARANCES[unit];

  return (
    <Card>
      <TotalHeading
        title={title}
        total={counts.reduce((sum, count) => sum + count, 0)}
        onPress={() => onOpenTasks({ status: ['completed'] })}
      />
      <ScrollView horizontal style={styles.scrollView} contentContainerStyle={styles.columns}>
        {bars.map((bar) => (
          <Bar
            key={bar.startDate}
            bar={bar}
            axisLabel={formatter.formatDate(bar.startDate, days.length <= 7 ? 'weekday' : dateStyle)}
            maxCount={Math.max(1, ...counts)}
            onOpenTasks={onOpenTasks}
          />
        ))}
      </ScrollView>
      {bars.length > VISIBLE_BAR_COUNT && <IconLine icon="swap-horizontal" text="Swipe for later dates" />}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // Reaches the card's edges, so that VISIBLE_BAR_COUNT touch targets fit a small phone.
  scrollView: { marginHorizontal: -spacing.lg },
  columns: { flexGrow: 1, paddingHorizontal: spacing.sm },
  column: { flexGrow: 1, width: sizes.touchTarget, justifyContent: 'flex-end', gap: spacing.xs },
  bar: {
    marginHorizontal: 6,
    borderRadius: 2,
    borderTopLeftRadius: 7,
    borderTopRightRadius: 7,
    overflow: 'hidden',
    backgroundColor: colors.raisedSurface,
  },
}));
