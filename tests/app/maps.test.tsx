import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { offsetPoint } from '@waypost/domain/geo';
import { Pressable, View } from 'react-native';
import { createTestTeam, pressButton, renderApp } from '../support/jest/render-app';
import { createTestTask, postCheckIn, postStatus, TEST_SITE } from '../support/test-tasks';
import { reportPosition } from '../support/test-tracking';

const OTHER_SITE = offsetPoint(TEST_SITE, 3000, 1000);
const recordMarkerRender = jest.fn();

const mapComponents = {
  MapView: ({ children }) => <View>{children}</View>,
  Marker({ label, onPress, children }) {
    recordMarkerRender(label);
    return (
      <Pressable aria-label={label} onPress={onPress}>
        {children}
      </Pressable>
    );
  },
  Circle: () => null,
  Polyline: () => null,
};

async function openMapTab(user, phoneOptions) {
  const phone = await renderApp(user, phoneOptions);
  await fireEvent.press(await screen.findByRole('tab', { name: 'Map' }));
  return phone;
}

async function layOutMap() {
  for (const [testID, height] of [
    ['map-cards', 100],
    ['map-canvas', 844],
  ]) {
    await fireEvent(await screen.findByTestId(testID), 'layout', {
      nativeEvent: { layout: { width: 390, height } },
    });
  }
}

describe('without a Maps key', () => {
  test("the employee's Map lists an open task with directions", async () => {
    const team = await createTestTeam();
    await createTestTask(team);
    const { device } = await openMapTab(team.employee, { mapComponents: null });
    await pressButton('Navigate to Repair walk-in cooler');
    expect(device.openedUrls).toEqual([expect.stringContaining('38.9096,-77.0329')]);
  });

  test('the Live Map lists an employee with their current task', async () => {
    const team = await createTestTeam();
    await createTestTask(team, { status: 'in_progress' });
    await openMapTab(team.dispatcher, { mapComponents: null });
    expect(await screen.findByLabelText('Current task: Repair walk-in cooler')).toBeOnTheScreen();
  });

  test('a dispatcher reviews a check-in from Task History', async () => {
    const team = await createTestTeam();
    await postCheckIn(team.employee, await createTestTask(team, { status: 'accepted' }), { distanceM: 400 });
    await renderApp(team.dispatcher, { mapComponents: null });
    await pressButton(/Repair walk-in cooler/);
    await pressButton('Review check-in');
    await pressButton('Confirm');
    expect(await screen.findByText('Nothing to review')).toBeOnTheScreen();
  });
});

describe('with a Maps key', () => {
  /** Shows two employees, one task pin and one cluster of tasks. */
  async function openLiveMap() {
    const team = await createTestTeam();
    const task = await createTestTask(team);
    await createTestTask(team, OTHER_SITE);
    await createTestTask(team, OTHER_SITE);
    await reportPosition(team.employee);
    await reportPosition(team.otherEmployee, OTHER_SITE);
    await openMapTab(team.dispatcher, { mapComponents });
    await layOutMap();
    await screen.findByLabelText('2 tasks');
    recordMarkerRender.mockClear();
    return { team, task };
  }

  test("a new position renders only that employee's marker", async () => {
    const { team } = await openLiveMap();
    await reportPosition(team.employee, offsetPoint(TEST_SITE, 100, 0));
    await waitFor(() => expect(recordMarkerRender).toHaveBeenCalled());
    expect(recordMarkerRender.mock.calls).toEqual([['Maya Okafor']]);
  });

  test("a status change renders only that task's pin", async () => {
    const { team, task } = await openLiveMap();
    await postStatus(team.employee, task, 'accepted');
    await screen.findByLabelText('Repair walk-in cooler, Accepted');
    expect(recordMarkerRender.mock.calls).toEqual([['Repair walk-in cooler, Accepted']]);
  });

  test("the employee's Map shows a pin for a task", async () => {
    const team = await createTestTeam();
    await createTestTask(team);
    await openMapTab(team.employee, { mapComponents });
    await layOutMap();
    expect(await screen.findByLabelText('Repair walk-in cooler, Assigned')).toBeOnTheScreen();
  });
});
