import PgBoss from 'pg-boss';
import type { ServerContext, ServerDependencies } from '../context';
import { logError } from '../logger';
import type { Job } from './job';

const RETRY_OPTIONS = { retryLimit: 5, retryDelay: 5, retryBackoff: true, expireInMinutes: 10 };
const WORK_OPTIONS = { batchSize: 25, pollingIntervalSeconds: 0.5 };
const SCHEDULED_WORK_OPTIONS = { batchSize: 1, pollingIntervalSeconds: 30 };

export function createJobQueue({ pool, logger }: ServerDependencies): PgBoss {
  const jobQueue = new PgBoss({
    db: { executeSql: (text, values) => pool.query(text, values) },
    deleteAfterDays: 1,
  });
  jobQueue.on('error', (error) => logError(logger, 'Job queue failed', error));
  return jobQueue;
}

async function startWorker(context: ServerContext, job: Job): Promise<void> {
  const { jobQueue, logger } = context;
  await jobQueue.createQueue(job.name, { name: job.name, ...RETRY_OPTIONS });
  if (job.schedule) await jobQueue.schedule(job.name, job.schedule);

  // Each job fails on its own, so that one failure does not repeat the rest of its batch.
  const runQueuedJob = async ({ id, data }: PgBoss.Job): Promise<void> => {
    try {
      await job.run(context, data);
    } catch (error) {
      logError(logger, `Job ${job.name} failed`, error);
      await jobQueue.fail(job.name, id);
    }
  };
  const workOptions = job.schedule ? SCHEDULED_WORK_OPTIONS : WORK_OPTIONS;
  await jobQueue.work<object>(job.name, workOptions, (batch) => Promise.all(batch.map(runQueuedJob)));
}

export async function startJobWorkers(context: ServerContext, jobs: Job[]): Promise<void> {
  await context.jobQueue.start();
  for (const job of jobs) await startWorker(context, job);
}
