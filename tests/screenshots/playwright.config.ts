import { defineConfig } from '@playwright/test';
import { browserConfig } from '../support/browser/browser-config';

export default defineConfig(browserConfig, { testMatch: '*.screens.ts', timeout: 600_000 });
