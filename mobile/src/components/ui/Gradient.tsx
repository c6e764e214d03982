import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { gradients } from './theme/tokens';

interface GradientProps {
  name: keyof typeof gradients;
  borderRadius?: number;
}

/** Fills its parent diagonally, behind the siblings that follow it. */
export function Gradient({ name, borderRadius }: GradientProps): ReactNode {
  return (
    <LinearGradient
      colors={gradients[name]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[StyleSheet.absoluteFill, { borderRadius }]}
    />
  );
}
