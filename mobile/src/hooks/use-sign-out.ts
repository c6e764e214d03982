import { useOverlay } from '../components/ui';
import { useSessionManager } from '../session/session-context';
import { useAsyncAction } from './use-async-action';

export function useSignOut(): { signOut: () => void; isSigningOut: boolean } {
  const sessionManager = useSessionManager();
  const { requestConfirmation } = useOverlay();
  const action = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Sign out?',
      message: 'You will need a new code from your e-mail to sign in again.',
      confirmLabel: 'Sign out',
      isDestructive: true,
    });
    if (isConfirmed) await sessionManager.signOut();
  });
  return { signOut: action.run, isSigningOut: action.isRunning };
}
