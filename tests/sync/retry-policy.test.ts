import { ApiError } from '@waypost/domain/errors';
import { ConnectionError } from '@waypost/mobile/api/request-errors';
import { classifyFailure } from '@waypost/mobile/sync/queue/retry-policy';
import { afterEach, expect, test, vi } from 'vitest';

const CONNECTION_ERROR = new ConnectionError('Request failed without a response');

afterEach(() => vi.restoreAllMocks());

test('doubles the delay with each retry', () => {
  vi.spyOn(Math, 'random').mockReturnValue(0.5);

  const delays = [0, 1, 2].map(
    (usedRetryCount) => classifyFailure(CONNECTION_ERROR, usedRetryCount, true).delayMs,
  );

  expect(delays).toEqual([1000, 2000, 4000]);
});

test('varies the delay by up to half', () => {
  vi.spyOn(Math, 'random').mockReturnValue(0);

  expect(classifyFailure(CONNECTION_ERROR, 0, true).delayMs).toBe(500);
});

test('waits at least as long as the server asks', () => {
  const error = new ApiError('rate_limited', 'Too many requests', { retryAfterSeconds: 30 });

  expect(classifyFailure(error, 0, true).delayMs).toBeGreaterThan(30_000);
});

test('uses no retry while the device is offline', () => {
  expect(classifyFailure(CONNECTION_ERROR, 3, false)).toMatchObject({ type: 'retry', usedRetryCount: 3 });
});
