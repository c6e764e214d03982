import { fireEvent, screen } from '@testing-library/react-native';
import { buildPickedFile } from '../support/fake-file-services';
import { createTestTeam, enterText, pressButton, renderApp } from '../support/jest/render-app';

async function selectOption(name) {
  await fireEvent.press(await screen.findByRole('radio', { name }));
}

test('Import tasks leads from a file through its questions to a task', async () => {
  const team = await createTestTeam();
  const { services } = await renderApp(team.dispatcher);
  services.mediaPicker.selectedDocument = buildPickedFile({
    content: Buffer.from('What,Address,Date\nFix fan,Behind the old mill,04/05/2031\n'),
    fileName: 'tasks.csv',
    mime: 'text/comma-separated-values',
  });
  await pressButton('More');
  await pressButton(/^Import tasks/);
  await pressButton('Choose a file');

  await pressButton('Match columns');
  await pressButton(/^What: /);
  await selectOption('Title');
  await pressButton('Apply');

  await selectOption(/Day first/);
  await pressButton('Continue');

  await pressButton('Set the pin for row 2');
  await enterText('Latitude', '38.9');
  await enterText('Longitude', '-77.03');
  await pressButton('Confirm pin');

  await pressButton('Import 1 task');
  expect(await screen.findByRole('heading', { name: '1 task imported' })).toBeOnTheScreen();
});
