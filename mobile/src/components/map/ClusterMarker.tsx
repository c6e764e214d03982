import type { Point } from '@waypost/domain/geo';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { avatarColors, createThemedStyles, Icon, radii, Row, sizes, Text } from '../ui';
import { STALE_MARKER_STYLE } from './EmployeeMarker';
import { MARKER_LAYERS } from './marker-layers';
import { useMapComponents } from './use-map-components';

const BASE_WIDTH = 36;
const DIGIT_WIDTH = 9;

const CLUSTER_APPEARANCES = {
  tasks: { noun: 'tasks', icon: 'location', iconColor: 'accent', textColor: 'text' },
  employees: { noun: 'employees', icon: 'people', iconColor: 'onHeader', textColor: 'onHeader' },
  staleEmployees: {
    noun: 'employees, not seen recently',
    icon: 'people',
    iconColor: 'onHeader',
    textColor: 'onHeader',
  },
} as const;
export type ClusterKind = keyof typeof CLUSTER_APPEARANCES;

interface ClusterMarkerProps extends Point {
  id: string;
  kind: ClusterKind;
  count: number;
  onPress: (clusterId: string) => void;
}

export const ClusterMarker = memo(function ClusterMarker({
  id,
  kind,
  count,
  lat,
  lng,
  onPress,
}: ClusterMarkerProps): ReactNode {
  const { Marker } = useMapComponents();
  const styles = useStyles();
  const { noun, icon, iconColor, textColor } = CLUSTER_APPEARANCES[kind];
  return (
    <Marker
      label={`${count} ${noun}`}
      point={{ lat, lng }}
      width={BASE_WIDTH + DIGIT_WIDTH * String(count).length}
      height={sizes.touchTarget}
      // Tasks are drawn above the point and employees below it, so that both are visible at one site.
      anchorY={kind === 'tasks' ? 1 : 0.25}
      zIndex={kind === 'tasks' ? MARKER_LAYERS.taskCluster : MARKER_LAYERS.employee}
      appearanceKey={[kind, count].join()}
      onPress={() => onPress(id)}
    >
      <View style={styles.container}>
        <Row gap="xxs" justify="center" style={[styles.pill, styles[kind]]}>
          <Icon name={icon} size={14} color={iconColor} />
          <Text variant="secondaryStrong" color={textColor} allowFontScaling={false}>
            {count}
          </Text>
        </Row>
      </View>
    </Marker>
  );
});

const useStyles = createThemedStyles((colors) => ({
  container: { flex: 1, justifyContent: 'center' },
  pill: { height: 32, paddingRight: 2, borderRadius: radii.pill, borderWidth: 2 },
  tasks: { borderColor: colors.accent, backgroundColor: colors.surface },
  employees: { borderColor: colors.onHeader, backgroundColor: avatarColors[0] },
  staleEmployees: STALE_MARKER_STYLE,
}));
