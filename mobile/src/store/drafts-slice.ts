// Input that the user has not sent yet. It is persisted, so it survives the app being killed.
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { getFormValue, type FormValues } from '@waypost/domain/form-response';
import type { LocalMedia } from '../services/file-store';

export interface FormDraft {
  taskId: string;
  templateVersionId: string;
  values: FormValues;
  /** Includes each photo and file of `values` that the server may not have yet. */
  media: LocalMedia[];
}

export type FormKey = Pick<FormDraft, 'taskId' | 'templateVersionId'>;

/** The text and photos of a task's action sheet. */
export interface NoteDraft {
  taskId: string;
  text: string;
  media: LocalMedia[];
}

/** The draft that picked media belongs to. A form that has no draft by then starts from `initialDraft`. */
export type MediaTarget =
  | { type: 'photos'; draftKey: string }
  | { type: 'note'; taskId: string }
  | { type: 'form'; fieldKey: string; initialDraft: FormDraft };

interface DraftsState {
  photos: { draftKey: string; media: LocalMedia }[];
  forms: FormDraft[];
  notes: NoteDraft[];
  /** The tasks whose action sheet is open. Not persisted. */
  openNoteTaskIds: string[];
  /** Set from opening a picker until its files are stored. Android may kill the app meanwhile. */
  pickerTarget: MediaTarget | null;
}

const initialState: DraftsState = {
  photos: [],
  forms: [],
  notes: [],
  openNoteTaskIds: [],
  pickerTarget: null,
};

function findFormDraft({ forms }: DraftsState, key: FormKey): FormDraft | undefined {
  return forms.find(
    (draft) => draft.taskId === key.taskId && draft.templateVersionId === key.templateVersionId,
  );
}

function removeFormDraft(state: DraftsState, key: FormKey): void {
  const removedDraft = findFormDraft(state, key);
  state.forms = state.forms.filter((draft) => draft !== removedDraft);
}

function storeFormDraft(state: DraftsState, draft: FormDraft): void {
  removeFormDraft(state, draft);
  state.forms.push(draft);
}

function addFormMedia(draft: FormDraft, fieldKey: string, media: LocalMedia[]): FormDraft {
  const previousIds = getFormValue(draft.values, fieldKey);
  const mediaIds = [...(Array.isArray(previousIds) ? previousIds : []), ...media.map(({ id }) => id)];
  return { ...draft, values: { ...draft.values, [fieldKey]: mediaIds }, media: [...draft.media, ...media] };
}

function findNoteDraft({ notes }: DraftsState, taskId: string): NoteDraft | undefined {
  return notes.find((draft) => draft.taskId === taskId);
}

function getOrCreateNoteDraft(state: DraftsState, taskId: string): NoteDraft {
  const storedDraft = findNoteDraft(state, taskId);
  if (storedDraft) return storedDraft;
  const draft = { taskId, text: '', media: [] };
  state.notes.push(draft);
  return draft;
}

function hasContent({ text, media }: NoteDraft): boolean {
  return text.trim() !== '' || media.length > 0;
}

/** The notes that have content but no open sheet, as after the app was killed. */
function listInterruptedNotes({ notes, openNoteTaskIds }: DraftsState): NoteDraft[] {
  return notes.filter(hasContent).filter(({ taskId }) => !openNoteTaskIds.includes(taskId));
}

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    pickerOpened(state, { payload }: PayloadAction<MediaTarget>) {
      state.pickerTarget = payload;
    },
    pickerClosed(
      state,
      { payload: { target, media } }: PayloadAction<{ target: MediaTarget; media: LocalMedia[] }>,
    ) {
      state.pickerTarget = null;
      if (media.length === 0) return;
      if (target.type === 'photos') {
        state.photos.push(...media.map((photo) => ({ draftKey: target.draftKey, media: photo })));
      } else if (target.type === 'note') {
        getOrCreateNoteDraft(state, target.taskId).media.push(...media);
      } else {
        const draft = findFormDraft(state, target.initialDraft) ?? target.initialDraft;
        storeFormDraft(state, addFormMedia(draft, target.fieldKey, media));
      }
    },
    draftPhotosRemoved(state, { payload: mediaIds }: PayloadAction<string[]>) {
      state.photos = state.photos.filter(({ media }) => !mediaIds.includes(media.id));
    },
    /** An existing draft keeps its media. */
    formDraftChanged(state, { payload }: PayloadAction<FormDraft>) {
      storeFormDraft(state, { ...payload, media: findFormDraft(state, payload)?.media ?? payload.media });
    },
    formDraftRemoved(state, { payload }: PayloadAction<FormKey>) {
      removeFormDraft(state, payload);
    },
    noteSheetOpened(state, { payload: taskId }: PayloadAction<string>) {
      state.openNoteTaskIds.push(taskId);
    },
    noteSheetClosed(state, { payload: taskId }: PayloadAction<string>) {
      state.openNoteTaskIds = state.openNoteTaskIds.filter((id) => id !== taskId);
    },
    noteTextChanged(state, { payload }: PayloadAction<Pick<NoteDraft, 'taskId' | 'text'>>) {
      getOrCreateNoteDraft(state, payload.taskId).text = payload.text;
    },
    notePhotoRemoved(state, { payload }: PayloadAction<{ taskId: string; mediaId: string }>) {
      const draft = findNoteDraft(state, payload.taskId);
      if (draft) draft.media = draft.media.filter(({ id }) => id !== payload.mediaId);
    },
    /** Removes the text and photos of `payload`. What the user has added since then stays. */
    noteCleared(state, { payload }: PayloadAction<NoteDraft>) {
      const draft = findNoteDraft(state, payload.taskId);
      if (!draft) return;
      if (draft.text === payload.text) draft.text = '';
      draft.media = draft.media.filter((photo) => !payload.media.some(({ id }) => id === photo.id));
      state.notes = state.notes.filter(hasContent);
    },
  },
  selectors: {
    selectPickerTarget: (state) => state.pickerTarget,
    selectIsPickingMedia: (state) => state.pickerTarget !== null,
    selectFormDraft: findFormDraft,
    selectFormDrafts: (state) => state.forms,
    selectNoteDraft: findNoteDraft,
    selectInterruptedNotes: listInterruptedNotes,
    selectInterruptedNote: (state, taskId: string) =>
      listInterruptedNotes(state).find((draft) => draft.taskId === taskId),
    selectDraftPhotos: (state, draftKey: string) =>
      state.photos.filter((photo) => photo.draftKey === draftKey).map((photo) => photo.media),
    selectDraftMediaIds: ({ photos, forms, notes }) =>
      [...photos, ...forms, ...notes].flatMap((draft) => draft.media).map(({ id }) => id),
  },
});

export const {
  pickerOpened,
  pickerClosed,
  draftPhotosRemoved,
  formDraftChanged,
  formDraftRemoved,
  noteSheetOpened,
  noteSheetClosed,
  noteTextChanged,
  notePhotoRemoved,
  noteCleared,
} = draftsSlice.actions;
export const {
  selectPickerTarget,
  selectIsPickingMedia,
  selectFormDraft,
  selectFormDrafts,
  selectNoteDraft,
  selectInterruptedNotes,
  selectInterruptedNote,
  selectDraftPhotos,
  selectDraftMediaIds,
} = draftsSlice.selectors;
