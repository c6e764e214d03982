import { geocodeQuerySchema, geocodeResponseSchema } from '@waypost/domain/geocoding';
import { defineRoute, type Route } from '../../http/route';
import { geocodeAddress } from './geocoding.service';

export const geocodingRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/geocode',
    summary: 'Find positions for an address, a part of one, or coordinates',
    access: 'dispatcher',
    query: geocodeQuerySchema,
    response: geocodeResponseSchema,
    handle: async (context, { query }) => ({ results: await geocodeAddress(context, query.query) }),
  }),
];
