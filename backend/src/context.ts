import type { Account } from '@waypost/domain/auth';
import type { Clock } from '@waypost/domain/time';
import type { Pool } from 'pg';
import type PgBoss from 'pg-boss';
import type { Logger } from 'winston';
import type { Mailer } from './adapters/mailer';
import type { MediaStorage } from './adapters/media-storage';
import type { PushSender } from './adapters/push-sender';
import type { ServerConfig } from './config';
import type { Database } from './database/database';
import type { DayPlanner } from './modules/day-plans/day-planner';
import type { PositionAnnouncer } from './modules/tracking/position-announcer';

/** What an entry point hands to createServer. */
export interface ServerDependencies {
  pool: Pool;
  mailer: Mailer;
  pushSender: PushSender;
  mediaStorage: MediaStorage;
  clock: Clock;
  logger: Logger;
  config: ServerConfig;
}

export interface ServerContext extends ServerDependencies {
  /** The pool, or the transaction's client inside runInTransaction. */
  database: Database;
  jobQueue: PgBoss;
  positionAnnouncer: PositionAnnouncer;
  dayPlanner: DayPlanner;
}

/** The context of work done on behalf of a user. */
export interface UserContext extends ServerContext, Account {
  /** When the request was received, as an ISO 8601 timestamp. */
  now: string;
}

export interface SessionContext extends UserContext {
  sessionId: string;
}
