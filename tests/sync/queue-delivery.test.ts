import { HOUR_MS, MINUTE_MS } from '@waypost/domain/time';
import { selectTaskEntry } from '@waypost/mobile/store/employee-tasks/task-selectors';
import { enqueueAcceptances, enqueueFormResponse } from '@waypost/mobile/store/queue/enqueue';
import { selectOpenConflict } from '@waypost/mobile/store/queue/queue-selectors';
import { mutationRetried } from '@waypost/mobile/store/queue/queue-slice';
import { describe, expect } from 'vitest';
import { requireSuccess } from '../support/api-client';
import { test } from '../support/api-test';
import { readFileContent } from '../support/fake-file-services';
import { FAULTS } from '../support/faulty-network';
import {
  fetchEmployeeEvents,
  startOfflineSession,
  startPhoneSession,
  waitFor,
} from '../support/phone-session';
import { createTestTaskWithForm, putTemplate } from '../support/test-forms';
import { createTestTask, fetchTaskDetail } from '../support/test-tasks';

describe('work done offline', () => {
  test('shows on the task before it is sent', async ({ server, team }) => {
    const task = await createTestTask(team);
    const phone = await startOfflineSession(server, team.employee);

    await phone.changeStatus(task, 'accepted');
    await phone.checkIn(task);

    expect(phone.findTask(task)).toMatchObject({ status: 'in_progress', checkInState: 'confirmed' });
  });

  test('syncs accept, check-in and complete without a conflict, each at its own time', async ({
    server,
    team,
  }) => {
    const task = await createTestTask(team);
    const phone = await startOfflineSession(server, team.employee);
    const { deviceClock } = phone.services;
    const steps = {
      accepted: () => phone.changeStatus(task, 'accepted'),
      in_progress: () => phone.checkIn(task),
      completed: () => phone.changeStatus(task, 'completed'),
    };
    const expectedEvents = [];
    for (const [toStatus, runStep] of Object.entries(steps)) {
      deviceClock.advanceTime(20 * MINUTE_MS);
      expectedEvents.push({ toStatus, at: deviceClock.getNow().toISOString() });
      await runStep();
    }

    server.clock.advanceTime(2 * HOUR_MS);
    phone.setOffline(false);
    await phone.waitUntilSent();

    expect(await fetchEmployeeEvents(team, task)).toMatchObject(expectedEvents);
    expect(phone.selectState(selectOpenConflict)).toBeUndefined();
  });

  test('keeps the photos of two completed tasks apart', async ({ server, team }) => {
    const tasks = [
      await createTestTask(team, { status: 'in_progress' }),
      await createTestTask(team, { status: 'in_progress' }),
    ];
    const phone = await startOfflineSession(server, team.employee);
    const expectedContents = [];
    for (const task of tasks) {
      const photos = await phone.pickPhotos(1);
      expectedContents.push([readFileContent(await phone.services.fileStore.findFileUri(photos[0]))]);
      await phone.changeStatus(task, 'completed', { photos });
    }

    phone.setOffline(false);
    await phone.waitUntilSent();

    async function downloadCompletionPhotos(task) {
      const { mediaIds } = (await fetchEmployeeEvents(team, task)).at(-1);
      return Promise.all(
        mediaIds.map((id) => requireSuccess(team.dispatcher.api.get(`/media/${id}/content`))),
      );
    }
    expect(await Promise.all(tasks.map(downloadCompletionPhotos))).toEqual(expectedContents);
  });

  test('is sent first in, first out across tasks', async ({ server, team }) => {
    const [first, second] = [await createTestTask(team), await createTestTask(team)];
    const phone = await startOfflineSession(server, team.employee);
    const commentedTasks = [first, first, second, first];
    for (const task of commentedTasks) await phone.addComment(task, { text: 'Noted' });
    await waitFor(() => expect(phone.timers.listDelays()).toContain(MINUTE_MS));

    phone.setOffline(false);
    await phone.runTimersUntil(() => expect(phone.mutations).toEqual([]));

    expect(phone.network.listRequests(/comments/).map(({ route }) => route)).toEqual(
      commentedTasks.map(({ id }) => `POST /tasks/${id}/comments`),
    );
  });

  test('survives the app being killed as soon as it is reported saved', async ({ server, team }) => {
    const task = await createTestTask(team, { status: 'in_progress' });
    const phone = await startOfflineSession(server, team.employee);
    const photos = await phone.pickPhotos(2);
    await phone.changeStatus(task, 'completed', { photos });

    await phone.restartApp();
    phone.setOffline(false);
    await phone.waitUntilSent();

    expect((await fetchEmployeeEvents(team, task)).at(-1)).toMatchObject({
      toStatus: 'completed',
      mediaIds: photos.map(({ id }) => id),
    });
  });

  test('accepts several tasks at once', async ({ server, team }) => {
    const tasks = [await createTestTask(team), await createTestTask(team)];
    const phone = await startOfflineSession(server, team.employee);
    await phone.dispatch(enqueueAcceptances(tasks));

    phone.setOffline(false);
    await phone.waitUntilSent();

    const response = await requireSuccess(team.employee.api.get('/me/tasks'));
    expect(response.tasks).toMatchObject([{ status: 'accepted' }, { status: 'accepted' }]);
  });

  test('delivers answers to a template that was edited meanwhile', async ({ server, team }) => {
    const field = { key: 'notes', label: 'Notes', type: 'text', required: true };
    const { task, template } = await createTestTaskWithForm(team, { fields: [field] });
    const phone = await startOfflineSession(server, team.employee);
    await requireSuccess(
      putTemplate(team.admin, template, { fields: [{ ...field, key: 'pressure', type: 'number' }] }),
    );
    const values = { notes: 'Fan replaced' };
    await phone.dispatch(
      enqueueFormResponse({ taskId: task.id, templateVersionId: template.versionId, values }),
    );
    await phone.changeStatus(task, 'completed');

    phone.setOffline(false);
    await phone.waitUntilSent();

    expect(await fetchTaskDetail(team.dispatcher, task)).toMatchObject({
      task: { status: 'completed' },
      formResponses: [{ values }],
    });
  });
});

