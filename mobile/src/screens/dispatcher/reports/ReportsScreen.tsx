import { useIsFocused } from '@react-navigation/native';
import { MINUTE_MS } from '@waypost/domain/time';
import { useState, type ReactNode } from 'react';
import { TabHeader } from '../../../components/layout/ScreenHeaders';
import { EmptyState, IconButton, QueryContent, Screen, Sheet } from '../../../components/ui';
import { useFormatter } from '../../../hooks/use-formatter';
import { useNow } from '../../../hooks/use-now';
import { useRefetchOnFocus } from '../../../hooks/use-refetch-on-focus';
import type { DispatcherTabProps } from '../../../navigation/routes';
import { useGetReportSummaryQuery } from '../../../store/reports-api';
import { Definitions } from './Definitions';
import { ExportButton } from './ExportButton';
import { RangeBar } from './RangeBar';
import { formatRange, resolveRange, type RangeSelection } from './report-ranges';
import { ReportList } from './ReportList';
import { ReportSkeleton } from './ReportSkeleton';

export function ReportsScreen({ navigation }: DispatcherTabProps<'Reports'>): ReactNode {
  const formatter = useFormatter();
  const today = formatter.getDate(useNow());
  const [selection, setSelection] = useState<RangeSelection>('This week');
  const [showsDefinitions, setShowsDefinitions] = useState(false);
  const range = resolveRange(selection, today);
  const rangeText = formatRange(range, today, formatter);

  const query = useGetReportSummaryQuery(range, { pollingInterval: useIsFocused() ? MINUTE_MS : 0 });
  useRefetchOnFocus(query.refetch);

  return (
    <Screen>
      <TabHeader
        title="Reports"
        subtitle={rangeText}
        actions={
          <>
            <IconButton
              variant="header"
              icon="help"
              label="How we count"
              onPress={() => setShowsDefinitions(true)}
            />
            <ExportButton range={range} rangeText={rangeText} />
          </>
        }
      />
      <RangeBar selection={selection} range={range} onSelect={setSelection} />
      <QueryContent query={query} errorTitle="Couldn't load the report" skeleton={<ReportSkeleton />}>
        {(summary) =>
          summary.totals.taskCount === 0 ? (
            <EmptyState
              icon="stats-chart-outline"
              title="No tasks on these dates"
              message="Choose other dates above, or plan a task on the Board."
            />
          ) : (
            <ReportList
              summary={summary}
              rangeText={rangeText}
              onOpenTasks={(filters) => navigation.navigate('Board', { filters: { ...range, ...filters } })}
              onRefresh={query.refetch}
            />
          )
        }
      </QueryContent>
      {showsDefinitions && (
        <Sheet
          title="How we count"
          subtitle="Tap any figure to see its tasks"
          onClose={() => setShowsDefinitions(false)}
        >
          <Definitions />
        </Sheet>
      )}
    </Screen>
  );
}
