import type { Point } from '@waypost/domain/geo';
import type { TaskEvent } from '@waypost/domain/task-event';
import type { TaskDetail } from '@waypost/domain/task-responses';
import { MINUTE_MS } from '@waypost/domain/time';
import type { Track, TrackPoint } from '@waypost/domain/tracking';

/** A fix that is further in time from an event is not used to locate it. */
const MAX_FIX_OFFSET_MS = 2 * MINUTE_MS;

interface VisitDurations {
  /** From the first point of the track to the check-in. Null without a track before the check-in. */
  travelMs: number | null;
  /** Null without a check-in. */
  onSiteMs: number | null;
}

export function findAcceptance(events: TaskEvent[]): TaskEvent | undefined {
  return events.find(({ toStatus }) => toStatus === 'accepted');
}

/** A phase that has not ended is measured up to `now`. */
export function measureVisit({ task, events }: TaskDetail, track: Track, now: Date): VisitDurations {
  const cancellation = events.find(({ toStatus }) => toStatus === 'cancelled');
  const endMs = new Date(task.completedAt ?? cancellation?.at ?? now).getTime();
  // After a rejected check-in the task is accepted again, and its assignee is still on the way.
  const isInTransit = (cancellation?.fromStatus ?? task.status) === 'accepted';
  const arrivalMs = task.checkedInAt && !isInTransit ? Date.parse(task.checkedInAt) : null;
  const firstPoint = track.segments[0]?.[0];
  const travelMs = firstPoint ? (arrivalMs ?? endMs) - Date.parse(firstPoint.at) : 0;
  return {
    travelMs: travelMs > 0 ? travelMs : null,
    onSiteMs: arrivalMs === null ? null : endMs - arrivalMs,
  };
}

/** The event's own position or, for an event of the tracked employee, the fix that is closest in time. */
export function locateEvent(event: TaskEvent, { events }: TaskDetail, track: Track): Point | null {
  if (event.lat !== null && event.lng !== null) return { lat: event.lat, lng: event.lng };
  if (event.userId !== findAcceptance(events)?.userId) return null;

  const getOffsetMs = (point: TrackPoint): number => Math.abs(Date.parse(point.at) - Date.parse(event.at));
  const nearbyPoints = track.segments.flat().filter((point) => getOffsetMs(point) <= MAX_FIX_OFFSET_MS);
  return nearbyPoints.sort((first, second) => getOffsetMs(first) - getOffsetMs(second))[0] ?? null;
}
