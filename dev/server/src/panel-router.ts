import { queryOptionalRow } from '@waypost/backend/database/database';
import { Router } from 'express';
import type { Pool } from 'pg';
import type { InMemoryMailer } from './in-memory-mailer';
import type { PanelState } from './panel-state';
import { TEST_LOGINS } from './seed/seed-accounts';

const LOOPBACK_ADDRESSES = ['127.0.0.1', '::1', '::ffff:127.0.0.1'];
const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1'];

function findNextTask(pool: Pool): Promise<PanelState['nextTask']> {
  return queryOptionalRow(
    pool,
    `SELECT title, lat, lng FROM tasks JOIN users ON users.id = tasks.assignee_id
     WHERE status = 'accepted' ORDER BY last_seen_at DESC NULLS LAST, updated_at DESC LIMIT 1`,
  );
}

/** Answers on loopback only, because it reveals sign-in codes and the API is open to phones on the LAN. */
export function createPanelRouter(pool: Pool, mailer: InMemoryMailer): Router {
  return Router().get('/dev/panel-state', async (request, response, next) => {
    if (
      !LOOPBACK_ADDRESSES.includes(request.socket.remoteAddress ?? '') ||
      !LOOPBACK_HOSTNAMES.includes(request.hostname)
    ) {
      next();
      return;
    }
    const state: PanelState = {
      logins: TEST_LOGINS,
      lastCode: mailer.getLastCode() ?? null,
      nextTask: await findNextTask(pool),
    };
    response.json(state);
  });
}
