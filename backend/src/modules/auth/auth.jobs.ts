import { addMilliseconds, DAY_MS } from '@waypost/domain/time';
import type { Job } from '../../jobs/job';
import { deleteSessionsUnusedSince } from './session.queries';
import { SESSION_IDLE_TIMEOUT_MS } from './session.service';
import { deleteSignInStatesBefore } from './sign-in.queries';

export const deleteExpiredCredentialsJob: Job = {
  name: 'delete-expired-credentials',
  schedule: '10 * * * *',
  async run({ database, clock }) {
    await deleteSignInStatesBefore(database, addMilliseconds(clock.getNow(), -DAY_MS));
    await deleteSessionsUnusedSince(database, addMilliseconds(clock.getNow(), -SESSION_IDLE_TIMEOUT_MS));
  },
};
