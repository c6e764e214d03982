import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { startPositionAnnouncer } from './position-announcer';

const logger = { error: vi.fn() };
const pool = { query: vi.fn() };
let announcer;

function listPublishedEvents() {
  return pool.query.mock.calls.flatMap(([, [, payloads]]) => payloads.map((payload) => JSON.parse(payload)));
}

beforeEach(() => {
  vi.useFakeTimers();
  pool.query.mockReset().mockResolvedValue({});
  announcer = startPositionAnnouncer({ pool, logger });
});

afterEach(() => {
  announcer.stop();
  vi.useRealTimers();
});

test('publishes one event per company for the positions of an interval', async () => {
  announcer.scheduleAnnouncement('company-1', 'user-1');
  announcer.scheduleAnnouncement('company-1', 'user-2');
  announcer.scheduleAnnouncement('company-1', 'user-1');
  announcer.scheduleAnnouncement('company-2', 'user-3');
  await vi.advanceTimersByTimeAsync(2000);
  expect(listPublishedEvents()).toEqual([
    { type: 'positions_changed', companyId: 'company-1', userIds: ['user-1', 'user-2'] },
    { type: 'positions_changed', companyId: 'company-2', userIds: ['user-3'] },
  ]);
});

test('sends no statement in an interval without positions', async () => {
  announcer.scheduleAnnouncement('company-1', 'user-1');
  await vi.advanceTimersByTimeAsync(10_000);
  expect(pool.query).toHaveBeenCalledOnce();
});

test('publishes one event without ids for more than 100 users', async () => {
  for (let index = 0; index < 101; index++) announcer.scheduleAnnouncement('company-1', `user-${index}`);
  await vi.advanceTimersByTimeAsync(4000);
  expect(listPublishedEvents()).toMatchObject([{ userIds: null }]);
});

test('logs a failed notification', async () => {
  pool.query.mockRejectedValue(new Error('Connection terminated'));
  announcer.scheduleAnnouncement('company-1', 'user-1');
  await vi.advanceTimersByTimeAsync(2000);
  expect(logger.error).toHaveBeenCalledOnce();
});
