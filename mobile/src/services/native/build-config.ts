import Constants from 'expo-constants';
import { z } from 'zod';

const buildConfigSchema = z.object({
  apiUrl: z.url('API_URL must be set to the address of the backend when the app is bundled'),
  hasMapsKey: z.object({ android: z.boolean(), ios: z.boolean() }),
});
export type BuildConfig = z.infer<typeof buildConfigSchema>;

/** Reads the `extra` section of app.config.ts. */
export function readBuildConfig(): BuildConfig {
  return buildConfigSchema.parse(Constants.expoConfig?.extra);
}
