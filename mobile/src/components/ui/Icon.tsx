import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from './theme/theme';
import { getTintColor, radii, sizes, type ColorName } from './theme/tokens';

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or text beside it carries the accessibility label. */
export function Icon({ name, size = 20, color = 'secondaryText' }: IconProps): ReactNode {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}

/** An icon on a tinted square or circle, whose edge is `size`. */
export function IconTile({
  name,
  size = sizes.touchTarget,
  color = 'accent',
  isRound,
}: IconProps & { isRound?: boolean }): ReactNode {
  return (
    <View
      style={{
        width: size,
        height: size,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: isRound ? radii.pill : size * 0.32,
        backgroundColor: getTintColor(color),
      }}
    >
      <Icon name={name} size={Math.round(size * 0.48)} color={color} />
    </View>
  );
}
