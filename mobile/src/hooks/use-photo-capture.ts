import { useState } from 'react';
import { useOverlay } from '../components/ui';
import type { PhotoSource } from '../media/pick-media';
import { useServices } from '../services/services-context';
import { useAsyncAction } from './use-async-action';
import type { PhotoList } from './use-photo-draft';

const CAMERA_DENIED_DIALOG = {
  title: 'Camera access is off',
  message:
    "Choose photos from your gallery instead, or allow the camera for Waypost in your phone's Settings.",
  confirmLabel: 'Choose from gallery',
};

interface PhotoCapture {
  capturePhotos: (source: PhotoSource) => void;
  /** The source that the user tapped, until its photos are stored. */
  activeSource: PhotoSource | null;
}

/** Fills `photoList` up to `maxCount` photos, and offers the gallery when the camera is denied. */
export function usePhotoCapture(photoList: PhotoList, maxCount: number): PhotoCapture {
  const { mediaPicker } = useServices();
  const { requestConfirmation, showToast } = useOverlay();
  const [lastSource, setLastSource] = useState<PhotoSource>('camera');

  async function capturePhotos(source: PhotoSource): Promise<void> {
    const remainingCount = maxCount - photoList.mediaIds.length;
    if (remainingCount <= 0) return;
    setLastSource(source);
    if (source === 'gallery' || (await mediaPicker.requestCameraPermission())) {
      await photoList.addPhotos(source, remainingCount);
    } else if (await requestConfirmation(CAMERA_DENIED_DIALOG)) {
      await photoList.addPhotos('gallery', remainingCount);
    }
  }

  const { run, isRunning } = useAsyncAction(capturePhotos, () =>
    showToast("Couldn't add the photo. Check your phone's free space and try again.", 'error'),
  );
  return { capturePhotos: run, activeSource: isRunning ? lastSource : null };
}
