import { z } from 'zod';
import { createRequiredTextSchema, idSchema } from './primitives';

/** The multipart field of PUT /media/:id/content. */
export const MEDIA_FIELD_NAME = 'file';

const MAX_FILE_NAME_LENGTH = 255;
const MAX_MIME_LENGTH = 255;

// File systems allow 255 bytes in a name, and a code point takes up to 4.
const MAX_SAFE_STEM_LENGTH = 60;
const EXTENSION_PATTERN = /\.\w{1,10}$/;
// Path separators, characters that Windows reserves, control characters and text direction overrides.
const UNSAFE_FILE_NAME_PATTERN = /[/\\:*?"<>|\p{Cc}\u202a-\u202e\u2066-\u2069]/gu;

export const mimeSchema = z
  .string()
  .max(MAX_MIME_LENGTH)
  .regex(/^[\w.+-]+\/[\w.+-]+$/, 'must be a media type such as image/jpeg');

export const mediaSchema = z.object({
  id: idSchema,
  ownerId: idSchema,
  taskId: idSchema.nullable(),
  kind: z.enum(['photo', 'file']),
  mime: mimeSchema,
  sizeBytes: z.int().nonnegative(),
  fileName: createRequiredTextSchema(MAX_FILE_NAME_LENGTH),
  uploaded: z.boolean(),
});
export type Media = z.infer<typeof mediaSchema>;

/** Only a photo has a thumbnail. */
export type MediaVariant = 'content' | 'thumbnail';

export const mediaRequestSchema = mediaSchema
  .pick({ kind: true, mime: true, sizeBytes: true, fileName: true })
  .extend({
    /** Becomes the media's id, so that a write queued offline can already refer to it. */
    clientId: idSchema,
    taskId: idSchema.nullish(),
  });
export type MediaRequest = z.infer<typeof mediaRequestSchema>;

export const mediaResponseSchema = z.object({ media: mediaSchema });
export type MediaResponse = z.infer<typeof mediaResponseSchema>;

/** Returns one visible path segment that every file system accepts, with the extension of `fileName`. */
export function sanitizeFileName(fileName: string): string {
  const extension = EXTENSION_PATTERN.exec(fileName)?.[0] ?? '';
  const stem = fileName
    .slice(0, fileName.length - extension.length)
    .replace(UNSAFE_FILE_NAME_PATTERN, '_')
    .replace(/^[._\s]+/, '');
  return (Array.from(stem).slice(0, MAX_SAFE_STEM_LENGTH).join('') || 'file') + extension;
}
