import type { Account } from '@waypost/domain/auth';
import { SECOND_MS } from '@waypost/domain/time';
import type { FixBatchResponse } from '@waypost/domain/tracking';
import type { UserResponse } from '@waypost/domain/user';
import { Mutex } from 'async-mutex';
import type { ApiClient, ApiRequest } from '../api/api-client';
import { getErrorCode } from '../api/request-errors';
import type { CrashReporter } from '../services/crash-reporter';
import type { FixBuffer } from './fix-buffer';

const REQUEST_TIMEOUT_MS = 8 * SECOND_MS;

/** Sends a FixBuffer, one request at a time. A failed request rejects, and its data stays in the buffer. */
export class FixUploader {
  private readonly buffer: FixBuffer;
  private readonly crashReporter: CrashReporter;
  private readonly mutex = new Mutex();

  constructor(buffer: FixBuffer, crashReporter: CrashReporter) {
    this.buffer = buffer;
    this.crashReporter = crashReporter;
  }

  isUploading(): boolean {
    return this.mutex.isLocked();
  }

  /** Shift changes go first, because the server discards the fixes of a shift that it has not stored. */
  uploadPending(api: ApiClient, shouldContinue: () => boolean = () => true): Promise<void> {
    return this.mutex.runExclusive(async () => {
      let wasSent = true;
      while (wasSent && shouldContinue()) {
        wasSent = (await this.sendShiftChange(api)) || (await this.sendFixBatch(api));
      }
    });
  }

  /** Stores a shift that was started or ended elsewhere. The lock keeps an upload from outdating the answer. */
  fetchServerShift(api: ApiClient): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const { user } = await api.fetchJson<Account>({ url: '/me' });
      await this.buffer.applyServerShift(user.shiftStartedAt);
    });
  }

  private async sendShiftChange(api: ApiClient): Promise<boolean> {
    const [change] = (await this.buffer.readState()).pendingShiftChanges;
    if (!change) return false;
    const response = await this.sendRequest<UserResponse>(api, {
      method: 'PUT',
      url: '/me/shift',
      data: change,
    });
    await this.buffer.acknowledgeOldestShiftChange(response?.user.shiftStartedAt ?? null);
    return true;
  }

  private async sendFixBatch(api: ApiClient): Promise<boolean> {
    const batch = await this.buffer.readFixBatch();
    if (!batch) return false;
    const response = await this.sendRequest<FixBatchResponse>(api, {
      method: 'POST',
      url: '/fixes',
      data: { fixes: batch.fixes },
    });
    await this.buffer.acknowledgeFixBatch(batch);
    if (response?.shiftOn === false) await this.buffer.applyServerShift(null);
    return true;
  }

  /** Resolves with null for a request that can never be accepted, so that it does not block the buffer. */
  private async sendRequest<Data>(api: ApiClient, request: ApiRequest): Promise<Data | null> {
    try {
      return await api.fetchJson<Data>({ ...request, timeout: REQUEST_TIMEOUT_MS });
    } catch (error) {
      if (getErrorCode(error) !== 'validation_failed') throw error;
      // The server's message is left out, because it can quote a coordinate.
      this.crashReporter.recordError(new Error(`${request.url} answered validation_failed`));
      return null;
    }
  }
}
