import { randomBytes, randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import http from 'node:http';
import path from 'node:path';
import { Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { MAX_FILE_SIZE_BYTES } from '@waypost/domain/limits';
import sharp from 'sharp';
import { afterEach, describe, expect, vi } from 'vitest';
import { buildErrorResponse } from '../support/api-client';
import { test } from '../support/api-test';
import {
  createTestImage,
  createTestJpeg,
  fetchMediaContent,
  postMedia,
  putMediaContent,
  reserveTestMedia,
  uploadTestFile,
  uploadTestPhoto,
} from '../support/test-media';
import { createTestTask } from '../support/test-tasks';

const FILE_FIELDS = { kind: 'file', mime: 'application/pdf', fileName: 'manual.pdf' };
const PART_HEADER = '--boundary\r\nContent-Disposition: form-data; name="file"; filename="upload"\r\n\r\n';

function listTemporaryFiles(server) {
  return readdir(path.join(server.mediaDirectory, 'tmp'));
}

async function downloadContent(user, media, variant = 'content') {
  const { body } = await fetchMediaContent(user, media, variant);
  return body;
}

/** Sends the start of a multipart body, and leaves the request open. */
function startUpload(server, user, media) {
  const request = http.request(`${server.url}/media/${media.id}/content`, {
    method: 'PUT',
    headers: {
      Authorization: `Bearer ${user.token}`,
      'Content-Type': 'multipart/form-data; boundary=boundary',
    },
  });
  request.write(`${PART_HEADER}first bytes of the file`);
  return request;
}

async function interruptUpload(server, user, media) {
  const request = startUpload(server, user, media);
  await expect.poll(() => listTemporaryFiles(server), { timeout: 10_000 }).toHaveLength(1);
  await new Promise((resolve) => request.on('error', resolve).destroy());
}

function createDiskFullError(syscall) {
  return Object.assign(new Error('ENOSPC: no space left on device'), { code: 'ENOSPC', syscall });
}

function failNextWrite(server) {
  const fullDisk = new Writable({
    write: (_chunk, _encoding, callback) => callback(createDiskFullError('write')),
  });
  vi.spyOn(server.mediaStorage, 'writeTemporaryFile').mockImplementationOnce((content) =>
    pipeline(content, fullDisk),
  );
}

afterEach(() => vi.restoreAllMocks());

describe('reservation', () => {
  test('uses clientId as the id of a record that is not uploaded', async ({ team }) => {
    const clientId = randomUUID();
    expect(await reserveTestMedia(team.employee, { clientId })).toEqual({
      id: clientId,
      ownerId: team.employee.id,
      taskId: null,
      kind: 'photo',
      mime: 'image/jpeg',
      sizeBytes: 1000,
      fileName: 'photo.jpg',
      uploaded: false,
    });
  });

  test('changes nothing when clientId is repeated', async ({ team }) => {
    const media = await reserveTestMedia(team.employee);
    expect(await reserveTestMedia(team.employee, { clientId: media.id, ...FILE_FIELDS })).toEqual(media);
  });

  test('reports a finished upload when clientId is repeated', async ({ team }) => {
    const media = await uploadTestPhoto(team.employee);
    expect(await reserveTestMedia(team.employee, { clientId: media.id })).toMatchObject({ uploaded: true });
  });

  test("returns 404 when clientId is the id of another user's media", async ({ team }) => {
    const media = await reserveTestMedia(team.employee);
    expect(await postMedia(team.otherEmployee, { clientId: media.id })).toMatchObject(
      buildErrorResponse(404, 'not_found'),
    );
  });

  test('returns 404 for a task that the employee never had', async ({ team }) => {
    const task = await createTestTask(team);
    expect(await postMedia(team.otherEmployee, { taskId: task.id })).toMatchObject(
      buildErrorResponse(404, 'not_found'),
    );
  });

  test('returns 413 when sizeBytes is over 20 MB', async ({ team }) => {
    const response = await postMedia(team.employee, { sizeBytes: MAX_FILE_SIZE_BYTES + 1 });
    expect(response).toMatchObject(buildErrorResponse(413, 'payload_too_large'));
  });

  test('returns 400 when mime has a line break', async ({ team }) => {
    const response = await postMedia(team.employee, { mime: 'text/plain\r\nX-Extra: 1' });
    expect(response).toMatchObject(buildErrorResponse(400, 'validation_failed'));
  });
});

describe('upload', () => {
  test('stores a file of exactly 20 MB byte for byte', async ({ team }) => {
    const content = randomBytes(MAX_FILE_SIZE_BYTES);
    const media = await uploadTestFile(team.employee, { content });
    expect(content.equals(await downloadContent(team.employee, media))).toBe(true);
  });

  test('records the received size instead of the declared one', async ({ team }) => {
    const media = await uploadTestFile(team.employee, { content: Buffer.from('12345'), sizeBytes: 999 });
    expect(media).toMatchObject({ uploaded: true, sizeBytes: 5 });
  });

  test('returns 413 and keeps no file when the content is over 20 MB', async ({ server, team }) => {
    const media = await reserveTestMedia(team.employee, FILE_FIELDS);
    const response = await putMediaContent(team.employee, media, Buffer.alloc(MAX_FILE_SIZE_BYTES + 1));
    expect(response).toMatchObject(buildErrorResponse(413, 'payload_too_large'));
    expect(await listTemporaryFiles(server)).toEqual([]);
  });

  test('keeps the first content when it is repeated', async ({ team }) => {
    const media = await uploadTestFile(team.employee, { content: Buffer.from('first') });
    expect(await putMediaContent(team.employee, media, 'second')).toMatchObject({
      status: 200,
      body: { media },
    });
    expect(String(await downloadContent(team.employee, media))).toBe('first');
  });

  test('stores one whole content of concurrent uploads, and reports it to all', async ({ server, team }) => {
    const media = await reserveTestMedia(team.employee, FILE_FIELDS);
    const contents = [1, 2, 3, 4, 5].map((factor) => randomBytes(factor * 100_000));

    const responses = await Promise.all(
      contents.map((content) => putMediaContent(team.employee, media, content)),
    );

    const storedContent = await downloadContent(team.employee, media);
    expect(contents.some((content) => content.equals(storedContent))).toBe(true);
    expect(responses.map(({ body }) => body.media.sizeBytes)).toEqual(
      contents.map(() => storedContent.length),
    );
    expect(await listTemporaryFiles(server)).toEqual([]);
  });

  test.for(['otherEmployee', 'dispatcher'])(
    "returns 404 to %s for the employee's media",
    async (role, { team }) => {
      const media = await reserveTestMedia(team.employee, FILE_FIELDS);
      expect(await putMediaContent(team[role], media, 'text')).toMatchObject(
        buildErrorResponse(404, 'not_found'),
      );
    },
  );

  test('returns 400 for a JSON body', async ({ team }) => {
    const media = await reserveTestMedia(team.employee);
    const response = await team.employee.api.put(`/media/${media.id}/content`, { file: 'text' });
    expect(response).toMatchObject(buildErrorResponse(400, 'validation_failed'));
  });

  test('returns 400 when the file has another field name', async ({ team }) => {
    const media = await reserveTestMedia(team.employee, FILE_FIELDS);
    const body = new FormData();
    body.append('attachment', new Blob(['text']), 'upload');
    const response = await team.employee.api.put(`/media/${media.id}/content`, body);
    expect(response).toMatchObject(buildErrorResponse(400, 'validation_failed'));
  });

  test('returns 400 and keeps no file when the body lacks its closing boundary', async ({ server, team }) => {
    const request = startUpload(server, team.employee, await reserveTestMedia(team.employee, FILE_FIELDS));
    const response = await new Promise((resolve) => request.on('response', resolve).end());
    expect(response.resume().statusCode).toBe(400);
    await expect.poll(() => listTemporaryFiles(server)).toEqual([]);
  });
});

describe('interrupted upload', () => {
  test('leaves no file', async ({ server, team }) => {
    await interruptUpload(server, team.employee, await reserveTestMedia(team.employee, FILE_FIELDS));
    await expect.poll(() => listTemporaryFiles(server)).toEqual([]);
    expect(await readdir(server.mediaDirectory)).not.toContain(team.company.id);
  });

  test('can be repeated', async ({ server, team }) => {
    const media = await reserveTestMedia(team.employee, FILE_FIELDS);
    await interruptUpload(server, team.employee, media);
    await putMediaContent(team.employee, media, 'whole file');
    expect(String(await downloadContent(team.employee, media))).toBe('whole file');
  });
});

describe('full disk', () => {
  test('returns 500, which the app retries', async ({ server, team }) => {
    const media = await reserveTestMedia(team.employee, FILE_FIELDS);
    failNextWrite(server);
    const response = await putMediaContent(team.employee, media, randomBytes(1_000_000));
    expect(response).toMatchObject(buildErrorResponse(500, 'internal_error'));
  });

  test('accepts the retry once there is space', async ({ server, team }) => {
    const media = await reserveTestMedia(team.employee, FILE_FIELDS);
    failNextWrite(server);
    await putMediaContent(team.employee, media, 'text');
    expect(await putMediaContent(team.employee, media, 'text')).toMatchObject({
      body: { media: { uploaded: true } },
    });
  });

  test('does not mark the media uploaded when fsync fails', async ({ server, team }) => {
    const media = await reserveTestMedia(team.employee, FILE_FIELDS);
    vi.spyOn(server.mediaStorage, 'commitTemporaryFile').mockRejectedValueOnce(createDiskFullError('fsync'));
    await putMediaContent(team.employee, media, 'text');
    expect(await reserveTestMedia(team.employee, { clientId: media.id })).toMatchObject({ uploaded: false });
  });
});

describe('photo', () => {
  test('gets a JPEG thumbnail with a long edge of 480 px', async ({ team }) => {
    const media = await uploadTestPhoto(team.employee, { content: await createTestJpeg() });
    const thumbnail = await downloadContent(team.employee, media, 'thumbnail');
    expect(await sharp(thumbnail).metadata()).toMatchObject({ format: 'jpeg', width: 480, height: 360 });
  });

  test('gets an upright thumbnail when EXIF rotates it', async ({ team }) => {
    const content = await createTestImage().withMetadata({ orientation: 6 }).jpeg().toBuffer();
    const media = await uploadTestPhoto(team.employee, { content });
    const thumbnail = await downloadContent(team.employee, media, 'thumbnail');
    expect(await sharp(thumbnail).metadata()).toMatchObject({ width: 360, height: 480 });
  });

  test('takes its mime from the content', async ({ team }) => {
    const content = await createTestImage().png().toBuffer();
    expect(await uploadTestPhoto(team.employee, { content, mime: 'text/html' })).toMatchObject({
      mime: 'image/png',
    });
  });

  test.for([
    ['a text file', async () => 'Meter reading: 4411'],
    ['an empty file', async () => ''],
    ['an SVG image', async () => '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
    ['a truncated JPEG', async () => (await createTestJpeg()).subarray(0, 2000)],
  ])('is refused with 400 when it is %s', async ([, createContent], { team }) => {
    const media = await reserveTestMedia(team.employee);
    expect(await putMediaContent(team.employee, media, await createContent())).toMatchObject({
      status: 400,
      body: { error: { message: 'file must be a complete JPEG, PNG or WebP image when kind is photo' } },
    });
  });

  test('is refused with its dimensions when it has too many pixels', async ({ team }) => {
    const content = await createTestJpeg({ width: 8, height: 8 });
    const frameHeaderOffset = content.indexOf(Buffer.from([0xff, 0xc0]));
    content.writeUInt16BE(50_000, frameHeaderOffset + 5);
    content.writeUInt16BE(60_000, frameHeaderOffset + 7);

    expect(
      await putMediaContent(team.employee, await reserveTestMedia(team.employee), content),
    ).toMatchObject({
      status: 400,
      body: { error: { message: 'file must have at most 50000000 pixels, received 60000 × 50000' } },
    });
  });

  test('leaves no file when it is refused', async ({ server, team }) => {
    await putMediaContent(team.employee, await reserveTestMedia(team.employee), 'text');
    expect(await listTemporaryFiles(server)).toEqual([]);
  });
});
