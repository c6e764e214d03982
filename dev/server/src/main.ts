import { fileURLToPath } from 'node:url';
import { DiskMediaStorage } from '@waypost/backend/adapters/disk-media-storage';
import type { MailMessage } from '@waypost/backend/adapters/mailer';
import { applyMigrations } from '@waypost/backend/database/migrations';
import { connectPool } from '@waypost/backend/database/pool';
import { createLogger } from '@waypost/backend/logger';
import { loadBundledLocalities } from '@waypost/backend/modules/geocoding/localities';
import { runProgram } from '@waypost/backend/run-program';
import { createServer } from '@waypost/backend/server';
import { systemClock } from '@waypost/domain/time';
import { getDevelopmentDatabaseUrl } from './databases';
import {
  API_PORT,
  DEVELOPMENT_CONFIG,
  findLanAddress,
  PHONE_METRO_PORT,
  PREVIEW_PORT,
} from './development-config';
import { extractSignInCode, InMemoryMailer } from './in-memory-mailer';
import { createPanelRouter } from './panel-router';
import { previewCors } from './preview-cors';
import { RecordingPushSender } from './recording-push-sender';
import { TEST_LOGINS } from './seed/seed-accounts';
import { seedDatabase } from './seed/seed-database';
import { startSimulatedPhones } from './simulated-phones';

const MEDIA_DIRECTORY = fileURLToPath(new URL('../.media', import.meta.url));

function printMail({ to, subject, text }: MailMessage): void {
  const code = extractSignInCode(text);
  console.log(code ? `Sign-in code for ${to}: ${code}` : `Mail to ${to}: ${subject}`);
}

function printInstructions(isSeeded: boolean): void {
  const loginLines = TEST_LOGINS.map(({ email, description }) => `  ${email.padEnd(26)}${description}`);
  console.log(
    [
      '',
      'Waypost is running',
      `  Browser preview           http://localhost:${PREVIEW_PORT}`,
      `  API                       http://localhost:${API_PORT}`,
      `  Metro, for the phone      http://${findLanAddress()}:${PHONE_METRO_PORT}`,
      '',
      ...(isSeeded
        ? ['Test logins (each sign-in code is printed here)', ...loginLines]
        : ['The database holds other companies, so it was not seeded.']),
      '',
    ].join('\n'),
  );
}

await runProgram(async () => {
  const logger = createLogger();
  const pool = await connectPool(getDevelopmentDatabaseUrl(), logger);
  await applyMigrations(pool, logger);
  await loadBundledLocalities(pool, logger);

  const mailer = new InMemoryMailer(printMail);
  const server = await createServer(
    {
      pool,
      mailer,
      pushSender: new RecordingPushSender(),
      mediaStorage: new DiskMediaStorage(MEDIA_DIRECTORY),
      clock: systemClock,
      logger,
      config: DEVELOPMENT_CONFIG,
    },
    [previewCors, createPanelRouter(pool, mailer)],
  );
  const team = await seedDatabase(server.context);
  if (team) await startSimulatedPhones(server.context, team.company);
  await server.listen(API_PORT);
  printInstructions(team !== null);
});
