import { expect, test } from 'vitest';
import { findCurrentTask } from './live-map';

function buildTask(status, time, fields = {}) {
  return {
    assigneeId: 'maya',
    status,
    windowStart: `2027-01-08T${time}:00.000Z`,
    plannedArrival: null,
    ...fields,
  };
}

test('prefers work in progress to an earlier accepted task', () => {
  const tasks = [buildTask('accepted', '08:00'), buildTask('in_progress', '10:00')];
  expect(findCurrentTask(tasks, 'maya')).toBe(tasks[1]);
});

test('takes the latest check-in among several tasks in progress', () => {
  const tasks = [
    buildTask('in_progress', '08:00', { checkedInAt: '2027-01-08T08:05:00.000Z' }),
    buildTask('in_progress', '10:00', { checkedInAt: '2027-01-08T10:05:00.000Z' }),
  ];
  expect(findCurrentTask(tasks, 'maya')).toBe(tasks[1]);
});

test('orders accepted tasks by their planned arrival', () => {
  const tasks = [
    buildTask('accepted', '08:00', { plannedArrival: '2027-01-08T11:00:00.000Z' }),
    buildTask('accepted', '10:00'),
  ];
  expect(findCurrentTask(tasks, 'maya')).toBe(tasks[1]);
});

test("ignores finished tasks and other employees' tasks", () => {
  const tasks = [buildTask('completed', '08:00'), buildTask('accepted', '10:00', { assigneeId: 'diego' })];
  expect(findCurrentTask(tasks, 'maya')).toBeUndefined();
});
