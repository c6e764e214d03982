import { findNextOccurrence } from '@waypost/domain/recurrence';
import type { Series } from '@waypost/domain/series';
import type { ReactNode } from 'react';
import { Banner, Column, IconLine, IconTile, Row, Text } from '../../../components/ui';
import { formatSchedule } from '../../../format/schedule';
import { useFormatter } from '../../../hooks/use-formatter';
import type { SeriesReferences } from './use-series-references';

interface SeriesSummaryProps extends SeriesReferences {
  series: Series;
  now: Date;
}

/** The content of a series' card. */
export function SeriesSummary({ series, assigneeName, warnings, now }: SeriesSummaryProps): ReactNode {
  const formatter = useFormatter();
  const nextDate = findNextOccurrence(series, formatter.getDate(now));
  const times = formatter.formatTimeRange(series.startTime, series.endTime);
  const color = nextDate ? 'accent' : 'secondaryText';
  return (
    <>
      <Row gap="md">
        <IconTile name="repeat" color={color} />
        <Column flex gap="xxs">
          <Text variant="cardTitle" numberOfLines={3}>
            {series.title}
          </Text>
          <Text variant="secondaryStrong" color={color}>
            {formatSchedule(series, formatter)}
          </Text>
        </Column>
      </Row>
      <Column gap="xs">
        <IconLine
          icon="time-outline"
          text={nextDate ? `Next: ${formatter.formatRelativeDate(nextDate, now)}, ${times}` : 'Ended'}
        />
        <IconLine
          icon="location-outline"
          text={[series.clientName, series.address].filter(Boolean).join(' · ')}
          numberOfLines={2}
        />
        {assigneeName ? <IconLine icon="person-outline" text={assigneeName} numberOfLines={1} /> : null}
      </Column>
      {nextDate && warnings.map((warning) => <Banner key={warning} severity="warning" message={warning} />)}
    </>
  );
}
