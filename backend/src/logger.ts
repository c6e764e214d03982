import winston, { type Logger } from 'winston';

export function createLogger(transport: winston.transport = new winston.transports.Console()): Logger {
  return winston.createLogger({
    format: winston.format.combine(winston.format.timestamp(), winston.format.json()),
    transports: [transport],
  });
}

/** Logs only the stack: other properties, such as a PostgreSQL `detail`, can hold row values. */
export function logError(logger: Logger, message: string, error: unknown): void {
  logger.error(message, { stack: error instanceof Error ? error.stack : String(error) });
}
