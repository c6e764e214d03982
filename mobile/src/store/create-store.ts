import {
  configureStore,
  createListenerMiddleware,
  isAction,
  type Middleware,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type TypedStartListening,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { Account } from '@waypost/domain/auth';
import { persistStore, REHYDRATE, type Persistor, type RehydrateAction } from 'redux-persist';
import type { SessionScope } from '../session/user-session';
import { createUserStorage } from '../session/user-storage';
import { accountReceived } from './account-slice';
import { GuardedStorage } from './guarded-storage';
import { createRootReducer, isCacheKey, type RootState } from './root-reducer';
import { serverApi } from './server-api';

export interface ThunkExtra extends SessionScope {
  /** Resolves when the persisted slices are on disk, and rejects when the user's work could not be written. */
  flushStorage: () => Promise<void>;
}

export type AppDispatch = ThunkDispatch<RootState, ThunkExtra, UnknownAction>;
export type AppThunk<Result = Promise<void>> = ThunkAction<Result, RootState, ThunkExtra, UnknownAction>;

export interface UserStore extends Pick<ThunkExtra, 'flushStorage'> {
  store: Store<RootState> & { dispatch: AppDispatch };
  startListening: TypedStartListening<RootState, AppDispatch>;
  /** Writes the current state, and nothing after it. */
  closeStorage: () => Promise<void>;
}

function isRehydrateAction(action: unknown): action is RehydrateAction {
  return isAction(action) && action.type === REHYDRATE;
}

/** redux-persist reports a read, parse or migration failure only as `err` on its REHYDRATE action. */
function collectRehydrationFailures(failures: RehydrateAction[]): Middleware {
  return () => (next) => (action) => {
    if (isRehydrateAction(action) && action.err) failures.push(action);
    return next(action);
  };
}

function rehydrateStore(store: Store): Promise<Persistor> {
  return new Promise((resolve) => {
    const persistor: Persistor = persistStore(store, null, () => resolve(persistor));
  });
}

export async function createUserStore(scope: SessionScope, account: Account): Promise<UserStore> {
  const { recordError } = scope.services.crashReporter;
  const userStorage = createUserStorage(scope.services.storage, scope.userId);
  const cacheStorage = new GuardedStorage(userStorage);
  const workStorage = new GuardedStorage(userStorage);
  const listeners = createListenerMiddleware<RootState, AppDispatch>({ onError: recordError });
  const rehydrationFailures: RehydrateAction[] = [];

  async function flushStorage(): Promise<void> {
    await persistor.flush();
    await workStorage.flushWrites();
  }

  async function closeStorage(): Promise<void> {
    await flushStorage().catch(recordError);
    await Promise.all([cacheStorage.blockWrites(), workStorage.blockWrites()]);
  }

  const extraArgument: ThunkExtra = { ...scope, flushStorage };
  const store = configureStore({
    reducer: createRootReducer({ cacheStorage, workStorage, writeFailHandler: recordError }),
    middleware: (getDefaultMiddleware) =>
      // Both development checks walk the whole state on every action, which stalls with thousands of tasks.
      getDefaultMiddleware({ thunk: { extraArgument }, immutableCheck: false, serializableCheck: false })
        .prepend(listeners.middleware)
        .concat(serverApi.middleware, collectRehydrationFailures(rehydrationFailures)),
  });
  store.dispatch(accountReceived(account));

  const persistor = await rehydrateStore(store);
  for (const { key, err } of rehydrationFailures) {
    const error = new Error(`Reading the persisted slice ${key} failed`, { cause: err });
    if (!isCacheKey(key)) throw error;
    recordError(error);
  }
  cacheStorage.allowWrites();
  workStorage.allowWrites();
  scope.signal.addEventListener('abort', () => {
    listeners.clearListeners();
    // Each cached query has an expiry timer, which would keep this store in memory.
    store.dispatch(serverApi.util.resetApiState());
  });

  return { store, startListening: listeners.startListening, flushStorage, closeStorage };
}
