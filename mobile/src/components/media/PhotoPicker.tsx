import { MAX_PHOTOS_PER_EVENT } from '@waypost/domain/limits';
import type { ReactNode } from 'react';
import { usePhotoCapture } from '../../hooks/use-photo-capture';
import type { PhotoList } from '../../hooks/use-photo-draft';
import { Field, useOverlay } from '../ui';
import { AddButton } from './AddButton';
import { PHOTO_TILE_SIZE, PhotoGrid } from './PhotoGrid';

const SOURCE_BUTTONS = [
  { source: 'camera', icon: 'camera', label: 'Camera', accessibilityLabel: 'Add photo with camera' },
  { source: 'gallery', icon: 'images', label: 'Gallery', accessibilityLabel: 'Add photos from gallery' },
] as const;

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

  async function removePhoto(mediaId: string): Promise<void> {
    if (await requestConfirmation(REMOVE_PHOTO_DIALOG)) photoList.removePhoto(mediaId);
  }

  return (
    <Field label={`${label} · ${photoCount} of ${maxCount}`} error={error}>
      <PhotoGrid mediaIds={photoList.mediaIds} onRemove={(mediaId) => void removePhoto(mediaId)}>
        {photoCount < maxCount &&
          SOURCE_BUTTONS.map(({ source, ...buttonProps }) => (
            <AddButton
              key={source}
              {...buttonProps}
              tileSize={PHOTO_TILE_SIZE}
              isInvalid={Boolean(error)}
              isLoading={activeSource === source}
              onPress={() => capturePhotos(source)}
            />
          ))}
      </PhotoGrid>
    </Field>
  );
}
