import { useEffect, type ReactNode } from 'react';
import { StyleSheet, type DimensionValue } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { Card } from './Card';
import { Column, Row } from './Layout';
import { useTheme } from './theme/theme';
import { radii, spacing } from './theme/tokens';

const PULSE_DURATION_MS = 800;

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  borderRadius?: number;
}

export function Skeleton({
  width = '100%',
  height = 14,
  borderRadius = radii.small,
}: SkeletonProps): ReactNode {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  useEffect(
    () => opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true)),
    [opacity],
  );
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      style={[{ width, height, borderRadius, backgroundColor: colors.raisedSurface }, pulseStyle]}
    />
  );
}

/** Fills a screen's content area while its first data loads. */
export function SkeletonList({ cardCount = 5 }: { cardCount?: number }): ReactNode {
  return (
    <Column flex accessible role="progressbar" aria-label="Loading" style={styles.list}>
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index}>
          <Row justify="space-between">
            <Skeleton width="35%" />
            <Skeleton width={84} height={22} borderRadius={radii.pill} />
          </Row>
          <Skeleton width="70%" height={18} />
          <Skeleton width="50%" height={12} />
        </Card>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ list: { padding: spacing.lg, overflow: 'hidden' } });
