import { selectUser } from '@waypost/mobile/store/account-slice';
import { formDraftChanged } from '@waypost/mobile/store/drafts-slice';
import { enqueueStatusChange } from '@waypost/mobile/store/queue/enqueue';
import { selectOpenConflict } from '@waypost/mobile/store/queue/queue-selectors';
import { conflictResubmitted } from '@waypost/mobile/store/queue/queue-slice';
import { describe, expect } from 'vitest';
import { requireSuccess } from '../support/api-client';
import { test } from '../support/api-test';
import {
  fetchEmployeeEvents,
  startOfflineSession,
  startPhoneSession,
  waitFor,
} from '../support/phone-session';
import { createTestTaskWithForm } from '../support/test-forms';
import {
  createTestTask,
  fetchTaskDetail,
  patchTask,
  postCheckIn,
  postReview,
  postStatus,
} from '../support/test-tasks';

async function waitForConflict(phone) {
  await waitFor(() => expect(phone.selectState(selectOpenConflict)).toBeDefined());
  return phone.selectState(selectOpenConflict);
}

/** Accepts, checks in and completes offline while the dispatcher runs `changeTask`, and then reconnects. */
async function createConflict(server, team, changeTask) {
  const task = await createTestTask(team);
  const phone = await startOfflineSession(server, team.employee);
  await phone.changeStatus(task, 'accepted');
  await phone.checkIn(task);
  await phone.changeStatus(task, 'completed', { text: 'Fan replaced', photos: await phone.pickPhotos(2) });
  const recordedWork = phone.mutations.map(({ at, body, media }) => ({
    at,
    text: body.text ?? null,
    lat: body.lat ?? null,
    mediaIds: media.map(({ id }) => id),
  }));
  await requireSuccess(changeTask(task));
  phone.setOffline(false);
  return { phone, task, recordedWork, conflict: await waitForConflict(phone) };
}

describe('when the actions are still allowed', () => {
  function createEditConflict(server, team) {
    return createConflict(server, team, (task) =>
      patchTask(team.dispatcher, task, { clientPhone: '555-0142' }),
    );
  }

  test('says what the dispatcher changed', async ({ server, team }) => {
    const { conflict } = await createEditConflict(server, team);

    expect(conflict.dispatcherEvents).toMatchObject([
      { userName: 'Sam Rivera', details: { changes: [{ field: 'clientPhone', to: '555-0142' }] } },
    ]);
  });

  test('sends nothing until the employee decides', async ({ server, team }) => {
    const { phone, task } = await createEditConflict(server, team);

    await phone.manager.sendUnsentWork();

    expect(await fetchEmployeeEvents(team, task)).toEqual([]);
  });

  test('"Send again" resubmits them with their times, position and photos', async ({ server, team }) => {
    const { phone, task, recordedWork, conflict } = await createEditConflict(server, team);

    phone.dispatch(conflictResubmitted(conflict));
    await phone.waitUntilSent();

    const events = await fetchEmployeeEvents(team, task);
    expect(events).toMatchObject(recordedWork);
    expect(events.map(({ toStatus }) => toStatus)).toEqual(['accepted', 'in_progress', 'completed']);
  });

  test('"Send again" does not hide a second edit', async ({ server, team }) => {
    const { phone, task, conflict } = await createEditConflict(server, team);
    await requireSuccess(
      patchTask(team.dispatcher, { ...task, version: conflict.version }, { title: 'Replace the fan' }),
    );
    await phone.refreshTasks();

    phone.dispatch(conflictResubmitted(conflict));

    expect((await waitForConflict(phone)).dispatcherEvents).toMatchObject([
      { details: { changes: [{ field: 'title' }] } },
    ]);
  });

  test('a refetch while a sheet is open does not hide the edit', async ({ server, team }) => {
    const displayedTask = await createTestTask(team, { status: 'in_progress' });
    const phone = await startPhoneSession(server, team.employee);
    await requireSuccess(patchTask(team.dispatcher, displayedTask, { title: 'Replace both fans' }));
    await phone.refreshTasks();

    await phone.dispatch(enqueueStatusChange(displayedTask, { status: 'completed' }));

    expect((await waitForConflict(phone)).dispatcherEvents).toHaveLength(1);
  });
});

describe('when the actions are no longer allowed', () => {
  const cancelTask = (team, task) => postStatus(team.dispatcher, task, 'cancelled');
  const reassignTask = (team, task) =>
    patchTask(team.dispatcher, task, { assigneeId: team.otherEmployee.id });
  const DECISIONS = [
    ['cancelled', cancelTask],
    ['reassigned', reassignTask],
  ];

  test.for(DECISIONS)(
    'delivers each action on a %s task as its own comment',
    async ([, changeTask], { server, team }) => {
      const { phone, task, recordedWork } = await createConflict(server, team, (task) =>
        changeTask(team, task),
      );

      await phone.waitUntilSent();

      const events = await fetchEmployeeEvents(team, task);
      expect(events).toMatchObject(recordedWork);
      expect(events.map(({ details }) => details.attemptedAction)).toEqual([
        'accept',
        'check_in',
        'complete',
      ]);
    },
  );

  test('shows a cancelled task as cancelled', async ({ server, team }) => {
    const { phone, task } = await createConflict(server, team, (task) => cancelTask(team, task));

    expect(phone.findTask(task).status).toBe('cancelled');
  });

  test('removes a reassigned task from the list', async ({ server, team }) => {
    const { phone, task } = await createConflict(server, team, (task) => reassignTask(team, task));

    await phone.waitUntilSent();

    expect(phone.findTask(task)).toBeUndefined();
  });

  test('delivers the actions of an employee who has become a dispatcher', async ({ server, team }) => {
    const changeRole = () => team.admin.api.patch(`/users/${team.employee.id}`, { role: 'dispatcher' });
    const { phone, task } = await createConflict(server, team, changeRole);
    await waitFor(() => expect(phone.selectState(selectUser).role).toBe('dispatcher'));

    phone.dispatch(conflictResubmitted(phone.selectState(selectOpenConflict)));
    await phone.waitUntilSent();

    expect(await fetchEmployeeEvents(team, task)).toHaveLength(3);
  });

  test('delivers a completion as a comment after the check-in was rejected', async ({ server, team }) => {
    const task = await createTestTask(team, { status: 'accepted' });
    const { checkIn } = await requireSuccess(postCheckIn(team.employee, task, { distanceM: 400 }));
    const phone = await startOfflineSession(server, team.employee);
    await phone.changeStatus(task, 'completed');
    await requireSuccess(postReview(team.dispatcher, checkIn, 'rejected'));

    phone.setOffline(false);
    await phone.waitUntilSent();

    expect((await fetchEmployeeEvents(team, task)).at(-1).details).toEqual({ attemptedAction: 'complete' });
    expect(phone.findTask(task).status).toBe('accepted');
  });

  test.for(DECISIONS)(
    'sends the unsent form draft of a %s task',
    async ([, changeTask], { server, team }) => {
      const { task, template } = await createTestTaskWithForm(team, { status: 'assigned' });
      const phone = await startOfflineSession(server, team.employee);
      const values = { temperature: 38 };
      phone.dispatch(formDraftChanged({ taskId: task.id, templateVersionId: template.versionId, values }));
      await requireSuccess(changeTask(team, task));

      phone.setOffline(false);

      await waitFor(async () =>
        expect((await fetchTaskDetail(team.dispatcher, task)).formResponses).toMatchObject([{ values }]),
      );
    },
  );
});
