/** A file in the cache directory, which the OS may purge. FileStore.saveFile makes it permanent. */
export interface PickedFile {
  uri: string;
  fileName: string;
  mime: string;
  sizeBytes: number;
}

/** Photos arrive as JPEG with a long edge of at most MAX_PHOTO_EDGE_PX. Cancelling gives no files. */
export interface MediaPicker {
  /** Prompts if the OS still allows it, and resolves with whether takePhoto may be called. */
  requestCameraPermission(): Promise<boolean>;
  takePhoto(): Promise<PickedFile[]>;
  /** Opens the gallery, which needs no permission. `maxCount` must be at least 1. */
  pickPhotos(maxCount: number): Promise<PickedFile[]>;
  /** Returns, once, the photos of a picker that outlived the app because Android destroyed its activity. */
  recoverPhotos(): Promise<PickedFile[]>;
  /** Offers every file unless `mimes` is given. */
  pickDocument(mimes?: string[]): Promise<PickedFile | null>;
}
