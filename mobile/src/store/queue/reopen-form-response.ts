import type { AppThunk } from '../create-store';
import { formDraftRestored } from '../drafts-slice';
import type { FormResponseMutation } from './mutation';
import { mutationDiscarded } from './queue-slice';

/** Turns a refused form response back into a draft, so that the user can correct it. */
export function reopenFormResponse({ clientId, taskId, body, media }: FormResponseMutation): AppThunk {
  return async (dispatch, _getState, { flushStorage }) => {
    dispatch(formDraftRestored({ ...body, taskId, media }));
    // The draft and the queue have separate keys, so the draft is on disk before the mutation goes.
    await flushStorage();
    dispatch(mutationDiscarded(clientId));
  };
}
