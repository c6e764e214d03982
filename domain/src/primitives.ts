import { z } from 'zod';
import {
  MAX_EMAIL_LENGTH,
  MAX_NAME_LENGTH,
  MAX_PAGE_SIZE,
  MAX_PHOTOS_PER_EVENT,
  MAX_TEXT_LENGTH,
} from './limits';

// PostgreSQL refuses NUL in text and jsonb, and unpaired surrogates in jsonb.
const UNSTORABLE_CHARACTER_PATTERN = /[\0\ud800-\udfff]/u;
const SUPPORTED_YEAR_PATTERN = /^(19[7-9]\d|2\d{3})-/;
const SUPPORTED_YEAR_MESSAGE = 'must have a year between 1970 and 2999';

export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, `must have at most ${maxLength} characters`)
    .refine(
      (text) => !UNSTORABLE_CHARACTER_PATTERN.test(text),
      'must not contain NUL or unpaired surrogates',
    );
}

export function createRequiredTextSchema(maxLength: number): z.ZodString {
  return createTextSchema(maxLength).min(1, 'must not be empty');
}

export function createRangeSchema(min: number, max: number): z.ZodNumber {
  const message = `must be between ${min} and ${max}`;
  return z.number().min(min, message).max(max, message);
}

export const idSchema = z.guid('must be a UUID').toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });
export const nameSchema = createRequiredTextSchema(MAX_NAME_LENGTH);
export const longTextSchema = createTextSchema(MAX_TEXT_LENGTH);
export const versionSchema = z.int32().nonnegative();
export const latitudeSchema = createRangeSchema(-90, 90);
export const longitudeSchema = createRangeSchema(-180, 180);
export const pageSizeSchema = z.coerce.number().pipe(createRangeSchema(1, MAX_PAGE_SIZE).int());

export const photoIdsSchema = z
  .array(idSchema)
  .max(MAX_PHOTOS_PER_EVENT, `must have at most ${MAX_PHOTOS_PER_EVENT} items`);

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH)
  .pipe(z.email('must be an e-mail address'));

/** A calendar date, YYYY-MM-DD, in the company's timezone. */
export const dateSchema = z.iso
  .date('must be a YYYY-MM-DD date')
  .refine((date) => SUPPORTED_YEAR_PATTERN.test(date), SUPPORTED_YEAR_MESSAGE);

/** Normalises to UTC with milliseconds, so that timestamps compare correctly as strings. */
export const timestampSchema = z.iso.datetime({ offset: true, error: 'must be an ISO 8601 timestamp' }).pipe(
  z
    .string()
    .overwrite((timestamp) => new Date(timestamp).toISOString())
    .regex(SUPPORTED_YEAR_PATTERN, SUPPORTED_YEAR_MESSAGE),
);

/** A wall-clock time, HH:mm, in the company's timezone. */
export const timeOfDaySchema = z.iso.time({ precision: -1, error: 'must be an HH:mm time' });
