import { getPrimaryAction, listTaskActions } from './task-actions';

const TASK = {
  assigneeId: 'maya',
  clientPhone: null,
  checkInState: null,
  failedVisitAt: null,
  replacedByTaskId: null,
  seriesId: null,
};

test.each([
  ['assign', { status: 'draft', assigneeId: null }],
  ['assign', { status: 'declined' }],
  ['edit', { status: 'assigned' }],
  ['message', { status: 'accepted' }],
  ['review', { status: 'in_progress', checkInState: 'pending' }],
  ['reschedule', { status: 'in_progress', failedVisitAt: '2027-01-08T10:00:00.000Z' }],
  ['shareProof', { status: 'completed', checkInState: 'confirmed' }],
  ['duplicate', { status: 'completed', checkInState: 'rejected' }],
  ['duplicate', { status: 'cancelled' }],
  ['openReplacement', { status: 'cancelled', replacedByTaskId: 'next' }],
])('the primary action is %s for %j', (action, fields) => {
  expect(getPrimaryAction({ ...TASK, ...fields })).toBe(action);
});

test('offers a replacement, not reassignment, for accepted work', () => {
  expect(listTaskActions({ ...TASK, status: 'accepted' })).toEqual([
    'edit',
    'replace',
    'reschedule',
    'message',
    'duplicate',
    'cancel',
  ]);
});

test('offers nothing that changes a completed task', () => {
  expect(listTaskActions({ ...TASK, status: 'completed' })).toEqual(['message', 'duplicate']);
});
