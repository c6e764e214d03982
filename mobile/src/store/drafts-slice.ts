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

/** The draft that picked media belongs to. A form that has no draft by then starts from `initialDraft`. */
export type MediaTarget =
  { type: 'photos'; draftKey: string } | { type: 'form'; fieldKey: string; initialDraft: FormDraft };

interface DraftsState {
  photos: { draftKey: string; media: LocalMedia }[];
  forms: FormDraft[];
  /** Set while the camera or gallery is open, during which Android may kill the app. */
  pickerTarget: MediaTarget | null;
}

const initialState: DraftsState = { photos: [], forms: [], pickerTarget: null };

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
      if (target.type === 'photos') {
        state.photos.push(...media.map((photo) => ({ draftKey: target.draftKey, media: photo })));
      } else if (media.length > 0) {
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
    /** Takes back a response that the server refused. A newer draft wins. */
    formDraftRestored(state, { payload }: PayloadAction<FormDraft>) {
      if (!findFormDraft(state, payload)) storeFormDraft(state, payload);
    },
    formDraftRemoved(state, { payload }: PayloadAction<FormKey>) {
      removeFormDraft(state, payload);
    },
  },
  selectors: {
    selectPickerTarget: (state) => state.pickerTarget,
    selectFormDraft: findFormDraft,
    selectFormDrafts: (state) => state.forms,
    selectDraftPhotos: (state, draftKey: string) =>
      state.photos.filter((photo) => photo.draftKey === draftKey).map((photo) => photo.media),
    selectDraftMediaIds: ({ photos, forms }) =>
      [...photos, ...forms].flatMap((draft) => draft.media).map(({ id }) => id),
  },
});

export const {
  pickerOpened,
  pickerClosed,
  draftPhotosRemoved,
  formDraftChanged,
  formDraftRestored,
  formDraftRemoved,
} = draftsSlice.actions;
export const {
  selectPickerTarget,
  selectFormDraft,
  selectFormDrafts,
  selectDraftPhotos,
  selectDraftMediaIds,
} = draftsSlice.selectors;
