import {
  messageListQuerySchema,
  messageListResponseSchema,
  threadListResponseSchema,
} from '@waypost/domain/chat';
import { idParamsSchema } from '@waypost/domain/primitives';
import { defineRoute, type Route } from '../../http/route';
import { listThreadMessages, listThreads } from './chat.service';

export const chatRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/threads',
    summary: 'List the chat threads with their last message and unread count',
    access: 'member',
    response: threadListResponseSchema,
    handle: async (context) => ({ threads: await listThreads(context) }),
  }),
  defineRoute({
    method: 'get',
    path: '/threads/:id/messages',
    summary: "List a page of a thread's messages, oldest first",
    access: 'member',
    params: idParamsSchema,
    query: messageListQuerySchema,
    response: messageListResponseSchema,
    handle: async (context, { params, query }) => ({
      messages: await listThreadMessages(context, params.id, query),
    }),
  }),
];
