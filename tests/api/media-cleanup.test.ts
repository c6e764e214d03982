import { existsSync } from 'node:fs';
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { Readable } from 'node:stream';
import { deleteUnusedMediaJob } from '@waypost/backend/modules/media/media.jobs';
import { DAY_MS, HOUR_MS } from '@waypost/domain/time';
import { expect } from 'vitest';
import { requireSuccess } from '../support/api-client';
import { test } from '../support/api-test';
import { fetchMediaContent, uploadTestPhoto } from '../support/test-media';
import { createTestTask, postComment } from '../support/test-tasks';

async function runCleanupAfter(server, durationMs) {
  server.clock.advanceTime(durationMs);
  await deleteUnusedMediaJob.run(server.context, {});
  server.clock.resetTime();
}

async function fetchContentStatus(user, media) {
  const { status } = await fetchMediaContent(user, media);
  return status;
}

test('keeps unattached media for 89 days', async ({ server, team }) => {
  const photo = await uploadTestPhoto(team.employee);
  await runCleanupAfter(server, 89 * DAY_MS);
  expect(await fetchContentStatus(team.employee, photo)).toBe(200);
});

test('deletes unattached media and its files after 90 days', async ({ server, team }) => {
  const photo = await uploadTestPhoto(team.employee);
  await runCleanupAfter(server, 91 * DAY_MS);

  const companyDirectory = path.join(server.mediaDirectory, team.company.id);
  const entries = await readdir(companyDirectory, { recursive: true, withFileTypes: true });
  expect(entries.filter((entry) => entry.isFile())).toEqual([]);
  expect(await fetchContentStatus(team.employee, photo)).toBe(404);
});

test('accepts a new upload under the id of deleted media', async ({ server, team }) => {
  const photo = await uploadTestPhoto(team.employee);
  await runCleanupAfter(server, 91 * DAY_MS);
  await uploadTestPhoto(team.employee, { clientId: photo.id });
  expect(await fetchContentStatus(team.employee, photo)).toBe(200);
});

test('keeps attached media', async ({ server, team }) => {
  const photo = await uploadTestPhoto(team.employee);
  await requireSuccess(postComment(team.employee, await createTestTask(team), { mediaIds: [photo.id] }));
  await runCleanupAfter(server, 1000 * DAY_MS);
  expect(await fetchContentStatus(team.employee, photo)).toBe(200);
});

test('deletes a temporary file after a day', async ({ server }) => {
  const file = await server.mediaStorage.writeTemporaryFile(Readable.from('partial upload'));
  await runCleanupAfter(server, 25 * HOUR_MS);
  expect(existsSync(file.path)).toBe(false);
});

test('keeps the temporary file of an upload in progress', async ({ server }) => {
  const file = await server.mediaStorage.writeTemporaryFile(Readable.from('partial upload'));
  await runCleanupAfter(server, HOUR_MS);
  expect(existsSync(file.path)).toBe(true);
});
