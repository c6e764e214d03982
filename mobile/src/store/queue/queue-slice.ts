// The writes that the server has not acknowledged. Only an acknowledgement or the user removes one.
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { convertToComment, type Conflict } from './conflict';
import {
  isVersioned,
  listVersionedMutations,
  type FormResponseMutation,
  type Mutation,
  type MutationProblem,
  type MutationResponse,
} from './mutation';

interface QueueState {
  /** Oldest first. */
  mutations: Mutation[];
  conflicts: Conflict[];
}

const initialState: QueueState = { mutations: [], conflicts: [] };

function findMutation(state: QueueState, clientId: string): Mutation | undefined {
  return state.mutations.find((mutation) => mutation.clientId === clientId);
}

function listClientIds(mutations: Mutation[]): string[] {
  return mutations.map(({ clientId }) => clientId);
}

function removeMutations(state: QueueState, clientIds: string[]): void {
  state.mutations = state.mutations.filter(({ clientId }) => !clientIds.includes(clientId));
}

function removeConflict(state: QueueState, taskId: string): void {
  state.conflicts = state.conflicts.filter((conflict) => conflict.taskId !== taskId);
}

function convertToComments(state: QueueState, clientIds: string[]): void {
  state.mutations = state.mutations.map((mutation) =>
    isVersioned(mutation) && clientIds.includes(mutation.clientId) ? convertToComment(mutation) : mutation,
  );
}

function findIncompleteCompletion(state: QueueState, taskId: string): Mutation | undefined {
  return listVersionedMutations(state.mutations, taskId).find(
    ({ problem }) => problem?.type === 'refused' && problem.code === 'form_incomplete',
  );
}

function listFormResponses({ mutations }: QueueState, taskId: string): FormResponseMutation[] {
  return mutations
    .filter((mutation) => mutation.type === 'form_response')
    .filter((response) => response.taskId === taskId);
}

/** A completion that was refused for missing answers is tried again after the task's queued answers. */
function moveResponsesBeforeCompletion(state: QueueState, taskId: string): void {
  const completion = findIncompleteCompletion(state, taskId);
  const responses = listFormResponses(state, taskId);
  if (!completion || responses.length === 0) return;
  completion.problem = null;
  removeMutations(state, listClientIds(responses));
  state.mutations.splice(state.mutations.indexOf(completion), 0, ...responses);
}

/** A response holds every value of its form, so it replaces a refused one and those queued behind that. */
function addFormResponse(state: QueueState, response: FormResponseMutation): void {
  const earlierResponses = listFormResponses(state, response.taskId).filter(
    ({ body }) => body.templateVersionId === response.body.templateVersionId,
  );
  const refusedResponse = earlierResponses.find(({ problem }) => problem?.type === 'refused');
  if (refusedResponse) {
    state.mutations.splice(state.mutations.indexOf(refusedResponse), 0, response);
    removeMutations(state, listClientIds(earlierResponses));
  } else {
    state.mutations.push(response);
    moveResponsesBeforeCompletion(state, response.taskId);
  }
}

function removeFile(mutation: Mutation, mediaId: string): void {
  mutation.media = mutation.media.filter(({ id }) => id !== mediaId);
  mutation.problem = null;
  if (mutation.type !== 'form_response') return;
  for (const [key, value] of Object.entries(mutation.body.values)) {
    if (Array.isArray(value)) mutation.body.values[key] = value.filter((id) => id !== mediaId);
  }
}

export const queueSlice = createSlice({
  name: 'queue',
  initialState,
  reducers: {
    mutationsEnqueued(state, { payload: mutations }: PayloadAction<Mutation[]>) {
      for (const mutation of mutations) {
        if (mutation.type === 'form_response') addFormResponse(state, mutation);
        else state.mutations.push(mutation);
      }
    },
    enqueueFailed(state, { payload: clientIds }: PayloadAction<string[]>) {
      removeMutations(state, clientIds);
    },
    mutationAcknowledged(
      state,
      { payload }: PayloadAction<{ mutation: Mutation; response: MutationResponse }>,
    ) {
      removeMutations(state, [payload.mutation.clientId]);
    },
    mutationBlocked(state, { payload }: PayloadAction<{ clientId: string; problem: MutationProblem }>) {
      const mutation = findMutation(state, payload.clientId);
      if (!mutation) return;
      mutation.problem = payload.problem;
      if (mutation.type === 'status') moveResponsesBeforeCompletion(state, mutation.taskId);
    },
    failedMutationsResumed(state) {
      for (const mutation of state.mutations) {
        if (mutation.problem?.type === 'failed') mutation.problem = null;
      }
    },
    mutationRetried(state, { payload: clientId }: PayloadAction<string>) {
      const mutation = findMutation(state, clientId);
      if (mutation) mutation.problem = null;
    },
    mutationTextCorrected(state, { payload }: PayloadAction<{ clientId: string; text: string }>) {
      const mutation = findMutation(state, payload.clientId);
      if (!mutation || mutation.type === 'form_response') return;
      mutation.body.text = payload.text;
      mutation.problem = null;
    },
    queuedFileRemoved(state, { payload: mediaId }: PayloadAction<string>) {
      for (const mutation of state.mutations) {
        if (mutation.media.some(({ id }) => id === mediaId)) removeFile(mutation, mediaId);
      }
    },
    mutationDiscarded(state, { payload: clientId }: PayloadAction<string>) {
      const mutation = findMutation(state, clientId);
      removeMutations(state, [clientId]);
      if (!mutation || !isVersioned(mutation)) return;
      // The later status changes depend on the discarded one, but the user has not discarded them.
      const successors = listVersionedMutations(state.mutations, mutation.taskId);
      convertToComments(state, listClientIds(successors));
      removeConflict(state, mutation.taskId);
    },
    conflictDetected(state, { payload: conflict }: PayloadAction<Conflict>) {
      convertToComments(state, conflict.disallowedIds);
      const [firstAllowedMutation] = listVersionedMutations(state.mutations, conflict.taskId);
      if (firstAllowedMutation) firstAllowedMutation.problem = { type: 'conflict' };
      removeConflict(state, conflict.taskId);
      state.conflicts.push(conflict);
    },
    conflictResubmitted(state, { payload }: PayloadAction<Pick<Conflict, 'taskId' | 'version'>>) {
      listVersionedMutations(state.mutations, payload.taskId).forEach((mutation, index) => {
        mutation.version = payload.version + index;
        mutation.problem = null;
      });
      removeConflict(state, payload.taskId);
    },
    conflictAcknowledged(state, { payload: taskId }: PayloadAction<string>) {
      removeConflict(state, taskId);
    },
    conflictPostponementChanged(state, { payload }: PayloadAction<Pick<Conflict, 'taskId' | 'isPostponed'>>) {
      const conflict = state.conflicts.find(({ taskId }) => taskId === payload.taskId);
      if (conflict) conflict.isPostponed = payload.isPostponed;
    },
  },
});

export const {
  mutationsEnqueued,
  enqueueFailed,
  mutationAcknowledged,
  mutationBlocked,
  failedMutationsResumed,
  mutationRetried,
  mutationTextCorrected,
  queuedFileRemoved,
  mutationDiscarded,
  conflictDetected,
  conflictResubmitted,
  conflictAcknowledged,
  conflictPostponementChanged,
} = queueSlice.actions;
