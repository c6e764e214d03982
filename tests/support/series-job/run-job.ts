// The entry point of a child process that runs the visit job once, when its parent sends a message.
import { once } from 'node:events';
import { connectPool } from '@waypost/backend/database/pool';
import { createJobQueue } from '@waypost/backend/jobs/job-queue';
import { createLogger } from '@waypost/backend/logger';
import { generateVisitsJob } from '@waypost/backend/modules/series/series.jobs';

const [databaseUrl, now] = process.argv.slice(2);
const logger = createLogger();
const pool = await connectPool(databaseUrl, logger);
const dependencies = { pool, logger, clock: { getNow: () => new Date(now) } };

process.send('ready');
await once(process, 'message');
await generateVisitsJob.run({ ...dependencies, database: pool, jobQueue: createJobQueue(dependencies) }, {});
await pool.end();
