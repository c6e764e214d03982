import { expect } from '@playwright/test';
import { test } from '../support/browser/browser-test';
import { getButton } from '../support/browser/preview-page';
import { readSharedFile } from '../support/browser/shared-file';
import { readPdfPages } from '../support/pdf-content';
import { buildVisitTimes, createTestVisit } from '../support/test-reports';
import { createTestTask } from '../support/test-tasks';

test('Task History shares the proof of a completed visit', async ({ server, team, openApp }) => {
  const { task } = await createTestVisit(server, team, buildVisitTimes('2026-01-13', '09:10', '09:57'));
  const page = await openApp(team.dispatcher);
  await getButton(page, /^Repair walk-in cooler/).click();

  const file = await readSharedFile(page, getButton(page, 'Share proof of visit'));
  expect(file.fileName).toBe(`Proof of visit ${task.number}.pdf`);
  expect(await readPdfPages(file.content)).toEqual([expect.stringContaining('Time on site 47 min')]);
});

test('Task History offers no proof before the visit', async ({ team, openApp }) => {
  await createTestTask(team, { status: 'accepted' });
  const page = await openApp(team.dispatcher);
  await getButton(page, /^Repair walk-in cooler/).click();
  await getButton(page, 'Task actions').waitFor();
  await expect(getButton(page, 'Share proof of visit')).toBeHidden();
});
