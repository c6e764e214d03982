import type { DayPlan } from '@waypost/domain/day-plan';
import { ApiError } from '@waypost/domain/errors';
import { HOUR_MS } from '@waypost/domain/time';
import { Piscina } from 'piscina';
import type { PlanInput } from './plan-problem';

const MAX_THREAD_COUNT = 2;
const MAX_QUEUE_SIZE = 8;
const RETRY_AFTER_SECONDS = 5;

/** Runs planDay in worker threads, which start on first use and do not keep the process alive while idle. */
export class DayPlanner {
  private readonly workerPool = new Piscina<PlanInput, DayPlan>({
    filename: new URL('./plan-day.worker.js', import.meta.url).href,
    execArgv: [],
    minThreads: 0,
    maxThreads: MAX_THREAD_COUNT,
    idleTimeout: HOUR_MS,
  });

  async planDay(input: PlanInput): Promise<DayPlan> {
    if (this.workerPool.queueSize >= MAX_QUEUE_SIZE) {
      throw new ApiError('rate_limited', `Day plan queue is at its limit of ${MAX_QUEUE_SIZE} requests`, {
        retryAfterSeconds: RETRY_AFTER_SECONDS,
      });
    }
    return this.workerPool.run(input);
  }

  close(): Promise<void> {
    return this.workerPool.destroy();
  }
}
