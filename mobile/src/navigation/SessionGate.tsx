import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactNode } from 'react';
import { Provider as StoreProvider } from 'react-redux';
import { ErrorBoundary } from '../components/layout/ErrorBoundary';
import { Screen, useTheme } from '../components/ui';
import { OverlayProvider } from '../components/ui/overlay/OverlayProvider';
import { useObservable } from '../hooks/use-observable';
import { NotEligibleScreen } from '../screens/auth/NotEligibleScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { StorageFailedScreen } from '../screens/auth/StorageFailedScreen';
import { useServices } from '../services/services-context';
import { startSignOutRetries } from '../session/pending-sign-out';
import { SessionContext, SessionManagerContext } from '../session/session-context';
import { SessionManager, type SessionState } from '../session/session-manager';
import { AppNavigator } from './AppNavigator';

function SessionContent({ state }: { state: SessionState }): ReactNode {
  switch (state.status) {
    case 'loading':
      return <Screen />;
    case 'storage_failed':
      return <StorageFailedScreen />;
    case 'signed_out':
      return <SignInScreen endReason={state.endReason} unsentChangeCount={state.unsentChangeCount} />;
    case 'not_eligible':
      return <NotEligibleScreen account={state.storedSession} unsentChangeCount={state.unsentChangeCount} />;
    case 'active':
      return (
        <SessionContext value={state.session}>
          <StoreProvider store={state.session.store}>
            <AppNavigator />
          </StoreProvider>
        </SessionContext>
      );
  }
}

/** Restores the stored session behind the splash screen, then shows the screens that its state allows. */
export function SessionGate(): ReactNode {
  const services = useServices();
  const { scheme } = useTheme();
  const [sessionManager] = useState(() => new SessionManager(services));
  const state = useObservable(sessionManager.state);

  useEffect(() => {
    void sessionManager.restoreSession().then(SplashScreen.hide);
    return () => void sessionManager.stopSession();
  }, [sessionManager]);

  useEffect(() => startSignOutRetries(services), [services]);

  return (
    <SessionManagerContext value={sessionManager}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <ErrorBoundary crashReporter={services.crashReporter}>
        {/* The key closes the dialogs and toasts of a session that has ended. */}
        <OverlayProvider key={state.status}>
          <SessionContent state={state} />
        </OverlayProvider>
      </ErrorBoundary>
    </SessionManagerContext>
  );
}
