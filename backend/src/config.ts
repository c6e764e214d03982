import { z } from 'zod';
import { parseInput } from './validation';

const MIN_AUTH_SECRET_LENGTH = 16;

const databaseEnvironmentSchema = z.object({
  DATABASE_URL: z.string('is required').regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
});

const environmentSchema = databaseEnvironmentSchema.extend({
  PORT: z.coerce.number('must be a port number').int().min(0).max(65_535),
  AUTH_SECRET: z
    .string('is required')
    .min(MIN_AUTH_SECRET_LENGTH, `must have at least ${MIN_AUTH_SECRET_LENGTH} characters`),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.string('is required').includes('@', 'must contain an e-mail address'),
  MEDIA_DIRECTORY: z.string('is required').min(1, 'must not be empty'),
  PUSH_GATEWAY_URL: z.url({ protocol: /^https?$/, error: 'must be an http:// or https:// URL' }).optional(),
  /** The APNs topic of pushes. */
  IOS_BUNDLE_ID: z.string().min(1, 'must not be empty').default('com.waypost.app'),
  TRUST_PROXY: z.union([z.coerce.number().int().nonnegative(), z.string()]).default(0),
  LOCATION_RETENTION_DAYS: z.coerce.number().int().min(1).max(3650).default(90),
});
export type Environment = z.infer<typeof environmentSchema>;

export interface ServerConfig {
  /** Keys the hash of sign-in codes. */
  authSecret: string;
  /** Express's `trust proxy`: the number of proxies, or their comma-separated addresses. */
  trustProxy: number | string;
  locationRetentionDays: number;
}

export function parseEnvironment(variables: NodeJS.ProcessEnv): Environment {
  return parseInput(environmentSchema, variables, 'environment');
}

export function parseDatabaseUrl(variables: NodeJS.ProcessEnv): string {
  return parseInput(databaseEnvironmentSchema, variables, 'environment').DATABASE_URL;
}
