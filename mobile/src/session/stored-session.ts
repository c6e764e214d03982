import type { Account, VerifyResponse } from '@waypost/domain/auth';
import type { DeviceServices } from '../services/services';

const ACCOUNT_STORAGE_KEY = 'signedInAccount';
const TOKEN_STORAGE_KEY = 'sessionToken';

type Storages = Pick<DeviceServices, 'storage' | 'secureStorage'>;

/** The token, with the user and company as they were at sign-in. */
export type StoredSession = VerifyResponse;

/** Rejects when a storage cannot be read, which is not the same as being signed out. */
export async function loadStoredSession({ storage, secureStorage }: Storages): Promise<StoredSession | null> {
  const accountJson = await storage.getItem(ACCOUNT_STORAGE_KEY);
  if (accountJson === null) {
    // The iOS keychain survives a reinstall, so it can still hold an earlier installation's token.
    await secureStorage.removeItem(TOKEN_STORAGE_KEY);
    return null;
  }
  const token = await secureStorage.getItem(TOKEN_STORAGE_KEY);
  return token === null ? null : { ...(JSON.parse(accountJson) as Account), token };
}

export async function saveStoredSession(
  { storage, secureStorage }: Storages,
  { token, ...account }: StoredSession,
): Promise<void> {
  // Without this removal, a crash between the two writes could pair the token with another user's account.
  await storage.removeItem(ACCOUNT_STORAGE_KEY);
  await secureStorage.setItem(TOKEN_STORAGE_KEY, token);
  await storage.setItem(ACCOUNT_STORAGE_KEY, JSON.stringify(account));
}

export async function deleteStoredSession({ storage, secureStorage }: Storages): Promise<void> {
  await storage.removeItem(ACCOUNT_STORAGE_KEY);
  await secureStorage.removeItem(TOKEN_STORAGE_KEY);
}
