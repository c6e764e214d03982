import { expect, onTestFinished, test } from 'vitest';
import { DayPlanner } from './day-planner';

const EMPTY_INPUT = { settings: {}, starts: [], tasks: [] };

function createDayPlanner() {
  const planner = new DayPlanner();
  onTestFinished(() => planner.close());
  return planner;
}

function requestPlans(planner, requestCount) {
  return Promise.allSettled(Array.from({ length: requestCount }, () => planner.planDay(EMPTY_INPUT)));
}

test('serves 2 running and 8 queued requests', async () => {
  const results = await requestPlans(createDayPlanner(), 10);
  expect(results.map((result) => result.status)).toEqual(Array(10).fill('fulfilled'));
});

test('rejects a request with rate_limited when the queue is full', async () => {
  const results = await requestPlans(createDayPlanner(), 11);
  expect(results.at(-1).reason).toMatchObject({ code: 'rate_limited', details: { retryAfterSeconds: 5 } });
});

test('accepts requests again after the queue has drained', async () => {
  const planner = createDayPlanner();
  await requestPlans(planner, 11);
  expect(await planner.planDay(EMPTY_INPUT)).toMatchObject({ routes: [] });
});
