import { findNextOccurrence } from '@waypost/domain/recurrence';
import { SERIES_HORIZON_DAYS } from '@waypost/domain/series';
import { useState, type ReactNode } from 'react';
import { StackHeader } from '../../../components/layout/ScreenHeaders';
import { VisitList } from '../../../components/tasks/VisitList';
import { Button, Card, Footer, QueryContent, Row, Screen } from '../../../components/ui';
import { useFormatter } from '../../../hooks/use-formatter';
import { useNow } from '../../../hooks/use-now';
import type { ScreenProps } from '../../../navigation/routes';
import { useGetSeriesQuery } from '../../../store/series-api';
import { EndSeriesSheet } from './EndSeriesSheet';
import { SeriesSummary } from './SeriesSummary';
import { useSeriesReferences } from './use-series-references';

export function SeriesScreen({ route, navigation }: ScreenProps<'Series'>): ReactNode {
  const { seriesId } = route.params;
  const query = useGetSeriesQuery(seriesId);
  const getReferences = useSeriesReferences();
  const formatter = useFormatter();
  const now = useNow();
  const [isEndSheetOpen, setIsEndSheetOpen] = useState(false);
  const isRunning =
    query.currentData !== undefined && findNextOccurrence(query.currentData, formatter.getDate(now)) !== null;

  return (
    <Screen>
      <StackHeader title="Recurring visit" subtitle={`Times are in ${formatter.formatTimezone()}`} />
      <QueryContent query={query} errorTitle="Couldn't load the recurring visit">
        {(series) => (
          <VisitList
            title="Visits"
            query={{ seriesId, sortBy: 'unfinished', sortDirection: 'asc' }}
            emptyMessage={`Each visit appears here ${SERIES_HORIZON_DAYS} days ahead.`}
          >
            <Card>
              <SeriesSummary series={series} now={now} {...getReferences(series)} />
            </Card>
          </VisitList>
        )}
      </QueryContent>
      {isRunning && (
        <Footer>
          <Row>
            <Button
              variant="danger"
              icon="stop-circle-outline"
              label="End"
              onPress={() => setIsEndSheetOpen(true)}
            />
            <Button
              flex
              icon="create-outline"
              label="Edit all visits"
              onPress={() => navigation.navigate('TaskEditor', { mode: 'series', seriesId })}
            />
          </Row>
        </Footer>
      )}
      {isEndSheetOpen && <EndSeriesSheet seriesId={seriesId} onClose={() => setIsEndSheetOpen(false)} />}
    </Screen>
  );
}
