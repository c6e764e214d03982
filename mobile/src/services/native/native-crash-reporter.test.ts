import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';
import { ApiError } from '@waypost/domain/errors';
import { createCrashReporter } from './native-crash-reporter';

jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
}));

const crashlyticsHandler = jest.fn();
const enablePromiseRejectionTracker = jest.fn();
globalThis.HermesInternal = { enablePromiseRejectionTracker };

function mockCrashlytics({ isCrashlyticsCollectionEnabled }) {
  getCrashlytics.mockImplementation(() => {
    ErrorUtils.setGlobalHandler(crashlyticsHandler);
    return { isCrashlyticsCollectionEnabled };
  });
}

function captureReport(error) {
  createCrashReporter().recordError(error);
  return recordError.mock.lastCall[1];
}

beforeEach(() => mockCrashlytics({ isCrashlyticsCollectionEnabled: true }));

test('reports the type and the stack frames of an error', () => {
  const report = captureReport(new RangeError('Invalid date'));
  expect(report.message).toBe('RangeError');
  expect(report.stack).toContain('native-crash-reporter.test');
});

test('omits the message, even a line of it that resembles a stack frame', () => {
  const report = captureReport(new Error('Maya Okafor is\n  at 1420 P Street'));
  expect(report.message + report.stack).not.toMatch(/Maya|1420 P Street/);
});

test('reports the code of an API error', () => {
  expect(captureReport(new ApiError('not_found', 'maya@example.com')).message).toBe('ApiError not_found');
});

test('omits a thrown value that is not an error', () => {
  expect(captureReport('maya@example.com').message).toBe('Thrown value of type string');
});

test('omits the message of an uncaught error', () => {
  createCrashReporter();
  ErrorUtils.getGlobalHandler()(new TypeError('maya@example.com'), true);
  expect(crashlyticsHandler).toHaveBeenCalledWith(new Error('TypeError'), true);
});

test('omits the message of an unhandled rejection', () => {
  createCrashReporter();
  const [{ onUnhandled }] = enablePromiseRejectionTracker.mock.lastCall;
  onUnhandled(0, new TypeError('maya@example.com'));
  expect(recordError).toHaveBeenCalledWith(expect.anything(), new Error('TypeError'));
});

test('leaves uncaught errors unchanged while collection is off', () => {
  mockCrashlytics({ isCrashlyticsCollectionEnabled: false });
  createCrashReporter();
  expect(ErrorUtils.getGlobalHandler()).toBe(crashlyticsHandler);
});

test('drops reports in a build without Firebase', () => {
  getCrashlytics.mockImplementation(() => {
    throw new Error("No Firebase App '[DEFAULT]' has been created");
  });
  createCrashReporter().recordError(new Error('Failure'));
  expect(recordError).not.toHaveBeenCalled();
});