describe('a response that does not arrive after the commit', () => {
  test.for(['lostResponse', 'truncatedResponse'])(
    'leaves one record and no conflict (%s)',
    async (faultName, { server, team }) => {
      const task = await createTestTask(team);
      const phone = await startPhoneSession(server, team.employee);
      phone.network.injectFault(/status/, FAULTS[faultName], 1);

      await phone.changeStatus(task, 'accepted');
      await phone.runTimersUntil(() => expect(phone.mutations).toEqual([]));

      expect(phone.network.listRequests(/status/)).toHaveLength(2);
      expect(await fetchEmployeeEvents(team, task)).toHaveLength(1);
      expect(phone.selectState(selectOpenConflict)).toBeUndefined();
    },
  );

  test('does not show the comment twice after a refetch', async ({ server, team }) => {
    const task = await createTestTask(team);
    const phone = await startPhoneSession(server, team.employee);
    phone.network.injectFault(/comments/, FAULTS.lostResponse);
    await phone.addComment(task, { text: 'Gate code is 4412' });
    await waitFor(async () => expect(await fetchEmployeeEvents(team, task)).toHaveLength(1));

    await phone.refreshTasks();

    expect(
      phone.selectState(selectTaskEntry, task.id).events.filter(({ type }) => type === 'comment'),
    ).toHaveLength(1);
  });
});

describe('retries', () => {
  async function startWithFailedComment(server, team, fault) {
    const task = await createTestTask(team);
    const phone = await startPhoneSession(server, team.employee);
    await phone.waitUntilIdle();
    phone.network.injectFault(/./, fault);
    await phone.addComment(task, { text: 'Gate code is 4412' });
    await phone.runTimersUntil(() => expect(phone.mutations[0].problem).toEqual({ type: 'failed' }));
    return { phone, task };
  }

  test.for(['droppedRequest', 'serverError', 'rateLimit'])(
    'stop after 3 (%s)',
    async (faultName, { server, team }) => {
      const { phone } = await startWithFailedComment(server, team, FAULTS[faultName]);

      expect(phone.network.listRequests(/comments/)).toHaveLength(4);
    },
  );

  test.for(['captivePortal200', 'captivePortal403'])(
    'drop and clear nothing when Wi-Fi answers with an HTML page (%s)',
    async (faultName, { server, team }) => {
      const { phone, task } = await startWithFailedComment(server, team, FAULTS[faultName]);

      await phone.refreshTasks();

      expect(phone.mutations).toHaveLength(1);
      expect(phone.findTask(task)).toMatchObject({ title: task.title });
    },
  );

  test.for([
    ['reconnect', (phone) => [true, false].forEach((isOffline) => phone.setOffline(isOffline))],
    ['foreground', (phone) => [false, true].forEach(phone.device.isForeground.setValue)],
    ['Retry', (phone) => phone.dispatch(mutationRetried(phone.mutations[0].clientId))],
  ])('start again on %s', async ([, triggerRetry], { server, team }) => {
    const { phone, task } = await startWithFailedComment(server, team, FAULTS.serverError);
    phone.network.clearFaults();

    triggerRetry(phone);
    await phone.waitUntilSent();

    expect(await fetchEmployeeEvents(team, task)).toHaveLength(1);
  });
});

describe('uploads', () => {
  async function startWithUploadFault(server, team, fault) {
    const [task, otherTask] = [await createTestTask(team), await createTestTask(team)];
    const phone = await startPhoneSession(server, team.employee);
    const photos = await phone.pickPhotos(1);
    phone.network.injectFault(new RegExp(`PUT /media/${photos[0].id}`), fault);
    await phone.addComment(task, { photos });
    return { phone, task, otherTask };
  }

  test('one that keeps failing is marked as failed while other tasks sync', async ({ server, team }) => {
    const { phone, task, otherTask } = await startWithUploadFault(server, team, FAULTS.droppedRequest);

    await phone.changeStatus(otherTask, 'accepted');

    await phone.runTimersUntil(() =>
      expect(phone.mutations).toMatchObject([{ taskId: task.id, problem: { type: 'failed' } }]),
    );
  });

  test('one that stalls holds back only the later changes of its own task', async ({ server, team }) => {
    const { phone, task, otherTask } = await startWithUploadFault(server, team, FAULTS.stall);

    await phone.changeStatus(task, 'accepted');
    await phone.changeStatus(otherTask, 'accepted', { photos: await phone.pickPhotos(1) });

    await waitFor(() => expect(phone.mutations).toMatchObject([{ taskId: task.id }, { taskId: task.id }]));
  });

  test('a file that the server already has is not uploaded again', async ({ server, team }) => {
    const { phone } = await startWithUploadFault(server, team, FAULTS.lostResponse);

    await phone.runTimersUntil(() => expect(phone.mutations).toEqual([]));

    expect(phone.network.listRequests(/PUT \/media/)).toHaveLength(1);
  });

  test('a file leaves the phone once its change is acknowledged', async ({ server, team }) => {
    const task = await createTestTask(team);
    const phone = await startPhoneSession(server, team.employee);

    await phone.addComment(task, { photos: await phone.pickPhotos(2) });
    await phone.waitUntilSent();

    expect(phone.services.fileStore.files).toEqual([]);
  });
});
