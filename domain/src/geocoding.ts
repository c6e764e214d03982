import { z } from 'zod';
import { pointSchema } from './geo';
import { MAX_ADDRESS_LENGTH } from './limits';
import { createRequiredTextSchema } from './primitives';

/** From the most to the least precise. `site` is an address that the company has saved before. */
const matchLevelSchema = z.enum(['coordinates', 'site', 'address', 'interpolated', 'street', 'locality']);
export type MatchLevel = z.infer<typeof matchLevelSchema>;

export const geocodeQuerySchema = z.object({ query: createRequiredTextSchema(MAX_ADDRESS_LENGTH) });

export const geocodeResultSchema = pointSchema.extend({
  label: z.string(),
  matchLevel: matchLevelSchema,
  /** Precise and unambiguous enough to use without a person looking at the pin. Only the first result can be. */
  isHighConfidence: z.boolean(),
});
export type GeocodeResult = z.infer<typeof geocodeResultSchema>;

/** `results` is ordered best first, and is empty for an unknown address. */
export const geocodeResponseSchema = z.object({ results: z.array(geocodeResultSchema) });
export type GeocodeResponse = z.infer<typeof geocodeResponseSchema>;
