import { fireEvent, screen } from '@testing-library/react-native';
import * as taskFlags from '@waypost/mobile/screens/dispatcher/board/table/task-flags';
import { createTestTeam, pressButton, renderApp } from '../support/jest/render-app';
import { createTestTask, postStatus } from '../support/test-tasks';

test('renders only the row of the task that changed', async () => {
  const team = await createTestTeam();
  await createTestTask(team, { title: 'Air filter' });
  const changedTask = await createTestTask(team, { title: 'Flush boiler' });
  await renderApp(team.dispatcher);
  await screen.findByRole('button', { name: /^Flush boiler, Maya Okafor, Assigned/ });

  // A row calls listTaskFlags once per render.
  const listTaskFlags = jest.spyOn(taskFlags, 'listTaskFlags');
  await postStatus(team.employee, changedTask, 'accepted');
  await screen.findByText('Accepted');
  expect(listTaskFlags.mock.calls.map(([task]) => task.title)).toEqual(['Flush boiler']);
});

test('starts a selection with a long press', async () => {
  const team = await createTestTeam();
  await createTestTask(team, { title: 'Flush boiler' });
  await renderApp(team.dispatcher);
  await fireEvent(await screen.findByRole('button', { name: /^Flush boiler/ }), 'longPress');
  expect(await screen.findByRole('checkbox', { name: /^Flush boiler/ })).toBeChecked();
});

test('empties the selection when the filters change', async () => {
  const team = await createTestTeam();
  await createTestTask(team, { title: 'Flush boiler' });
  await renderApp(team.dispatcher);
  await fireEvent(await screen.findByRole('button', { name: /^Flush boiler/ }), 'longPress');
  await pressButton('Declined: 0');
  expect(await screen.findByText('0 selected')).toBeOnTheScreen();
});
