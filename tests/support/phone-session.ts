import { offsetPoint } from '@waypost/domain/geo';
import { pickMedia } from '@waypost/mobile/media/pick-media';
import { SessionManager } from '@waypost/mobile/session/session-manager';
import {
  selectAreTasksLoaded,
  selectEmployeeTask,
} from '@waypost/mobile/store/employee-tasks/task-selectors';
import { enqueueCheckIn, enqueueComment, enqueueStatusChange } from '@waypost/mobile/store/queue/enqueue';
import { selectMutations } from '@waypost/mobile/store/queue/queue-selectors';
import { refreshTaskList } from '@waypost/mobile/sync/tasks-worker';
import { expect, onTestFinished, vi } from 'vitest';
import { requireSuccess } from './api-client';
import { InMemoryFileStore } from './fake-file-services';
import { FaultyNetwork } from './faulty-network';
import { InMemoryStorage } from './in-memory-storage';
import { ManualTimers } from './manual-timers';
import { createTestPhone } from './test-phone';
import { fetchTaskDetail } from './test-tasks';

export function waitFor(assertion) {
  return vi.waitFor(assertion, { timeout: 20_000, interval: 5 });
}

/** The app without its screens: the real session, store and workers on a fake phone. */
class PhoneSession {
  readonly network = new FaultyNetwork();
  readonly timers = new ManualTimers();

  constructor(apiUrl: string, serviceOverrides) {
    const phone = createTestPhone(apiUrl, {
      httpClient: this.network.httpClient,
      startTimer: this.timers.startTimer,
      ...serviceOverrides,
    });
    this.device = phone.device;
    this.services = phone.services;
    this.recordedErrors = phone.recordedErrors;
    this.manager = new SessionManager(this.services);
  }

  get sessionState() {
    return this.manager.state.getValue();
  }

  get session() {
    return this.sessionState.session;
  }

  get mutations() {
    return this.selectState(selectMutations);
  }

  dispatch(action) {
    return this.session.store.dispatch(action);
  }

  selectState(selector, ...args) {
    return selector(this.session.store.getState(), ...args);
  }

  /** The task as the employee sees it. */
  findTask({ id }) {
    return this.selectState(selectEmployeeTask, id);
  }

  async signIn(user) {
    await this.manager.signIn({ token: user.token, ...(await requireSuccess(user.api.get('/me'))) });
    if (user.role === 'employee')
      await waitFor(() => expect(this.selectState(selectAreTasksLoaded)).toBe(true));
  }

  setOffline(isOffline: boolean) {
    this.device.updateSettings({ isOffline });
  }

  refreshTasks() {
    return refreshTaskList(this.session);
  }

  /** Only what is on disk at this moment survives: later writes of the killed app go to the old copy. */
  killApp() {
    this.manager.stopSession();
    const storage = new InMemoryStorage();
    this.services.storage.values.forEach((value, key) => storage.values.set(key, value));
    const fileStore = new InMemoryFileStore();
    fileStore.files = [...this.services.fileStore.files];
    this.services = { ...this.services, storage, fileStore };
    this.manager = new SessionManager(this.services);
  }

  restartApp() {
    this.killApp();
    return this.manager.restoreSession();
  }

  pickPhotos(photoCount: number) {
    this.services.mediaPicker.selectedPhotoCount = photoCount;
    return this.dispatch(pickMedia('gallery', photoCount));
  }

  changeStatus(task, status, { text, photos } = {}) {
    return this.dispatch(enqueueStatusChange(this.findTask(task), { status, text }, photos));
  }

  checkIn(task, { distanceM = 80, text, photos } = {}) {
    const body = { ...offsetPoint(task, distanceM, 0), accuracyM: 10, isMocked: false, text };
    return this.dispatch(enqueueCheckIn(this.findTask(task), body, photos));
  }

  addComment(task, { photos, ...body }) {
    return this.dispatch(enqueueComment(this.findTask(task), body, photos));
  }

  waitUntilSent() {
    return waitFor(() => expect(this.mutations).toEqual([]));
  }

  /** Resolves when the socket is open and every request has been answered. */
  waitUntilIdle() {
    return waitFor(() => {
      expect(this.session.socket.isConnected.getValue()).toBe(true);
      expect(this.network.requests.filter(({ status }) => !status)).toEqual([]);
    });
  }

  /** Skips every backoff until `assertion` passes. */
  runTimersUntil(assertion) {
    return waitFor(() => {
      this.timers.runTimers();
      return assertion();
    });
  }
}

/** Signs `employee` in on a new phone, and resolves once their tasks are loaded. */
export async function startPhoneSession(server, employee, serviceOverrides = {}) {
  const phone = new PhoneSession(server.url, serviceOverrides);
  onTestFinished(() => void phone.manager.stopSession());
  await phone.signIn(employee);
  return phone;
}

/** Like startPhoneSession, and then takes the phone offline. */
export async function startOfflineSession(server, employee) {
  const phone = await startPhoneSession(server, employee);
  phone.setOffline(true);
  // Fetches run one at a time, so none is in flight after this one has failed.
  await phone.refreshTasks();
  return phone;
}

/** The employee's events in the dispatcher's history of `task`. */
export async function fetchEmployeeEvents({ dispatcher, employee }, task) {
  const { events } = await fetchTaskDetail(dispatcher, task);
  return events.filter(({ userId }) => userId === employee.id);
}
