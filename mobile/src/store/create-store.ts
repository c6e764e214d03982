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
import { persistStore, REHYDRATE, type Persistor } from 'redux-persist';
import type { SessionScope } from '../session/user-session';
import { createUserStorage } from '../session/user-storage';
import { accountReceived } from './account-slice';
import { GuardedStorage } from './guarded-storage';
import { createRootReducer, type RootState } from './root-reducer';
import { serverApi } from './server-api';

export interface ThunkExtra extends SessionScope {
  /** Resolves when the persisted slices are on disk, and rejects when a write failed. */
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

/** redux-persist reports a read, parse or migration failure only as `err` on its REHYDRATE action. */
function collectRehydrationErrors(errors: unknown[]): Middleware {
  return () => (next) => (action) => {
    if (isAction(action) && action.type === REHYDRATE && 'err' in action && action.err)
      errors.push(action.err);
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
  const storage = new GuardedStorage(createUserStorage(scope.services.storage, scope.userId));
  const listeners = createListenerMiddleware<RootState, AppDispatch>({ onError: recordError });
  const rehydrationErrors: unknown[] = [];

  async function flushStorage(): Promise<void> {
    await persistor.flush();
    await storage.flushWrites();
  }

  async function closeStorage(): Promise<void> {
    await flushStorage().catch(recordError);
    await storage.blockWrites();
  }

  const extraArgument: ThunkExtra = { ...scope, flushStorage };
  const store = configureStore({
    reducer: createRootReducer({ storage, writeFailHandler: recordError }),
    middleware: (getDefaultMiddleware) =>
      // Both development checks walk the whole state on every action, which stalls with thousands of tasks.
      getDefaultMiddleware({ thunk: { extraArgument }, immutableCheck: false, serializableCheck: false })
        .prepend(listeners.middleware)
        .concat(serverApi.middleware, collectRehydrationErrors(rehydrationErrors)),
  });
  store.dispatch(accountReceived(account));

  const persistor = await rehydrateStore(store);
  if (rehydrationErrors.length > 0)
    throw new Error('Reading the persisted state failed', { cause: rehydrationErrors[0] });
  storage.allowWrites();
  scope.signal.addEventListener('abort', listeners.clearListeners);

  return { store, startListening: listeners.startListening, flushStorage, closeStorage };
}
