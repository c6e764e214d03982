import { act, fireEvent, screen } from '@testing-library/react-native';
import { createTestTeam, enterText, pressButton, renderApp } from '../support/jest/render-app';
import { createTestSeries } from '../support/test-series';
import { createTestSite } from '../support/test-sites';

test('creates a task at a saved site on the date chosen in the picker', async () => {
  const team = await createTestTeam({ timezone: 'UTC' });
  const site = await createTestSite(team.dispatcher);
  await renderApp(team.dispatcher);
  await pressButton('New task');
  await enterText('Title', 'Descale the boiler');
  await pressButton(/^Address: /);
  await pressButton(/^Café Müller/);
  await pressButton(/^Date: /);
  await fireEvent(screen.getByTestId('date-time-picker'), 'confirm', new Date('2030-01-15T12:00:00Z'));
  await pressButton('Save');
  await screen.findByText(/saved as a draft$/);
  const { body } = await act(() => team.dispatcher.api.get('/tasks'));
  expect(body.tasks[0]).toMatchObject({ siteId: site.id, windowStart: expect.stringMatching(/^2030-01-15/) });
});

test('opens a site with its access notes', async () => {
  const team = await createTestTeam();
  await createTestSite(team.dispatcher);
  await renderApp(team.dispatcher);
  await pressButton('More');
  await pressButton(/^Saved sites/);
  await pressButton(/^Café Müller/);
  expect(await screen.findByText('Gate code 4417')).toBeOnTheScreen();
});

test('opens a series in the editor with its schedule', async () => {
  const team = await createTestTeam();
  await createTestSeries(team, { recurrence: { frequency: 'monthly', dayOfMonth: 31 } });
  await renderApp(team.dispatcher);
  await pressButton('More');
  await pressButton(/^Recurring visits/);
  await pressButton(/^Check cooler, Every month/);
  await pressButton('Edit all visits');
  await pressButton(/^Repeat/);
  expect(await screen.findByText('Or the last day of a shorter month')).toBeOnTheScreen();
});
