import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, darkColors, Icon, radii, Row, sizes, spacing, Touchable } from '../ui';
import { Photo } from './Photo';
import { PhotoViewer } from './PhotoViewer';

/** Four tiles fit in a sheet on a phone that is 360 points wide. */
export const PHOTO_TILE_SIZE = 74;

interface PhotoGridProps {
  mediaIds: string[];
  tileSize?: number;
  /** Gives each tile a remove button. */
  onRemove?: (mediaId: string) => void;
}

/** Thumbnails that open the full-screen viewer. `children` follow the last one. */
export function PhotoGrid({
  mediaIds,
  tileSize = PHOTO_TILE_SIZE,
  onRemove,
  children,
}: PropsWithChildren<PhotoGridProps>): ReactNode {
  const styles = useStyles();
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  if (mediaIds.length === 0 && !children) return null;

  return (
    <Row wrap>
      {mediaIds.map((mediaId, index) => (
        <View key={mediaId}>
          <Touchable
            label={`Open photo ${index + 1} of ${mediaIds.length}`}
            onPress={() => setOpenIndex(index)}
            style={[styles.tile, { width: tileSize, height: tileSize }]}
          >
            <Photo mediaId={mediaId} variant="thumbnail" />
          </Touchable>
          {onRemove && (
            <Touchable
              label={`Remove photo ${index + 1}`}
              onPress={() => onRemove(mediaId)}
              style={styles.removeButton}
            >
              <View style={styles.removeBadge}>
                <Icon name="close" size={16} color="onHeader" />
              </View>
            </Touchable>
          )}
        </View>
      ))}
      {children}
      {openIndex !== null && (
        <PhotoViewer mediaIds={mediaIds} initialIndex={openIndex} onClose={() => setOpenIndex(null)} />
      )}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: { borderRadius: radii.input, backgroundColor: colors.raisedSurface, overflow: 'hidden' },
  removeButton: {
    position: 'absolute',
    top: -spacing.sm,
    right: -spacing.sm,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  removeBadge: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: darkColors.backdrop,
  },
}));
