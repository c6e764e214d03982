import { MAX_NAME_LENGTH } from '@waypost/domain/limits';
import { createTextSchema, latitudeSchema, longitudeSchema, nameSchema } from '@waypost/domain/primitives';
import { z } from 'zod';

const optionalNameSchema = createTextSchema(MAX_NAME_LENGTH).default('');

export const addressSchema = z
  .object({
    lat: latitudeSchema,
    lng: longitudeSchema,
    // Tools that take the column for a decimal write 1703 as 1703.0.
    number: nameSchema.overwrite((number) => number.replace(/\.0+$/, '')),
    street: nameSchema,
    city: optionalNameSchema,
    district: optionalNameSchema,
    region: optionalNameSchema,
    postcode: optionalNameSchema,
  })
  .refine(({ lat, lng }) => lat !== 0 || lng !== 0, { path: ['lat'], error: 'and lng must not both be 0' });
export type Address = z.infer<typeof addressSchema>;

/** An address as a reader found it, before validation. */
export interface AddressRecord extends Partial<Address> {
  /** Where the record is in its source, such as "line 12" or "way 345". */
  origin: string;
}
