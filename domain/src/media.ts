import { z } from 'zod';
import { idSchema } from './primitives';

export const mediaSchema = z.object({
  id: idSchema,
  ownerId: idSchema,
  taskId: idSchema.nullable(),
  kind: z.enum(['photo', 'file']),
  mime: z.string(),
  sizeBytes: z.int(),
  fileName: z.string(),
  uploaded: z.boolean(),
});
export type Media = z.infer<typeof mediaSchema>;
