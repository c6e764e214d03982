import { shallowEqual } from 'react-redux';
import { pickDraftMedia, type PhotoSource } from '../media/pick-media';
import type { LocalMedia } from '../services/file-store';
import { draftPhotosRemoved, selectDraftPhotos } from '../store/drafts-slice';
import { useAppDispatch, useAppSelector } from '../store/hooks';

/** A list of photos that the user is editing. */
export interface PhotoList {
  mediaIds: string[];
  addPhotos: (source: PhotoSource, maxCount: number) => Promise<unknown>;
  removePhoto: (mediaId: string) => void;
}

export interface PhotoDraft extends PhotoList {
  photos: LocalMedia[];
  /** Call once the photos are in the mutation queue, or when the user discards them. */
  clearPhotos: () => void;
}

/** Holds unsent photos under `draftKey`, such as "chat/THREAD_ID", across restarts. */
export function usePhotoDraft(draftKey: string): PhotoDraft {
  const dispatch = useAppDispatch();
  const photos = useAppSelector((state) => selectDraftPhotos(state, draftKey), shallowEqual);
  const mediaIds = photos.map(({ id }) => id);
  return {
    photos,
    mediaIds,
    addPhotos: (source, maxCount) => dispatch(pickDraftMedia({ type: 'photos', draftKey }, source, maxCount)),
    removePhoto: (mediaId) => dispatch(draftPhotosRemoved([mediaId])),
    clearPhotos: () => dispatch(draftPhotosRemoved(mediaIds)),
  };
}
