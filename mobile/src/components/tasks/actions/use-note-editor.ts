import { useEffect } from 'react';
import type { PhotoList } from '../../../hooks/use-photo-draft';
import { pickDraftMedia } from '../../../media/pick-media';
import type { LocalMedia } from '../../../services/file-store';
import {
  noteCleared,
  notePhotoRemoved,
  noteSheetClosed,
  noteSheetOpened,
  noteTextChanged,
  selectIsPickingMedia,
  selectNoteDraft,
} from '../../../store/drafts-slice';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';

interface NoteEditor {
  text: string;
  photos: LocalMedia[];
  photoList: PhotoList;
  /** True until the picked photos are compressed and in `photos`. */
  isAddingPhotos: boolean;
  setText: (text: string) => void;
  /** Call once the note is in the mutation queue, or when the user discards it. */
  clearNote: () => void;
}

/** Edits the task's note draft, which survives the app being killed. */
export function useNoteEditor(taskId: string): NoteEditor {
  const dispatch = useAppDispatch();
  const draft = useAppSelector((state) => selectNoteDraft(state, taskId));
  const isAddingPhotos = useAppSelector(selectIsPickingMedia);
  const text = draft?.text ?? '';
  const photos = draft?.media ?? [];

  useEffect(() => {
    dispatch(noteSheetOpened(taskId));
    return () => void dispatch(noteSheetClosed(taskId));
  }, [dispatch, taskId]);

  return {
    text,
    photos,
    photoList: {
      mediaIds: photos.map(({ id }) => id),
      addPhotos: (source, maxCount) => dispatch(pickDraftMedia({ type: 'note', taskId }, source, maxCount)),
      removePhoto: (mediaId) => dispatch(notePhotoRemoved({ taskId, mediaId })),
    },
    isAddingPhotos,
    setText: (newText) => dispatch(noteTextChanged({ taskId, text: newText })),
    clearNote: () => dispatch(noteCleared({ taskId, text, media: photos })),
  };
}
