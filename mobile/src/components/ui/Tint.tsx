import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getTintColor, type ColorName } from './theme/tokens';

/** Tints the background of its parent, which stays opaque. A rounded parent needs `overflow: 'hidden'`. */
export function Tint({ color }: { color: ColorName }): ReactNode {
  return <View style={[StyleSheet.absoluteFill, { backgroundColor: getTintColor(color) }]} />;
}
