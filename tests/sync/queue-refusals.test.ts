import { enqueueFormResponse } from '@waypost/mobile/store/queue/enqueue';
import {
  mutationDiscarded,
  mutationTextCorrected,
  queuedFileRemoved,
} from '@waypost/mobile/store/queue/queue-slice';
import { expect } from 'vitest';
import { test } from '../support/api-test';
import {
  fetchEmployeeEvents,
  startOfflineSession,
  startPhoneSession,
  waitFor,
} from '../support/phone-session';
import { createTestTaskWithForm } from '../support/test-forms';
import { createTestTask, fetchTaskDetail } from '../support/test-tasks';

const UNSTORABLE_TEXT = 'Pasted \0 text';
const REQUIRED_NOTES_FORM = { fields: [{ key: 'notes', label: 'Notes', type: 'text', required: true }] };

async function waitForRefusal(phone, code) {
  await waitFor(() => expect(phone.mutations[0].problem).toMatchObject({ type: 'refused', code }));
  return phone.mutations[0];
}

function enqueueAnswers(phone, { id, templateVersionId }, values, media) {
  return phone.dispatch(enqueueFormResponse({ taskId: id, templateVersionId, values }, media));
}

test('sends a completion refused with 422 once the form is filled in', async ({ server, team }) => {
  const { task } = await createTestTaskWithForm(team, REQUIRED_NOTES_FORM);
  const phone = await startPhoneSession(server, team.employee);
  await phone.changeStatus(task, 'completed');
  await waitForRefusal(phone, 'form_incomplete');

  await enqueueAnswers(phone, task, { notes: 'Fan replaced' });
  await phone.waitUntilSent();

  expect((await fetchTaskDetail(team.dispatcher, task)).task.status).toBe('completed');
});

test('sends a completion refused with 422 when its answers are queued behind it', async ({
  server,
  team,
}) => {
  const { task } = await createTestTaskWithForm(team, REQUIRED_NOTES_FORM);
  const phone = await startOfflineSession(server, team.employee);
  await phone.changeStatus(task, 'completed');
  await enqueueAnswers(phone, task, { notes: 'Fan replaced' });

  phone.setOffline(false);
  await phone.runTimersUntil(() => expect(phone.mutations).toEqual([]));

  expect((await fetchTaskDetail(team.dispatcher, task)).task.status).toBe('completed');
});

test('sends a refused comment and its successor once the text is corrected', async ({ server, team }) => {
  const task = await createTestTask(team);
  const phone = await startPhoneSession(server, team.employee);
  await phone.addComment(task, { text: UNSTORABLE_TEXT });
  await phone.changeStatus(task, 'accepted');
  const { clientId } = await waitForRefusal(phone, 'validation_failed');

  phone.dispatch(mutationTextCorrected({ clientId, text: 'Pasted text' }));
  await phone.waitUntilSent();

  expect(await fetchEmployeeEvents(team, task)).toMatchObject([
    { text: 'Pasted text' },
    { toStatus: 'accepted' },
  ]);
});

test('keeps a refused change across a restart until the user decides', async ({ server, team }) => {
  const task = await createTestTask(team);
  const phone = await startPhoneSession(server, team.employee);
  await phone.addComment(task, { text: UNSTORABLE_TEXT });
  const refusedMutation = await waitForRefusal(phone, 'validation_failed');

  await phone.restartApp();

  expect(await waitForRefusal(phone, 'validation_failed')).toEqual(refusedMutation);
});

test('sends the other photos without one whose file is missing', async ({ server, team }) => {
  const task = await createTestTask(team);
  const phone = await startPhoneSession(server, team.employee);
  const [missingPhoto, otherPhoto] = await phone.pickPhotos(2);
  await phone.services.fileStore.deleteFile(missingPhoto);
  await phone.addComment(task, { photos: [missingPhoto, otherPhoto] });
  const { problem } = await waitForRefusal(phone, 'file_missing');

  phone.dispatch(queuedFileRemoved(problem.mediaId));
  await phone.waitUntilSent();

  expect(await fetchEmployeeEvents(team, task)).toMatchObject([{ mediaIds: [otherPhoto.id] }]);
});

test('removes a missing file from every queued form response', async ({ server, team }) => {
  const { task } = await createTestTaskWithForm(team);
  const phone = await startPhoneSession(server, team.employee);
  const [photo] = await phone.pickPhotos(1);
  await phone.services.fileStore.deleteFile(photo);
  await enqueueAnswers(phone, task, { photos: [photo.id] }, [photo]);
  await enqueueAnswers(phone, task, { photos: [photo.id], temperature: 38 });
  await waitForRefusal(phone, 'file_missing');

  phone.dispatch(queuedFileRemoved(photo.id));
  await phone.waitUntilSent();

  const { formResponses } = await fetchTaskDetail(team.dispatcher, task);
  expect(formResponses.map(({ values }) => values)).toEqual([
    { photos: [] },
    { photos: [], temperature: 38 },
  ]);
});

test('replaces refused and later form answers with their correction, keeping the files', async ({
  server,
  team,
}) => {
  const { task } = await createTestTaskWithForm(team);
  const phone = await startPhoneSession(server, team.employee);
  const [photo] = await phone.pickPhotos(1);
  await enqueueAnswers(phone, task, { notes: UNSTORABLE_TEXT });
  await enqueueAnswers(phone, task, { notes: UNSTORABLE_TEXT, photos: [photo.id] }, [photo]);
  await waitForRefusal(phone, 'validation_failed');

  const values = { notes: 'Pasted text', photos: [photo.id] };
  await enqueueAnswers(phone, task, values);
  await phone.waitUntilSent();

  expect((await fetchTaskDetail(team.dispatcher, task)).formResponses).toMatchObject([{ values }]);
});

test('sends corrected form answers before the completion that waited for them', async ({ server, team }) => {
  const { task } = await createTestTaskWithForm(team, REQUIRED_NOTES_FORM);
  const phone = await startPhoneSession(server, team.employee);
  await enqueueAnswers(phone, task, { notes: UNSTORABLE_TEXT });
  await phone.changeStatus(task, 'completed');
  await waitForRefusal(phone, 'validation_failed');

  await enqueueAnswers(phone, task, { notes: 'Pasted text' });
  await phone.waitUntilSent();

  expect((await fetchTaskDetail(team.dispatcher, task)).task.status).toBe('completed');
});

test('delivers the steps after a discarded status change as comments', async ({ server, team }) => {
  const task = await createTestTask(team);
  const phone = await startPhoneSession(server, team.employee);
  await phone.changeStatus(task, 'accepted', { text: UNSTORABLE_TEXT });
  await phone.checkIn(task);
  const { clientId } = await waitForRefusal(phone, 'validation_failed');

  phone.dispatch(mutationDiscarded(clientId));
  await phone.waitUntilSent();

  expect(await fetchEmployeeEvents(team, task)).toMatchObject([{ details: { attemptedAction: 'check_in' } }]);
});
