import { ApiError } from '@waypost/domain/errors';
import { MAX_FILE_SIZE_BYTES } from '@waypost/domain/limits';
import type { LocalMedia } from '../services/file-store';
import type { MediaPicker, PickedFile } from '../services/media-picker';
import type { SessionScope } from '../session/user-session';
import type { AppThunk } from '../store/create-store';
import { pickerClosed, pickerOpened, selectPickerTarget, type MediaTarget } from '../store/drafts-slice';

export type PhotoSource = 'camera' | 'gallery';
export type MediaSource = PhotoSource | 'documents';

async function openPicker(
  mediaPicker: MediaPicker,
  source: MediaSource,
  maxCount: number,
): Promise<PickedFile[]> {
  if (source === 'camera') return mediaPicker.takePhoto();
  // The gallery of an older Android phone ignores the limit.
  if (source === 'gallery') return (await mediaPicker.pickPhotos(maxCount)).slice(0, maxCount);
  const file = await mediaPicker.pickDocument();
  return file ? [file] : [];
}

async function storeFile(
  { services, userId }: SessionScope,
  { uri, ...file }: PickedFile,
  kind: LocalMedia['kind'],
): Promise<LocalMedia> {
  if (file.sizeBytes > MAX_FILE_SIZE_BYTES) {
    throw new ApiError(
      'payload_too_large',
      `sizeBytes must be at most ${MAX_FILE_SIZE_BYTES}, received ${file.sizeBytes}`,
    );
  }
  const media = { ...file, id: services.createId(), ownerId: userId, kind };
  await services.fileStore.saveFile(media, uri);
  return media;
}

/** Opens a picker, and moves what the user chose into the file store. */
export function pickMedia(source: MediaSource, maxCount: number): AppThunk<Promise<LocalMedia[]>> {
  return async (_dispatch, _getState, session) => {
    const files = await openPicker(session.services.mediaPicker, source, maxCount);
    return Promise.all(
      files.map((file) => storeFile(session, file, source === 'documents' ? 'file' : 'photo')),
    );
  };
}

/** Adds what the user picks to the draft of `target`, even if the app is killed while the camera is open. */
export function pickDraftMedia(
  target: MediaTarget,
  source: MediaSource,
  maxCount: number,
): AppThunk<Promise<LocalMedia[]>> {
  return async (dispatch, _getState, { flushStorage }) => {
    dispatch(pickerOpened(target));
    let media: LocalMedia[] = [];
    try {
      await flushStorage();
      media = await dispatch(pickMedia(source, maxCount));
      return media;
    } finally {
      dispatch(pickerClosed({ target, media }));
    }
  };
}

/** Completes a pickDraftMedia call that Android interrupted by destroying the app's activity. */
export function recoverPickedPhotos(): AppThunk {
  return async (dispatch, getState, session) => {
    const target = selectPickerTarget(getState());
    if (!target) return;
    let media: LocalMedia[] = [];
    try {
      const files = await session.services.mediaPicker.recoverPhotos();
      media = await Promise.all(files.map((file) => storeFile(session, file, 'photo')));
    } finally {
      dispatch(pickerClosed({ target, media }));
    }
    await session.flushStorage();
  };
}
