import path from 'node:path';
import { expect } from '@playwright/test';
import { seedDatabase } from '@waypost/dev-server/seed/seed-database';
import { convertLocalTime, getLocalDate } from '@waypost/domain/time';
import axe from 'axe-core';
import { signInTestUser } from '../test-company';
import { test as browserTest } from './browser-test';
import { closeSheet, getButton } from './preview-page';

const TIMEZONE = 'America/New_York';
const LARGE_PHONE = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 24 } };
const SMALL_PHONE = { viewport: { width: 360, height: 640 }, insets: { top: 24, bottom: 0 } };

/** Imitates a 130% system font size. Icons and avatars do not scale, and tab labels stop at 115%. */
const LARGE_TEXT_CSS = `
  :is(div, h1)[dir='auto']:not([aria-hidden], [aria-hidden] *) { zoom: 1.3; }
  [role='tab'] div[dir='auto']:not([aria-hidden]) { zoom: 1.15; }
  input, textarea { font-size: 21px !important; }
`;

const VARIANTS = [
  { name: 'large-text', colorScheme: 'dark', css: LARGE_TEXT_CSS, ...SMALL_PHONE },
  { name: 'light-small', colorScheme: 'light', ...SMALL_PHONE },
  { name: 'dark-small', colorScheme: 'dark', ...SMALL_PHONE },
  { name: 'light', colorScheme: 'light', ...LARGE_PHONE },
  { name: 'dark', colorScheme: 'dark', ...LARGE_PHONE },
].filter(
  ({ name }) => !process.env.SCREENSHOT_VARIANTS || process.env.SCREENSHOT_VARIANTS.split(',').includes(name),
);

const ACCESSIBILITY_RULES = [
  'color-contrast',
  'aria-command-name',
  'aria-dialog-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-toggle-field-name',
  'button-name',
  'image-alt',
  'label',
  'nested-interactive',
  'role-img-alt',
];

/** `demo` is the dev seed at 9:41, with its signed-in users. The app follows the emulated colour scheme. */
export const test = browserTest.extend({
  async demo({ server }, provideFixture) {
    server.clock.setTime(convertLocalTime(getLocalDate(new Date(), TIMEZONE), '09:41', TIMEZONE));
    const { company, users } = await seedDatabase(server.context);
    const demo = { company };
    for (const [name, user] of Object.entries(users)) demo[name] = await signInTestUser(server, user);
    await provideFixture(demo);
  },

  async openApp({ openApp }, provideFixture) {
    await provideFixture((user, options = {}) =>
      openApp(user, { ...options, storedValues: { appearance: 'system', ...options.storedValues } }),
    );
  },
});

async function listAccessibilityViolations(page) {
  if (!(await page.evaluate(() => 'axe' in globalThis))) await page.evaluate(axe.source);
  const { violations } = await page.evaluate(
    (rules) => globalThis.axe.run({ runOnly: rules, resultTypes: ['violations'] }),
    ACCESSIBILITY_RULES,
  );
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.any[0]?.message} ${node.html.slice(-100)}`),
  );
}

/** Layout after a resize takes several frames: each level of onLayout causes another render. */
function waitForRendering(page) {
  return page.evaluate(async () => {
    await document.fonts.ready;
    for (let frameIndex = 0; frameIndex < 8; frameIndex++) await new Promise(requestAnimationFrame);
  });
}

/** Saves the current screen in each theme and size, and checks its contrast and labels. */
export async function captureScreen(page, screenName: string) {
  const devtools = await page.context().newCDPSession(page);
  for (const { name, colorScheme, viewport, insets, css } of VARIANTS) {
    const styleElement = css && (await page.addStyleTag({ content: css }));
    await devtools.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.setViewportSize(viewport);
    await page.emulateMedia({ colorScheme });
    await waitForRendering(page);
    expect
      .soft(await listAccessibilityViolations(page), `Accessibility of ${screenName} (${name})`)
      .toEqual([]);
    await page.screenshot({ path: path.join(process.env.SCREENSHOT_DIRECTORY, name, `${screenName}.png`) });
    await styleElement?.evaluate((element) => element.remove());
  }
}

export async function captureSheet(page, buttonName: string | RegExp, screenName: string) {
  await getButton(page, buttonName).click();
  await captureScreen(page, screenName);
  await closeSheet(page);
}
