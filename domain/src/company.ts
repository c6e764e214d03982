import { z } from 'zod';
import { idSchema, nameSchema } from './primitives';
import { timezoneSchema } from './time';

export const companySchema = z.object({
  id: idSchema,
  name: nameSchema,
  subscriptionActive: z.boolean(),
  timezone: timezoneSchema,
});
export type Company = z.infer<typeof companySchema>;
