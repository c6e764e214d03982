import * as SplashScreen from 'expo-splash-screen';
import { Component, type PropsWithChildren, type ReactNode } from 'react';
import type { CrashReporter } from '../../services/crash-reporter';
import { Button } from '../ui';
import { MessageScreen } from './MessageScreen';

type ErrorBoundaryProps = PropsWithChildren<{ crashReporter: CrashReporter }>;

interface ErrorBoundaryState {
  hasFailed: boolean;
}

/** Reports an error thrown while rendering `children`, and offers to mount them again. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state = { hasFailed: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasFailed: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.crashReporter.recordError(error);
    SplashScreen.hide();
  }

  override render(): ReactNode {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <MessageScreen
        icon="construct-outline"
        color="warning"
        title="Something went wrong"
        message="Waypost ran into a problem. Everything you saved is still on this phone."
        footer={<Button label="Reload" icon="refresh" onPress={() => this.setState({ hasFailed: false })} />}
      />
    );
  }
}
