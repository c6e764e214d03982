import { runProgram } from '@waypost/backend/run-program';
import { concurrently } from 'concurrently';
import { createDatabaseIfMissing, getDevelopmentDatabaseUrl } from './databases';
import { API_PORT, findLanAddress, PHONE_METRO_PORT, PREVIEW_PORT } from './development-config';

await runProgram(async () => {
  await createDatabaseIfMissing(getDevelopmentDatabaseUrl());

  const { result } = concurrently(
    [
      {
        name: 'server',
        prefixColor: 'cyan',
        command: 'tsx watch --clear-screen=false dev/server/src/main.ts',
      },
      {
        name: 'phone',
        prefixColor: 'magenta',
        command: `npm start --silent --workspace mobile -- --port ${PHONE_METRO_PORT}`,
        env: { API_URL: process.env.API_URL ?? `http://${findLanAddress()}:${API_PORT}` },
      },
      {
        name: 'preview',
        prefixColor: 'green',
        command: `npm start --silent --workspace dev/preview -- --port ${PREVIEW_PORT}`,
        env: { EXPO_PUBLIC_API_URL: `http://localhost:${API_PORT}` },
      },
    ],
    { killOthersOn: ['failure'] },
  );
  await result.catch(() => {
    throw new Error('A development process failed; its output is above');
  });
});
