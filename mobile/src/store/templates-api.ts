import type {
  FormTemplate,
  TemplateListResponse,
  TemplateResponse,
  TemplateUpdateRequest,
} from '@waypost/domain/form-template';
import { serverApi } from './server-api';

const templatesApi = serverApi.injectEndpoints({
  endpoints: (build) => ({
    listTemplates: build.query<FormTemplate[], void>({
      query: () => ({ url: '/templates' }),
      transformResponse: (response: TemplateListResponse) => response.templates,
      providesTags: ['Templates'],
    }),
    saveTemplate: build.mutation<TemplateResponse, TemplateUpdateRequest & { templateId?: string }>({
      query: ({ templateId, ...data }) =>
        templateId
          ? { method: 'PUT', url: `/templates/${templateId}`, data }
          : { method: 'POST', url: '/templates', data },
      invalidatesTags: ['Templates'],
    }),
    archiveTemplate: build.mutation<TemplateResponse, string>({
      query: (templateId) => ({ method: 'DELETE', url: `/templates/${templateId}` }),
      invalidatesTags: ['Templates'],
    }),
  }),
});

export const { useListTemplatesQuery, useSaveTemplateMutation, useArchiveTemplateMutation } = templatesApi;
