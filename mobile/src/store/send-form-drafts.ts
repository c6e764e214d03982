import { weakMapMemoize } from '@reduxjs/toolkit';
import { getFormValue, type FormValues } from '@waypost/domain/form-response';
import { isOpenStatus } from '@waypost/domain/task-status';
import { Mutex } from 'async-mutex';
import type { AppThunk, ThunkExtra } from './create-store';
import { formDraftRemoved, selectFormDraft, selectFormDrafts, type FormDraft } from './drafts-slice';
import { selectSentFormValues } from './form-selectors';
import { enqueueFormResponse } from './queue/enqueue';
import type { RootState } from './root-reducer';

/** A draft stays until its mutation is on disk. Meanwhile, no other caller may send or remove it. */
const getSessionMutex = weakMapMemoize((_session: ThunkExtra) => new Mutex());

function areValuesEqual(first: FormValues, second: FormValues): boolean {
  return Object.keys({ ...first, ...second }).every(
    (key) => JSON.stringify(getFormValue(first, key)) === JSON.stringify(getFormValue(second, key)),
  );
}

function sendMatchingDrafts(isMatch: (draft: FormDraft, state: RootState) => boolean): AppThunk {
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

/** Moves the task's form drafts into the mutation queue. */
export function sendFormDrafts(taskId: string): AppThunk {
  return sendMatchingDrafts((draft) => draft.taskId === taskId);
}

export function sendAllFormDrafts(): AppThunk {
  return sendMatchingDrafts(() => true);
}

/** Sends the drafts whose task the server has closed, taken off the list, or given another form. */
export function sendOrphanedFormDrafts(): AppThunk {
  return sendMatchingDrafts((draft, { employeeTasks: { cache } }) => {
    const task = cache.entriesByTaskId[draft.taskId]?.task;
    if (!task) return cache.isLoaded;
    return !isOpenStatus(task.status) || task.templateVersionId !== draft.templateVersionId;
  });
}
