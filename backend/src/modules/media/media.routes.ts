import {
  MEDIA_FIELD_NAME,
  mediaRequestSchema,
  mediaResponseSchema,
  sanitizeFileName,
} from '@waypost/domain/media';
import { idParamsSchema } from '@waypost/domain/primitives';
import type { Response } from 'express';
import { defineRoute, type Route } from '../../http/route';
import { sendStream } from '../../http/send-stream';
import { receiveMediaFile } from './file-upload';
import { openMedia, reserveMedia, uploadMediaContent, type MediaDownload } from './media.service';
import { THUMBNAIL_MIME } from './photo-decoding';

async function sendDownload(response: Response, download: MediaDownload): Promise<void> {
  response.attachment(sanitizeFileName(download.fileName));
  response.setHeader('Content-Type', download.mime);
  response.setHeader('Content-Length', download.sizeBytes);
  response.setHeader('Cache-Control', 'private, max-age=31536000, immutable');
  // Keeps a cached response from the next user of the same phone.
  response.vary('Authorization');
  // A client that disconnects before the first byte would otherwise leave the file open.
  await sendStream(response, download.stream).finally(() => download.stream.destroy());
}

export const mediaRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/media',
    summary: 'Reserve a photo or file, with clientId as its id',
    access: 'member',
    body: mediaRequestSchema,
    response: mediaResponseSchema,
    handle: (context, { body }) => reserveMedia(context, body),
  }),
  defineRoute({
    method: 'put',
    path: '/media/:id/content',
    summary: 'Upload the content of reserved media',
    access: 'member',
    params: idParamsSchema,
    multipartField: MEDIA_FIELD_NAME,
    response: mediaResponseSchema,
    handle: (context, { params, request, response }) =>
      uploadMediaContent(context, params.id, () => receiveMediaFile(context.mediaStorage, request, response)),
  }),
  defineRoute({
    method: 'get',
    path: '/media/:id/content',
    summary: 'Download a photo or file',
    access: 'member',
    params: idParamsSchema,
    responseContentType: 'application/octet-stream',
    handle: async (context, { params, response }) =>
      sendDownload(response, await openMedia(context, params.id, 'content')),
  }),
  defineRoute({
    method: 'get',
    path: '/media/:id/thumbnail',
    summary: 'Download the thumbnail of a photo',
    access: 'member',
    params: idParamsSchema,
    responseContentType: THUMBNAIL_MIME,
    handle: async (context, { params, response }) =>
      sendDownload(response, await openMedia(context, params.id, 'thumbnail')),
  }),
];
