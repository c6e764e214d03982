import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CityIllustration } from '../../../components/brand/CityIllustration';
import { addOpacity, createThemedStyles, gradients, radii, spacing } from '../../../components/ui';

const MIN_HEIGHT = 96;

/** A position marker on a drawn map. It takes the height that the rest of the screen leaves. */
export function PositionIllustration(): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <View aria-hidden style={[styles.container, { minHeight: top + MIN_HEIGHT }]}>
      <View style={styles.map}>
        <CityIllustration />
      </View>
      <View style={[styles.markerArea, { top }]}>
        <View style={[styles.circle, styles.accuracyCircle]}>
          <View style={[styles.circle, styles.halo]}>
            <View style={[styles.circle, styles.dot]} />
          </View>
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flexGrow: 1 },
  map: { position: 'absolute', top: 0, right: 0, bottom: -spacing.xxl, left: 0 },
  markerArea: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: { aspectRatio: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  accuracyCircle: {
    height: '80%',
    maxHeight: 140,
    maxWidth: 140,
    borderWidth: 1.5,
    borderColor: colors.accent,
    backgroundColor: addOpacity(gradients.primary[1]),
  },
  halo: { height: 42, backgroundColor: addOpacity(gradients.primary[1], 0.24) },
  dot: { height: 20, borderWidth: 3, borderColor: colors.onHeader, backgroundColor: gradients.primary[1] },
}));
