import { fireEvent, screen } from '@testing-library/react-native';
import { createTestTeam, enterText, pressButton, renderApp } from '../support/jest/render-app';
import { createTestTask } from '../support/test-tasks';

async function openTab(name) {
  await fireEvent.press(await screen.findByRole('tab', { name }));
}

test("Reports opens an employee's figures", async () => {
  const team = await createTestTeam();
  await createTestTask(team, { status: 'completed' });
  await renderApp(team.dispatcher);
  await openTab('Reports');
  await pressButton(/^Maya Okafor, 1\scompleted/);
  expect(await screen.findByRole('heading', { name: 'Maya Okafor' })).toBeOnTheScreen();
});

test('Team drops the admin flag when the role returns to employee', async () => {
  const team = await createTestTeam();
  await renderApp(team.admin);
  await openTab('Team');
  await pressButton('Invite');
  await enterText('Name', 'Priya Nair');
  await enterText('Work e-mail', `priya-${team.company.id}@example.com`);
  await fireEvent.press(screen.getByRole('radio', { name: 'Dispatcher' }));
  await fireEvent(screen.getByLabelText('Admin'), 'valueChange', true);
  await fireEvent.press(screen.getByRole('radio', { name: 'Employee' }));
  await pressButton('Send invitation');
  expect(await screen.findByRole('button', { name: 'Priya Nair, Employee, Invited' })).toBeOnTheScreen();
});
