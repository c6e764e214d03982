import type { LocalMedia } from '../../services/file-store';
import type { AppThunk } from '../create-store';
import { enqueueMessage } from '../queue/enqueue';
import { chatDraftChanged, selectChatDraft } from './chat-drafts-slice';

/** Moves the composer's text to the mutation queue, and puts it back if the queue cannot be stored. */
export function sendDraft(threadId: string, photos: LocalMedia[]): AppThunk {
  return async (dispatch, getState) => {
    const text = selectChatDraft(getState(), threadId);
    dispatch(chatDraftChanged({ threadId, text: '' }));
    try {
      await dispatch(enqueueMessage({ threadId, text: text.trim() }, photos));
    } catch (error) {
      dispatch(chatDraftChanged({ threadId, text: text + selectChatDraft(getState(), threadId) }));
      throw error;
    }
  };
}
