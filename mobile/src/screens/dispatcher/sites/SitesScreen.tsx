import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { SiteListResponse } from '@waypost/domain/site';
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
  Text,
  useBottomInset,
} from '../../../components/ui';
import { formatCount } from '../../../format/text';
import { useDebouncedValue } from '../../../hooks/use-debounced-value';
import { useSearchSitesQuery } from '../../../store/sites-api';
import { SiteCard } from './SiteCard';
import { SiteSheet } from './SiteSheet';

const SEARCH_DELAY_MS = 250;

function SiteList({
  sites,
  matchCount,
  onRefresh,
}: SiteListResponse & { onRefresh: () => Promise<unknown> }): ReactNode {
  const navigation = useNavigation();
  const bottomInset = useBottomInset();
  const unlistedCount = matchCount - sites.length;
  return (
    <FlashList
      data={sites}
      keyExtractor={({ id }) => id}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      renderItem={({ item }) => (
        <SiteCard site={item} onPress={() => navigation.navigate('Site', { siteId: item.id })} />
      )}
      ListFooterComponent={
        unlistedCount > 0 ? (
          <Text variant="secondary" align="center">
            Search to find {unlistedCount} more.
          </Text>
        ) : null
      }
      refreshControl={<PullToRefresh onRefresh={onRefresh} />}
      contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom: bottomInset + spacing.lg }}
    />
  );
}

export function SitesScreen(): ReactNode {
  const [searchText, setSearchText] = useState('');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const search = useDebouncedValue(searchText.trim(), SEARCH_DELAY_MS);
  const query = useSearchSitesQuery({ search });
  const hasNoSites = search === '' && query.currentData?.matchCount === 0;
  // The previous matches stay on screen while the next ones load.
  const visibleData = query.isFetching && query.data?.matchCount ? query.data : query.currentData;
  const openSheet = (): void => setIsSheetOpen(true);

  function renderSites(response: SiteListResponse): ReactNode {
    if (response.matchCount > 0) return <SiteList {...response} onRefresh={query.refetch} />;
    return hasNoSites ? (
      <EmptyState
        icon="business-outline"
        title="No saved sites"
        message="Save a regular client's address, pin and access notes once, and fill in a task with one tap."
      >
        <Button icon="add" label="New site" onPress={openSheet} />
      </EmptyState>
    ) : (
      <EmptyState
        icon="search"
        title="No site matches"
        message="Try the client's name, the street or the phone number."
      />
    );
  }

  return (
    <Screen>
      <StackHeader
        title="Saved sites"
        subtitle={
          visibleData?.matchCount ? formatCount(visibleData.matchCount, 'site') : 'Your regular clients'
        }
        actions={
          !hasNoSites && <IconButton variant="header" icon="add" label="New site" onPress={openSheet} />
        }
      />
      {!hasNoSites && (
        <View style={styles.search}>
          <SearchField label="Search sites" value={searchText} onChangeText={setSearchText} />
        </View>
      )}
      <QueryContent query={{ ...query, currentData: visibleData }} errorTitle="Couldn't load the sites">
        {renderSites}
      </QueryContent>
      {isSheetOpen && <SiteSheet onClose={() => setIsSheetOpen(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md } });
