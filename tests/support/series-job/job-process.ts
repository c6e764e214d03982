import { fork } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';

const APPLICATION_NAME = 'series-job';

/** Resolves when the process is connected to the database of `server`. Its clock stays at `now`. */
export async function startJobProcess(server, now: string) {
  const child = fork(new URL('run-job.ts', import.meta.url), [server.databaseUrl, now], {
    execArgv: ['--import', 'tsx'],
    env: { ...process.env, PGAPPNAME: APPLICATION_NAME },
    stdio: ['ignore', 'pipe', 'inherit', 'ipc'],
  });
  await once(child, 'message');
  return {
    /** Resolves with the log of the process when it exits. */
    runJob() {
      child.send('run');
      return text(child.stdout);
    },
  };
}

export async function countBlockedJobProcesses(server) {
  const { rowCount } = await server.pool.query(
    `SELECT FROM pg_stat_activity
     WHERE datname = current_database() AND application_name = $1 AND wait_event_type = 'Lock'`,
    [APPLICATION_NAME],
  );
  return rowCount;
}
