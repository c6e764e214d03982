import { addMilliseconds, DAY_MS, getLocalDate } from '@waypost/domain/time';
import { MAX_SHIFT_DURATION_MS, STALE_POSITION_AGE_MS } from '@waypost/domain/tracking';
import { runInTransaction } from '../../database/transaction';
import type { Job } from '../../jobs/job';
import { publishEvents } from '../../realtime/server-events';
import { enqueuePushes } from '../push/push.jobs';
import { createMissingPartitions, deleteFixesBeforeDate } from './fix-partitions';
import { clearPositionsBefore } from './fixes.queries';
import { closeShiftsStartedBy, deleteShiftsEndedBefore, markStaleShiftsReminded } from './shifts.queries';

const PARTITIONED_DAY_COUNT = 7;

export const createFixPartitionsJob: Job = {
  name: 'create-fix-partitions',
  schedule: '20 * * * *',
  run: ({ pool, clock }) =>
    createMissingPartitions(pool, getLocalDate(clock.getNow(), 'UTC'), PARTITIONED_DAY_COUNT),
};

export const deleteExpiredFixesJob: Job = {
  name: 'delete-expired-fixes',
  schedule: '40 * * * *',
  async run({ pool, clock, config }) {
    const cutoff = addMilliseconds(clock.getNow(), -config.locationRetentionDays * DAY_MS);
    await clearPositionsBefore(pool, cutoff);
    await deleteShiftsEndedBefore(pool, cutoff);
    await deleteFixesBeforeDate(pool, getLocalDate(cutoff, 'UTC'));
  },
};

export const endExpiredShiftsJob: Job = {
  name: 'end-expired-shifts',
  schedule: '* * * * *',
  run: (context) =>
    runInTransaction(context, async ({ database, clock }) => {
      const owners = await closeShiftsStartedBy(
        database,
        addMilliseconds(clock.getNow(), -MAX_SHIFT_DURATION_MS),
      );
      await publishEvents(
        database,
        owners.map((owner) => ({ type: 'user_changed', ...owner })),
      );
    }),
};

/** After a reboot or a force stop, only opening the app restores full tracking. */
export const remindStaleEmployeesJob: Job = {
  name: 'remind-stale-employees',
  schedule: '*/5 * * * *',
  run: (context) =>
    runInTransaction(context, async (transaction) => {
      const now = transaction.clock.getNow().toISOString();
      const cutoff = addMilliseconds(now, -STALE_POSITION_AGE_MS);
      const owners = await markStaleShiftsReminded(transaction.database, cutoff, now);
      await enqueuePushes(
        transaction,
        owners.map(({ userId }) => ({
          userId,
          title: 'Your location is not updating',
          body: 'You are still on shift. Open Waypost to share your location again, or to end your shift.',
          data: { type: 'shift' },
        })),
      );
    }),
};

export const trackingJobs: Job[] = [
  createFixPartitionsJob,
  deleteExpiredFixesJob,
  endExpiredShiftsJob,
  remindStaleEmployeesJob,
];
