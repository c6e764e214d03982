import { MAX_FILE_SIZE_BYTES } from '@waypost/domain/limits';
import { pickDraftMedia } from '@waypost/mobile/media/pick-media';
import {
  draftPhotosRemoved,
  formDraftChanged,
  noteCleared,
  noteSheetOpened,
  noteTextChanged,
  selectDraftPhotos,
  selectFormDrafts,
  selectInterruptedNotes,
  selectPickerTarget,
} from '@waypost/mobile/store/drafts-slice';
import { selectFormValues, selectMissingFields } from '@waypost/mobile/store/form-selectors';
import { sendFormDrafts } from '@waypost/mobile/store/send-drafts';
import { refreshRequested } from '@waypost/mobile/store/sync-actions';
import { describe, expect, vi } from 'vitest';
import { requireSuccess } from '../support/api-client';
import { test } from '../support/api-test';
import { buildPickedFile, buildPickedPhoto } from '../support/fake-file-services';
import {
  fetchEmployeeEvents,
  startOfflineSession,
  startPhoneSession,
  waitFor,
} from '../support/phone-session';
import { createTestTaskWithForm, createTestTemplate, fetchFormValues } from '../support/test-forms';
import { createTestTask, patchTask, postStatus } from '../support/test-tasks';

const PHOTO_TARGET = { type: 'photos', draftKey: 'chat' };

function buildDraft(task, values) {
  return { taskId: task.id, templateVersionId: task.templateVersionId, values, media: [] };
}

function buildFormTarget(task, values = {}, fieldKey = 'photos') {
  return { type: 'form', fieldKey, initialDraft: buildDraft(task, values) };
}

/** Starts a phone whose task has a draft with the note "Fan replaced". */
async function startPhoneWithDraft(server, team, startSession = startPhoneSession) {
  const { task } = await createTestTaskWithForm(team, { status: 'assigned' });
  const phone = await startSession(server, team.employee);
  phone.dispatch(formDraftChanged(buildDraft(task, { notes: 'Fan replaced' })));
  return { task, phone };
}

/** Resolves once the camera is open, with the function that closes it with a photo. */
async function openCamera(phone, target) {
  const closeCamera = await new Promise((reportOpen) => {
    vi.spyOn(phone.services.mediaPicker, 'takePhoto').mockImplementation(() => new Promise(reportOpen));
    void phone.dispatch(pickDraftMedia(target, 'camera', 1));
  });
  return () => closeCamera([buildPickedPhoto()]);
}

async function restartWithOpenCamera(phone, target) {
  await openCamera(phone, target);
  phone.services.mediaPicker.pendingPhotos = [buildPickedPhoto()];
  await phone.restartApp();
}

/** Starts a phone that was killed while it took a photo for a sheet with the text "Fan replaced". */
async function startPhoneWithInterruptedNote(server, team) {
  const task = await createTestTask(team);
  const phone = await startPhoneSession(server, team.employee);
  phone.dispatch(noteSheetOpened(task.id));
  phone.dispatch(noteTextChanged({ taskId: task.id, text: 'Fan replaced' }));
  await restartWithOpenCamera(phone, { type: 'note', taskId: task.id });
  await waitFor(() => expect(phone.selectState(selectPickerTarget)).toBeNull());
  return { task, phone };
}

describe('an app that is killed while the camera is open', () => {
  test("restores the form's draft with the photo in its field", async ({ server, team }) => {
    const { task, phone } = await startPhoneWithDraft(server, team);
    await restartWithOpenCamera(phone, buildFormTarget(task));
    await waitFor(() => expect(phone.selectState(selectFormValues, task.id).photos).toHaveLength(1));

    await phone.dispatch(sendFormDrafts(task.id));
    await phone.waitUntilSent();
    expect(await fetchFormValues(team, task)).toEqual([
      { notes: 'Fan replaced', photos: [expect.any(String)] },
    ]);
  });

  test("adds the photo to a draft's earlier photos", async ({ server, team }) => {
    const phone = await startPhoneSession(server, team.employee);
    await phone.dispatch(pickDraftMedia(PHOTO_TARGET, 'gallery', 1));
    await restartWithOpenCamera(phone, PHOTO_TARGET);
    await waitFor(() => expect(phone.selectState(selectDraftPhotos, 'chat')).toHaveLength(2));
  });
});

