import type { Priority } from '@waypost/domain/task';
import type { FieldChange, TaskEvent } from '@waypost/domain/task-event';
import { MINUTE_MS } from '@waypost/domain/time';
import type { Formatter } from '../../../format/formatter';
import { formatDuration } from '../../../format/text';
import { PRIORITY_APPEARANCES } from '../task-appearance';

type FormatValue = (value: string | number) => string;

function describeChange({ field, from, to }: FieldChange, formatter: Formatter, now: Date): string | null {
  const formatTime: FormatValue = (value) => formatter.formatDateTime(String(value), now);

  function compareValues(label: string, formatValue: FormatValue = String): string {
    if (to === null || to === '') return `${label} removed`;
    if (from === null || from === '') return `${label}: ${formatValue(to)}`;
    return `${label}: ${formatValue(from)} → ${formatValue(to)}`;
  }

  switch (field) {
    case 'title':
      return compareValues('Title');
    case 'address':
      return compareValues('Address');
    case 'lat':
    case 'lng':
      return 'Map pin moved';
    case 'windowStart':
      return compareValues('Start', formatTime);
    case 'windowEnd':
      return compareValues('End', formatTime);
    case 'priority':
      return compareValues('Priority', (value) => PRIORITY_APPEARANCES[value as Priority].label);
    case 'clientName':
      return compareValues('Client');
    case 'clientPhone':
      return compareValues('Phone');
    case 'reference':
      return compareValues('Reference');
    case 'checkInRadiusM':
      return compareValues('Check-in radius', (value) => formatter.formatDistance(Number(value)));
    case 'serviceDurationMinutes':
      return compareValues('Time on site', (value) => formatDuration(Number(value) * MINUTE_MS));
    case 'comments':
      return to ? `Comments: ${to}` : 'Comments removed';
    case 'templateId':
      return to ? 'Form changed' : 'Form removed';
    // The event's heading names the assignee, and a site shows as the fields that it filled in.
    case 'assigneeId':
    case 'siteId':
      return null;
  }
}

/** One line for each change that a dispatcher made in `event`. */
export function describeChanges({ details }: TaskEvent, formatter: Formatter, now: Date): string[] {
  const lines = (details.changes ?? []).flatMap((change) => describeChange(change, formatter, now) ?? []);
  if (details.replacesTaskNumber) lines.push(`Replaces #${details.replacesTaskNumber}`);
  return [...new Set(lines)];
}
