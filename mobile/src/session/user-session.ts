import type { SessionErrorCode } from '@waypost/domain/errors';
import { ApiClient } from '../api/api-client';
import { loadServerClock, type ServerClock } from '../api/server-clock';
import type { DeviceServices } from '../services/services';
import { createUserStore, type UserStore } from '../store/create-store';
import { SocketClient } from '../sync/realtime/socket-client';
import type { StoredSession } from './stored-session';

export type SessionEndReason = SessionErrorCode | 'signed_out';

/** Everything that belongs to one signed-in user. Each sign-in creates a new one, so users share no state. */
export interface SessionScope {
  userId: string;
  token: string;
  services: DeviceServices;
  api: ApiClient;
  socket: SocketClient;
  clock: ServerClock;
  /** Aborted when the session ends or the app unmounts. */
  signal: AbortSignal;
  endSession: (reason: SessionErrorCode) => void;
}

export type UserSession = SessionScope & UserStore;

/** Long-running work of a session, such as the mutation queue or the socket. */
export interface SessionWorker {
  /** Releases timers, sockets and subscriptions. Also called when the app unmounts with the user signed in. */
  stop: () => void;
  /** Makes one attempt to send what is waiting, before the user signs out. */
  sendUnsentWork?: () => Promise<void>;
  /** Stops what outlives the app's process, such as background tracking. Called after `stop`. */
  handleSessionEnd?: (reason: SessionEndReason) => Promise<void>;
}

/** Rejects when the user's stored data cannot be read, and leaves that data untouched. */
export async function openUserSession(
  services: DeviceServices,
  { token, ...account }: StoredSession,
  { signal, endSession }: Pick<SessionScope, 'signal' | 'endSession'>,
): Promise<UserSession> {
  const clock = await loadServerClock(services);
  const api = new ApiClient(services, { token, clock, signal, onSessionError: endSession });
  // A socket that is slow to authenticate is refused too, so only an HTTP response ends the session.
  const verifyAccess = (): void => void api.sendRequest({ url: '/me' }).catch(() => undefined);
  const socket = new SocketClient(services, { token, onAccessRefused: verifyAccess });
  const scope: SessionScope = {
    userId: account.user.id,
    token,
    services,
    api,
    socket,
    clock,
    signal,
    endSession,
  };
  return { ...scope, ...(await createUserStore(scope, account)) };
}
