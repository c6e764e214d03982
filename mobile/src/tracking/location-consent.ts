import type { KeyValueStorage } from '../services/services';
import { createUserStorage } from '../session/user-storage';

// The permission status cannot replace this flag: iOS reports a refusal as undetermined after a restart.
const CONSENT_ANSWERED_KEY = 'locationConsentAnswered';

export async function isConsentAnswered(storage: KeyValueStorage, userId: string): Promise<boolean> {
  return (await createUserStorage(storage, userId).getItem(CONSENT_ANSWERED_KEY)) !== null;
}

export function markConsentAnswered(storage: KeyValueStorage, userId: string): Promise<void> {
  return createUserStorage(storage, userId).setItem(CONSENT_ANSWERED_KEY, 'true');
}
