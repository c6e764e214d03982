// The progress of queued mutations in this run of the app. It is not persisted.
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { mutationsEnqueued } from './queue-slice';

interface QueueProgressState {
  /** Mutations that are not on disk yet. They are not sent, because a failed write takes them back. */
  unsavedClientIds: string[];
  /** From 0 to 1, by the id of each file that is being uploaded. */
  uploadFractions: Record<string, number | undefined>;
  uploadedMediaIds: string[];
}

const initialState: QueueProgressState = { unsavedClientIds: [], uploadFractions: {}, uploadedMediaIds: [] };

export const queueProgressSlice = createSlice({
  name: 'queueProgress',
  initialState,
  reducers: {
    saveEnded(state, { payload: clientIds }: PayloadAction<string[]>) {
      const endedIds = new Set(clientIds);
      state.unsavedClientIds = state.unsavedClientIds.filter((clientId) => !endedIds.has(clientId));
    },
    uploadProgressed(state, { payload }: PayloadAction<{ mediaId: string; fraction: number }>) {
      state.uploadFractions[payload.mediaId] = payload.fraction;
    },
    uploadEnded(state, { payload: mediaId }: PayloadAction<string>) {
      state.uploadFractions[mediaId] = undefined;
    },
    mediaUploaded(state, { payload: mediaId }: PayloadAction<string>) {
      state.uploadedMediaIds.push(mediaId);
    },
  },
  extraReducers: (builder) =>
    builder.addCase(mutationsEnqueued, (state, { payload: mutations }) => {
      state.unsavedClientIds.push(...mutations.map(({ clientId }) => clientId));
    }),
});

export const { saveEnded, uploadProgressed, uploadEnded, mediaUploaded } = queueProgressSlice.actions;
