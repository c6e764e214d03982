import { defineConfig } from '@playwright/test';
import { browserConfig } from '../support/browser/browser-config';

export default defineConfig(browserConfig, { testMatch: '*.test.ts' });
