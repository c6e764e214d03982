import { pointSchema, type Point } from '@waypost/domain/geo';
import { useState, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { formatNumberInput, parseNumberInput } from '../../forms/number-input';
import { useFormatter } from '../../hooks/use-formatter';
import { Banner, Button, radii, Sheet, Text, TextField, useTheme } from '../ui';
import { listCircleCorners } from './map-geometry';
import { MapCanvas, type MapFocus } from './MapCanvas';
import { RadiusCircle } from './MapShapes';
import { Pin } from './Pin';
import { useHasMap } from './use-map-components';

const COORDINATE_FIELDS = [
  { name: 'lat', label: 'Latitude', error: 'Enter a number from -90 to 90.' },
  { name: 'lng', label: 'Longitude', error: 'Enter a number from -180 to 180.' },
] as const;

interface PointInputProps {
  point: Point | null;
  onChange: (point: Point | null) => void;
}

interface PinMapProps {
  /** Omitted for a point without a check-in area. */
  radiusM?: number;
  /** Where the map starts when there is no pin yet, such as the employees' positions. */
  nearbyPoints?: Point[];
}

function PinMap({ point, radiusM, nearbyPoints = [], onChange }: PointInputProps & PinMapProps): ReactNode {
  const { colors } = useTheme();
  const formatter = useFormatter();
  const [focus] = useState<MapFocus>(() =>
    point
      ? { points: listCircleCorners(point, radiusM ?? 0), maxZoom: 17 }
      : { points: nearbyPoints, maxZoom: 13 },
  );
  return (
    <>
      <MapCanvas label="Map for the pin" focus={focus} style={styles.map} onPress={onChange}>
        {point && radiusM !== undefined && <RadiusCircle center={point} radiusM={radiusM} />}
        {point && <Pin isSelected label="Site" point={point} color={colors.accent} onDragEnd={onChange} />}
      </MapCanvas>
      <Text variant="secondary" align="center">
        Tap the entrance to put the pin there.
        {radiusM !== undefined &&
          ` The circle is the check-in area, ${formatter.formatDistance(radiusM)} around it.`}
      </Text>
    </>
  );
}

function CoordinateFields({ point, onChange }: PointInputProps): ReactNode {
  const { decimalSeparator } = useFormatter().locale;
  const [texts, setTexts] = useState({
    lat: point ? formatNumberInput(point.lat, decimalSeparator) : '',
    lng: point ? formatNumberInput(point.lng, decimalSeparator) : '',
  });
  // Coordinates are often pasted with a dot, which is never a thousands separator here.
  const parseCoordinate = (text: string): number | null =>
    parseNumberInput(text.replace(decimalSeparator, '.'), '.');

  function changeText(name: keyof Point, text: string): void {
    const nextTexts = { ...texts, [name]: text };
    setTexts(nextTexts);
    onChange(
      pointSchema.safeParse({ lat: parseCoordinate(nextTexts.lat), lng: parseCoordinate(nextTexts.lng) })
        .data ?? null,
    );
  }

  function isInvalid(name: keyof Point): boolean {
    return texts[name] !== '' && !pointSchema.shape[name].safeParse(parseCoordinate(texts[name])).success;
  }

  return (
    <>
      <Banner
        severity="info"
        message="This version of Waypost has no map. Copy the coordinates from a maps app."
      />
      {COORDINATE_FIELDS.map(({ name, label, error }) => (
        <TextField
          key={name}
          label={label}
          // The numeric keypad of iOS has no minus sign.
          keyboardType={Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric'}
          value={texts[name]}
          error={isInvalid(name) ? error : undefined}
          onChangeText={(text) => changeText(name, text)}
        />
      ))}
    </>
  );
}

interface PinPickerSheetProps extends PinMapProps {
  address: string;
  initialPoint: Point | null;
  onConfirm: (point: Point) => void;
  onClose: () => void;
}

/** Sets or corrects the point of an address. A build without maps asks for coordinates. */
export function PinPickerSheet({
  address,
  initialPoint,
  onConfirm,
  onClose,
  ...mapProps
}: PinPickerSheetProps): ReactNode {
  const hasMap = useHasMap();
  const [point, setPoint] = useState(initialPoint);
  const missingPointLabel = hasMap ? 'Tap the map to set the pin' : 'Enter the coordinates';
  return (
    <Sheet
      title="Set the pin"
      subtitle={address}
      isScrollable={!hasMap}
      hasUnsavedInput={point !== initialPoint}
      onClose={onClose}
      footer={
        <Button
          label={point ? 'Confirm pin' : missingPointLabel}
          isDisabled={!point}
          onPress={() => {
            if (point) onConfirm(point);
          }}
        />
      }
    >
      {hasMap ? (
        <PinMap point={point} onChange={setPoint} {...mapProps} />
      ) : (
        <CoordinateFields point={point} onChange={setPoint} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ map: { flex: 1, borderRadius: radii.card } });
