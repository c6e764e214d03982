import { waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { ObservableValue } from '../observable-value';
import { createNotificationService } from './native-notification-service';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  addPushTokenListener: jest.fn(() => ({ remove: jest.fn() })),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(() => null),
  getPermissionsAsync: jest.fn(async () => ({ granted: true })),
  getPresentedNotificationsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(),
}));

const ID = '0b9f6f0e-6a55-4f0c-9d0b-3f1a5c7e2d44';
const TASK_DATA = { type: 'task', taskId: ID };

let isForeground, service;

beforeEach(() => {
  isForeground = new ObservableValue(true);
  service = createNotificationService(isForeground);
});

function buildNotification(data, identifier = 'first') {
  return { request: { identifier, content: { data } } };
}

function emitTap(data) {
  const [listener] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  listener({ notification: buildNotification(data) });
}

function returnToForeground() {
  isForeground.setValue(false);
  isForeground.setValue(true);
}

async function registerDevice(listener = jest.fn()) {
  service.registerDevice(listener);
  await waitFor(() => expect(Notifications.getDevicePushTokenAsync).toHaveBeenCalled());
}

describe('registerDevice', () => {
  test('creates a high-importance channel', async () => {
    await registerDevice();
    expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledWith('dispatch', {
      name: 'Tasks and messages',
      importance: Notifications.AndroidImportance.HIGH,
    });
  });

  test('asks for permission after the channel exists', async () => {
    await registerDevice();
    expect(Notifications.requestPermissionsAsync.mock.invocationCallOrder[0]).toBeGreaterThan(
      Notifications.setNotificationChannelAsync.mock.invocationCallOrder[0],
    );
  });

  test('reports the token with its platform', async () => {
    const listener = jest.fn();
    await registerDevice(listener);
    Notifications.addPushTokenListener.mock.lastCall[0]({ type: 'ios', data: 'apns-token' });
    expect(listener).toHaveBeenCalledWith({ platform: 'ios', token: 'apns-token' });
  });

  test('reports a denied permission', async () => {
    Notifications.requestPermissionsAsync.mockResolvedValueOnce({ granted: false });
    await registerDevice();
    expect(service.isPermissionDenied.getValue()).toBe(true);
  });

  test('notices a permission granted in Settings, without prompting again', async () => {
    Notifications.requestPermissionsAsync.mockResolvedValueOnce({ granted: false });
    await registerDevice();
    returnToForeground();
    await waitFor(() => expect(service.isPermissionDenied.getValue()).toBe(false));
    expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
  });

  test('repeats a failed token request on foreground', async () => {
    Notifications.getDevicePushTokenAsync.mockRejectedValueOnce(new Error('SERVICE_NOT_AVAILABLE'));
    await registerDevice();
    returnToForeground();
    await waitFor(() => expect(Notifications.getDevicePushTokenAsync).toHaveBeenCalledTimes(2));
  });
});

describe('subscribeToTaps', () => {
  const listener = jest.fn();

  test('reports a tap while the app runs', () => {
    service.subscribeToTaps(listener);
    emitTap(TASK_DATA);
    expect(listener).toHaveBeenCalledWith(TASK_DATA);
  });

  test('reports the tap that launched the app, and clears it', () => {
    Notifications.getLastNotificationResponse.mockReturnValueOnce({
      notification: buildNotification(TASK_DATA),
    });
    service.subscribeToTaps(listener);
    expect(listener).toHaveBeenCalledWith(TASK_DATA);
    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
  });

  test('reports the launch tap once when it also arrives as an event', () => {
    Notifications.getLastNotificationResponse.mockReturnValueOnce({
      notification: buildNotification(TASK_DATA),
    });
    service.subscribeToTaps(listener);
    emitTap(TASK_DATA);
    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('ignores a notification without known data', () => {
    service.subscribeToTaps(listener);
    emitTap({ type: 'unknown' });
    expect(listener).not.toHaveBeenCalled();
  });
});

test.each([true, false])('shows a foreground banner as the handler decides: %s', async (isShown) => {
  service.setForegroundHandler(() => isShown);
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;
  expect(await handleNotification(buildNotification(TASK_DATA))).toMatchObject({ shouldShowBanner: isShown });
});

test("dismisses only a thread's own notifications", async () => {
  Notifications.getPresentedNotificationsAsync.mockResolvedValueOnce([
    buildNotification(TASK_DATA, 'task'),
    buildNotification({ type: 'thread', threadId: ID }, 'message'),
  ]);
  await service.dismissThreadNotifications(ID);
  expect(Notifications.dismissNotificationAsync.mock.calls).toEqual([['message']]);
});

test('resolves when unregistering fails', async () => {
  Notifications.unregisterForNotificationsAsync.mockRejectedValueOnce(new Error('SERVICE_NOT_AVAILABLE'));
  await expect(service.unregisterDevice()).resolves.toBeUndefined();
});
