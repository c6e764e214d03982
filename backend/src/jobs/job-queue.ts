import { setTimeout } from 'node:timers/promises';
import PgBoss from 'pg-boss';
import type { ServerContext, ServerDependencies } from '../context';
import { runInTransaction } from '../database/transaction';
import { logError } from '../logger';
import type { Job } from './job';

const RETRY_OPTIONS = { retryLimit: 5, retryDelay: 5, retryBackoff: true, expireInMinutes: 10 };
const BATCH_SIZE = 25;
const POLL_INTERVAL_MS = 500;
const SCHEDULED_POLL_INTERVAL_MS = 30_000;

interface JobWorkers {
  /** Resolves when the jobs in progress have finished. */
  stop(): Promise<void>;
}

export function createJobQueue({ pool, logger }: ServerDependencies): PgBoss {
  const jobQueue = new PgBoss({
    db: { executeSql: (text, values) => pool.query(text, values) },
    deleteAfterDays: 1,
  });
  jobQueue.on('error', (error) => logError(logger, 'Job queue failed', error));
  return jobQueue;
}

/** Resolves with the number of jobs that it ran. Each one completes or fails on its own. */
async function runNextBatch(context: ServerContext, job: Job): Promise<number> {
  const { jobQueue, logger } = context;
  const batch = await jobQueue.fetch<object>(job.name, { batchSize: job.schedule ? 1 : BATCH_SIZE });
  const completedIds: string[] = [];
  const failedIds: string[] = [];

  await Promise.all(
    batch.map(async ({ id, data }) => {
      try {
        await job.run(context, data);
        completedIds.push(id);
      } catch (error) {
        logError(logger, `Job ${job.name} failed`, error);
        failedIds.push(id);
      }
    }),
  );

  if (completedIds.length > 0) await jobQueue.complete(job.name, completedIds);
  if (failedIds.length > 0) await jobQueue.fail(job.name, failedIds);
  return batch.length;
}

// pg-boss 10's own work() does not await complete(), so a lost connection there would end the process.
async function runWorker(context: ServerContext, job: Job, signal: AbortSignal): Promise<void> {
  const pollIntervalMs = job.schedule ? SCHEDULED_POLL_INTERVAL_MS : POLL_INTERVAL_MS;
  while (!signal.aborted) {
    const jobCount = await runNextBatch(context, job).catch((error: unknown) => {
      logError(context.logger, `Polling for job ${job.name} failed`, error);
      return 0;
    });
    // The timer rejects only when `signal` aborts, which also ends the loop.
    if (jobCount < BATCH_SIZE) await setTimeout(pollIntervalMs, null, { signal }).catch(() => null);
  }
}

/** Processes that create the same queue at once can deadlock, so they take turns. */
function createQueues(context: ServerContext, jobs: Job[]): Promise<void> {
  return runInTransaction(context, async ({ database, jobQueue }) => {
    await database.query(`SELECT pg_advisory_xact_lock(hashtext('job_queues'))`);
    await jobQueue.start();
    for (const { name, schedule } of jobs) {
      await jobQueue.createQueue(name, { name, ...RETRY_OPTIONS });
      if (schedule) await jobQueue.schedule(name, schedule);
    }
  });
}

export async function startJobWorkers(context: ServerContext, jobs: Job[]): Promise<JobWorkers> {
  const { jobQueue } = context;
  await createQueues(context, jobs);

  const workers = jobs.map((job) => {
    const abortController = new AbortController();
    return { abortController, completion: runWorker(context, job, abortController.signal) };
  });
  return {
    async stop() {
      workers.forEach(({ abortController }) => abortController.abort());
      await Promise.all(workers.map(({ completion }) => completion));
      await jobQueue.stop();
    },
  };
}
