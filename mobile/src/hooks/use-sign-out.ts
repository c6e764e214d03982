import { useOverlay } from '../components/ui';
import type { DialogOptions } from '../components/ui/overlay/overlay-context';
import { formatCount, formatList } from '../format/text';
import { useSessionManager } from '../session/session-context';
import type { UnsentWork } from '../session/session-manager';
import { useAsyncAction } from './use-async-action';

function buildDialog({ changeCount, fixCount }: UnsentWork): DialogOptions {
  const unsentParts = [];
  if (changeCount > 0) unsentParts.push(formatCount(changeCount, 'unsent change'));
  if (fixCount > 0) unsentParts.push(formatCount(fixCount, 'unsent position'));
  if (unsentParts.length === 0) {
    return {
      title: 'Sign out?',
      message: 'You will need a new code from your e-mail to sign in again.',
      confirmLabel: 'Sign out',
      isDestructive: true,
    };
  }
  return {
    title: `Discard ${formatList(unsentParts)}?`,
    message:
      "Some of your work couldn't be sent, and signing out deletes it from this phone. Stay signed in to keep it.",
    confirmLabel: 'Discard and sign out',
    cancelLabel: 'Stay signed in',
    isDestructive: true,
  };
}

export function useSignOut(): { signOut: () => void; isSigningOut: boolean } {
  const sessionManager = useSessionManager();
  const { requestConfirmation } = useOverlay();
  const action = useAsyncAction(async () => {
    const unsentWork = await sessionManager.sendUnsentWork();
    if (await requestConfirmation(buildDialog(unsentWork))) await sessionManager.signOut();
  });
  return { signOut: action.run, isSigningOut: action.isRunning };
}
