import { once } from 'node:events';

export default async function stopBackend() {
  globalThis.backendProcess.disconnect();
  await once(globalThis.backendProcess, 'exit');
}
