import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createTestTeam, enterText, pressButton, renderApp } from '../support/jest/render-app';
import { createTestTaskWithForm, createTestTemplate } from '../support/test-forms';
import { fetchTaskDetail } from '../support/test-tasks';

async function openForm(field) {
  const team = await createTestTeam();
  const { task } = await createTestTaskWithForm(team, {
    fields: [{ key: 'answer', label: 'Answer', ...field }],
  });
  const phone = await renderApp(team.employee);
  await pressButton(/^Repair walk-in cooler/);
  await pressButton(/^Service report/);
  return { team, task, phone };
}

async function submitForm({ team, task }) {
  await pressButton('Done');
  return waitFor(async () => {
    const { formResponses } = await fetchTaskDetail(team.dispatcher, task);
    expect(formResponses).toHaveLength(1);
    return formResponses[0].values.answer;
  });
}

test('scales finger strokes to the signature canvas, also outside the pad', async () => {
  const form = await openForm({ type: 'signature' });
  await pressButton('Add signature');
  const pad = await screen.findByLabelText('Signature pad');
  await fireEvent(pad, 'layout', { nativeEvent: { layout: { width: 300 } } });
  await fireEvent(pad, 'responderGrant', {
    nativeEvent: { pageX: 30, pageY: 450, locationX: 10, locationY: 50 },
  });
  await fireEvent(pad, 'responderMove', {
    nativeEvent: { pageX: 120, pageY: 380, locationX: 5, locationY: 5 },
  });
  await pressButton('Save signature');
  expect(await submitForm(form)).toBe('M20 100L20 100L200 0');
});

test("chooses an option from the dropdown's modal", async () => {
  const form = await openForm({ type: 'select', options: ['Inspected', 'Repaired'] });
  await pressButton('Answer: Choose');
  await pressButton('Repaired');
  expect(await submitForm(form)).toBe('Repaired');
});

test('ticks a checkbox', async () => {
  const form = await openForm({ type: 'checkbox' });
  await fireEvent.press(await screen.findByRole('checkbox', { name: 'Answer' }));
  expect(await submitForm(form)).toBe(true);
});

test('opens a photo that was just taken in the viewer', async () => {
  await openForm({ type: 'image' });
  await pressButton('Add photo with camera');
  await pressButton('Open photo 1 of 1');
  expect(await screen.findByRole('button', { name: 'Close photo' })).toBeOnTheScreen();
});

test("shares the phone's copy of a file that is not uploaded", async () => {
  const { phone } = await openForm({ type: 'file' });
  await pressButton('Attach a file');
  await pressButton(/^Open invoice-2291.pdf/);
  await waitFor(() =>
    expect(phone.services.fileSharer.sharedFiles).toMatchObject([
      { fileName: 'invoice-2291.pdf', source: { type: 'local' } },
    ]),
  );
});

test("shows a field's edited label in the template's preview", async () => {
  const { admin } = await createTestTeam();
  await createTestTemplate(admin);
  await renderApp(admin);
  await fireEvent.press(await screen.findByRole('tab', { name: 'Templates' }));
  await pressButton(/^Service report,/);
  await pressButton(/^Work done,/);
  await enterText('Label', 'Outcome');
  await pressButton('Done');
  await screen.findByRole('button', { name: /^Outcome,/ });
  await pressButton('Preview');
  expect(await screen.findByRole('button', { name: 'Outcome *: Choose' })).toBeOnTheScreen();
});
