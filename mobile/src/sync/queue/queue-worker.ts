import { isAnyOf } from '@reduxjs/toolkit';
import type { LocalMedia } from '../../services/file-store';
import type { CancelTimer } from '../../services/timer';
import type { SessionWorker, UserSession } from '../../session/user-session';
import { selectDraftMediaIds } from '../../store/drafts-slice';
import type { Mutation } from '../../store/queue/mutation';
import {
  selectQueuedMedia,
  selectRemainingMedia,
  selectSendableMutations,
} from '../../store/queue/queue-selectors';
import {
  failedMutationsResumed,
  mutationAcknowledged,
  mutationBlocked,
  mutationDiscarded,
  queuedFileRemoved,
} from '../../store/queue/queue-slice';
import type { RootState } from '../../store/root-reducer';
import { refreshRequested } from '../../store/sync-actions';
import { classifyFailure } from './retry-policy';
import { sendMutation } from './send-mutation';
import { uploadMedia } from './upload-media';

/** One write at a time keeps the queue's order. Uploads run beside it, so a slow file delays only its own task. */
const MAX_REQUEST_COUNTS = { write: 1, upload: 3 };

type RequestKind = keyof typeof MAX_REQUEST_COUNTS;

/** Sends the mutation queue. */
class QueueWorker implements SessionWorker {
  private readonly session: UserSession;
  /** The requests in flight, by clientId. */
  private readonly requests = {
    write: new Map<string, Promise<void>>(),
    upload: new Map<string, Promise<void>>(),
  };
  private readonly retryTimers = new Map<string, CancelTimer>();
  private readonly usedRetryCounts = new Map<string, number>();

  constructor(session: UserSession) {
    this.session = session;
  }

  stop(): void {
    this.cancelRetryTimers();
  }

  async sendUnsentWork(): Promise<void> {
    const { write, upload } = this.requests;
    this.resumeQueue();
    while (write.size + upload.size > 0) await Promise.all([...write.values(), ...upload.values()]);
  }

  /** Tries the waiting and the failed mutations at once. */
  resumeQueue(): void {
    this.cancelRetryTimers();
    this.session.store.dispatch(failedMutationsResumed());
    this.startRequests();
  }

  startRequests(): void {
    if (this.session.signal.aborted) return;
    const { write, upload } = this.requests;
    const state = this.session.store.getState();
    for (const mutation of selectSendableMutations(state)) {
      const { clientId } = mutation;
      if (write.has(clientId) || upload.has(clientId) || this.retryTimers.has(clientId)) continue;
      const [nextFile] = selectRemainingMedia(state, mutation);
      const kind: RequestKind = nextFile ? 'upload' : 'write';
      if (this.requests[kind].size >= MAX_REQUEST_COUNTS[kind]) continue;

      const request = this.runRequest(mutation, nextFile).finally(() => {
        this.requests[kind].delete(clientId);
        this.startRequests();
      });
      this.requests[kind].set(clientId, request);
    }
  }

  private async runRequest(mutation: Mutation, file: LocalMedia | undefined): Promise<void> {
    try {
      await this.session.store.dispatch(file ? uploadMedia(file) : sendMutation(mutation));
      this.usedRetryCounts.delete(mutation.clientId);
    } catch (error) {
      // The end of a session is not a failure of the mutation, which stays pending for the next session.
      if (!this.session.signal.aborted) this.handleFailure(mutation.clientId, file, error);
    }
  }

  private handleFailure(clientId: string, file: LocalMedia | undefined, error: unknown): void {
    const { store, services } = this.session;
    const failure = classifyFailure(
      error,
      this.usedRetryCounts.get(clientId) ?? 0,
      services.isOnline.getValue(),
    );
    if (failure.type === 'retry') {
      this.usedRetryCounts.set(clientId, failure.usedRetryCount);
      this.scheduleRetry(clientId, failure.delayMs);
      return;
    }
    this.usedRetryCounts.delete(clientId);
    const problem = failure.type === 'refused' ? { ...failure, mediaId: file?.id } : failure;
    store.dispatch(mutationBlocked({ clientId, problem }));
  }

  private scheduleRetry(clientId: string, delayMs: number): void {
    const cancelTimer = this.session.services.startTimer(() => {
      this.retryTimers.delete(clientId);
      this.startRequests();
    }, delayMs);
    this.retryTimers.set(clientId, cancelTimer);
  }

  private cancelRetryTimers(): void {
    this.retryTimers.forEach((cancelTimer) => cancelTimer());
    this.retryTimers.clear();
  }
}

/** The files that have left the queue, and that no draft needs. */
function listReleasedMedia(previousState: RootState, state: RootState): LocalMedia[] {
  const usedIds = new Set([...selectQueuedMedia(state).map(({ id }) => id), ...selectDraftMediaIds(state)]);
  return selectQueuedMedia(previousState).filter(({ id }) => !usedIds.has(id));
}

export function startQueueWorker(session: UserSession): SessionWorker {
  const { startListening, services } = session;
  const worker = new QueueWorker(session);

  startListening({ actionCreator: refreshRequested, effect: () => worker.resumeQueue() });
  startListening({
    predicate: (_action, state, previousState) =>
      selectSendableMutations(state) !== selectSendableMutations(previousState),
    effect: () => worker.startRequests(),
  });
  startListening({
    matcher: isAnyOf(mutationAcknowledged, mutationDiscarded, queuedFileRemoved),
    async effect(_action, listener) {
      const releasedMedia = listReleasedMedia(listener.getOriginalState(), listener.getState());
      await Promise.all(releasedMedia.map((media) => services.fileStore.deleteFile(media)));
    },
  });
  return worker;
}
