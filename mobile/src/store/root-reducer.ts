import { combineReducers, type Reducer, type StateFromReducersMapObject } from '@reduxjs/toolkit';
import { persistReducer, type PersistConfig } from 'redux-persist';
import { accountSlice } from './account-slice';
import { draftsSlice } from './drafts-slice';
import { serverApi } from './server-api';

/** The format of the persisted slices. A change to one raises it and adds a redux-persist migration. */
const STORAGE_FORMAT_VERSION = 1;

/** Each is stored under its own key, so that an oversized cache cannot make the mutation queue unreadable. */
const persistedReducers = {
  account: accountSlice.reducer,
  drafts: draftsSlice.reducer,
};

const transientReducers = {
  [serverApi.reducerPath]: serverApi.reducer,
};

export type RootState = StateFromReducersMapObject<typeof persistedReducers & typeof transientReducers>;

type StorageOptions = Pick<PersistConfig<unknown>, 'storage' | 'writeFailHandler'>;

export function createRootReducer(options: StorageOptions): Reducer<RootState> {
  const wrappedEntries = Object.entries(persistedReducers).map(([key, reducer]) => [
    key,
    // The default timeout would continue with the initial state after 5 s and overwrite the stored one.
    persistReducer({ ...options, key, version: STORAGE_FORMAT_VERSION, timeout: 0 }, reducer as Reducer),
  ]);
  return combineReducers({
    ...(Object.fromEntries(wrappedEntries) as typeof persistedReducers),
    ...transientReducers,
  });
}
