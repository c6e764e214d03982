import type { Pool } from 'pg';
import type { Logger } from 'winston';
import type { Environment } from '../config';
import type { PushSender } from './push-sender';

export function createPushSender(_environment: Environment, _pool: Pool, logger: Logger): PushSender {
  logger.warn('Push notifications are off');
  return { register: () => Promise.resolve(), send: () => Promise.resolve() };
}
