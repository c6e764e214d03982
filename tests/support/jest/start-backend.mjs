import { fork } from 'node:child_process';
import process from 'node:process';
import { URL } from 'node:url';

/** Runs the backend in its own process, because Jest's native presets cannot load it. */
export default async function startBackend() {
  const backendProcess = fork(new URL('backend-process.ts', import.meta.url), {
    execArgv: ['--import', 'tsx'],
  });
  globalThis.backendProcess = backendProcess;
  process.env.TEST_SERVER_URL = await new Promise((resolve, reject) => {
    backendProcess.once('message', resolve);
    backendProcess.once('exit', (exitCode) => reject(new Error(`Test backend exited with code ${exitCode}`)));
  });
}
