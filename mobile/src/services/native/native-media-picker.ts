import { MAX_PHOTO_EDGE_PX } from '@waypost/domain/limits';
import { mimeSchema, sanitizeFileName } from '@waypost/domain/media';
import * as DocumentPicker from 'expo-document-picker';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import type { MediaPicker, PickedFile } from '../media-picker';

const JPEG_QUALITY = 0.8;

/** Re-encodes small photos too: iOS can return HEIC, TIFF or AVIF. */
async function compressPhoto(sourceUri: string): Promise<PickedFile> {
  const context = ImageManipulator.manipulate(sourceUri, {
    maxWidth: MAX_PHOTO_EDGE_PX,
    maxHeight: MAX_PHOTO_EDGE_PX,
  });
  try {
    const image = await context.renderAsync();
    const { uri } = await image
      .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
      .finally(() => image.release());
    return { uri, fileName: 'photo.jpg', mime: 'image/jpeg', sizeBytes: new File(uri).size };
  } finally {
    context.release();
  }
}

/** One at a time, because each decoded photo takes tens of megabytes. */
async function compressPhotos({ assets }: ImagePicker.ImagePickerResult): Promise<PickedFile[]> {
  const photos: PickedFile[] = [];
  for (const asset of assets ?? []) photos.push(await compressPhoto(asset.uri));
  return photos;
}

export const nativeMediaPicker: MediaPicker = {
  async requestCameraPermission() {
    const { granted } = await ImagePicker.requestCameraPermissionsAsync();
    return granted;
  },

  async takePhoto() {
    return compressPhotos(await ImagePicker.launchCameraAsync({ mediaTypes: 'images' }));
  },

  async pickPhotos(maxCount) {
    const result = await ImagePicker.launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: true,
      selectionLimit: maxCount,
    });
    return compressPhotos(result);
  },

  async recoverPhotos() {
    const result = await ImagePicker.getPendingResultAsync();
    return result && 'assets' in result ? compressPhotos(result) : [];
  },

  async pickDocument(mimes = ['*/*']) {
    const { assets } = await DocumentPicker.getDocumentAsync({ type: mimes, copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) return null;
    // An Android document provider can omit both the size and the type.
    return {
      uri: asset.uri,
      fileName: sanitizeFileName(asset.name),
      mime: mimeSchema.catch('application/octet-stream').parse(asset.mimeType),
      sizeBytes: new File(asset.uri).size,
    };
  },
};
