import { DAY_MS, HOUR_MS, MINUTE_MS } from '@waypost/domain/time';

/** "1 task", "3 tasks" */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** "a, b and c" */
export function formatList(items: string[]): string {
  return items.length < 2
    ? items.join('')
    : `${items.slice(0, -1).join(', ')} and ${items.slice(-1).join('')}`;
}

/** "44 min", "2 h 5 min", "3 days" */
export function formatDuration(durationMs: number): string {
  if (durationMs >= 2 * DAY_MS) return formatCount(Math.round(durationMs / DAY_MS), 'day');
  const totalMinutes = Math.max(0, Math.round(durationMs / MINUTE_MS));
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** "just now", "24 min ago", "3 h ago" */
export function formatAge(instant: string, now: Date): string {
  const ageMs = now.getTime() - Date.parse(instant);
  if (ageMs < MINUTE_MS) return 'just now';
  const unitMs = ageMs < HOUR_MS ? MINUTE_MS : HOUR_MS;
  return `${formatDuration(ageMs - (ageMs % unitMs))} ago`;
}

export function getFirstName(displayName: string): string {
  return displayName.replace(/\s.*/, '');
}
