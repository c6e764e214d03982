import { randomUUID } from 'node:crypto';
import { MAX_TEXT_LENGTH } from '@waypost/domain/limits';
import { addMilliseconds, HOUR_MS } from '@waypost/domain/time';
import { taskListReceived } from '@waypost/mobile/store/employee-tasks/employee-tasks-slice';
import { selectTaskEntry, selectTaskTemplate } from '@waypost/mobile/store/employee-tasks/task-selectors';
import { describe, expect, onTestFinished, vi } from 'vitest';
import { test } from '../support/api-test';
import { fetchEmployeeEvents, startOfflineSession, startPhoneSession } from '../support/phone-session';
import { createTestTaskWithForm } from '../support/test-forms';
import { createTestTask } from '../support/test-tasks';

/** Runs `beforeCall` before each call of `methodName` for the slice `sliceKey`. Returns the spy. */
function interceptStorage({ storage }, methodName, sliceKey, beforeCall) {
  const callMethod = storage[methodName];
  return vi.spyOn(storage, methodName).mockImplementation(async (key, value) => {
    if (key.endsWith(`persist:${sliceKey}`)) await beforeCall();
    return callMethod(key, value);
  });
}

function throwStorageError() {
  throw new Error('Injected storage failure');
}

async function killAppWithQueuedComment(server, team) {
  const task = await createTestTask(team);
  const phone = await startOfflineSession(server, team.employee);
  await phone.addComment(task, { text: 'Gate code is 4412' });
  phone.killApp();
  return phone;
}

describe('start-up', () => {
  test('has the tasks, timelines and templates without a connection', async ({ server, team }) => {
    const { task, template } = await createTestTaskWithForm(team);
    const phone = await startOfflineSession(server, team.employee);
    await phone.session.flushStorage();

    await phone.restartApp();

    expect(phone.selectState(selectTaskEntry, task.id)).toMatchObject({ task, events: { length: 3 } });
    expect(phone.selectState(selectTaskTemplate, task.id)).toEqual(template);
  });

  test('does not overwrite a queue that cannot be read', async ({ server, team }) => {
    const phone = await killAppWithQueuedComment(server, team);
    const readSpy = interceptStorage(phone.services, 'getItem', 'queue', throwStorageError);
    await phone.manager.restoreSession();
    expect(phone.sessionState.status).toBe('storage_failed');

    readSpy.mockRestore();
    await phone.manager.restoreSession();

    expect(phone.mutations).toHaveLength(1);
  });

  test('waits for a queue that is slow to read', async ({ server, team }) => {
    const phone = await killAppWithQueuedComment(server, team);
    vi.useFakeTimers();
    onTestFinished(() => vi.useRealTimers());
    interceptStorage(
      phone.services,
      'getItem',
      'queue',
      () => new Promise((resolve) => setTimeout(resolve, 10_000)),
    );

    await Promise.all([phone.manager.restoreSession(), vi.advanceTimersByTimeAsync(10_000)]);

    expect(phone.mutations).toHaveLength(1);
  });

  test.for(['employeeTasks', 'chat', 'account'])(
    'opens the queue although the %s cache cannot be read',
    async (sliceKey, { server, team }) => {
      const phone = await killAppWithQueuedComment(server, team);
      interceptStorage(phone.services, 'getItem', sliceKey, throwStorageError);

      await phone.manager.restoreSession();

      expect(phone.mutations).toHaveLength(1);
    },
  );
});

describe('writing', () => {
  test('reports a change that cannot be stored, and does not send it', async ({ server, team }) => {
    const task = await createTestTask(team);
    const phone = await startPhoneSession(server, team.employee);
    const consoleSpy = vi.spyOn(console, 'error').mockReturnValue();
    onTestFinished(() => consoleSpy.mockRestore());
    interceptStorage(phone.services, 'setItem', 'queue', throwStorageError);

    await expect(phone.changeStatus(task, 'accepted')).rejects.toThrow('Injected storage failure');

    expect(phone.findTask(task).status).toBe('assigned');
    expect(await fetchEmployeeEvents(team, task)).toEqual([]);
  });

  test('refuses a change that would make the queue unreadable on Android', async ({ server, team }) => {
    const task = await createTestTask(team);
    const phone = await startOfflineSession(server, team.employee);
    const consoleSpy = vi.spyOn(console, 'error').mockReturnValue();
    onTestFinished(() => consoleSpy.mockRestore());

    await expect(phone.addComment(task, { text: 'я'.repeat(1_000_000) })).rejects.toThrow(
      'must have at most',
    );
  });

  test('stores the earliest tasks of a list that exceeds 2 MB', async ({ server, team }) => {
    const task = await createTestTask(team, { comments: 'я'.repeat(MAX_TEXT_LENGTH) });
    const phone = await startOfflineSession(server, team.employee);
    const tasks = Array.from({ length: 500 }, (_, index) => ({
      ...task,
      id: randomUUID(),
      windowStart: addMilliseconds(task.windowStart, -index * HOUR_MS),
    }));
    const records = { events: [], checkIns: [], formResponses: [], media: [], templates: [] };
    phone.dispatch(taskListReceived({ tasks, ...records }));
    await phone.session.flushStorage();

    await phone.restartApp();

    expect(phone.findTask(tasks.at(-1))).toBeDefined();
    expect(phone.findTask(tasks[0])).toBeUndefined();
  });
});
