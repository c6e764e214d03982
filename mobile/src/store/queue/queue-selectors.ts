import { createSelector } from '@reduxjs/toolkit';
import { groupItems } from '@waypost/domain/collections';
import type { LocalMedia } from '../../services/file-store';
import { selectInterruptedNotes } from '../drafts-slice';
import type { RootState } from '../root-reducer';
import type { Conflict } from './conflict';
import { getOrderingKey, isTaskMutation, type Mutation, type TaskMutation } from './mutation';

const NO_MUTATIONS: TaskMutation[] = [];

export function selectMutations(state: RootState): Mutation[] {
  return state.queue.mutations;
}

export const selectMutationsByTaskId = createSelector([selectMutations], (mutations) =>
  groupItems(mutations.filter(isTaskMutation), ({ taskId }) => taskId),
);

export function selectTaskMutations(state: RootState, taskId: string): TaskMutation[] {
  return selectMutationsByTaskId(state).get(taskId) ?? NO_MUTATIONS;
}

export const selectPendingMessages = createSelector(
  [selectMutations, (_state: RootState, threadId: string) => threadId],
  (mutations, threadId) =>
    mutations
      .filter((mutation) => mutation.type === 'message')
      .filter((message) => message.threadId === threadId),
);

export const selectQueuedMedia = createSelector([selectMutations], (mutations) =>
  mutations.flatMap((mutation) => mutation.media),
);

/** The first mutation of each task and thread, unless it is blocked. Oldest first. */
export const selectSendableMutations = createSelector(
  [selectMutations, (state: RootState) => state.queueProgress.unsavedClientIds],
  (mutations, unsavedClientIds) =>
    [...groupItems(mutations, getOrderingKey).values()]
      .flatMap((group) => group.slice(0, 1))
      .filter(({ clientId, problem }) => problem === null && !unsavedClientIds.includes(clientId)),
);

/** The files of `mutation` that the server has not confirmed. */
export function selectRemainingMedia(state: RootState, mutation: Mutation): LocalMedia[] {
  return mutation.media.filter(({ id }) => !state.queueProgress.uploadedMediaIds.includes(id));
}

/** Undefined unless the file is being uploaded. */
export function selectUploadFraction(state: RootState, mediaId: string): number | undefined {
  return state.queueProgress.uploadFractions[mediaId];
}

export function selectOpenConflict(state: RootState): Conflict | undefined {
  return state.queue.conflicts.find((conflict) => !conflict.isPostponed);
}

/** Counts what clearing the phone would discard: queued mutations, forms, notes and sets of unsent photos. */
export function selectUnsentChangeCount(state: RootState): number {
  const { queue, drafts } = state;
  const photoDraftKeys = new Set(drafts.photos.map(({ draftKey }) => draftKey));
  const draftCount = drafts.forms.length + selectInterruptedNotes(state).length + photoDraftKeys.size;
  return queue.mutations.length + draftCount;
}
