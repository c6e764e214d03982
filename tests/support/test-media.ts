import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { requireSuccess } from './api-client';

/** A sharp pipeline of one colour; the caller chooses the format. */
export function createTestImage({ width = 1600, height = 1200, background = '#0e7490' } = {}) {
  return sharp({ create: { width, height, background, channels: 3 } });
}

export function createTestJpeg(options = {}) {
  return createTestImage(options).jpeg().toBuffer();
}

export function postMedia(user, fields = {}) {
  return user.api.post('/media', {
    clientId: randomUUID(),
    kind: 'photo',
    mime: 'image/jpeg',
    sizeBytes: 1000,
    fileName: 'photo.jpg',
    ...fields,
  });
}

export async function reserveTestMedia(user, fields = {}) {
  const { media } = await requireSuccess(postMedia(user, fields));
  return media;
}

export function putMediaContent(user, media, content) {
  const body = new FormData();
  body.append('file', new Blob([content], { type: media.mime }), 'upload');
  return user.api.put(`/media/${media.id}/content`, body);
}

async function uploadTestMedia(user, content, fields) {
  const reservation = await reserveTestMedia(user, { sizeBytes: content.length, ...fields });
  const { media } = await requireSuccess(putMediaContent(user, reservation, content));
  return media;
}

/** Reserves and uploads a photo. `fields` go to POST /media. */
export async function uploadTestPhoto(user, { content = undefined, ...fields } = {}) {
  return uploadTestMedia(user, content ?? (await createTestJpeg({ width: 64, height: 48 })), fields);
}

export function uploadTestFile(user, { content = Buffer.from('%PDF-1.7 invoice'), ...fields } = {}) {
  return uploadTestMedia(user, content, {
    kind: 'file',
    mime: 'application/pdf',
    fileName: 'invoice-2291.pdf',
    ...fields,
  });
}

export function fetchMediaContent(user, media, variant = 'content') {
  return user.api.get(`/media/${media.id}/${variant}`);
}
