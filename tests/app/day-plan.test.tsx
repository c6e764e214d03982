import { fireEvent, screen } from '@testing-library/react-native';
import { addDays, convertLocalTime, getLocalDate } from '@waypost/domain/time';
import { createTestTeam, pressButton, renderApp } from '../support/jest/render-app';
import { createTestTask } from '../support/test-tasks';

test('plans and applies a day without a Maps key', async () => {
  const team = await createTestTeam();
  const { timezone } = team.company;
  const date = addDays(getLocalDate(new Date(), timezone), 2);
  await createTestTask(team, {
    status: 'declined',
    windowStart: convertLocalTime(date, '09:00', timezone),
    windowEnd: convertLocalTime(date, '12:00', timezone),
  });
  await renderApp(team.dispatcher, { mapComponents: null });
  await screen.findByRole('button', { name: 'Declined: 1' });
  await pressButton('More');
  await pressButton(/^Plan the day/);
  await screen.findByText('Working hours');
  await pressButton(/^Date: /);
  await fireEvent(screen.getByTestId('date-time-picker'), 'confirm', new Date(date));

  await pressButton('Plan routes');
  await pressButton(/^Diego Ramos, 1 stop/);
  await screen.findByRole('button', { name: /^Stop 1, Repair walk-in cooler/ });
  await pressButton('Apply plan');
  expect(await screen.findByText(/^1 task assigned/)).toBeOnTheScreen();
});
