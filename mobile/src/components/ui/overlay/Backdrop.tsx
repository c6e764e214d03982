import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { FadeIn } from '../FadeIn';
import { useTheme } from '../theme/theme';

export function Backdrop({ onPress }: { onPress: () => void }): ReactNode {
  const { colors } = useTheme();
  return (
    <FadeIn aria-hidden style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}>
      <Pressable accessible={false} tabIndex={-1} onPress={onPress} style={StyleSheet.absoluteFill} />
    </FadeIn>
  );
}
