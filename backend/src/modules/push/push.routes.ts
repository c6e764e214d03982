import { deviceTokenSchema } from '@waypost/domain/push';
import { defineRoute, type Route } from '../../http/route';

export const pushRoutes: Route[] = [
  defineRoute({
    method: 'put',
    path: '/me/push-token',
    summary: "Register the phone's push token for this session",
    access: 'member',
    body: deviceTokenSchema,
    handle: ({ pushSender, user, sessionId }, { body }) =>
      pushSender.register({ ...body, userId: user.id, sessionId }),
  }),
];
