import { ApiClient } from '../api/api-client';
import { getErrorCode } from '../api/request-errors';
import { loadServerClock } from '../api/server-clock';
import type { Unsubscribe } from '../services/observable-value';
import type { DeviceServices } from '../services/services';

const STORAGE_KEY = 'pendingSignOut';

/** A sign-out that the server has not acknowledged. Until it does, the session and the shift stay open there. */
interface PendingSignOut {
  token: string;
  at: string;
}

async function sendSignOut(services: DeviceServices, { token, at }: PendingSignOut): Promise<void> {
  try {
    await new ApiClient(services, { token }).sendRequest({
      method: 'POST',
      url: '/auth/sign-out',
      data: { at },
    });
  } catch (error) {
    if (getErrorCode(error) !== 'session_invalid') return;
  }
  await services.secureStorage.removeItem(STORAGE_KEY);
}

/** Makes one attempt. After a failure, the sign-out stays stored for retryPendingSignOut. */
export async function submitSignOut(services: DeviceServices, token: string): Promise<void> {
  const clock = await loadServerClock(services);
  const signOut = { token, at: clock.getNow().toISOString() };
  await services.secureStorage
    .setItem(STORAGE_KEY, JSON.stringify(signOut))
    .catch(services.crashReporter.recordError);
  await sendSignOut(services, signOut);
}

export async function retryPendingSignOut(services: DeviceServices): Promise<void> {
  try {
    const json = await services.secureStorage.getItem(STORAGE_KEY);
    if (json !== null) await sendSignOut(services, JSON.parse(json) as PendingSignOut);
  } catch (error) {
    services.crashReporter.recordError(error);
  }
}

/** Retries now, on each reconnect and on each return to the foreground. */
export function startSignOutRetries(services: DeviceServices): Unsubscribe {
  const unsubscribers = [services.isOnline, services.isForeground].map((condition) =>
    condition.subscribe((isMet) => {
      if (isMet) void retryPendingSignOut(services);
    }),
  );
  void retryPendingSignOut(services);
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
