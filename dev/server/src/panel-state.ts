import type { Task } from '@waypost/domain/task';

export interface TestLogin {
  email: string;
  description: string;
}

export interface PanelState {
  logins: TestLogin[];
  lastCode: string | null;
  /** The task that the employee who was active last has accepted last. */
  nextTask: Pick<Task, 'title' | 'lat' | 'lng'> | null;
}
