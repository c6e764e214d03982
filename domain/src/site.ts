import { z } from 'zod';
import { MAX_ADDRESS_LENGTH, MAX_PAGE_SIZE } from './limits';
import {
  createTextSchema,
  idSchema,
  longTextSchema,
  nameSchema,
  pageSizeSchema,
  timestampSchema,
} from './primitives';
import { taskFieldsSchema, type TaskFields } from './task';

export const siteFieldsSchema = taskFieldsSchema
  .pick({ clientPhone: true, address: true, lat: true, lng: true, checkInRadiusM: true })
  .extend({ clientName: nameSchema, accessNotes: longTextSchema });
export type SiteFields = z.infer<typeof siteFieldsSchema>;

export const siteSchema = siteFieldsSchema.extend({
  id: idSchema,
  companyId: idSchema,
  archivedAt: timestampSchema.nullable(),
});
export type Site = z.infer<typeof siteSchema>;

export const editSiteRequestSchema = siteFieldsSchema.partial().extend({ clientId: idSchema });
export type EditSiteRequest = z.infer<typeof editSiteRequestSchema>;

export const createSiteRequestSchema = editSiteRequestSchema.required({
  clientName: true,
  address: true,
  lat: true,
  lng: true,
});
export type CreateSiteRequest = z.infer<typeof createSiteRequestSchema>;

export const siteResponseSchema = z.object({ site: siteSchema });
export type SiteResponse = z.infer<typeof siteResponseSchema>;

export const siteListQuerySchema = z.object({
  /** Each word must occur in the clientName, address or clientPhone. */
  search: createTextSchema(MAX_ADDRESS_LENGTH).default(''),
  limit: pageSizeSchema.default(MAX_PAGE_SIZE),
});
export type SiteListQuery = z.infer<typeof siteListQuerySchema>;

const siteSummarySchema = siteSchema.extend({
  completedVisitCount: z.int(),
  lastCompletedAt: timestampSchema.nullable(),
});
export type SiteSummary = z.infer<typeof siteSummarySchema>;

export const siteListResponseSchema = z.object({
  sites: z.array(siteSummarySchema),
  /** How many sites match, including those beyond `limit`. */
  matchCount: z.int(),
});
export type SiteListResponse = z.infer<typeof siteListResponseSchema>;

/** What a site fills in on a task. The employee reads the access notes in the task's comments. */
export function convertSiteToTaskFields(
  site: Site,
): Omit<SiteFields, 'accessNotes'> & Pick<TaskFields, 'siteId' | 'comments'> {
  const { id, companyId, archivedAt, accessNotes, ...fields } = site;
  return { ...fields, siteId: id, comments: accessNotes };
}
