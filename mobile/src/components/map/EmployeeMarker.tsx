import type { Point } from '@waypost/domain/geo';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  addOpacity,
  Avatar,
  createThemedStyles,
  darkColors,
  gradients,
  lightColors,
  radii,
  spacing,
  Text,
} from '../ui';
import { MARKER_LAYERS } from './marker-layers';
import { useMapComponents } from './use-map-components';

const DEFAULT_SIZES = { avatarSize: 38, haloSize: 44 };
const SELECTED_SIZES = { avatarSize: 46, haloSize: 64 };
const CAPTION_WIDTH = 84;
const CAPTION_HEIGHT = 20;

/** The same in both themes, because the text on it is always white. */
export const STALE_MARKER_STYLE = {
  borderColor: darkColors.secondaryText,
  backgroundColor: lightColors.secondaryText,
};

interface EmployeeMarkerProps {
  name: string;
  point: Point;
  /** The age of a stale position, such as "24 min ago". It turns the marker grey. */
  staleAge?: string;
  isSelected?: boolean;
  onPress?: () => void;
}

export function EmployeeMarker({
  name,
  point,
  staleAge,
  isSelected = false,
  onPress,
}: EmployeeMarkerProps): ReactNode {
  const { Marker } = useMapComponents();
  const styles = useStyles();
  const { avatarSize, haloSize } = isSelected ? SELECTED_SIZES : DEFAULT_SIZES;
  const isStale = staleAge !== undefined;
  const layer = isStale ? MARKER_LAYERS.staleEmployee : MARKER_LAYERS.employee;
  const height = haloSize + (isStale ? CAPTION_HEIGHT : 0);

  return (
    <Marker
      label={isStale ? `${name}, last seen ${staleAge}` : name}
      point={point}
      width={isStale ? CAPTION_WIDTH : haloSize}
      height={height}
      anchorY={haloSize / 2 / height}
      zIndex={isSelected ? MARKER_LAYERS.selected : layer}
      appearanceKey={[name, staleAge, isSelected].join()}
      onPress={onPress}
    >
      <View style={[styles.halo, { width: haloSize, height: haloSize }, isSelected && styles.selectedHalo]}>
        <Avatar name={name} size={avatarSize} style={[styles.avatar, isStale && STALE_MARKER_STYLE]} />
      </View>
      {isStale && (
        <View style={styles.caption}>
          <Text variant="caption" color="text" allowFontScaling={false} numberOfLines={1}>
            {staleAge}
          </Text>
        </View>
      )}
    </Marker>
  );
}

const useStyles = createThemedStyles((colors) => ({
  halo: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  selectedHalo: { backgroundColor: addOpacity(gradients.primary[1], 0.32) },
  avatar: { borderWidth: 3, borderColor: colors.onHeader },
  caption: {
    height: CAPTION_HEIGHT,
    alignSelf: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
}));
