// A seed fixes the steps and the faults. How they interleave with requests in flight varies between runs.
import { selectEmployeeTasks } from '@waypost/mobile/store/employee-tasks/task-selectors';
import { enqueueFormResponse, enqueueMessage } from '@waypost/mobile/store/queue/enqueue';
import { selectOpenConflict } from '@waypost/mobile/store/queue/queue-selectors';
import { conflictAcknowledged, conflictResubmitted } from '@waypost/mobile/store/queue/queue-slice';
import fc from 'fast-check';
import { expect } from 'vitest';
import { requireSuccess } from '../support/api-client';
import { test } from '../support/api-test';
import { FAULTS } from '../support/faulty-network';
import { startPhoneSession } from '../support/phone-session';
import { createTestTemplate } from '../support/test-forms';
import {
  createTestTask,
  fetchTaskDetail,
  patchTask,
  postReplacement,
  postReview,
  postStatus,
} from '../support/test-tasks';

const SEED_COUNT = Number(process.env.QUEUE_SEED_COUNT ?? 12);
const TASK_COUNT = 3;
const STEP_COUNT = 30;
const FORM_FIELDS = [
  { key: 'notes', label: 'Notes', type: 'text', required: false },
  { key: 'photos', label: 'Photos', type: 'image', required: false },
];

const EMPLOYEE_ACTIONS = {
  advanceStatus(phone, task, note) {
    const { status } = phone.findTask(task);
    if (status === 'assigned') return phone.changeStatus(task, 'accepted', note);
    if (status === 'accepted') return phone.checkIn(task, { ...note, distanceM: 400 });
    if (status === 'in_progress') return phone.changeStatus(task, 'completed', note);
    return phone.addComment(task, note);
  },
  refuseWork(phone, task, note) {
    if (phone.findTask(task).status === 'assigned') return phone.changeStatus(task, 'declined', note);
    return phone.addComment(task, { ...note, failedVisitReason: 'no_access' });
  },
  addComment: (phone, task, note) => phone.addComment(task, note),
  saveForm(phone, { id, templateVersionId }, { text, photos }) {
    const values = { notes: text, photos: photos.map((photo) => photo.id) };
    return phone.dispatch(enqueueFormResponse({ taskId: id, templateVersionId, values }, photos));
  },
};

// The server refuses some of these in some statuses, which leaves the task as it was.
const DISPATCHER_ACTIONS = {
  editTask: ({ dispatcher }, { task }) => patchTask(dispatcher, task, { clientPhone: `555-${task.version}` }),
  cancelTask: ({ dispatcher }, { task }) => postStatus(dispatcher, task, 'cancelled'),
  replaceTask: ({ dispatcher, otherEmployee }, { task }) =>
    postReplacement(dispatcher, task, { assigneeId: otherEmployee.id }),
  swapAssignee: ({ dispatcher, employee, otherEmployee }, { task }) =>
    patchTask(dispatcher, task, {
      assigneeId: task.assigneeId === employee.id ? otherEmployee.id : employee.id,
    }),
  rejectCheckIn: ({ dispatcher }, { checkIns }) =>
    checkIns.length > 0 && postReview(dispatcher, checkIns.at(-1), 'rejected'),
};

/** Presses "Send again" where the conflict sheet offers it, and otherwise "OK". */
function answerConflict(phone) {
  const conflict = phone.selectState(selectOpenConflict);
  if (!conflict) return;
  const canResubmit = phone.mutations.some(
    ({ taskId, problem }) => taskId === conflict.taskId && problem?.type === 'conflict',
  );
  phone.dispatch(canResubmit ? conflictResubmitted(conflict) : conflictAcknowledged(conflict.taskId));
}

const PHONE_EVENTS = {
  disconnect: (phone) => phone.setOffline(true),
  reconnect: (phone) => phone.setOffline(false),
  restartApp: (phone) => phone.restartApp(),
  runTimers: (phone) => phone.timers.runTimers(),
  waitForRequests: (phone) => phone.manager.sendUnsentWork(),
  answerConflict,
};

function pickKey(object, ...weightedKeys) {
  return fc.constantFrom(...Object.keys(object), ...weightedKeys);
}

