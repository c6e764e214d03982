import { expect, test } from 'vitest';
import { calculateTaskListEtag } from './task-etag';

const CONTENT = {
  tasks: [
    { id: 'a', title: 'Air filter' },
    { id: 'b', title: 'Flush boiler' },
  ],
  events: [{ id: 'c' }, { id: 'd' }],
  formResponses: [],
};

test('ignores the order of tasks, fields and events', () => {
  const reorderedContent = {
    ...CONTENT,
    tasks: [CONTENT.tasks[1], { title: 'Air filter', id: 'a' }],
    events: CONTENT.events.toReversed(),
  };

  expect(calculateTaskListEtag(reorderedContent)).toBe(calculateTaskListEtag(CONTENT));
});

test.each([
  ['a removed task', { tasks: [CONTENT.tasks[0]] }],
  ['a changed field', { tasks: [CONTENT.tasks[0], { id: 'b', title: 'Flush boilers' }] }],
  ['a new event', { events: [...CONTENT.events, { id: 'e' }] }],
  ['a new form response', { formResponses: [{ id: 'e' }] }],
])('changes with %s', (_name, changes) => {
  expect(calculateTaskListEtag({ ...CONTENT, ...changes })).not.toBe(calculateTaskListEtag(CONTENT));
});
