import type { Point } from '@waypost/domain/geo';
import type { GeocodeResult } from '@waypost/domain/geocoding';
import { MAX_ADDRESS_LENGTH } from '@waypost/domain/limits';
import type { Site } from '@waypost/domain/site';
import type { TaskFields } from '@waypost/domain/task';
import { getLastPosition } from '@waypost/domain/tracking';
import { useState, type ReactNode } from 'react';
import { Keyboard, ScrollView } from 'react-native';
import { useGetLatestTaskQuery } from '../../../store/task-list-api';
import { useListUsersQuery } from '../../../store/users-api';
import { PinPickerSheet } from '../../map/PinPickerSheet';
import { SearchField, Sheet } from '../../ui';
import { chooseAddressText } from './address-text';
import { AddressMatches } from './AddressMatches';
import { useAddressSearch } from './use-address-search';

/** An address and its pin change together, so that an edited text never keeps the previous pin unseen. */
export type PinnedAddress = Pick<TaskFields, 'address' | 'lat' | 'lng'> & {
  /** How the pin was set. Missing for a pin that was loaded. */
  pinSource?: 'geocoder' | 'dispatcher' | 'site';
};

interface UnconfirmedPin {
  address: string;
  initialPoint: Point | null;
  /** Where the map opens when there is no `initialPoint`. */
  nearbyPoints: Point[];
}

interface AddressSheetProps {
  value: PinnedAddress | null;
  radiusM?: number;
  onChange: (value: PinnedAddress) => void;
  /** Offers the saved sites too. */
  onSelectSite?: (site: Site) => void;
  onClose: () => void;
}

/** Points in the area where the company works. */
function useCompanyPoints(): Point[] {
  const { data: users = [] } = useListUsersQuery();
  const positions = users.flatMap((user) => getLastPosition(user) ?? []);
  const { currentData: latestTask } = useGetLatestTaskQuery(undefined, { skip: positions.length > 0 });
  return latestTask ? [latestTask] : positions;
}

export function AddressSheet({
  value,
  radiusM,
  onChange,
  onSelectSite,
  onClose,
}: AddressSheetProps): ReactNode {
  const initialText = value?.address ?? '';
  const [inputText, setInputText] = useState(initialText);
  const [unconfirmedPin, setUnconfirmedPin] = useState<UnconfirmedPin | null>(null);
  const text = inputText.trim();
  const search = useAddressSearch(text, onSelectSite !== undefined);
  const companyPoints = useCompanyPoints();
  const [bestResult] = search.results;

  function confirmAddress(address: string, { lat, lng }: Point, pinSource: PinnedAddress['pinSource']): void {
    onChange({ address, lat, lng, pinSource });
    onClose();
  }

  function requestPin(address: string, initialPoint: Point | null, match: Point | undefined): void {
    Keyboard.dismiss();
    setUnconfirmedPin({ address, initialPoint, nearbyPoints: match ? [match] : companyPoints });
  }

  function selectResult(result: GeocodeResult): void {
    // A result that is still on screen from an earlier text says nothing certain about the current one.
    const address =
      search.isSearching && result.isHighConfidence ? result.label : chooseAddressText(text, result);
    if (result.isHighConfidence) confirmAddress(address, result, 'geocoder');
    // A town's centre is not offered as the pin, because it can be kilometres from the site.
    else requestPin(address, result.matchLevel === 'locality' ? null : result, result);
  }

  function selectExactResult(): void {
    if (bestResult?.isHighConfidence && !search.isSearching) selectResult(bestResult);
  }

  function selectSite(site: Site): void {
    onSelectSite?.(site);
    onClose();
  }

  return (
    <Sheet
      title="Address"
      isScrollable={false}
      hasUnsavedInput={text !== '' && text !== initialText}
      onClose={onClose}
    >
      <SearchField
        label="Search for an address"
        placeholder={onSelectSite ? 'Address or saved site' : 'Street and number'}
        autoFocus
        autoCapitalize="words"
        maxLength={MAX_ADDRESS_LENGTH}
        value={inputText}
        onChangeText={setInputText}
        onSubmitEditing={selectExactResult}
      />
      <ScrollView keyboardShouldPersistTaps="handled">
        <AddressMatches
          text={text}
          search={search}
          onSelectSite={selectSite}
          onSelectResult={selectResult}
          onSetPin={() => requestPin(text, value, bestResult)}
        />
      </ScrollView>
      {unconfirmedPin && (
        <PinPickerSheet
          {...unconfirmedPin}
          radiusM={radiusM}
          onConfirm={(point) => confirmAddress(unconfirmedPin.address, point, 'dispatcher')}
          onClose={() => setUnconfirmedPin(null)}
        />
      )}
    </Sheet>
  );
}
