import type { Pool } from 'pg';
import type { Logger } from 'winston';

export function loadBundledLocalities(_pool: Pool, _logger: Logger): Promise<void> {
  return Promise.resolve();
}