const taskIndex = fc.nat(TASK_COUNT - 1);
const stepArbitrary = fc.oneof(
  {
    weight: 8,
    arbitrary: fc.record({
      employeeAction: pickKey(EMPLOYEE_ACTIONS, ...Array(5).fill('advanceStatus')),
      taskIndex,
      photoCount: fc.constantFrom(0, 0, 0, 1, 2),
    }),
  },
  {
    weight: 3,
    arbitrary: fc.record({
      dispatcherAction: pickKey(DISPATCHER_ACTIONS, 'editTask', 'editTask'),
      taskIndex,
    }),
  },
  { weight: 8, arbitrary: fc.record({ phoneEvent: pickKey(PHONE_EVENTS, 'reconnect', 'waitForRequests') }) },
  { weight: 1, arbitrary: fc.constant({ sendsMessage: true }) },
);
const { stall, ...finiteFaults } = FAULTS;
const scenarioArbitrary = fc.record({
  steps: fc.array(stepArbitrary, { minLength: STEP_COUNT, maxLength: STEP_COUNT }),
  // The fault of each successive request. About one in three has one.
  faultNames: fc.array(fc.oneof(pickKey(finiteFaults), fc.constant(null), fc.constant(null)), {
    minLength: 150,
    maxLength: 150,
  }),
});

/** Runs the steps, and returns what the employee was told is saved, in order. */
async function runSteps(phone, team, tasks, steps) {
  const savedWork = [];
  for (const [stepIndex, step] of steps.entries()) {
    const task = tasks[step.taskIndex];
    const text = `Step ${stepIndex}`;
    if (step.phoneEvent) {
      await PHONE_EVENTS[step.phoneEvent](phone);
    } else if (step.dispatcherAction) {
      await DISPATCHER_ACTIONS[step.dispatcherAction](team, await fetchTaskDetail(team.dispatcher, task));
    } else if (step.sendsMessage) {
      await phone.dispatch(enqueueMessage({ threadId: team.employee.id, text }));
      savedWork.push({ parentId: team.employee.id, text, mediaIds: [] });
    } else if (phone.findTask(task)) {
      const photos = await phone.pickPhotos(step.photoCount);
      await EMPLOYEE_ACTIONS[step.employeeAction](phone, task, { text, photos });
      savedWork.push({ parentId: task.id, text, mediaIds: photos.map(({ id }) => id) });
    }
  }
  return savedWork;
}

/** The employee's records in the order of the transactions that wrote them. */
async function listStoredWork(server, employee) {
  const { rows } = await server.pool.query(
    `SELECT parent_id AS "parentId", text, media_ids AS "mediaIds" FROM (
       SELECT xmin::text::bigint, task_id, text, to_jsonb(media_ids) FROM task_events WHERE user_id = $1
       UNION ALL
       SELECT xmin::text::bigint, task_id, "values" ->> 'notes', "values" -> 'photos' FROM form_responses WHERE user_id = $1
       UNION ALL
       SELECT xmin::text::bigint, thread_id, text, '[]' FROM messages WHERE sender_id = $1
     ) AS records (transaction_id, parent_id, text, media_ids) ORDER BY transaction_id`,
    [employee.id],
  );
  return rows;
}

/** The sort is stable, so it keeps the order within each task and thread. */
function sortByParent(work) {
  return work.toSorted((first, second) => first.parentId.localeCompare(second.parentId));
}

const seeds = Array.from({ length: SEED_COUNT }, (_, index) => index + 1);

test.for(seeds)('loses, duplicates and reorders nothing (seed %i)', async (seed, { server, team }) => {
  const [{ steps, faultNames }] = fc.sample(scenarioArbitrary, { seed, numRuns: 1, unbiased: true });
  const template = await createTestTemplate(team.admin, { fields: FORM_FIELDS });
  const tasks = await Promise.all(
    Array.from({ length: TASK_COUNT }, () => createTestTask(team, { templateId: template.id })),
  );
  const phone = await startPhoneSession(server, team.employee);
  phone.network.findFault = () => FAULTS[faultNames.shift()];

  const savedWork = await runSteps(phone, team, tasks, steps);

  phone.network.clearFaults();
  phone.setOffline(false);
  await phone.runTimersUntil(async () => {
    answerConflict(phone);
    expect(await phone.manager.sendUnsentWork()).toMatchObject({ changeCount: 0 });
  });

  expect(sortByParent(await listStoredWork(server, team.employee))).toEqual(sortByParent(savedWork));
  const { tasks: serverTasks } = await requireSuccess(team.employee.api.get('/me/tasks'));
  await phone.runTimersUntil(() =>
    expect(new Set(phone.selectState(selectEmployeeTasks))).toEqual(new Set(serverTasks)),
  );
  expect(phone.services.fileStore.files).toEqual([]);
  expect(phone.recordedErrors).toEqual([]);
});
