import { randomUUID } from 'node:crypto';
import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { offsetPoint } from '@waypost/domain/geo';
import { MINUTE_MS } from '@waypost/domain/time';
import { enqueueFormResponse } from '@waypost/mobile/store/queue/enqueue';
import { tasksChanged } from '@waypost/mobile/store/sync-actions';
import { expect, onTestFinished } from 'vitest';
import { test } from '../support/api-test';
import { startPhoneSession, waitFor } from '../support/phone-session';
import { createTestTemplate, SERVICE_REPORT_FIELDS } from '../support/test-forms';
import { createTestTask, TEST_SITE } from '../support/test-tasks';

const TASK_COUNT = 30;
const MINUTES_PER_TASK = (8 * 60) / TASK_COUNT;

/** Returns a function that counts the bytes, in both directions, of the connections accepted from now on. */
function startCountingBytes() {
  const sockets = [];
  const addSocket = ({ socket }) => sockets.push(socket);
  subscribe('net.server.socket', addSocket);
  onTestFinished(() => void unsubscribe('net.server.socket', addSocket));
  return () => sockets.reduce((sum, socket) => sum + socket.bytesRead + socket.bytesWritten, 0);
}

/** The app is in the background, and sends one fix a minute. */
async function trackInBackground(server, phone, point, minuteCount) {
  phone.device.isForeground.setValue(false);
  for (let minute = 0; minute < minuteCount; minute++) {
    server.clock.advanceTime(MINUTE_MS);
    const at = server.clock.getNow().toISOString();
    await phone.services.location.deliverSamples([
      { at, lat: point.lat, lng: point.lng, accuracyM: 8, isMocked: false },
    ]);
  }
}

async function runInForeground(phone, task, actions) {
  phone.device.isForeground.setValue(true);
  await phone.waitUntilIdle();
  for (const runAction of actions) {
    await runAction();
    await phone.waitUntilSent();
    // The socket's events for these actions are coalesced here. In a real shift each one causes a fetch.
    phone.dispatch(tasksChanged({ taskIds: [task.id] }));
    await phone.waitUntilIdle();
  }
}

test('an 8-hour shift with 30 tasks and no photos uses under 1.5 MB', async ({ server, team, annotate }) => {
  server.clock.setTime('2027-01-08T13:00:00Z');
  const template = await createTestTemplate(team.admin, {
    fields: SERVICE_REPORT_FIELDS.filter(({ type }) => type !== 'image'),
  });
  const tasks = [];
  for (let index = 0; index < TASK_COUNT; index++) {
    tasks.push(
      await createTestTask(team, {
        title: `Stop ${index}`,
        templateId: template.id,
        ...offsetPoint(TEST_SITE, index * 311, 0),
      }),
    );
  }
  const countBytes = startCountingBytes();
  const phone = await startPhoneSession(server, team.employee, {
    deviceClock: server.clock,
    deviceSettings: { position: null },
  });
  const { buffer } = phone.services.shiftTracker.getUserTracking(team.employee.id);
  await buffer.appendShiftChange({
    clientId: randomUUID(),
    shiftOn: true,
    at: server.clock.getNow().toISOString(),
  });
  await waitFor(() => expect(phone.services.location.areUpdatesStarted).toBe(true));

  for (const task of tasks) {
    const answers = {
      taskId: task.id,
      templateVersionId: template.versionId,
      values: { work: 'Repaired', temperature: 38 },
    };
    await trackInBackground(server, phone, task, MINUTES_PER_TASK / 2);
    await runInForeground(phone, task, [
      () => phone.changeStatus(task, 'accepted'),
      () => phone.checkIn(task),
    ]);
    await trackInBackground(server, phone, task, MINUTES_PER_TASK / 2);
    await runInForeground(phone, task, [
      () => phone.dispatch(enqueueFormResponse(answers)),
      () => phone.changeStatus(task, 'completed', { text: 'Replaced the worn part and cleaned the unit.' }),
    ]);
  }

  await annotate(`${countBytes()} bytes in ${phone.network.requests.length} requests`);
  expect(countBytes()).toBeLessThan(1_500_000);
});
