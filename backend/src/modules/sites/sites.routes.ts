import { idParamsSchema } from '@waypost/domain/primitives';
import {
  createSiteRequestSchema,
  editSiteRequestSchema,
  siteListQuerySchema,
  siteListResponseSchema,
  siteResponseSchema,
} from '@waypost/domain/site';
import { runInTransaction } from '../../database/transaction';
import { defineRoute, type Route } from '../../http/route';
import { runIdempotently } from '../../middleware/idempotency';
import { searchSites } from './sites.queries';
import { archiveSite, createSite, editSite, getSite } from './sites.service';

export const siteRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/sites',
    summary: 'Search the saved sites that are not archived',
    access: 'dispatcher',
    query: siteListQuerySchema,
    response: siteListResponseSchema,
    handle: (context, { query }) => searchSites(context, query),
  }),
  defineRoute({
    method: 'post',
    path: '/sites',
    summary: 'Save a site',
    access: 'dispatcher',
    body: createSiteRequestSchema,
    response: siteResponseSchema,
    handle: (context, { body }) =>
      runIdempotently(context, body.clientId, async (transaction) => ({
        site: await createSite(transaction, body),
      })),
  }),
  defineRoute({
    method: 'get',
    path: '/sites/:id',
    summary: 'Read a site',
    access: 'dispatcher',
    params: idParamsSchema,
    response: siteResponseSchema,
    handle: async (context, { params }) => ({ site: await getSite(context, params.id) }),
  }),
  defineRoute({
    method: 'patch',
    path: '/sites/:id',
    summary: 'Edit a site',
    access: 'dispatcher',
    params: idParamsSchema,
    body: editSiteRequestSchema,
    response: siteResponseSchema,
    handle: (context, { params, body }) =>
      runIdempotently(context, body.clientId, async (transaction) => ({
        site: await editSite(transaction, params.id, body),
      })),
  }),
  defineRoute({
    method: 'delete',
    path: '/sites/:id',
    summary: 'Archive a site',
    access: 'dispatcher',
    params: idParamsSchema,
    response: siteResponseSchema,
    handle: (context, { params }) =>
      runInTransaction(context, async (transaction) => ({ site: await archiveSite(transaction, params.id) })),
  }),
];
