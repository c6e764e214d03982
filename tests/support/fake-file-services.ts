import { MEDIA_FIELD_NAME } from '@waypost/domain/media';

// An 8 × 8 px JPEG, which the server accepts as a photo.
const PHOTO_CONTENT = Buffer.from(
  '/9j/2wBDAP//////////////////////////////////////////////////////////////////////////////////////wAALCAAIAAgBAREA/8QAFAABAAAAAAAAAAAAAAAAAAAAAP/EABQQAQAAAAAAAAAAAAAAAAAAAAD/2gAIAQEAAD8AP//Z',
  'base64',
);

/** The content travels in a data URI, so the fakes need no file system. */
export function buildPickedFile({ content = Buffer.from('%PDF-1.7 invoice'), ...fields } = {}) {
  return {
    uri: `data:;base64,${content.toString('base64')}`,
    fileName: 'invoice-2291.pdf',
    mime: 'application/pdf',
    sizeBytes: content.length,
    ...fields,
  };
}

let photoCount = 0;

/** Each photo differs in the bytes after the end of its image data. */
export function buildPickedPhoto(fields = {}) {
  const content = Buffer.concat([PHOTO_CONTENT, Buffer.from(`photo ${++photoCount}`)]);
  return buildPickedFile({ content, fileName: 'photo.jpg', mime: 'image/jpeg', ...fields });
}

export function readFileContent(uri: string) {
  return Buffer.from(uri.split(',')[1], 'base64');
}

export class FakeMediaPicker {
  isCameraAllowed = true;
  /** How many photos the user selects in the gallery. */
  selectedPhotoCount = 1;
  /** What the user selects in the document picker. Null cancels it. */
  selectedDocument = buildPickedFile();
  pendingPhotos = [];

  async requestCameraPermission() {
    return this.isCameraAllowed;
  }

  async takePhoto() {
    return [buildPickedPhoto()];
  }

  async pickPhotos(maxCount) {
    return Array.from({ length: Math.min(this.selectedPhotoCount, maxCount) }, () => buildPickedPhoto());
  }

  async recoverPhotos() {
    return this.pendingPhotos.splice(0);
  }

  async pickDocument() {
    return this.selectedDocument;
  }
}

export class InMemoryFileStore {
  files = [];

  async saveFile({ id, ownerId }, uri) {
    this.files.push({ id, ownerId, uri });
  }

  async findFileUri({ id, ownerId }) {
    return this.files.find((file) => file.id === id && file.ownerId === ownerId)?.uri ?? null;
  }

  async listFileIds(ownerId) {
    return this.files.filter((file) => file.ownerId === ownerId).map((file) => file.id);
  }

  async deleteFile({ id, ownerId }) {
    this.files = this.files.filter((file) => file.id !== id || file.ownerId !== ownerId);
  }

  async deleteAllFiles(ownerId) {
    this.files = this.files.filter((file) => file.ownerId !== ownerId);
  }

  async createUploadBody({ uri, fileName, mime }) {
    // Jest's React Native environment replaces these globals with versions that Node cannot send.
    const { FormData, Blob } = process.getBuiltinModule('node:vm').runInThisContext('globalThis');
    const body = new FormData();
    body.append(MEDIA_FIELD_NAME, new Blob([readFileContent(uri)], { type: mime }), fileName);
    return body;
  }
}

export class RecordingFileSharer {
  sharedFiles = [];

  async shareFile(file) {
    this.sharedFiles.push(file);
  }
}
