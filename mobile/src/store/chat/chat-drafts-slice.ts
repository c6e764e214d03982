import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** The text in each thread's composer. It is apart from the messages, so that typing does not rewrite them. */
interface ChatDraftsState {
  textsByThreadId: Record<string, string>;
}

const initialState: ChatDraftsState = { textsByThreadId: {} };

export const chatDraftsSlice = createSlice({
  name: 'chatDrafts',
  initialState,
  reducers: {
    chatDraftChanged(
      state,
      { payload: { threadId, text } }: PayloadAction<{ threadId: string; text: string }>,
    ) {
      const { [threadId]: previousText, ...otherTexts } = state.textsByThreadId;
      state.textsByThreadId = text ? { ...otherTexts, [threadId]: text } : otherTexts;
    },
  },
  selectors: {
    selectChatDraft: (state, threadId: string) => state.textsByThreadId[threadId] ?? '',
  },
});

export const { chatDraftChanged } = chatDraftsSlice.actions;
export const { selectChatDraft } = chatDraftsSlice.selectors;
