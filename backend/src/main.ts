import { systemClock } from '@waypost/domain/time';
import { DiskMediaStorage } from './adapters/disk-media-storage';
import { createPushSender } from './adapters/http-push-sender';
import { SmtpMailer } from './adapters/smtp-mailer';
import { parseEnvironment } from './config';
import { applyMigrations } from './database/migrations';
import { connectPool } from './database/pool';
import { createLogger, logError } from './logger';
import { loadBundledLocalities } from './modules/geocoding/localities';
import { runProgram, waitForShutdownSignal } from './run-program';
import { createServer } from './server';

await runProgram(async () => {
  const environment = parseEnvironment(process.env);
  const logger = createLogger();
  // pg-boss's scheduler leaves a query unawaited, so a lost connection would otherwise end the process.
  process.on('unhandledRejection', (error) => logError(logger, 'Unhandled rejection', error));
  const pool = await connectPool(environment.DATABASE_URL, logger);
  await applyMigrations(pool, logger);
  await loadBundledLocalities(pool, logger);

  const server = await createServer({
    pool,
    mailer: new SmtpMailer(environment.SMTP_URL, environment.MAIL_FROM),
    pushSender: createPushSender(environment, pool, logger),
    mediaStorage: new DiskMediaStorage(environment.MEDIA_DIRECTORY),
    clock: systemClock,
    logger,
    config: {
      authSecret: environment.AUTH_SECRET,
      trustProxy: environment.TRUST_PROXY,
      locationRetentionDays: environment.LOCATION_RETENTION_DAYS,
    },
  });
  const port = await server.listen(environment.PORT);
  logger.info('Server is listening', { port });

  const signal = await waitForShutdownSignal();
  logger.info('Server is shutting down', { signal });
  await server.close();
  await pool.end();
});