describe('the note of an action sheet that was open when the app was killed', () => {
  const EXPECTED_COMMENT = { type: 'comment', text: 'Fan replaced', mediaIds: [expect.any(String)] };

  test('keeps its text and photo', async ({ server, team }) => {
    const { task, phone } = await startPhoneWithInterruptedNote(server, team);
    expect(phone.selectState(selectInterruptedNotes)).toMatchObject([
      { taskId: task.id, text: 'Fan replaced', media: [{ kind: 'photo' }] },
    ]);
  });

  test('is sent as a comment when the task is reassigned', async ({ server, team }) => {
    const { task, phone } = await startPhoneWithInterruptedNote(server, team);
    await requireSuccess(patchTask(team.dispatcher, task, { assigneeId: team.otherEmployee.id }));
    await phone.refreshTasks();
    await waitFor(() => expect(phone.selectState(selectInterruptedNotes)).toEqual([]));
    await phone.waitUntilSent();
    expect(await fetchEmployeeEvents(team, task)).toMatchObject([EXPECTED_COMMENT]);
  });

  test('is sent as a comment before the user signs out', async ({ server, team }) => {
    const { task, phone } = await startPhoneWithInterruptedNote(server, team);
    await phone.manager.sendUnsentWork();
    expect(await fetchEmployeeEvents(team, task)).toMatchObject([EXPECTED_COMMENT]);
  });
});

test('clearing a submitted note keeps a photo that was added meanwhile', async ({ server, team }) => {
  const { id: taskId } = await createTestTask(team);
  const phone = await startPhoneSession(server, team.employee);
  const submittedNote = { taskId, text: 'At the gate', media: [] };
  phone.dispatch(noteTextChanged(submittedNote));
  const media = await phone.dispatch(pickDraftMedia({ type: 'note', taskId }, 'camera', 1));

  phone.dispatch(noteCleared(submittedNote));

  expect(phone.selectState(selectInterruptedNotes)).toEqual([{ taskId, text: '', media }]);
});

