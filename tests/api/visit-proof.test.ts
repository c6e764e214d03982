import { getProofContent } from '@waypost/backend/modules/visit-proof/visit-proof.service';
import { renderProof } from '@waypost/backend/modules/visit-proof/render-proof';
import { describe, expect, onTestFinished, vi } from 'vitest';
import { buildErrorResponse, requireSuccess } from '../support/api-client';
import { test } from '../support/api-test';
import { countPdfImages, readPdfOperators, readPdfPages } from '../support/pdf-content';
import { createTestCompany } from '../support/test-company';
import { createTestTaskWithForm, putFormResponse, TEST_SIGNATURE } from '../support/test-forms';
import { createTestImage, uploadTestFile, uploadTestPhoto } from '../support/test-media';
import { buildVisitTimes, createTestVisit } from '../support/test-reports';
import { createTestTask, postComment, postStatus } from '../support/test-tasks';

const NOTES_FIELD = { key: 'notes', label: 'Notes', type: 'text' };

const fetchProof = (team, task) => requireSuccess(team.dispatcher.api.get(`/tasks/${task.id}/proof.pdf`));
const fetchProofText = async (team, task) => (await readPdfPages(await fetchProof(team, task))).join(' ');

async function createAnsweredTask(team, values, options = {}) {
  const { task } = await createTestTaskWithForm(team, options);
  await requireSuccess(putFormResponse(team.employee, task, values));
  return task;
}

async function createTaskWithPhotos(team, photoCount) {
  const photos = await Promise.all(Array.from({ length: photoCount }, () => uploadTestPhoto(team.employee)));
  const fields = [{ key: 'photos', label: 'Photos', type: 'image', maxItems: photoCount }];
  return createAnsweredTask(team, { photos: photos.map(({ id }) => id) }, { fields });
}

describe('visit', () => {
  test("shows its times in the company's timezone", async ({ server }) => {
    const team = await createTestCompany(server, { timezone: 'Asia/Kolkata' });
    // Kolkata is 10.5 hours ahead of New York in winter.
    const { task } = await createTestVisit(server, team, buildVisitTimes('2026-01-13', '09:10', '14:00'));
    expect(await fetchProofText(team, task)).toContain(
      'Checked in 19:40 13 Jan 2026 Completed 00:30 14 Jan 2026 Time on site 4 h 50 min',
    );
  });

  test.for([
    [80, '80 m Arrival confirmed'],
    [1400, '1.4 km Not yet confirmed'],
  ])('describes a check-in at %i m as "%s"', async ([distanceM, expectedText], { server, team }) => {
    const { task } = await createTestVisit(server, team, { ...buildVisitTimes('2026-01-13'), distanceM });
    expect(await fetchProofText(team, task)).toContain(`Distance from site ${expectedText}`);
  });

  test.for(['Замена компрессора', 'Επισκευή ψυγείου', 'Sửa chữa tủ lạnh', 'Şişli, Łódź, Příbram'])(
    'preserves the title %s',
    async (title, { team }) => {
      expect(
        await fetchProofText(team, await createTestTask(team, { status: 'completed', title })),
      ).toContain(title);
    },
  );

  test('gives the reason of a failed visit', async ({ team }) => {
    const task = await createTestTask(team, { status: 'accepted' });
    await postComment(team.employee, task, { failedVisitReason: 'no_access', text: 'The gate was locked' });
    expect(await fetchProofText(team, task)).toMatch(/Not completed.*No access The gate was locked/);
  });

  test('omits internal comments', async ({ team }) => {
    const task = await createTestTask(team, { status: 'completed', comments: 'Confidential instruction' });
    await postComment(team.employee, task, { text: 'Confidential remark' });
    expect(await fetchProofText(team, task)).not.toContain('Confidential');
  });
});

describe('form', () => {
  test('shows each answer after its label', async ({ team }) => {
    const invoice = await uploadTestFile(team.employee);
    const task = await createAnsweredTask(team, {
      work: 'Repaired',
      temperature: 0,
      clean: true,
      invoice: [invoice.id],
    });
    expect(await fetchProofText(team, task)).toContain(
      'Work done Repaired Temperature after repair, °F 0 Photos of the unit — Area left clean Yes Parts invoice invoice-2291.pdf',
    );
  });

  test('draws the signature', async ({ team }) => {
    const task = await createAnsweredTask(team, { signature: TEST_SIGNATURE });
    expect(readPdfOperators(await fetchProof(team, task))).toContain('80 240 m\n140 90 l\n170 230 l');
  });

  test('keeps the answers of the completion after a later edit', async ({ team }) => {
    const task = await createAnsweredTask(team, { notes: 'As signed' }, { fields: [NOTES_FIELD] });
    await requireSuccess(postStatus(team.employee, task, 'completed'));
    await requireSuccess(putFormResponse(team.employee, task, { notes: 'Edited later' }));
    expect(await fetchProofText(team, task)).toContain('Notes As signed');
  });

  test('continues a long answer over pages without losing a line', async ({ team }) => {
    const lines = Array.from({ length: 150 }, (_, index) => `Line ${index}.`);
    const task = await createAnsweredTask(team, { notes: lines.join('\n') }, { fields: [NOTES_FIELD] });
    expect((await fetchProofText(team, task)).match(/Line \d+\./g)).toEqual(lines);
  });
});

describe('photos', () => {
  test('include all 30 of a full image field', async ({ team }) => {
    expect(countPdfImages(await fetchProof(team, await createTaskWithPhotos(team, 30)))).toBe(30);
  });

  test('include a WebP photo of the completion', async ({ team }) => {
    const task = await createTestTask(team, { status: 'in_progress' });
    const photo = await uploadTestPhoto(team.employee, {
      content: await createTestImage().webp().toBuffer(),
    });
    await requireSuccess(postStatus(team.employee, task, 'completed', { mediaIds: [photo.id] }));
    expect(countPdfImages(await fetchProof(team, task))).toBe(1);
  });

  test('exclude a file attached to the completion', async ({ team }) => {
    const task = await createTestTask(team, { status: 'in_progress' });
    const file = await uploadTestFile(team.employee);
    await requireSuccess(postStatus(team.employee, task, 'completed', { mediaIds: [file.id] }));
    expect(countPdfImages(await fetchProof(team, task))).toBe(0);
  });

  test('are opened two at a time, as the output is read', async ({ server, team }) => {
    const task = await createTaskWithPhotos(team, 10);
    const context = { ...server.context, company: team.company, user: team.dispatcher, now: task.updatedAt };
    const openFile = vi.spyOn(server.mediaStorage, 'openFile');
    onTestFinished(() => openFile.mockRestore());

    for await (const chunk of renderProof(context, await getProofContent(context, task.id))) {
      if (countPdfImages(chunk) > 0) break;
    }
    expect(openFile).toHaveBeenCalledTimes(2);
  });
});

test('returns 403 to an employee', async ({ team }) => {
  const task = await createTestTask(team, { status: 'completed' });
  expect(await team.employee.api.get(`/tasks/${task.id}/proof.pdf`)).toMatchObject(
    buildErrorResponse(403, 'role_forbidden'),
  );
});
