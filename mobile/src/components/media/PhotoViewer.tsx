import { StatusBar } from 'expo-status-bar';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { fitContainer, Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';
import { useMediaSharing } from '../../hooks/use-media-sharing';
import { darkColors, IconButton, ModalLayer, radii, Row, spacing, Text, ThemeContext, themes } from '../ui';
import { Photo } from './Photo';

const MAX_ZOOM_SCALE = 4;

/** Takes the size of the photo, which the gallery uses as the bounds for panning. */
function FittedPhoto({ mediaId }: { mediaId: string }): ReactNode {
  const { width, height } = useWindowDimensions();
  const [aspectRatio, setAspectRatio] = useState(1);
  return (
    <View accessible style={fitContainer(aspectRatio, { width, height })}>
      <Photo
        mediaId={mediaId}
        variant="content"
        contentFit="contain"
        failureMessage={"Couldn't load this photo.\nCheck your connection."}
        onLoad={({ source }) => setAspectRatio(source.width / source.height)}
      />
    </View>
  );
}

function renderPhoto(mediaId: string): ReactElement {
  return <FittedPhoto mediaId={mediaId} />;
}

interface PhotoViewerProps {
  mediaIds: string[];
  initialIndex: number;
  onClose: () => void;
}

/** Shows photos full screen: swipe between them, and pinch or double-tap to zoom. */
export function PhotoViewer({ mediaIds, initialIndex, onClose }: PhotoViewerProps): ReactNode {
  const insets = useSafeAreaInsets();
  const galleryRef = useRef<GalleryRefType>(null);
  const [index, setIndex] = useState(initialIndex);
  const { shareMedia, isSharing } = useMediaSharing();

  function sharePhoto(): void {
    const id = mediaIds[index];
    if (id) shareMedia({ id, fileName: 'photo.jpg', mime: 'image/jpeg' });
  }

  return (
    <ThemeContext value={themes.dark}>
      <ModalLayer label="Photo viewer" onRequestClose={onClose}>
        <StatusBar style="light" />
        <View style={styles.viewer}>
          <Gallery
            ref={galleryRef}
            data={mediaIds}
            renderItem={renderPhoto}
            initialIndex={initialIndex}
            maxScale={MAX_ZOOM_SCALE}
            gap={spacing.lg}
            tapOnEdgeToItem={false}
            onIndexChange={setIndex}
          />
          <Row justify="space-between" style={[styles.bar, { top: insets.top + spacing.md }]}>
            <IconButton variant="surface" icon="close" label="Close photo" onPress={onClose} />
            <IconButton
              variant="surface"
              icon="share-outline"
              label="Share photo"
              isLoading={isSharing}
              onPress={sharePhoto}
            />
          </Row>
          {mediaIds.length > 1 && (
            <Row gap="md" justify="center" style={[styles.bar, { bottom: insets.bottom + spacing.lg }]}>
              <IconButton
                variant="surface"
                icon="chevron-back"
                label="Previous photo"
                isDisabled={index === 0}
                onPress={() => galleryRef.current?.setIndex(index - 1)}
              />
              <View style={styles.counter}>
                <Text aria-live="polite" variant="bodyStrong">{`${index + 1} of ${mediaIds.length}`}</Text>
              </View>
              <IconButton
                variant="surface"
                icon="chevron-forward"
                label="Next photo"
                isDisabled={index === mediaIds.length - 1}
                onPress={() => galleryRef.current?.setIndex(index + 1)}
              />
            </Row>
          )}
        </View>
      </ModalLayer>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: darkColors.background },
  bar: { position: 'absolute', left: spacing.lg, right: spacing.lg, pointerEvents: 'box-none' },
  counter: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: darkColors.surface,
  },
});
