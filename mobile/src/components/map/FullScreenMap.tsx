import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { OfflineBadge } from '../layout/OfflineBadge';
import { Column, Row, Screen, sizes, spacing, useBottomInset } from '../ui';
import { MapCanvas, type MapCanvasProps } from './MapCanvas';

/** Two stacked buttons with their spacing. */
const BUTTON_COLUMN_HEIGHT = spacing.md + 2 * sizes.touchTarget + spacing.sm;

interface FullScreenMapProps extends Omit<MapCanvasProps, 'padding' | 'style' | 'isStatic'> {
  /** A FilterChipBar. */
  filters?: ReactNode;
  /** IconButtons of the `surface` variant, stacked in the top right corner. */
  buttons: ReactNode;
  /** Cards that float above the tab bar. */
  cards: ReactNode;
}

/** A screen that is a map, with controls floating over it. */
export function FullScreenMap({ filters, buttons, cards, ...mapProps }: FullScreenMapProps): ReactNode {
  const insets = useSafeAreaInsets();
  const cardsBottom = useBottomInset() + spacing.md;
  const [cardsHeight, setCardsHeight] = useState<number | null>(null);
  const padding = { top: insets.top + BUTTON_COLUMN_HEIGHT, bottom: cardsHeight ?? 0 };

  return (
    <Screen>
      {/* The first focus must be fitted to the area that the cards leave free. */}
      {cardsHeight !== null && <MapCanvas padding={padding} style={StyleSheet.absoluteFill} {...mapProps} />}
      <Row gap="none" align="flex-start" style={[styles.overlay, { paddingTop: insets.top }]}>
        <Column flex gap="none" style={styles.overlay}>
          {filters}
          <Row style={[styles.overlay, styles.badge, !filters && styles.firstBadge]}>
            <OfflineBadge />
          </Row>
        </Column>
        <Column gap="sm" style={styles.buttons}>
          {buttons}
        </Column>
      </Row>
      <Column
        testID="map-cards"
        gap="sm"
        style={[styles.overlay, styles.cards, { paddingBottom: cardsBottom }]}
        onLayout={({ nativeEvent }) => setCardsHeight(nativeEvent.layout.height)}
      >
        {cards}
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  overlay: { pointerEvents: 'box-none' },
  badge: { paddingLeft: spacing.lg },
  firstBadge: { paddingTop: spacing.lg },
  buttons: { paddingTop: spacing.md, paddingRight: spacing.lg },
  cards: { position: 'absolute', bottom: 0, left: spacing.lg, right: spacing.lg },
});
