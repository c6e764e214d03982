import { defineConfig } from '@playwright/test';
import { browserConfig } from '../support/browser/browser-config';

export default defineConfig(browserConfig, {
  testMatch: '*.test.ts',
  // react-native-web can deliver onLayout to a row that FlashList has just removed, which throws.
  // A test that passes only on its retry is still listed as flaky.
  retries: 1,
});
