import { MAX_NAME_LENGTH } from '@waypost/domain/limits';
import { createTextSchema, latitudeSchema, longitudeSchema, nameSchema } from '@waypost/domain/primitives';
import { z } from 'zod';

const optionalNameSchema = createTextSchema(MAX_NAME_LENGTH).default('');

/** A spreadsheet that takes a column for an amount writes 1703 as "1703.0" or "1,703". */
function removeNumberFormatting(text: string): string {
  return text.replace(/\.0+$/, '').replace(/^(\d{1,2}),(\d{3})$/, '$1$2');
}

export const addressSchema = z
  .object({
    lat: latitudeSchema,
    lng: longitudeSchema,
    number: nameSchema.overwrite(removeNumberFormatting),
    street: nameSchema,
    city: optionalNameSchema,
    district: optionalNameSchema,
    region: optionalNameSchema,
    postcode: optionalNameSchema.overwrite(removeNumberFormatting),
  })
  .refine(({ lat, lng }) => lat !== 0 || lng !== 0, { path: ['lat'], error: 'and lng must not both be 0' });
export type Address = z.infer<typeof addressSchema>;

/** An address as a reader found it, before validation. */
export interface AddressRecord extends Partial<Address> {
  /** Where the record is in its source, such as "line 12" or "way 345". */
  origin: string;
}
