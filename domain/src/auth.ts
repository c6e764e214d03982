import { z } from 'zod';
import { companySchema } from './company';
import { emailSchema, timestampSchema } from './primitives';
import { userSchema } from './user';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_TTL_MINUTES = 10;

export const codeRequestSchema = z.object({ email: emailSchema });

export const verifyRequestSchema = z.object({
  email: emailSchema,
  code: z
    .string()
    .trim()
    .regex(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`), `must have ${SIGN_IN_CODE_LENGTH} digits`),
});
export type VerifyRequest = z.infer<typeof verifyRequestSchema>;

/** `at` is when the user signed out, for a request that was delayed while the phone was offline. */
export const signOutRequestSchema = z.object({ at: timestampSchema.optional() }).optional();

export const accountSchema = z.object({ user: userSchema, company: companySchema });
export type Account = z.infer<typeof accountSchema>;

export const verifyResponseSchema = accountSchema.extend({ token: z.string() });
export type VerifyResponse = z.infer<typeof verifyResponseSchema>;
