import { SECOND_MS } from '@waypost/domain/time';
import type { Logger } from 'winston';
import type { Database } from '../../database/database';
import { logError } from '../../logger';
import { MAX_IDS_PER_EVENT, publishEvents, type ServerEvent } from '../../realtime/server-events';

const ANNOUNCEMENT_INTERVAL_MS = 2 * SECOND_MS;

export interface PositionAnnouncer {
  scheduleAnnouncement(companyId: string, userId: string): void;
  stop(): void;
}

/** Publishes at most one event per company and interval, because NOTIFY commits under one global lock. */
export function startPositionAnnouncer({
  pool,
  logger,
}: {
  pool: Database;
  logger: Logger;
}): PositionAnnouncer {
  const pendingUserIdsByCompany = new Map<string, Set<string>>();

  function publishPendingEvents(): void {
    const events = [...pendingUserIdsByCompany].map(([companyId, userIds]): ServerEvent => ({
      type: 'positions_changed',
      companyId,
      userIds: userIds.size > MAX_IDS_PER_EVENT ? null : [...userIds],
    }));
    pendingUserIdsByCompany.clear();
    if (events.length === 0) return;
    // No retry: the positions are stored, and each user's next fix is announced again.
    publishEvents(pool, events).catch((error: unknown) =>
      logError(logger, 'Announcing positions failed', error),
    );
  }

  const timer = setInterval(publishPendingEvents, ANNOUNCEMENT_INTERVAL_MS).unref();
  return {
    scheduleAnnouncement(companyId, userId) {
      const pendingUserIds = pendingUserIdsByCompany.get(companyId) ?? new Set<string>();
      pendingUserIdsByCompany.set(companyId, pendingUserIds.add(userId));
    },
    stop: () => clearInterval(timer),
  };
}
