import type { ReactNode } from 'react';
import { MessageScreen } from '../../components/layout/MessageScreen';
import { Button } from '../../components/ui';
import { useAsyncAction } from '../../hooks/use-async-action';
import { useSessionManager } from '../../session/session-context';

export function StorageFailedScreen(): ReactNode {
  const sessionManager = useSessionManager();
  const restoration = useAsyncAction(() => sessionManager.restoreSession());
  return (
    <MessageScreen
      icon="file-tray-full-outline"
      color="warning"
      title="Couldn't open your saved work"
      message="Nothing has been deleted. If this happens again, free up some space or restart your phone."
      footer={
        <Button label="Retry" icon="refresh" isLoading={restoration.isRunning} onPress={restoration.run} />
      }
    />
  );
}
