import { systemClock } from '@waypost/domain/time';
import { findCheckInPosition } from './check-in-position';

function buildSample(ageSeconds) {
  return {
    at: new Date(Date.now() - ageSeconds * 1000).toISOString(),
    lat: 38.9,
    lng: -77,
    accuracyM: 8,
    isMocked: false,
  };
}

function findPosition(currentSample, lastKnownSample = null) {
  const location = { getCurrentSample: () => currentSample, getLastKnownSample: async () => lastKnownSample };
  return findCheckInPosition({ location, deviceClock: systemClock });
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('returns a fresh position with its accuracy', async () => {
  expect(await findPosition(Promise.resolve(buildSample(1)))).toMatchObject({ isFresh: true, accuracyM: 8 });
});

test('waits 14 s for a fresh position', async () => {
  const slowSample = new Promise((resolve) => setTimeout(() => resolve(buildSample(0)), 14_000));
  const position = findPosition(slowSample, buildSample(300));
  await jest.advanceTimersByTimeAsync(14_000);
  expect(await position).toMatchObject({ isFresh: true });
});

test('returns the last known position with unknown accuracy after 15 s', async () => {
  const position = findPosition(new Promise(() => undefined), buildSample(300));
  await jest.advanceTimersByTimeAsync(15_000);
  expect(await position).toMatchObject({ isFresh: false, accuracyM: null, ageMs: 315_000 });
});

test('returns the last known position when the request is rejected', async () => {
  const position = await findPosition(Promise.reject(new Error('Location is unavailable')), buildSample(5));
  expect(position).toMatchObject({ isFresh: false, accuracyM: null });
});

test('treats a stale cached sample as a last known position', async () => {
  expect(await findPosition(Promise.resolve(buildSample(600)))).toMatchObject({
    isFresh: false,
    accuracyM: null,
  });
});

test('returns null when the device has no position', async () => {
  expect(await findPosition(Promise.reject(new Error('Location is unavailable')))).toBeNull();
});
