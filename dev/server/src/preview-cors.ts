import { SERVER_TIME_HEADER } from '@waypost/domain/time';
import cors from 'cors';
import type { RequestHandler } from 'express';

const LOOPBACK_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

/** Lets the browser preview, which is served from another loopback port, call the API. */
export const previewCors: RequestHandler = cors({
  // With a callback, a phone's responses get no CORS header at all, as in production.
  origin: (origin, callback) => callback(null, LOOPBACK_ORIGIN_PATTERN.test(origin ?? '')),
  exposedHeaders: [SERVER_TIME_HEADER, 'ETag', 'Retry-After', 'Content-Disposition'],
  maxAge: 600,
});
