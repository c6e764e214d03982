import type { Point } from '@waypost/domain/geo';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { addOpacity, createThemedStyles, gradients, radii } from '../ui';
import { MARKER_LAYERS } from './marker-layers';
import { useMapComponents } from './use-map-components';

const HALO_SIZE = 38;
const ROUTE_DOT_SIZE = 14;

export function OwnPositionMarker({ point }: { point: Point }): ReactNode {
  const { Marker } = useMapComponents();
  const styles = useStyles();
  return (
    <Marker
      label="Your position"
      point={point}
      width={HALO_SIZE}
      height={HALO_SIZE}
      anchorY={0.5}
      zIndex={MARKER_LAYERS.dot}
      appearanceKey="own-position"
    >
      <View style={styles.halo}>
        <View style={styles.ownDot} />
      </View>
    </Marker>
  );
}

/** Marks where a route starts, ends or is interrupted. */
export function RouteDot({ label, point, color }: { label: string; point: Point; color: string }): ReactNode {
  const { Marker } = useMapComponents();
  const styles = useStyles();
  return (
    <Marker
      label={label}
      point={point}
      width={ROUTE_DOT_SIZE}
      height={ROUTE_DOT_SIZE}
      anchorY={0.5}
      zIndex={MARKER_LAYERS.dot}
      appearanceKey={color}
    >
      <View style={[styles.routeDot, { borderColor: color }]} />
    </Marker>
  );
}

const useStyles = createThemedStyles((colors) => ({
  halo: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: addOpacity(gradients.primary[1], 0.24),
  },
  ownDot: {
    width: 19,
    height: 19,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.onHeader,
    backgroundColor: gradients.primary[1],
  },
  routeDot: { flex: 1, borderRadius: radii.pill, borderWidth: 3, backgroundColor: colors.onHeader },
}));
