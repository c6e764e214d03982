import { EventEmitter } from 'node:events';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createRateLimiters, RATE_LIMIT_POLICIES } from './rate-limits';

const { refusal, signIn } = RATE_LIMIT_POLICIES;

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

/** Passes `requestCount` requests through `limiter`, and returns how many it refused. */
async function countThrottledRequests(limiter, requestCount, { ip = '192.0.2.1', statusCode = 200 } = {}) {
  let throttledCount = 0;
  for (let index = 0; index < requestCount; index++) {
    const locals = { sessionContext: { user: { id: 'user-1' } } };
    const response = Object.assign(new EventEmitter(), { statusCode, locals });
    const error = await new Promise((resolve) => limiter({ ip }, response, resolve));
    if (error?.code === 'rate_limited') throttledCount++;
    response.emit('finish');
  }
  return throttledCount;
}

test.for([200, 304, 500])("never limits a user's requests that get %i", async (statusCode) => {
  expect(await countThrottledRequests(createRateLimiters().refusal, 2 * refusal.limit, { statusCode })).toBe(
    0,
  );
});

test('limits a user whose requests keep being refused', async () => {
  const limiter = createRateLimiters().refusal;
  expect(await countThrottledRequests(limiter, refusal.limit + 1, { statusCode: 404 })).toBe(1);
});

test('serves the user again in the next window', async () => {
  const limiter = createRateLimiters().refusal;
  await countThrottledRequests(limiter, refusal.limit + 1, { statusCode: 404 });
  vi.advanceTimersByTime(refusal.windowMs);
  expect(await countThrottledRequests(limiter, 1)).toBe(0);
});

test('lets 5,000 phones behind one address request and verify a code at once', async () => {
  expect(await countThrottledRequests(createRateLimiters().signIn, 2 * 5000)).toBe(0);
});

test('limits sign-in only for the address that exceeds it', async () => {
  const limiter = createRateLimiters().signIn;
  expect(await countThrottledRequests(limiter, signIn.limit + 1)).toBe(1);
  expect(await countThrottledRequests(limiter, 1, { ip: '192.0.2.2' })).toBe(0);
});
