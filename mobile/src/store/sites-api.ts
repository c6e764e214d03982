import type {
  EditSiteRequest,
  Site,
  SiteListQuery,
  SiteListResponse,
  SiteResponse,
} from '@waypost/domain/site';
import { serverApi } from './server-api';

const sitesApi = serverApi.injectEndpoints({
  endpoints: (build) => ({
    searchSites: build.query<SiteListResponse, Partial<SiteListQuery>>({
      query: (params) => ({ url: '/sites', params }),
      providesTags: ['Sites'],
    }),
    getSite: build.query<Site, string>({
      query: (siteId) => ({ url: `/sites/${siteId}` }),
      transformResponse: (response: SiteResponse) => response.site,
      providesTags: ['Sites'],
    }),
    saveSite: build.mutation<SiteResponse, EditSiteRequest & { siteId?: string }>({
      query: ({ siteId, ...data }) =>
        siteId ? { method: 'PATCH', url: `/sites/${siteId}`, data } : { method: 'POST', url: '/sites', data },
      invalidatesTags: ['Sites'],
    }),
    archiveSite: build.mutation<SiteResponse, string>({
      query: (siteId) => ({ method: 'DELETE', url: `/sites/${siteId}` }),
      invalidatesTags: ['Sites'],
    }),
  }),
});

export const { useSearchSitesQuery, useGetSiteQuery, useSaveSiteMutation, useArchiveSiteMutation } = sitesApi;
