import type { ReportFigures, ReportSummary } from '@waypost/domain/report';
import { CHECK_IN_LABELS, PRIORITY_LABELS, STATUS_LABELS } from '@waypost/domain/task-labels';
import { TASK_STATUSES } from '@waypost/domain/task-status';
import moment from 'moment-timezone';
import type { CsvColumns } from './csv-response';
import type { ExportedTask } from './reports.queries';

/** Excel reads this as a date and time in every locale. */
const TIME_FORMAT = 'YYYY-MM-DD HH:mm';

type SummaryRow = ReportFigures & { displayName: string };

export const SUMMARY_COLUMNS: CsvColumns<SummaryRow> = {
  Employee: (row) => row.displayName,
  Tasks: (row) => row.taskCount,
  ...Object.fromEntries(
    TASK_STATUSES.map((status) => [STATUS_LABELS[status], (row: SummaryRow) => row.statusCounts[status]]),
  ),
  Replaced: (row) => row.replacedCount,
  'Failed visits': (row) => row.failedVisitCount,
  'On time (%)': (row) => row.onTimePercent,
  'Average duration (min)': (row) => row.averageDurationMinutes,
};

export function listSummaryRows({ employees, unassigned, totals }: ReportSummary): SummaryRow[] {
  const unassignedRows = unassigned.taskCount > 0 ? [{ ...unassigned, displayName: 'Unassigned' }] : [];
  return [...employees, ...unassignedRows, { ...totals, displayName: 'Total' }];
}

export function buildTaskColumns(timezone: string): CsvColumns<ExportedTask> {
  const formatTime = (timestamp: string | null): string | null =>
    timestamp && moment.tz(Date.parse(timestamp), timezone).format(TIME_FORMAT);
  return {
    Number: (task) => task.number,
    Title: (task) => task.title,
    Reference: (task) => task.reference,
    Client: (task) => task.clientName,
    Address: (task) => task.address,
    Assignee: (task) => task.assigneeName,
    Status: (task) => (task.isReplaced ? 'Replaced' : STATUS_LABELS[task.status]),
    Priority: (task) => PRIORITY_LABELS[task.priority],
    'Window start': (task) => formatTime(task.windowStart),
    'Window end': (task) => formatTime(task.windowEnd),
    'Check-in': (task) => task.checkInState && CHECK_IN_LABELS[task.checkInState],
    'Checked in at': (task) => formatTime(task.checkedInAt),
    'Completed at': (task) => formatTime(task.completedAt),
    'On time': (task) => task.isOnTime,
    'Duration (min)': (task) => task.durationMinutes,
    'Failed visit': (task) => task.hasFailedVisit,
    'Decline reason': (task) => task.declineReason,
    Timezone: () => timezone,
  };
}
