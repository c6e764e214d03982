import type { ServerContext } from '../context';

export interface Job<Data extends object = object> {
  name: string;
  /** A cron expression in UTC. Without it, the job runs only when enqueued. */
  schedule?: string;
  /** May run more than once for the same data: a rejection or a crash causes a retry. */
  run(context: ServerContext, data: Data): Promise<void>;
}

/** Inserts the jobs through `context.database`, so that they commit or roll back with the write. */
export async function enqueueJobs<Data extends object>(
  { jobQueue, database }: ServerContext,
  job: Job<Data>,
  dataItems: Data[],
): Promise<void> {
  if (dataItems.length === 0) return;
  await jobQueue.insert(
    dataItems.map((data) => ({ name: job.name, data })),
    { db: { executeSql: (text, values) => database.query(text, values) } },
  );
}
