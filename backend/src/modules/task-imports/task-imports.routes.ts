import { MEDIA_FIELD_NAME } from '@waypost/domain/media';
import {
  importBatchRequestSchema,
  importBatchResponseSchema,
  importLocationsRequestSchema,
  importLocationsResponseSchema,
  importOptionsSchema,
  importPreviewSchema,
} from '@waypost/domain/task-import';
import { runInTransaction } from '../../database/transaction';
import { defineRoute, type Route } from '../../http/route';
import { geocodeAddresses } from '../geocoding/geocoding.service';
import { commitBatch } from './commit.service';
import { receiveImportFile } from './file-upload';
import { previewImport } from './preview.service';

export const taskImportRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/task-imports/preview',
    summary: 'Read the tasks of a CSV or XLSX file without storing them',
    rateLimit: 'import',
    access: 'dispatcher',
    query: importOptionsSchema,
    multipartField: MEDIA_FIELD_NAME,
    response: importPreviewSchema,
    handle: async (context, { query, request, response }) =>
      previewImport(context, await receiveImportFile(request, response), query),
  }),
  defineRoute({
    method: 'post',
    path: '/task-imports/locations',
    summary: 'Geocode a batch of addresses from a preview',
    access: 'dispatcher',
    body: importLocationsRequestSchema,
    response: importLocationsResponseSchema,
    handle: async (context, { body }) => ({ locations: await geocodeAddresses(context, body.addresses) }),
  }),
  defineRoute({
    method: 'post',
    path: '/task-imports/batches',
    summary: 'Create the tasks of the preview rows that have not been imported yet',
    access: 'dispatcher',
    body: importBatchRequestSchema,
    response: importBatchResponseSchema,
    handle: (context, { body }) =>
      runInTransaction(context, (transaction) => commitBatch(transaction, body.rows)),
  }),
];
