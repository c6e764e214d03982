import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Banner } from '../../../components/ui';
import { formatSchedule } from '../../../format/schedule';
import { useFormatter } from '../../../hooks/use-formatter';
import { useGetSeriesQuery } from '../../../store/series-api';

/** Leads from a visit to its series. */
export function SeriesBanner({ seriesId }: { seriesId: string }): ReactNode {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { currentData: series } = useGetSeriesQuery(seriesId);
  return (
    <Banner
      severity="info"
      icon="repeat"
      title="Recurring visit"
      message={series && formatSchedule(series, formatter)}
      onPress={() => navigation.navigate('Series', { seriesId }, { pop: true })}
    />
  );
}
