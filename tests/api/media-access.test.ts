import { attachMedia } from '@waypost/backend/modules/media/media-attachment';
import { describe, expect } from 'vitest';
import { buildErrorResponse, requireSuccess } from '../support/api-client';
import { test } from '../support/api-test';
import { createTestCompany } from '../support/test-company';
import { fetchMediaContent, reserveTestMedia, uploadTestFile, uploadTestPhoto } from '../support/test-media';
import { createTestTask, fetchTaskDetail, patchTask, postComment } from '../support/test-tasks';

async function addTaskPhoto(user, task) {
  const photo = await uploadTestPhoto(user);
  await requireSuccess(postComment(user, task, { mediaIds: [photo.id] }));
  return photo;
}

async function addThreadPhoto(server, { company, dispatcher, employee }) {
  const photo = await uploadTestPhoto(dispatcher);
  const context = { ...server.context, company, user: dispatcher, now: new Date().toISOString() };
  await attachMedia(context, [photo.id], { threadId: employee.id });
  return photo;
}

describe.for(['content', 'thumbnail'])('reading the %s', (variant) => {
  async function fetchStatus(user, media) {
    const { status } = await fetchMediaContent(user, media, variant);
    return status;
  }

  test.for([
    ['admin', 200],
    ['employee', 200],
    ['otherEmployee', 404],
  ])("of the dispatcher's task photo as %s returns %i", async ([role, expectedStatus], { team }) => {
    const photo = await addTaskPhoto(team.dispatcher, await createTestTask(team));
    expect(await fetchStatus(team[role], photo)).toBe(expectedStatus);
  });

  test.for([
    ['admin', 200],
    ['employee', 200],
    ['otherEmployee', 404],
  ])(
    "of a photo in the employee's thread as %s returns %i",
    async ([role, expectedStatus], { server, team }) => {
      expect(await fetchStatus(team[role], await addThreadPhoto(server, team))).toBe(expectedStatus);
    },
  );

  test.for([
    ['employee', 200],
    ['dispatcher', 404],
  ])("of the %s's photo as the former assignee returns %i", async ([role, expectedStatus], { team }) => {
    const task = await createTestTask(team);
    const photo = await addTaskPhoto(team[role], task);
    await requireSuccess(patchTask(team.dispatcher, task, { assigneeId: team.otherEmployee.id }));
    expect(await fetchStatus(team.employee, photo)).toBe(expectedStatus);
  });

  test("as another company's admin returns 404", async ({ server, team }) => {
    const otherTeam = await createTestCompany(server);
    expect(await fetchStatus(otherTeam.admin, await uploadTestPhoto(team.employee))).toBe(404);
  });

  test('without a session returns 401', async ({ server, team }) => {
    expect(await fetchStatus(server, await uploadTestPhoto(team.employee))).toBe(401);
  });

  test('before the upload returns 404', async ({ team }) => {
    expect(await fetchStatus(team.employee, await reserveTestMedia(team.employee))).toBe(404);
  });
});

describe('download', () => {
  async function fetchHeaders(user, media) {
    const { headers } = await fetchMediaContent(user, media);
    return Object.fromEntries(headers);
  }

  test('is an attachment that browsers do not sniff', async ({ team }) => {
    const media = await uploadTestFile(team.employee, { mime: 'text/html', fileName: 'site notes.html' });
    expect(await fetchHeaders(team.dispatcher, media)).toMatchObject({
      'content-type': 'text/html',
      'content-disposition': 'attachment; filename="site notes.html"',
      'x-content-type-options': 'nosniff',
    });
  });

  test('has a file name without directories, quotes or line breaks', async ({ team }) => {
    const media = await uploadTestFile(team.employee, { fileName: '../../parts "A"\r\n.pdf' });
    const headers = await fetchHeaders(team.dispatcher, media);
    expect(headers['content-disposition']).toBe('attachment; filename="parts _A___.pdf"');
  });

  test('keeps a Cyrillic file name', async ({ team }) => {
    const media = await uploadTestFile(team.employee, { fileName: 'Счёт.pdf' });
    const headers = await fetchHeaders(team.dispatcher, media);
    expect(headers['content-disposition']).toContain(`filename*=UTF-8''${encodeURIComponent('Счёт.pdf')}`);
  });

  test('is cached privately, per session and without revalidation', async ({ team }) => {
    expect(await fetchHeaders(team.employee, await uploadTestPhoto(team.employee))).toMatchObject({
      'cache-control': 'private, max-age=31536000, immutable',
      vary: expect.stringContaining('Authorization'),
    });
  });

  test('is not cached when it precedes the upload', async ({ team }) => {
    const headers = await fetchHeaders(team.employee, await reserveTestMedia(team.employee));
    expect(headers['cache-control']).toBe('no-store');
  });

  test("returns 404 for a file's thumbnail", async ({ team }) => {
    const media = await uploadTestFile(team.employee);
    expect(await team.employee.api.get(`/media/${media.id}/thumbnail`)).toMatchObject(
      buildErrorResponse(404, 'not_found'),
    );
  });
});

describe('attaching', () => {
  test("lists the media in the task's detail", async ({ team }) => {
    const task = await createTestTask(team);
    const photo = await addTaskPhoto(team.employee, task);
    const { media } = await fetchTaskDetail(team.dispatcher, task);
    expect(media).toEqual([{ ...photo, taskId: task.id }]);
  });

  test.for([
    ['is not uploaded', (team) => reserveTestMedia(team.employee)],
    ['belongs to another user', (team) => uploadTestPhoto(team.otherEmployee)],
    ['belongs to another task', async (team) => addTaskPhoto(team.employee, await createTestTask(team))],
  ])('returns 404 when the media %s', async ([, createMedia], { team }) => {
    const media = await createMedia(team);
    const response = await postComment(team.employee, await createTestTask(team), { mediaIds: [media.id] });
    expect(response).toMatchObject(buildErrorResponse(404, 'not_found'));
  });
});
