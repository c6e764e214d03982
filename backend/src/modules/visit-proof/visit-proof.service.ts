import type { CheckIn, CheckInState } from '@waypost/domain/check-in';
import type { Task } from '@waypost/domain/task';
import type { TaskEvent } from '@waypost/domain/task-event';
import { FAILED_VISIT_LABELS } from '@waypost/domain/task-labels';
import type { TaskDetail } from '@waypost/domain/task-responses';
import { MINUTE_MS } from '@waypost/domain/time';
import moment from 'moment-timezone';
import type { UserContext } from '../../context';
import { getTaskDetail } from '../tasks/task-detail.service';
import { getUser } from '../users/users.service';
import { buildFormSection } from './form-section';
import type { ProofContent, ProofEntry, ProofFigure, ProofOutcome, ProofSection } from './proof-content';

const TIME_FORMATS = { date: 'D MMM YYYY', time: 'HH:mm', dateTime: 'D MMM YYYY, HH:mm' };
type TimeFormatter = (timestamp: string, style: keyof typeof TIME_FORMATS) => string;

const CHECK_IN_CAPTIONS: Record<CheckInState, string> = {
  confirmed: 'Arrival confirmed',
  pending: 'Not yet confirmed',
  rejected: 'Check-in rejected',
};

function getOutcome({ status, failedVisitAt }: Task): ProofOutcome {
  if (status === 'completed') return 'completed';
  if (failedVisitAt) return 'failed';
  return status === 'cancelled' ? 'cancelled' : 'unfinished';
}

function formatDistance(distanceM: number): string {
  const roundedM = Math.round(distanceM);
  return roundedM < 1000 ? `${roundedM} m` : `${(distanceM / 1000).toFixed(1)} km`;
}

function formatElapsedTime(start: string, end: string): string {
  const minutes = Math.round((Date.parse(end) - Date.parse(start)) / MINUTE_MS);
  return minutes < 60 ? `${minutes} min` : `${Math.floor(minutes / 60)} h ${minutes % 60} min`;
}

function listFigures(
  { completedAt }: Task,
  checkIn: CheckIn | undefined,
  formatTime: TimeFormatter,
): ProofFigure[] {
  const missing = { value: '—', caption: 'Not recorded' };
  const describeTime = (timestamp?: string | null): Omit<ProofFigure, 'label'> =>
    timestamp ? { value: formatTime(timestamp, 'time'), caption: formatTime(timestamp, 'date') } : missing;
  const duration =
    checkIn?.state === 'confirmed' && completedAt
      ? { value: formatElapsedTime(checkIn.at, completedAt), caption: 'From check-in' }
      : missing;
  const distance = checkIn
    ? { value: formatDistance(checkIn.distanceM), caption: CHECK_IN_CAPTIONS[checkIn.state] }
    : missing;
  return [
    { label: 'Checked in', ...describeTime(checkIn?.at) },
    { label: 'Completed', ...describeTime(completedAt) },
    { label: 'Time on site', ...duration },
    { label: 'Distance from site', ...distance },
  ];
}

function describePosition({ lat, lng, accuracyM, isMocked }: CheckIn): string {
  const accuracy = accuracyM === null ? 'accuracy unknown' : `accurate to ${formatDistance(accuracyM)}`;
  const position = `${lat.toFixed(5)}, ${lng.toFixed(5)} (${accuracy})`;
  return isMocked ? `${position}\nThe phone reported this position as simulated.` : position;
}

function buildDetailsSection(
  { task, checkIns }: TaskDetail,
  assigneeName: string | undefined,
  formatTime: TimeFormatter,
): ProofSection {
  const { windowStart, windowEnd } = task;
  const checkIn = checkIns.at(-1);
  const isSameDate = formatTime(windowStart, 'date') === formatTime(windowEnd, 'date');
  const textsByLabel = {
    Client: task.clientName,
    Address: task.address,
    Reference: task.reference,
    Planned: `${formatTime(windowStart, 'dateTime')} – ${formatTime(windowEnd, isSameDate ? 'time' : 'dateTime')}`,
    Employee: assigneeName,
    'Check-in position': checkIn && describePosition(checkIn),
  };
  return {
    title: 'Visit details',
    entries: Object.entries(textsByLabel).flatMap(([label, text]) =>
      text ? { type: 'text', label, text } : [],
    ),
  };
}

/** Of the employee's words, the client sees only the notes of a check-in, a failed visit and the completion. */
function describeEvent({ type, toStatus, text, details }: TaskEvent): { title: string; note: string | null } {
  if (details.failedVisitReason) {
    const reason = FAILED_VISIT_LABELS[details.failedVisitReason];
    return { title: 'Could not complete', note: text ? `${reason}\n${text}` : reason };
  }
  if (type === 'checkin') return { title: 'On arrival', note: text };
  if (toStatus === 'completed') return { title: 'On completion', note: text };
  return { title: 'Photos', note: null };
}

function buildNotesSection(
  { task, events, media }: TaskDetail,
  formatTime: TimeFormatter,
): ProofSection | null {
  const photoIds = new Set(media.filter(({ kind }) => kind === 'photo').map(({ id }) => id));
  const visitEvents = events.filter(
    ({ userId, toStatus }) => userId === task.assigneeId && toStatus !== 'declined',
  );
  const entries: ProofEntry[] = [];
  for (const event of visitEvents) {
    const { title, note } = describeEvent(event);
    const label = `${title}\n${formatTime(event.at, 'dateTime')}`;
    const mediaIds = event.mediaIds.filter((id) => photoIds.has(id));
    if (note) entries.push({ type: 'text', label, text: note });
    if (mediaIds.length > 0) entries.push({ type: 'photos', label: note ? '' : label, mediaIds });
  }
  return entries.length > 0 ? { title: 'Notes and photos', entries } : null;
}

export async function getProofContent(context: UserContext, taskId: string): Promise<ProofContent> {
  const { company, now } = context;
  const detail = await getTaskDetail(context, taskId);
  const { task, checkIns } = detail;
  const assignee = task.assigneeId ? await getUser(context, task.assigneeId) : null;
  const formatTime: TimeFormatter = (timestamp, style) =>
    moment.tz(timestamp, company.timezone).format(TIME_FORMATS[style]);

  return {
    companyName: company.name,
    taskNumber: task.number,
    taskTitle: task.title,
    outcome: getOutcome(task),
    figures: listFigures(task, checkIns.at(-1), formatTime),
    sections: [
      buildDetailsSection(detail, assignee?.displayName, formatTime),
      buildNotesSection(detail, formatTime),
      buildFormSection(detail),
    ].filter((section) => section !== null),
    footer: `Task #${task.number} · Created with Waypost on ${formatTime(now, 'dateTime')} · Times in ${company.timezone.replaceAll('_', ' ')}`,
  };
}
