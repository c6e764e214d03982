import { SERVER_TIME_HEADER } from '@waypost/domain/time';
import cors from 'cors';
import type { RequestHandler } from 'express';

/** Lets the browser preview, which is served from another loopback port, call the API. */
export const previewCors: RequestHandler = cors({
  origin: /^http:\/\/(localhost|127\.0\.0\.1):\d+$/,
  exposedHeaders: [SERVER_TIME_HEADER, 'ETag', 'Retry-After', 'Content-Disposition'],
  maxAge: 600,
});
