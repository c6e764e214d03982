import { weakMapMemoize } from '@reduxjs/toolkit';
import { getFormValue, type FormValues } from '@waypost/domain/form-response';
import { isOpenStatus } from '@waypost/domain/task-status';
import { Mutex } from 'async-mutex';
import type { AppThunk, ThunkExtra } from './create-store';
import {
  formDraftRemoved,
  noteCleared,
  selectFormDraft,
  selectFormDrafts,
  selectInterruptedNotes,
  selectPickerTarget,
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

/** True when the server has closed the draft's task, taken it off the list, or given it another form. */
function isOrphanedForm(draft: FormDraft, { employeeTasks: { cache } }: RootState): boolean {
  const task = cache.entriesByTaskId[draft.taskId]?.task;
  if (!task) return cache.isLoaded;
  return !isOpenStatus(task.status) || task.templateVersionId !== draft.templateVersionId;
}

/** True when the draft's task has left the list, and no picker can still add a photo to the draft. */
function isOrphanedNote({ taskId }: NoteDraft, state: RootState): boolean {
  const { isLoaded, entriesByTaskId } = state.employeeTasks.cache;
  return isLoaded && !entriesByTaskId[taskId] && selectPickerTarget(state) === null;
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
