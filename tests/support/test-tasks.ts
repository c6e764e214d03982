import { randomUUID } from 'node:crypto';
import { offsetPoint } from '@waypost/domain/geo';
import { addMilliseconds, HOUR_MS } from '@waypost/domain/time';
import { requireSuccess } from './api-client';

export const TEST_SITE = { lat: 38.9096, lng: -77.0329 };

export function buildTaskRequest(fields = {}) {
  const windowStart = new Date().toISOString();
  return {
    clientId: randomUUID(),
    title: 'Repair walk-in cooler',
    address: '1420 P Street NW, Washington, DC 20005',
    ...TEST_SITE,
    windowStart,
    windowEnd: addMilliseconds(windowStart, HOUR_MS),
    priority: 'normal',
    clientName: 'Logan Corner Grocery',
    ...fields,
  };
}

export function patchTask(user, task, fields) {
  return user.api.patch(`/tasks/${task.id}`, { clientId: randomUUID(), version: task.version, ...fields });
}

export function postReplacement(user, task, fields = {}) {
  return user.api.post(`/tasks/${task.id}/replacement`, {
    clientId: randomUUID(),
    version: task.version,
    ...fields,
  });
}

export function postStatus(user, task, status, fields = {}) {
  return user.api.post(`/tasks/${task.id}/status`, {
    clientId: randomUUID(),
    version: task.version,
    status,
    ...fields,
  });
}

/** Checks in `distanceM` north of the task's point. */
export function postCheckIn(user, task, { distanceM = 80, ...fields } = {}) {
  return user.api.post(`/tasks/${task.id}/check-ins`, {
    clientId: randomUUID(),
    version: task.version,
    ...offsetPoint(task, distanceM, 0),
    accuracyM: 10,
    at: new Date().toISOString(),
    ...fields,
  });
}

export function postReview(user, checkIn, state) {
  return user.api.post(`/check-ins/${checkIn.id}/review`, { clientId: randomUUID(), state });
}

export function postComment(user, task, fields) {
  return user.api.post(`/tasks/${task.id}/comments`, { clientId: randomUUID(), ...fields });
}

export function fetchTaskDetail(user, task) {
  return requireSuccess(user.api.get(`/tasks/${task.id}`));
}

/** Creates a task for `employee` and takes it to `status` through the API. */
export async function createTestTask({ dispatcher, employee }, { status = 'assigned', ...fields } = {}) {
  const acceptTask = (task) => postStatus(employee, task, 'accepted');
  const checkInAtTask = (task) => postCheckIn(employee, task);
  const stepsByStatus = {
    draft: [],
    assigned: [],
    accepted: [acceptTask],
    declined: [(task) => postStatus(employee, task, 'declined', { text: 'My van is in the shop' })],
    in_progress: [acceptTask, checkInAtTask],
    completed: [acceptTask, checkInAtTask, (task) => postStatus(employee, task, 'completed')],
    cancelled: [(task) => postStatus(dispatcher, task, 'cancelled')],
  };

  const request = buildTaskRequest({ assigneeId: status === 'draft' ? null : employee.id, ...fields });
  let { task } = await requireSuccess(dispatcher.api.post('/tasks', request));
  for (const runStep of stepsByStatus[status]) ({ task } = await requireSuccess(runStep(task)));
  return task;
}
