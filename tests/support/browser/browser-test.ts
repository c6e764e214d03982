import { test as baseTest, expect } from '@playwright/test';
import { createTestCompany } from '../test-company';
import { startTestServer } from '../test-server';
import { buildStorageState } from './preview-page';

/** Chromium logs each refused request and dropped socket itself. Those are not errors of the app. */
const NETWORK_MESSAGE_PATTERN = /^(Failed to load resource|WebSocket connection to)/;

/** Playwright's WebSocket wrapper throws this for a frame that arrives after close(). A browser drops the frame. */
const LATE_FRAME_MESSAGE = 'WebSocket is already in CLOSING or CLOSED state.';

/**
 * `server` is a new backend, and `team` a company on it. Each `openApp(user, options)` is a separate phone.
 * A console error on any of them fails the test.
 */
export const test = baseTest.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads fixture dependencies from this pattern.
  async server({}, provideFixture) {
    const server = await startTestServer();
    await provideFixture(server);
    await server.close();
  },

  async team({ server }, provideFixture) {
    await provideFixture(await createTestCompany(server));
  },

  async openApp({ browser, server }, provideFixture) {
    const contexts = [];
    const consoleErrors: string[] = [];

    await provideFixture(async (user, { deviceSettings, storedValues, ...contextOptions } = {}) => {
      const storageState = await buildStorageState(user, { deviceSettings, storedValues });
      const context = await browser.newContext({ storageState, ...contextOptions });
      contexts.push(context);
      const page = await context.newPage();
      // A development bundle would otherwise connect to Metro and reload when a file changes.
      await page.routeWebSocket(/\/(hot|message)$/, () => undefined);
      page.on('pageerror', (error) => {
        if (error.message !== LATE_FRAME_MESSAGE)
          consoleErrors.push(error.stack || `${error.name}: ${error.message}`);
      });
      page.on('console', (message) => {
        if (message.type() === 'error' && !NETWORK_MESSAGE_PATTERN.test(message.text()))
          consoleErrors.push(message.text());
      });
      await page.goto(`${process.env.PREVIEW_URL}/?apiUrl=${server.url}`);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(consoleErrors).toEqual([]);
  },
});
