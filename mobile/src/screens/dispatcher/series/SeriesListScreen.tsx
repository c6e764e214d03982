import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { Series } from '@waypost/domain/series';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { StackHeader } from '../../../components/layout/ScreenHeaders';
import {
  Button,
  EmptyState,
  IconButton,
  PullToRefresh,
  QueryContent,
  Screen,
  SearchField,
  spacing,
  TouchableCard,
  useBottomInset,
} from '../../../components/ui';
import { formatSchedule } from '../../../format/schedule';
import { matchesSearch } from '../../../format/search';
import { formatCount } from '../../../format/text';
import { useFormatter } from '../../../hooks/use-formatter';
import { useNow } from '../../../hooks/use-now';
import type { ScreenProps } from '../../../navigation/routes';
import { useListSeriesQuery } from '../../../store/series-api';
import { SeriesSummary } from './SeriesSummary';
import { useSeriesReferences } from './use-series-references';

function SeriesList({
  seriesList,
  onRefresh,
}: {
  seriesList: Series[];
  onRefresh: () => Promise<unknown>;
}): ReactNode {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const now = useNow();
  const bottomInset = useBottomInset();
  const getReferences = useSeriesReferences();
  const [searchText, setSearchText] = useState('');
  const matches = seriesList.filter(({ title, clientName, address }) =>
    matchesSearch(`${title} ${clientName} ${address}`, searchText),
  );

  return (
    <>
      <View style={styles.search}>
        <SearchField label="Search recurring visits" value={searchText} onChangeText={setSearchText} />
      </View>
      <FlashList
        data={matches}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item }) => (
          <TouchableCard
            label={`${item.title}, ${formatSchedule(item, formatter)}`}
            style={styles.card}
            onPress={() => navigation.navigate('Series', { seriesId: item.id })}
          >
            <SeriesSummary series={item} now={now} {...getReferences(item)} />
          </TouchableCard>
        )}
        ListEmptyComponent={
          <EmptyState
            icon="search"
            title="Nothing matches"
            message="Try the title, the client or the street."
          />
        }
        refreshControl={<PullToRefresh onRefresh={onRefresh} />}
        contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom: bottomInset + spacing.lg }}
      />
    </>
  );
}

export function SeriesListScreen({ navigation }: ScreenProps<'SeriesList'>): ReactNode {
  const query = useListSeriesQuery();
  const seriesCount = query.data?.length ?? 0;
  const openEditor = (): void => navigation.navigate('TaskEditor', { mode: 'create', isRecurring: true });

  return (
    <Screen>
      <StackHeader
        title="Recurring visits"
        subtitle={seriesCount > 0 ? formatCount(seriesCount, 'schedule') : 'Tasks that repeat on a schedule'}
        actions={
          seriesCount > 0 && (
            <IconButton variant="header" icon="add" label="New recurring visit" onPress={openEditor} />
          )
        }
      />
      <QueryContent query={query} errorTitle="Couldn't load the recurring visits">
        {(seriesList) =>
          seriesList.length > 0 ? (
            <SeriesList seriesList={seriesList} onRefresh={query.refetch} />
          ) : (
            <EmptyState
              icon="repeat"
              title="No recurring visits"
              message="Set a task to repeat daily, weekly or monthly, and its visits appear on the Board by themselves."
            >
              <Button icon="add" label="New recurring visit" onPress={openEditor} />
            </EmptyState>
          )
        }
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  card: { marginBottom: spacing.md },
});