describe('a form draft', () => {
  test('counts towards the required fields', async ({ server, team }) => {
    const { task, phone } = await startPhoneWithDraft(server, team);
    phone.dispatch(formDraftChanged(buildDraft(task, { work: 'Repaired', temperature: 0 })));
    expect(phone.selectState(selectMissingFields, task.id)).toMatchObject([{ key: 'photos' }]);
  });

  test('stays on the phone when the dispatcher edits the open task', async ({ server, team }) => {
    const { task, phone } = await startPhoneWithDraft(server, team);
    await requireSuccess(patchTask(team.dispatcher, task, { priority: 'high' }));
    await phone.refreshTasks();
    await phone.refreshTasks();
    expect(phone.selectState(selectFormDrafts)).toHaveLength(1);
  });

  test.for([
    ['cancels the task', (team, task) => postStatus(team.dispatcher, task, 'cancelled')],
    [
      'reassigns the task',
      (team, task) => patchTask(team.dispatcher, task, { assigneeId: team.otherEmployee.id }),
    ],
    [
      'swaps the template',
      async (team, task) =>
        patchTask(team.dispatcher, task, { templateId: (await createTestTemplate(team.admin)).id }),
    ],
  ])('is sent when the dispatcher %s', async ([, applyChange], { server, team }) => {
    const { task, phone } = await startPhoneWithDraft(server, team);
    await requireSuccess(applyChange(team, task));
    await phone.refreshTasks();
    await waitFor(async () => expect(await fetchFormValues(team, task)).toEqual([{ notes: 'Fan replaced' }]));
  });

  test('is sent when the employee becomes a dispatcher', async ({ server, team }) => {
    const { task, phone } = await startPhoneWithDraft(server, team);
    await requireSuccess(team.admin.api.patch(`/users/${team.employee.id}`, { role: 'dispatcher' }));
    phone.dispatch(refreshRequested());
    await waitFor(async () => expect(await fetchFormValues(team, task)).toEqual([{ notes: 'Fan replaced' }]));
  });

  test('delivers a photo that is taken while the task is cancelled', async ({ server, team }) => {
    const { task, phone } = await startPhoneWithDraft(server, team);
    const closeCamera = await openCamera(phone, buildFormTarget(task, { notes: 'Fan replaced' }));
    await requireSuccess(postStatus(team.dispatcher, task, 'cancelled'));
    await phone.refreshTasks();
    await waitFor(() => expect(phone.selectState(selectFormDrafts)).toEqual([]));

    closeCamera();
    await waitFor(async () =>
      expect((await fetchFormValues(team, task)).at(-1)).toEqual({
        notes: 'Fan replaced',
        photos: [expect.any(String)],
      }),
    );
  });

  test('is sent before the user signs out', async ({ server, team }) => {
    const { task, phone } = await startPhoneWithDraft(server, team);
    await phone.manager.sendUnsentWork();
    expect(await fetchFormValues(team, task)).toEqual([{ notes: 'Fan replaced' }]);
  });

  test('is queued once when two callers send it at the same time', async ({ server, team }) => {
    const { task, phone } = await startPhoneWithDraft(server, team, startOfflineSession);
    await Promise.all([phone.dispatch(sendFormDrafts(task.id)), phone.dispatch(sendFormDrafts(task.id))]);
    expect(phone.mutations).toHaveLength(1);
  });

  test('is not queued when it equals the latest response', async ({ server, team }) => {
    const { task, phone } = await startPhoneWithDraft(server, team, startOfflineSession);
    await phone.dispatch(sendFormDrafts(task.id));
    phone.dispatch(formDraftChanged(buildDraft(task, { notes: 'Fan replaced' })));
    await phone.dispatch(sendFormDrafts(task.id));
    expect(phone.mutations).toHaveLength(1);
  });

  test('is kept when the queue cannot be written', async ({ server, team }) => {
    const { task, phone } = await startPhoneWithDraft(server, team, startOfflineSession);
    // redux-persist logs each failed write.
    vi.spyOn(console, 'error').mockReturnValue();
    vi.spyOn(phone.services.storage, 'setItem').mockRejectedValue(new Error('Disk full'));
    await expect(phone.dispatch(sendFormDrafts(task.id))).rejects.toThrow();
    expect(phone.selectState(selectFormValues, task.id)).toEqual({ notes: 'Fan replaced' });
  });
});

describe('the file store', () => {
  test('refuses a file over 20 MB', async ({ server, team }) => {
    const { task, phone } = await startPhoneWithDraft(server, team);
    phone.services.mediaPicker.selectedDocument = buildPickedFile({ sizeBytes: MAX_FILE_SIZE_BYTES + 1 });
    const picking = phone.dispatch(pickDraftMedia(buildFormTarget(task, {}, 'invoice'), 'documents', 1));
    await expect(picking).rejects.toMatchObject({ code: 'payload_too_large' });
  });

  test('keeps only the files of drafts and of the queue after a restart', async ({ server, team }) => {
    const { task, phone } = await startPhoneWithDraft(server, team, startOfflineSession);
    const [draftPhoto] = await phone.dispatch(pickDraftMedia(PHOTO_TARGET, 'camera', 1));
    const [removedPhoto] = await phone.dispatch(pickDraftMedia(PHOTO_TARGET, 'camera', 1));
    phone.dispatch(draftPhotosRemoved([removedPhoto.id]));
    const [formPhoto] = await phone.dispatch(pickDraftMedia(buildFormTarget(task), 'camera', 1));
    const [queuedPhoto] = await phone.pickPhotos(1);
    await phone.addComment(task, { photos: [queuedPhoto] });

    await phone.restartApp();
    await waitFor(async () =>
      expect(await phone.services.fileStore.listFileIds(team.employee.id)).toEqual([
        draftPhoto.id,
        formPhoto.id,
        queuedPhoto.id,
      ]),
    );
  });
});
