import { openBoardTool } from './editor-page';
import { getButton } from './preview-page';

export async function openImportScreen(openApp, dispatcher) {
  const page = await openApp(dispatcher);
  await openBoardTool(page, 'Import tasks');
  return page;
}

export async function chooseImportFile(page, content: string | Buffer, buttonName = 'Choose a file') {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(page, buttonName).click(),
  ]);
  await chooser.setFiles({ name: 'service-calls.csv', mimeType: 'text/csv', buffer: Buffer.from(content) });
}

export async function matchColumn(page, columnName: string, fieldLabel: string) {
  await getButton(page, new RegExp(`^${columnName}: `)).click();
  await page.getByRole('radio', { name: fieldLabel, exact: true }).click();
}

/** Lets `skipCount` requests to `/task-imports/${path}` through. `pendingRoute` resolves with the next, unanswered. */
export async function interceptImportRequest(page, path: string, skipCount = 0) {
  let resolveRoute;
  const pendingRoute = new Promise((resolve) => (resolveRoute = resolve));
  let requestCount = 0;
  await page.route(`**/task-imports/${path}*`, (route) =>
    requestCount++ === skipCount ? resolveRoute(route) : route.continue(),
  );
  return { pendingRoute };
}
