import { existsSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { defineConfig } from '@playwright/test';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromiumPath() {
  const candidatePaths = process.env.PATH.split(path.delimiter).flatMap((directory) =>
    CHROMIUM_COMMANDS.map((command) => path.join(directory, command)),
  );
  const chromiumPath =
    process.env.CHROMIUM_PATH ?? candidatePaths.find((candidatePath) => existsSync(candidatePath));
  if (!chromiumPath)
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  return chromiumPath;
}

export const browserConfig = defineConfig({
  globalSetup: fileURLToPath(new URL('serve-preview.ts', import.meta.url)),
  outputDir: fileURLToPath(new URL('../../../test-results', import.meta.url)),
  forbidOnly: true,
  reporter: 'list',
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    // Not the company's timezone, so that a time shown in the phone's own zone is noticed.
    timezoneId: 'Europe/Berlin',
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromiumPath(),
      args: [
        '--disable-gpu',
        '--disable-lcd-text',
        '--font-render-hinting=none',
        '--disable-quic',
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-sync',
      ],
    },
  },
});
