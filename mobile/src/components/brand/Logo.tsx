import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { addOpacity, Gradient, gradients } from '../ui';

const SIZE = 72;
const BORDER_RADIUS = 22;

export function Logo(): ReactNode {
  return (
    <View aria-hidden style={styles.tile}>
      <Gradient name="logo" borderRadius={BORDER_RADIUS} />
      <Svg width={SIZE} height={SIZE} viewBox="0 0 100 100" style={StyleSheet.absoluteFill}>
        <Path
          d="M50 22a21 21 0 0 0-21 21c0 13 14 28 19.3 34.2a2.2 2.2 0 0 0 3.4 0C57 71 71 56 71 43a21 21 0 0 0-21-21z"
          fill="#ffffff"
        />
        <Path
          d="M41 43.5l6.5 6.5L59.5 37"
          fill="none"
          stroke="#3b82f6"
          strokeWidth={5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: SIZE,
    height: SIZE,
    borderRadius: BORDER_RADIUS,
    boxShadow: `0 12px 32px ${addOpacity(gradients.logo[0], 0.3)}`,
  },
});
