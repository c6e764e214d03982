import { combineReducers, type Reducer, type StateFromReducersMapObject } from '@reduxjs/toolkit';
import { persistReducer, type PersistConfig, type Storage } from 'redux-persist';
import { accountSlice } from './account-slice';
import { chatDraftsSlice } from './chat/chat-drafts-slice';
import { chatSlice } from './chat/chat-slice';
import { chatStatusSlice } from './chat/chat-status-slice';
import { chatStorageTransforms } from './chat/chat-storage';
import { draftsSlice } from './drafts-slice';
import { employeeTasksSlice } from './employee-tasks/employee-tasks-slice';
import { employeeTasksStorageOptions } from './employee-tasks/task-storage';
import { planPreferencesSlice } from './plan-preferences-slice';
import { queueProgressSlice } from './queue/queue-progress-slice';
import { queueSlice } from './queue/queue-slice';
import { serverApi } from './server-api';

/** The format of the persisted slices. A change to one raises it and adds a redux-persist migration. */
const STORAGE_FORMAT_VERSION = 1;

/**
 * Copies of server data, and preferences. One that cannot be read starts empty, and one that cannot be
 * written stops nothing.
 */
const cacheReducers = {
  account: accountSlice.reducer,
  employeeTasks: employeeTasksSlice.reducer,
  chat: chatSlice.reducer,
  planPreferences: planPreferencesSlice.reducer,
};

/** The user's work that exists only on this phone. No session starts until all of it has been read. */
const workReducers = {
  queue: queueSlice.reducer,
  drafts: draftsSlice.reducer,
  chatDrafts: chatDraftsSlice.reducer,
};

const transientReducers = {
  [serverApi.reducerPath]: serverApi.reducer,
  queueProgress: queueProgressSlice.reducer,
  chatStatus: chatStatusSlice.reducer,
};

const STORAGE_OPTIONS_BY_KEY: Record<string, Partial<PersistConfig<unknown>>> = {
  employeeTasks: employeeTasksStorageOptions,
  chat: { transforms: chatStorageTransforms },
  drafts: { blacklist: ['openNoteTaskIds'] },
};

export type RootState = StateFromReducersMapObject<
  typeof cacheReducers & typeof workReducers & typeof transientReducers
>;

interface PersistenceOptions {
  cacheStorage: Storage;
  workStorage: Storage;
  writeFailHandler: (error: unknown) => void;
}

export function isCacheKey(key: string): boolean {
  return key in cacheReducers;
}

export function createRootReducer({
  cacheStorage,
  workStorage,
  writeFailHandler,
}: PersistenceOptions): Reducer<RootState> {
  /** Each slice is stored under its own key. */
  function persistReducers<Reducers extends object>(reducers: Reducers, storage: Storage): Reducers {
    // The default timeout would continue with the initial state after 5 s and overwrite the stored one.
    const config = { storage, writeFailHandler, version: STORAGE_FORMAT_VERSION, timeout: 0 };
    const entries = Object.entries(reducers).map(([key, reducer]) => [
      key,
      persistReducer({ ...config, ...STORAGE_OPTIONS_BY_KEY[key], key }, reducer as Reducer),
    ]);
    return Object.fromEntries(entries) as Reducers;
  }

  return combineReducers({
    ...persistReducers(cacheReducers, cacheStorage),
    ...persistReducers(workReducers, workStorage),
    ...transientReducers,
  });
}
