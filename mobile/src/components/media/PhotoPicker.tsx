import { MAX_PHOTOS_PER_EVENT } from '@waypost/domain/limits';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePhotoCapture } from '../../hooks/use-photo-capture';
import type { PhotoList } from '../../hooks/use-photo-draft';
import { Button, Field, Row, spacing, Text, useOverlay } from '../ui';
import { AddButton } from './AddButton';
import { PHOTO_TILE_SIZE, PhotoGrid } from './PhotoGrid';

const REMOVE_PHOTO_DIALOG = {
  title: 'Remove this photo?',
  message: 'A photo taken in Waypost is not kept in your gallery.',
  confirmLabel: 'Remove',
  isDestructive: true,
};

interface PhotoPickerProps {
  photoList: PhotoList;
  label?: string;
  maxCount?: number;
  error?: string;
}

export function PhotoPicker({
  photoList,
  label = 'Photos',
  maxCount = MAX_PHOTOS_PER_EVENT,
  error,
}: PhotoPickerProps): ReactNode {
  const { requestConfirmation } = useOverlay();
  const { capturePhotos, activeSource } = usePhotoCapture(photoList, maxCount);
  const photoCount = photoList.mediaIds.length;
  const canAddPhoto = photoCount < maxCount;

  async function removePhoto(mediaId: string): Promise<void> {
    if (await requestConfirmation(REMOVE_PHOTO_DIALOG)) photoList.removePhoto(mediaId);
  }

  return (
    <Field label={label} isLabelHidden error={error}>
      <Row justify="space-between">
        <Text
          variant="secondaryStrong"
          color="secondaryText"
        >{`${label} · ${photoCount} of ${maxCount}`}</Text>
        {canAddPhoto && (
          <View style={styles.galleryButton}>
            <Button
              variant="link"
              icon="images-outline"
              label="Gallery"
              accessibilityLabel="Add photos from gallery"
              isLoading={activeSource === 'gallery'}
              onPress={() => capturePhotos('gallery')}
            />
          </View>
        )}
      </Row>
      <PhotoGrid mediaIds={photoList.mediaIds} onRemove={(mediaId) => void removePhoto(mediaId)}>
        {canAddPhoto && (
          <AddButton
            icon="camera"
            label="Camera"
            accessibilityLabel="Add photo with camera"
            tileSize={PHOTO_TILE_SIZE}
            isInvalid={Boolean(error)}
            isLoading={activeSource === 'camera'}
            onPress={() => capturePhotos('camera')}
          />
        )}
      </PhotoGrid>
    </Field>
  );
}

// The button keeps its touch target without making the label's line taller.
const styles = StyleSheet.create({ galleryButton: { marginVertical: -spacing.md } });
