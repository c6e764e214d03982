import type { GeocodeResult, MatchLevel } from '@waypost/domain/geocoding';
import type { Site } from '@waypost/domain/site';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { describeError } from '../../../api/describe-error';
import { Banner, Column, IconTile, ListRow, spacing, Text, type IconName } from '../../ui';
import type { AddressSearch } from './use-address-search';

const ICON_SIZE = 38;

const MATCH_APPEARANCES: Record<MatchLevel, { label: string; icon: IconName }> = {
  coordinates: { label: 'Coordinates', icon: 'locate' },
  site: { label: 'Used before', icon: 'time' },
  address: { label: 'Address', icon: 'location' },
  interpolated: { label: 'Estimated position', icon: 'location-outline' },
  street: { label: 'Street only', icon: 'trail-sign' },
  locality: { label: 'Town only', icon: 'map' },
};

interface AddressMatchesProps {
  text: string;
  search: AddressSearch;
  onSelectSite: (site: Site) => void;
  onSelectResult: (result: GeocodeResult) => void;
  onSetPin: () => void;
}

export function AddressMatches({
  text,
  search,
  onSelectSite,
  onSelectResult,
  onSetPin,
}: AddressMatchesProps): ReactNode {
  const { sites, results, isSearching, error, retrySearch } = search;
  const hasNoMatches = sites.length + results.length === 0 && !isSearching && error === undefined;
  return (
    <Column gap={hasNoMatches ? 'sm' : 'none'}>
      {error !== undefined && (
        <Banner severity="warning" message={describeError(error)} actionLabel="Retry" onPress={retrySearch} />
      )}
      {hasNoMatches && (
        <Text color="secondaryText">
          {text === ''
            ? 'Type a number, street and town, or paste coordinates.'
            : "We don't know this address yet. Add its town to open the map there. Once you set a pin, we remember it."}
        </Text>
      )}
      {text === '' && sites.length > 0 && <Text variant="overline">Saved sites</Text>}
      {sites.map((site) => (
        <ListRow
          key={site.id}
          title={site.clientName}
          subtitle={site.address}
          leading={<IconTile name="business" color="violet" size={ICON_SIZE} />}
          trailing={null}
          onPress={() => onSelectSite(site)}
        />
      ))}
      {results.map((result, index) => {
        const { label, icon } = MATCH_APPEARANCES[result.matchLevel];
        const pinAction = result.matchLevel === 'locality' ? 'set' : 'confirm';
        return (
          <ListRow
            key={index}
            title={result.label}
            subtitle={result.isHighConfidence ? 'Exact match' : `${label} · ${pinAction} the pin`}
            leading={
              <IconTile
                name={icon}
                color={result.isHighConfidence ? 'success' : 'secondaryText'}
                size={ICON_SIZE}
              />
            }
            trailing={null}
            onPress={() => onSelectResult(result)}
          />
        );
      })}
      {text !== '' && (
        <ListRow
          title="Set the pin myself"
          titleColor="accent"
          subtitle="Keeps the address as you typed it"
          leading={<IconTile name="pin" size={ICON_SIZE} />}
          onPress={onSetPin}
        />
      )}
      {results.length > 0 && (
        <Text variant="caption" color="secondaryText" align="center" style={styles.credit}>
          Addresses © OpenStreetMap contributors and OpenAddresses. Towns © GeoNames (CC BY 4.0).
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ credit: { padding: spacing.lg } });
