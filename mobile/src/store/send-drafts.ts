import { weakMapMemoize } from '@reduxjs/toolkit';
import { getFormValue, type FormValues } from '@waypost/domain/form-response';
import { isOpenStatus } from '@waypost/domain/task-status';
import { Mutex } from 'async-mutex';
import { selectUser } from './account-slice';
import type { AppThunk, ThunkExtra } from './create-store';
import {
  formDraftRemoved,
  noteCleared,
  selectFormDraft,
  selectFormDrafts,
  selectInterruptedNotes,
  selectIsPickingMedia,
  type FormDraft,
  type NoteDraft,
} from './drafts-slice';
import { selectSentFormValues } from './form-selectors';
import { enqueueFormResponse, enqueueNoteDraft } from './queue/enqueue';
import type { RootState } from './root-reducer';

/** A draft stays until its mutation is on disk. Meanwhile, no other caller may send or remove it. */
const getSessionMutex = weakMapMemoize((_session: ThunkExtra) => new Mutex());

function areValuesEqual(first: FormValues, second: FormValues): boolean {
  return Object.keys({ ...first, ...second }).every(
    (key) => JSON.stringify(getFormValue(first, key)) === JSON.stringify(getFormValue(second, key)),
  );
}

function sendMatchingForms(isMatch: (draft: FormDraft, state: RootState) => boolean): AppThunk {
  return (dispatch, getState, session) =>
    getSessionMutex(session).runExclusive(async () => {
      const drafts = selectFormDrafts(getState()).filter((draft) => isMatch(draft, getState()));
      for (const draft of drafts) {
        const isSent = areValuesEqual(draft.values, selectSentFormValues(getState(), draft));
        if (!isSent) await dispatch(enqueueFormResponse(draft, draft.media));
        const isEditedSince = selectFormDraft(getState(), draft) !== draft;
        if (!isEditedSince) dispatch(formDraftRemoved(draft));
      }
    });
}

function sendMatchingNotes(isMatch: (draft: NoteDraft, state: RootState) => boolean): AppThunk {
  return (dispatch, getState, session) =>
    getSessionMutex(session).runExclusive(async () => {
      const drafts = selectInterruptedNotes(getState()).filter((draft) => isMatch(draft, getState()));
      for (const draft of drafts) {
        await dispatch(enqueueNoteDraft(draft));
        dispatch(noteCleared(draft));
      }
    });
}

function hasLeftTaskList(state: RootState, taskId: string): boolean {
  const { isLoaded, entriesByTaskId } = state.employeeTasks.cache;
  return selectUser(state).role !== 'employee' || (isLoaded && !entriesByTaskId[taskId]);
}

/** True when the server has taken the draft's task off the list, closed it, or given it another form. */
function isOrphanedForm({ taskId, templateVersionId }: FormDraft, state: RootState): boolean {
  if (hasLeftTaskList(state, taskId)) return true;
  const task = state.employeeTasks.cache.entriesByTaskId[taskId]?.task;
  return task !== undefined && (!isOpenStatus(task.status) || task.templateVersionId !== templateVersionId);
}

/** False while a picker can still add a photo, so that the note is sent as one comment. */
function isOrphanedNote({ taskId }: NoteDraft, state: RootState): boolean {
  return hasLeftTaskList(state, taskId) && !selectIsPickingMedia(state);
}

/** Moves the task's form drafts into the mutation queue. */
export function sendFormDrafts(taskId: string): AppThunk {
  return sendMatchingForms((draft) => draft.taskId === taskId);
}

export function sendAllDrafts(): AppThunk {
  return async (dispatch) => {
    await dispatch(sendMatchingForms(() => true));
    await dispatch(sendMatchingNotes(() => true));
  };
}

/** Sends the drafts that the user can no longer finish. */
export function sendOrphanedDrafts(): AppThunk {
  return async (dispatch) => {
    await dispatch(sendMatchingForms(isOrphanedForm));
    await dispatch(sendMatchingNotes(isOrphanedNote));
  };
}
