import { drawSitePhoto, PHOTO_NAMES } from '@waypost/dev-server/seed/site-photos';
import { MAX_PHOTO_EDGE_PX } from '@waypost/domain/limits';
import type { MediaPicker, PickedFile } from '@waypost/mobile/services/media-picker';
import type { FakeDevice } from './fake-device';

function chooseFiles(accept: string, multiple: boolean): Promise<File[]> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept, multiple });
    input.addEventListener('change', () => resolve(Array.from(input.files ?? [])));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

function convertToPickedFile(blob: Blob, fileName: string): PickedFile {
  const mime = blob.type || 'application/octet-stream';
  return { uri: URL.createObjectURL(blob), fileName, mime, sizeBytes: blob.size };
}

async function compressPhoto(source: Blob): Promise<PickedFile> {
  const image = Object.assign(new Image(), { src: URL.createObjectURL(source) });
  await image.decode();
  const scale = Math.min(1, MAX_PHOTO_EDGE_PX / Math.max(image.width, image.height));
  const canvas = new OffscreenCanvas(image.width * scale, image.height * scale);
  canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
  return convertToPickedFile(await canvas.convertToBlob({ type: 'image/jpeg' }), 'photo.jpg');
}

/** The camera returns the next drawing at once. The gallery and documents use the browser's file dialog. */
export class BrowserMediaPicker implements MediaPicker {
  private readonly device: FakeDevice;
  private photoCount = 0;

  constructor(device: FakeDevice) {
    this.device = device;
  }

  requestCameraPermission(): Promise<boolean> {
    return Promise.resolve(this.device.settings.getValue().isCameraAllowed);
  }

  async takePhoto(): Promise<PickedFile[]> {
    const photoName = PHOTO_NAMES[this.photoCount++ % PHOTO_NAMES.length] ?? PHOTO_NAMES[0];
    return [await compressPhoto(new Blob([drawSitePhoto(photoName)], { type: 'image/svg+xml' }))];
  }

  async pickPhotos(maxCount: number): Promise<PickedFile[]> {
    const files = await chooseFiles('image/*', true);
    return Promise.all(files.slice(0, maxCount).map(compressPhoto));
  }

  recoverPhotos(): Promise<PickedFile[]> {
    return Promise.resolve([]);
  }

  async pickDocument(mimes: string[] = []): Promise<PickedFile | null> {
    const [file] = await chooseFiles(mimes.join(), false);
    return file ? convertToPickedFile(file, file.name) : null;
  }
}
