import { calculateDistanceM } from '@waypost/domain/geo';
import type { MapTask } from '@waypost/domain/live-map';
import { getPlannedTime } from '@waypost/domain/task';
import { getLastPosition, isPositionStale } from '@waypost/domain/tracking';
import type { User } from '@waypost/domain/user';
import type { Formatter } from '../../../format/formatter';
import { formatAge, formatDuration } from '../../../format/text';

/** "On shift · seen 2 min ago" */
export function describePresence({ shiftOn, lastFixAt }: User, now: Date): string {
  return `${shiftOn ? 'On shift' : 'Off shift'} · ${lastFixAt ? `seen ${formatAge(lastFixAt, now)}` : 'no position yet'}`;
}

/** "On site for 32 min", or "Due 11:30 · 1.2 km away" */
export function describeProgress(employee: User, task: MapTask, formatter: Formatter, now: Date): string {
  if (task.status === 'in_progress' && task.checkedInAt) {
    return `On site for ${formatDuration(now.getTime() - Date.parse(task.checkedInAt))}`;
  }
  const plannedTime = `Due ${formatter.formatDateTime(getPlannedTime(task), now)}`;
  const position = getLastPosition(employee);
  if (!position || isPositionStale(position.at, now)) return plannedTime;
  return `${plannedTime} · ${formatter.formatDistance(calculateDistanceM(position, task))} away`;
}
