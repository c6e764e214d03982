import { z } from 'zod';
import { geocodeResultSchema } from './geocoding';
import { createRequiredTextSchema, latitudeSchema, longitudeSchema, timestampSchema } from './primitives';
import { taskFieldsSchema } from './task';

export const MAX_IMPORT_COLUMN_COUNT = 200;
export const MAX_IMPORT_BATCH_SIZE = 250;

/** The path of the validation issue that tells the user, in their words, why a whole file was refused. */
export const FILE_CONTENT_ISSUE_PATH = 'file.content';

export const importFieldSchema = z.enum([
  'title',
  'address',
  'date',
  'from',
  'to',
  'priority',
  'client',
  'phone',
  'assignee',
  'comments',
  'reference',
  'latitude',
  'longitude',
  'houseNumber',
  'city',
  'region',
  'postcode',
]);
export type ImportField = z.infer<typeof importFieldSchema>;

export const IMPORT_FIELD_LABELS: Record<ImportField, string> = {
  title: 'Title',
  address: 'Address',
  date: 'Date',
  from: 'From',
  to: 'To',
  priority: 'Priority',
  client: 'Client',
  phone: 'Phone',
  assignee: 'Assignee',
  comments: 'Comments',
  reference: 'Reference',
  latitude: 'Latitude',
  longitude: 'Longitude',
  houseNumber: 'House number',
  city: 'City',
  region: 'State or region',
  postcode: 'Postcode',
};

export const dateOrderSchema = z.enum(['day_first', 'month_first']);
export type DateOrder = z.infer<typeof dateOrderSchema>;

export const importEncodingSchema = z.enum([
  'utf-8',
  'windows-1252',
  'windows-1250',
  'windows-1251',
  'windows-1253',
  'windows-1254',
  'windows-1257',
  'windows-1255',
  'windows-1256',
]);
export type ImportEncoding = z.infer<typeof importEncodingSchema>;

const columnFieldsSchema = z
  .array(importFieldSchema.nullable())
  .max(MAX_IMPORT_COLUMN_COUNT)
  .refine(
    (fields) => fields.every((field, index) => field === null || fields.indexOf(field) === index),
    'must not name a field twice',
  );

export const importOptionsSchema = z.object({
  /** The field of each column in file order, empty for an ignored column: "title,,address,date". */
  columns: z
    .string()
    .transform((text) => text.split(',').map((field) => field || null))
    .pipe(columnFieldsSchema)
    .optional(),
  dateOrder: dateOrderSchema.optional(),
  encoding: importEncodingSchema.optional(),
  sheetName: createRequiredTextSchema(100).optional(),
  /** With `deferred`, the caller geocodes in batches, which lets it show progress. */
  geocoding: z.enum(['immediate', 'deferred']).optional(),
});
export type ImportOptions = z.infer<typeof importOptionsSchema>;

const importedTaskSchema = taskFieldsSchema.omit({
  checkInRadiusM: true,
  serviceDurationMinutes: true,
  templateId: true,
  siteId: true,
});

/** Identifies a row within its company, in whichever format the file is saved. */
const importKeySchema = z.string().regex(/^[0-9a-f]{64}$/, 'must be the importKey of a preview row');

const rowErrorSchema = z.object({
  code: z.enum(['value_invalid', 'pin_required']),
  /** The header as the file spells it. */
  column: z.string(),
  value: z.string(),
  /** For the user. Names the row, the column and the value. */
  message: z.string(),
});
export type RowError = z.infer<typeof rowErrorSchema>;

const importRowSchema = z.object({
  /** Starts at 1, and counts title rows, the header and empty rows. */
  rowNumber: z.int(),
  /** A value that could not be read is null or empty. */
  task: importedTaskSchema.extend({
    title: z.string(),
    address: z.string(),
    lat: latitudeSchema.nullable(),
    lng: longitudeSchema.nullable(),
    windowStart: timestampSchema.nullable(),
    windowEnd: timestampSchema.nullable(),
  }),
  errors: z.array(rowErrorSchema),
  assigneeName: z.string().nullable(),
  importKey: importKeySchema,
  /** The task that an earlier import created from this row. */
  existingTaskNumber: z.int().nullable(),
});
export type ImportRow = z.infer<typeof importRowSchema>;

const importColumnSchema = z.object({
  name: z.string(),
  example: z.string(),
  field: importFieldSchema.nullable(),
});
export type ImportColumn = z.infer<typeof importColumnSchema>;

const ambiguousDateSchema = z.object({ text: z.string(), dates: z.record(dateOrderSchema, z.string()) });
export type AmbiguousDate = z.infer<typeof ambiguousDateSchema>;

const encodingSampleSchema = z.object({ encoding: importEncodingSchema, text: z.string() });
export type EncodingSample = z.infer<typeof encodingSampleSchema>;

export const importPreviewSchema = z.object({
  rows: z.array(importRowSchema),
  columns: z.array(importColumnSchema),
  /** A date of the file with both readings. Null unless the request must be repeated with dateOrder. */
  ambiguousDate: ambiguousDateSchema.nullable(),
  /**
   * One word of the file in each possible encoding. The first is the detected one, in which `rows` were read.
   * Null unless the user must choose the encoding.
   */
  encodingSamples: z.array(encodingSampleSchema).nullable(),
  /** The sheet that was read, and all sheets with content. A text file has none. */
  sheetName: z.string().nullable(),
  sheetNames: z.array(z.string()),
});
export type ImportPreview = z.infer<typeof importPreviewSchema>;

export const importLocationsRequestSchema = z.object({
  addresses: z.array(taskFieldsSchema.shape.address).min(1).max(MAX_IMPORT_BATCH_SIZE),
});

/** The best result for each address of the request, in the same order. */
export const importLocationsResponseSchema = z.object({ locations: z.array(geocodeResultSchema.nullable()) });
export type ImportLocationsResponse = z.infer<typeof importLocationsResponseSchema>;

const batchRowSchema = z.object({ importKey: importKeySchema, task: importedTaskSchema });
export type BatchRow = z.infer<typeof batchRowSchema>;

export const importBatchRequestSchema = z.object({
  rows: z.array(batchRowSchema).min(1).max(MAX_IMPORT_BATCH_SIZE),
});

export const importBatchResponseSchema = z.object({
  createdCount: z.int(),
  /** The task number for each importKey of the request, whether this request or an earlier one created it. */
  taskNumbers: z.record(z.string(), z.int()),
});
export type ImportBatchResponse = z.infer<typeof importBatchResponseSchema>;
