import type { Point } from '@waypost/domain/geo';
import type { Task } from '@waypost/domain/task';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { MapMarkerProps } from '../../services/map-components';
import { STATUS_APPEARANCES } from '../tasks/task-appearance';
import { createThemedStyles, fonts, Icon, sizes, Text, useTheme, type IconName } from '../ui';
import { MARKER_LAYERS } from './marker-layers';
import { useMapComponents } from './use-map-components';

const HEAD_SIZE = 31;
const SELECTED_HEAD_SIZE = 42;

interface PinProps extends Pick<MapMarkerProps, 'label' | 'point' | 'onPress' | 'onDragEnd'> {
  color: string;
  icon?: IconName;
  /** Shown in place of `icon`. */
  stopNumber?: number;
  isSelected?: boolean;
}

/** A drop whose tip is at `point`. */
export function Pin({
  color,
  icon = 'ellipse',
  stopNumber,
  isSelected = false,
  ...props
}: PinProps): ReactNode {
  const { Marker } = useMapComponents();
  const styles = useStyles();
  const headSize = isSelected ? SELECTED_HEAD_SIZE : HEAD_SIZE;
  const markerSize = sizes.touchTarget + headSize - HEAD_SIZE;
  // The drop is a square turned by 45°, so its sharp corner reaches this far below its box.
  const tipHeight = (headSize * (Math.SQRT2 - 1)) / 2;
  const headStyle = {
    width: headSize,
    height: headSize,
    bottom: tipHeight,
    left: (markerSize - headSize) / 2,
  };
  const radius = headSize / 2;
  const roundCorners = {
    borderTopLeftRadius: radius,
    borderTopRightRadius: radius,
    borderBottomLeftRadius: radius,
  };

  return (
    <Marker
      width={markerSize}
      height={markerSize}
      anchorY={1}
      zIndex={isSelected ? MARKER_LAYERS.selected : MARKER_LAYERS.task}
      appearanceKey={[color, icon, stopNumber, isSelected].join()}
      {...props}
    >
      <View style={[styles.drop, headStyle, roundCorners, { backgroundColor: color }]} />
      <View style={[styles.content, headStyle]}>
        {stopNumber === undefined ? (
          <Icon name={icon} size={Math.round(headSize * 0.46)} color="surface" />
        ) : (
          <Text variant="secondaryStrong" color="surface" allowFontScaling={false} style={styles.stopNumber}>
            {stopNumber}
          </Text>
        )}
      </View>
    </Marker>
  );
}

interface TaskPinProps extends Pick<PinProps, 'stopNumber' | 'isSelected' | 'onPress'> {
  task: Point & Pick<Task, 'title' | 'status'>;
}

export function TaskPin({ task, ...props }: TaskPinProps): ReactNode {
  const { colors } = useTheme();
  const { label, icon, color } = STATUS_APPEARANCES[task.status];
  const stopPrefix = props.stopNumber === undefined ? '' : `Stop ${props.stopNumber}, `;
  return (
    <Pin
      label={`${stopPrefix}${task.title}, ${label}`}
      point={task}
      color={colors[color]}
      icon={icon}
      {...props}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  drop: {
    position: 'absolute',
    borderBottomRightRadius: 2,
    borderWidth: 2,
    borderColor: colors.surface,
    transform: [{ rotate: '45deg' }],
  },
  content: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  stopNumber: { fontFamily: fonts.bold },
}));
