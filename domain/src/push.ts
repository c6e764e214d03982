import { z } from 'zod';
import { idSchema } from './primitives';

/** Tells the app what to open when the notification is tapped. */
export const pushDataSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('task'), taskId: idSchema }),
  z.object({ type: z.literal('task_list') }),
  z.object({ type: z.literal('check_in_review'), taskId: idSchema }),
  z.object({ type: z.literal('shift') }),
  z.object({ type: z.literal('thread'), threadId: idSchema }),
]);
export type PushData = z.infer<typeof pushDataSchema>;

/** The app creates this Android channel, and the server addresses every push to it. */
export const ANDROID_CHANNEL_ID = 'dispatch';

const MAX_PUSH_TOKEN_LENGTH = 1024;

/** An APNs token on iOS, and an FCM token on Android. */
export const deviceTokenSchema = z.object({
  token: z
    .string()
    .max(MAX_PUSH_TOKEN_LENGTH, `must have at most ${MAX_PUSH_TOKEN_LENGTH} characters`)
    .regex(/^[!-~]+$/, 'must consist of visible ASCII characters'),
  platform: z.enum(['ios', 'android']),
});
export type DeviceToken = z.infer<typeof deviceTokenSchema>;
