import { z } from 'zod';
import { idSchema } from './primitives';

/** Tells the app what to open when the notification is tapped. */
export const pushDataSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('task'), taskId: idSchema }),
  z.object({ type: z.literal('task_list') }),
  z.object({ type: z.literal('check_in_review'), taskId: idSchema }),
  z.object({ type: z.literal('thread'), threadId: idSchema }),
]);
export type PushData = z.infer<typeof pushDataSchema>;
