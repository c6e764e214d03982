import { SECOND_MS } from '@waypost/domain/time';
import { ObservableValue } from '../services/observable-value';
import type { DeviceServices } from '../services/services';
import { accountReceived } from '../store/account-slice';
import { selectUnsentChangeCount } from '../store/queue/queue-selectors';
import { startSessionWorkers } from '../sync/session-workers';
import { countPendingFixes } from '../tracking/fix-buffer';
import { retryPendingSignOut, submitSignOut } from './pending-sign-out';
import {
  deleteStoredSession,
  loadStoredSession,
  saveStoredSession,
  type StoredSession,
} from './stored-session';
import { openUserSession, type SessionEndReason, type SessionWorker, type UserSession } from './user-session';
import { clearUserStorage } from './user-storage';

const SEND_BEFORE_SIGN_OUT_TIMEOUT_MS = 20 * SECOND_MS;

export type SessionState =
  | { status: 'loading' }
  | { status: 'storage_failed' }
  | { status: 'signed_out'; endReason?: SessionEndReason; unsentChangeCount?: number }
  | { status: 'not_eligible'; storedSession: StoredSession; unsentChangeCount?: number }
  | { status: 'active'; session: UserSession };

export interface UnsentWork {
  changeCount: number;
  fixCount: number;
}

interface RunningSession {
  storedSession: StoredSession;
  session: UserSession;
  workers: SessionWorker[];
  abortController: AbortController;
}

/** In order, because one worker turns drafts into mutations that a later one sends. */
async function sendWorkInOrder(workers: SessionWorker[]): Promise<void> {
  for (const worker of workers) await worker.sendUnsentWork?.();
}

/** Decides who is signed in, and starts and ends that user's session. */
export class SessionManager {
  readonly state = new ObservableValue<SessionState>({ status: 'loading' });
  private readonly services: DeviceServices;
  private runningSession: RunningSession | null = null;

  constructor(services: DeviceServices) {
    this.services = services;
  }

  async restoreSession(): Promise<void> {
    try {
      const storedSession = await loadStoredSession(this.services);
      if (storedSession) await this.startSession(storedSession);
      else this.state.setValue({ status: 'signed_out' });
    } catch (error) {
      this.services.crashReporter.recordError(error);
      this.state.setValue({ status: 'storage_failed' });
    }
  }

  async signIn(storedSession: StoredSession): Promise<void> {
    const { user, company } = storedSession;
    if (!company.subscriptionActive) {
      this.state.setValue({ status: 'not_eligible', storedSession });
      return;
    }
    await retryPendingSignOut(this.services);
    await saveStoredSession(this.services, storedSession);
    const session = await this.startSession(storedSession);
    // The store may have restored an older account from this user's previous session.
    session.store.dispatch(accountReceived({ user, company }));
  }

  /** Makes one attempt to send the user's unsent work, and resolves with what remains. */
  async sendUnsentWork(): Promise<UnsentWork> {
    if (!this.runningSession) return { changeCount: 0, fixCount: 0 };
    const { session, workers } = this.runningSession;
    const { startTimer, shiftTracker, crashReporter } = this.services;
    await new Promise<void>((resolve) => {
      const cancelTimeout = startTimer(resolve, SEND_BEFORE_SIGN_OUT_TIMEOUT_MS);
      void sendWorkInOrder(workers).catch(crashReporter.recordError).then(cancelTimeout).then(resolve);
    });
    const { buffer } = shiftTracker.getUserTracking(session.userId);
    return {
      changeCount: selectUnsentChangeCount(session.store.getState()),
      fixCount: countPendingFixes(buffer.state.getValue()),
    };
  }

  async signOut(): Promise<void> {
    const state = this.state.getValue();
    const token =
      state.status === 'not_eligible' ? state.storedSession.token : this.runningSession?.session.token;
    await this.endSession('signed_out');
    this.state.setValue({ status: 'signed_out' });
    if (token) await submitSignOut(this.services, token).catch(this.services.crashReporter.recordError);
  }

  /** Stops the workers and keeps the user signed in. */
  stopSession(): RunningSession | null {
    const { runningSession } = this;
    this.runningSession = null;
    runningSession?.abortController.abort();
    runningSession?.workers.forEach((worker) => worker.stop());
    return runningSession;
  }

  private async startSession(storedSession: StoredSession): Promise<UserSession> {
    const abortController = new AbortController();
    const session = await openUserSession(this.services, storedSession, {
      signal: abortController.signal,
      endSession: (reason) => void this.endSession(reason),
    });
    this.stopSession();
    this.runningSession = { storedSession, session, abortController, workers: startSessionWorkers(session) };
    this.state.setValue({ status: 'active', session });
    return session;
  }

  private async endSession(reason: SessionEndReason): Promise<void> {
    const stoppedSession = this.stopSession();
    if (!stoppedSession) return;
    const { storedSession, session, workers } = stoppedSession;
    const { storage, fileStore, crashReporter } = this.services;
    const unsentChangeCount = selectUnsentChangeCount(session.store.getState());

    this.state.setValue({ status: 'loading' });
    await session.closeStorage();
    for (const worker of workers) await worker.handleSessionEnd?.(reason).catch(crashReporter.recordError);
    await deleteStoredSession(this.services).catch(crashReporter.recordError);
    // An invalid session keeps the user's data, so that unsent work is sent after the next sign-in.
    if (reason !== 'session_invalid') {
      await clearUserStorage(storage, session.userId).catch(crashReporter.recordError);
      await fileStore.deleteAllFiles(session.userId).catch(crashReporter.recordError);
    }

    this.state.setValue(
      reason === 'subscription_inactive'
        ? { status: 'not_eligible', storedSession, unsentChangeCount }
        : { status: 'signed_out', endReason: reason, unsentChangeCount },
    );
  }
}
