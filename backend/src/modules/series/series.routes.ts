import { idParamsSchema } from '@waypost/domain/primitives';
import {
  createSeriesRequestSchema,
  editSeriesRequestSchema,
  endSeriesRequestSchema,
  seriesListResponseSchema,
  seriesResponseSchema,
} from '@waypost/domain/series';
import { defineRoute, type Route } from '../../http/route';
import { runIdempotently } from '../../middleware/idempotency';
import { listCurrentSeries } from './series.queries';
import { createSeries, editSeries, endSeries, getSeries } from './series.service';
import { getToday } from './visit-generation';

export const seriesRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/series',
    summary: 'List the series of recurring visits that have not ended',
    access: 'dispatcher',
    response: seriesListResponseSchema,
    handle: async (context) => ({ seriesList: await listCurrentSeries(context, getToday(context)) }),
  }),
  defineRoute({
    method: 'post',
    path: '/series',
    summary: 'Create a series, and the tasks for its visits in the next 14 days',
    access: 'dispatcher',
    body: createSeriesRequestSchema,
    response: seriesResponseSchema,
    handle: (context, { body }) =>
      runIdempotently(context, body.clientId, async (transaction) => ({
        series: await createSeries(transaction, body),
      })),
  }),
  defineRoute({
    method: 'get',
    path: '/series/:id',
    summary: 'Read a series',
    access: 'dispatcher',
    params: idParamsSchema,
    response: seriesResponseSchema,
    handle: async (context, { params }) => ({ series: await getSeries(context, params.id) }),
  }),
  defineRoute({
    method: 'patch',
    path: '/series/:id',
    summary: 'Edit a series, with one visit and all that follow it',
    access: 'dispatcher',
    params: idParamsSchema,
    body: editSeriesRequestSchema,
    response: seriesResponseSchema,
    handle: (context, { params, body }) =>
      runIdempotently(context, body.clientId, async (transaction) => ({
        series: await editSeries(transaction, params.id, body),
      })),
  }),
  defineRoute({
    method: 'post',
    path: '/series/:id/end',
    summary: 'End a series, and cancel one visit and all that follow it',
    access: 'dispatcher',
    params: idParamsSchema,
    body: endSeriesRequestSchema,
    response: seriesResponseSchema,
    handle: (context, { params, body }) =>
      runIdempotently(context, body.clientId, async (transaction) => ({
        series: await endSeries(transaction, params.id, body),
      })),
  }),
];
