import { z } from 'zod';
import { localWindowSchema } from './local-window';
import { dateSchema, idSchema, longTextSchema, versionSchema } from './primitives';
import { scheduleSchema } from './recurrence';
import { taskFieldsSchema, taskSchema } from './task';

/** Each visit becomes a task this many days before its date. */
export const SERIES_HORIZON_DAYS = 14;

/** The task fields that every visit receives, with a schedule in place of a window. */
const seriesFieldsSchema = taskFieldsSchema
  .omit({ windowStart: true, windowEnd: true })
  .extend({ ...scheduleSchema.shape, ...localWindowSchema.shape });
export type SeriesFields = z.infer<typeof seriesFieldsSchema>;

export const seriesSchema = seriesFieldsSchema.extend({
  id: idSchema,
  companyId: idSchema,
  /** The first date for which no task has been generated yet. */
  nextGenerationDate: dateSchema,
  createdBy: idSchema,
  version: versionSchema,
});
export type Series = z.infer<typeof seriesSchema>;

export const createSeriesRequestSchema = seriesFieldsSchema
  .partial()
  .required({
    title: true,
    address: true,
    lat: true,
    lng: true,
    recurrence: true,
    startDate: true,
    startTime: true,
    endTime: true,
  })
  .extend({ clientId: idSchema });
export type CreateSeriesRequest = z.infer<typeof createSeriesRequestSchema>;

const followingVisitsSchema = z.object({
  clientId: idSchema,
  /** The first visit affected. Without it, the request affects the visits from today. */
  fromTask: taskSchema.pick({ id: true, version: true }).optional(),
});
export type FollowingVisitsRequest = z.infer<typeof followingVisitsSchema>;

export const editSeriesRequestSchema = seriesFieldsSchema
  .partial()
  .extend({ ...followingVisitsSchema.shape, version: versionSchema });
export type EditSeriesRequest = z.infer<typeof editSeriesRequestSchema>;

export const endSeriesRequestSchema = followingVisitsSchema.extend({ text: longTextSchema.optional() });
export type EndSeriesRequest = z.infer<typeof endSeriesRequestSchema>;

export const seriesResponseSchema = z.object({ series: seriesSchema });
export type SeriesResponse = z.infer<typeof seriesResponseSchema>;

export const seriesListResponseSchema = z.object({ seriesList: z.array(seriesSchema) });
export type SeriesListResponse = z.infer<typeof seriesListResponseSchema>;
