import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { PRIORITIES } from './task';
import { groupTasksByDate } from './task-groups';
import { TASK_STATUSES } from './task-status';
import { addMilliseconds, HOUR_MS } from './time';

const NOW = new Date('2030-01-08T12:00:00-05:00');

/** Builds a task whose window is given in hours from NOW. */
function buildTask({ startHour = 0, endHour = startHour + 1, ...fields }) {
  return {
    number: 1,
    status: 'assigned',
    priority: 'normal',
    plannedArrival: null,
    windowStart: addMilliseconds(NOW, startHour * HOUR_MS),
    windowEnd: addMilliseconds(NOW, endHour * HOUR_MS),
    ...fields,
  };
}

const groupTasks = (fieldSets) => groupTasksByDate(fieldSets.map(buildTask), NOW, 'America/New_York');
const listKeys = (...fieldSets) => groupTasks(fieldSets).map((group) => group.key);
const listNumbers = (...fieldSets) =>
  groupTasks(fieldSets).flatMap(({ tasks }) => tasks.map((task) => task.number));

describe('groups', () => {
  test('are ordered as today, overdue, then later dates', () => {
    const keys = listKeys({ startHour: 48 }, { startHour: -48 }, { startHour: 24 }, { startHour: 0 });
    expect(keys).toEqual(['2030-01-08', 'overdue', '2030-01-09', '2030-01-10']);
  });

  test("use the date in the company's timezone", () => {
    expect(listKeys({ startHour: 11 })).toEqual(['2030-01-08']);
  });

  test("count an earlier task as today's while its window is open", () => {
    expect(listKeys({ startHour: -24, endHour: 1 })).toEqual(['2030-01-08']);
  });

  test('use the planned date within a window of several days', () => {
    const plannedArrival = addMilliseconds(NOW, 48 * HOUR_MS);
    expect(listKeys({ endHour: 72, plannedArrival })).toEqual(['2030-01-10']);
  });

  test('ignore a planned date after the window', () => {
    const plannedArrival = addMilliseconds(NOW, 13 * HOUR_MS);
    expect(listKeys({ endHour: 1, plannedArrival })).toEqual(['2030-01-08']);
  });

  test("count a task completed before its planned date as today's", () => {
    const plannedArrival = addMilliseconds(NOW, 48 * HOUR_MS);
    expect(listKeys({ endHour: 72, plannedArrival, status: 'completed' })).toEqual(['2030-01-08']);
  });

  test('do not count a completed task as overdue', () => {
    expect(listKeys({ startHour: -24, status: 'completed' })).toEqual(['2030-01-08']);
  });
});

describe('order within a group', () => {
  test('puts a higher priority before an earlier time', () => {
    expect(listNumbers({ number: 1 }, { number: 2, startHour: 3, priority: 'high' })).toEqual([2, 1]);
  });

  test('puts the earlier time first at equal priority', () => {
    expect(listNumbers({ number: 1, startHour: 3 }, { number: 2 })).toEqual([2, 1]);
  });

  test('uses plannedArrival instead of windowStart when it is set', () => {
    const plannedArrival = addMilliseconds(NOW, 4 * HOUR_MS);
    expect(listNumbers({ number: 1, endHour: 5, plannedArrival }, { number: 2, startHour: 2 })).toEqual([
      2, 1,
    ]);
  });

  test('puts finished tasks after open ones', () => {
    expect(listNumbers({ number: 1, status: 'completed', priority: 'urgent' }, { number: 2 })).toEqual([
      2, 1,
    ]);
  });
});

describe('any set of tasks', () => {
  const fieldSetsArbitrary = fc
    .array(
      fc.record({
        startHour: fc.integer({ min: -72, max: 72 }),
        status: fc.constantFrom(...TASK_STATUSES),
        priority: fc.constantFrom(...PRIORITIES),
      }),
    )
    .map((fieldSets) => fieldSets.map((fields, index) => ({ ...fields, number: index })));

  test('has each task in exactly one group', () => {
    const property = fc.property(fieldSetsArbitrary, (fieldSets) => {
      const numbers = listNumbers(...fieldSets).sort((first, second) => first - second);
      expect(numbers).toEqual([...fieldSets.keys()]);
    });
    fc.assert(property, { seed: 1 });
  });

  test('is grouped independently of its input order', () => {
    const property = fc.property(fieldSetsArbitrary, (fieldSets) => {
      expect(groupTasks(fieldSets.toReversed())).toEqual(groupTasks(fieldSets));
    });
    fc.assert(property, { seed: 1 });
  });
});
