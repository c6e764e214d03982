import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { RequestFailure } from '../../api/request-errors';

/** The part of chat that does not survive a restart. */
interface ChatStatusState {
  /** The thread on screen. */
  openThreadId: string | null;
  threadListFailure: RequestFailure | null;
}

const initialState: ChatStatusState = { openThreadId: null, threadListFailure: null };

export const chatStatusSlice = createSlice({
  name: 'chatStatus',
  initialState,
  reducers: {
    threadOpened(state, { payload: threadId }: PayloadAction<string>) {
      state.openThreadId = threadId;
    },
    threadClosed(state, { payload: threadId }: PayloadAction<string>) {
      if (state.openThreadId === threadId) state.openThreadId = null;
    },
    threadListRequested(state) {
      state.threadListFailure = null;
    },
    threadListFailed(state, { payload }: PayloadAction<RequestFailure>) {
      state.threadListFailure = payload;
    },
  },
  selectors: {
    selectOpenThreadId: (state) => state.openThreadId,
    selectThreadListFailure: (state) => state.threadListFailure,
  },
});

export const { threadOpened, threadClosed, threadListRequested, threadListFailed } = chatStatusSlice.actions;
export const { selectOpenThreadId, selectThreadListFailure } = chatStatusSlice.selectors;
