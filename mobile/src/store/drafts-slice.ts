// Input that the user has not sent yet. It is persisted, so it survives the app being killed.
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { getFormValue, type FormValues } from '@waypost/domain/form-response';
import type { LocalMedia } from '../services/file-store';

export interface FormDraft {
  taskId: string;
  templateVersionId: string;
  values: FormValues;
  /** Every photo and file added since the form was last sent, including any removed from `values` again. */
  media: LocalMedia[];
}

export type FormKey = Pick<FormDraft, 'taskId' | 'templateVersionId'>;

/** The draft that picked media belongs to. */
export type MediaTarget =
  { type: 'photos'; draftKey: string } | ({ type: 'form'; fieldKey: string } & FormKey);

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

function addFormMedia(draft: FormDraft, fieldKey: string, media: LocalMedia[]): void {
  const previousIds = getFormValue(draft.values, fieldKey);
  draft.values[fieldKey] = [...(Array.isArray(previousIds) ? previousIds : []), ...media.map(({ id }) => id)];
  draft.media.push(...media);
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
        return;
      }
      const draft = findFormDraft(state, target);
      if (draft && media.length > 0) addFormMedia(draft, target.fieldKey, media);
    },
    draftPhotosRemoved(state, { payload: mediaIds }: PayloadAction<string[]>) {
      state.photos = state.photos.filter(({ media }) => !mediaIds.includes(media.id));
    },
    formDraftChanged(state, { payload }: PayloadAction<Omit<FormDraft, 'media'>>) {
      const draft = findFormDraft(state, payload);
      if (draft) draft.values = payload.values;
      else state.forms.push({ ...payload, media: [] });
    },
    /** Takes back a response that the server refused. The values of a newer draft win. */
    formDraftRestored(state, { payload }: PayloadAction<FormDraft>) {
      const draft = findFormDraft(state, payload);
      if (draft) draft.media.push(...payload.media);
      else state.forms.push(payload);
    },
    formDraftRemoved(state, { payload }: PayloadAction<FormKey>) {
      const removedDraft = findFormDraft(state, payload);
      state.forms = state.forms.filter((draft) => draft !== removedDraft);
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
