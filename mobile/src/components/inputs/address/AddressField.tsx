import type { Site } from '@waypost/domain/site';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PinPickerSheet } from '../../map/PinPickerSheet';
import { SiteMap } from '../../map/SiteMap';
import { useHasMap } from '../../map/use-map-components';
import {
  Button,
  Card,
  Chip,
  Column,
  Field,
  IconButton,
  radii,
  SelectField,
  sizes,
  spacing,
  Text,
  Touchable,
  type ChipProps,
} from '../../ui';
import { AddressSheet, type PinnedAddress } from './AddressSheet';

const PIN_SOURCE_CHIPS: Record<NonNullable<PinnedAddress['pinSource']>, ChipProps> = {
  geocoder: { label: 'Exact', icon: 'checkmark', color: 'success' },
  dispatcher: { label: 'Pin set', icon: 'pin', color: 'success' },
  site: { label: 'Saved site', icon: 'business', color: 'violet' },
};

interface AddressCardProps {
  value: PinnedAddress;
  radiusM: number;
  onEditAddress: () => void;
  onMovePin: () => void;
}

function AddressCard({ value, radiusM, onEditAddress, onMovePin }: AddressCardProps): ReactNode {
  const hasMap = useHasMap();
  return (
    <Card style={styles.card}>
      <Touchable label={`Address: ${value.address}`} style={styles.address} onPress={onEditAddress}>
        <Column flex>
          <Text numberOfLines={3}>{value.address}</Text>
        </Column>
        {value.pinSource && <Chip {...PIN_SOURCE_CHIPS[value.pinSource]} />}
      </Touchable>
      {hasMap ? (
        <View>
          <SiteMap site={{ ...value, status: 'assigned', checkInRadiusM: radiusM }} style={styles.map} />
          <View style={styles.mapButton}>
            <IconButton variant="surface" icon="move" label="Move the pin" onPress={onMovePin} />
          </View>
        </View>
      ) : (
        <Button variant="link" icon="pin" label="Edit the coordinates" onPress={onMovePin} />
      )}
    </Card>
  );
}

interface AddressFieldProps {
  value: PinnedAddress | null;
  radiusM: number;
  error: string | undefined;
  onChange: (value: PinnedAddress) => void;
  /** Offers the saved sites too. */
  onSelectSite?: (site: Site) => void;
}

export function AddressField({ error, ...sheetProps }: AddressFieldProps): ReactNode {
  const { value, radiusM, onChange, onSelectSite } = sheetProps;
  const [openSheet, setOpenSheet] = useState<'address' | 'pin' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <View>
      {value ? (
        <Field label="Address" error={error}>
          <AddressCard
            value={value}
            radiusM={radiusM}
            onEditAddress={() => setOpenSheet('address')}
            onMovePin={() => setOpenSheet('pin')}
          />
        </Field>
      ) : (
        <SelectField
          label="Address"
          icon="search"
          valueText={undefined}
          placeholder={onSelectSite ? 'Find an address or site' : 'Find an address'}
          hasChevron={false}
          error={error}
          onPress={() => setOpenSheet('address')}
        />
      )}
      {openSheet === 'address' && <AddressSheet {...sheetProps} onClose={closeSheet} />}
      {openSheet === 'pin' && value && (
        <PinPickerSheet
          address={value.address}
          initialPoint={value}
          radiusM={radiusM}
          onConfirm={({ lat, lng }) => {
            onChange({ address: value.address, lat, lng, pinSource: 'dispatcher' });
            closeSheet();
          }}
          onClose={closeSheet}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, borderRadius: radii.input, overflow: 'hidden' },
  address: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
  },
  map: { height: 112 },
  mapButton: { position: 'absolute', right: spacing.sm, top: spacing.sm },
});
