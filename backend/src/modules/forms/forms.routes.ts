import { randomUUID } from 'node:crypto';
import { formResponseRequestSchema, formResponseResultSchema } from '@waypost/domain/form-response';
import {
  templateListResponseSchema,
  templateRequestSchema,
  templateResponseSchema,
  templateUpdateRequestSchema,
} from '@waypost/domain/form-template';
import { idParamsSchema } from '@waypost/domain/primitives';
import { defineRoute, type Route } from '../../http/route';
import { runIdempotently } from '../../middleware/idempotency';
import { addFormResponse } from './form-responses.service';
import { listCurrentTemplates } from './templates.queries';
import { archiveTemplate, createTemplate, updateTemplate } from './templates.service';

export const formRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/templates',
    summary: 'List the form templates that are not archived',
    access: 'dispatcher',
    response: templateListResponseSchema,
    handle: async (context) => ({ templates: await listCurrentTemplates(context) }),
  }),
  defineRoute({
    method: 'post',
    path: '/templates',
    summary: 'Create a form template',
    access: 'admin',
    body: templateRequestSchema,
    response: templateResponseSchema,
    handle: (context, { body }) =>
      runIdempotently(context, body.clientId ?? randomUUID(), (transaction) =>
        createTemplate(transaction, body),
      ),
  }),
  defineRoute({
    method: 'put',
    path: '/templates/:id',
    summary: 'Save a new version of a form template',
    access: 'admin',
    params: idParamsSchema,
    body: templateUpdateRequestSchema,
    response: templateResponseSchema,
    handle: (context, { params, body }) =>
      runIdempotently(context, body.clientId ?? randomUUID(), (transaction) =>
        updateTemplate(transaction, params.id, body),
      ),
  }),
  defineRoute({
    method: 'delete',
    path: '/templates/:id',
    summary: 'Archive a form template',
    access: 'admin',
    params: idParamsSchema,
    response: templateResponseSchema,
    handle: (context, { params }) => archiveTemplate(context, params.id),
  }),
  defineRoute({
    method: 'put',
    path: '/tasks/:id/form-response',
    summary: "Store a current or former assignee's answers to the task's form",
    access: 'member',
    params: idParamsSchema,
    body: formResponseRequestSchema,
    response: formResponseResultSchema,
    handle: (context, { params, body }) =>
      runIdempotently(context, body.clientId, (transaction) => addFormResponse(transaction, params.id, body)),
  }),
];
