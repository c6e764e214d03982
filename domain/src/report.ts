import { z } from 'zod';
import { MAX_REPORT_RANGE_DAYS } from './limits';
import { dateSchema, idSchema } from './primitives';
import { TASK_STATUSES } from './task-status';
import { addDays, DAY_MS } from './time';

/** Selects the tasks whose windowStart falls on these inclusive dates in the company's timezone. */
export interface ReportRange {
  startDate: string;
  endDate: string;
}

export function countRangeDays({ startDate, endDate }: ReportRange): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS + 1;
}

export function listRangeDates(range: ReportRange): string[] {
  return Array.from({ length: countRangeDays(range) }, (_, index) => addDays(range.startDate, index));
}

export const reportRangeSchema = z
  .object({ startDate: dateSchema, endDate: dateSchema })
  .refine((range) => range.startDate <= range.endDate, {
    path: ['endDate'],
    error: 'must not be before startDate',
  })
  .refine((range) => countRangeDays(range) <= MAX_REPORT_RANGE_DAYS, {
    path: ['endDate'],
    error: `must end a range of at most ${MAX_REPORT_RANGE_DAYS} days`,
  });

export const reportExportQuerySchema = reportRangeSchema.safeExtend({
  /** With a decimal comma, columns are separated by semicolons, as Excel expects in those locales. */
  decimalSeparator: z.enum(['point', 'comma']).default('point'),
});
export type ReportExportQuery = z.infer<typeof reportExportQuerySchema>;

const reportFiguresSchema = z.object({
  /** The sum of statusCounts and replacedCount. */
  taskCount: z.int(),
  /** `cancelled` excludes the tasks of replacedCount. */
  statusCounts: z.record(z.enum(TASK_STATUSES), z.int()),
  replacedCount: z.int(),
  /** Tasks of any status with at least one "Can't complete" report. */
  failedVisitCount: z.int(),
  /** Completed tasks with a confirmed check-in. */
  measuredCount: z.int(),
  /** The measured tasks whose check-in was at or before windowEnd. */
  onTimeCount: z.int(),
  /** Null when measuredCount is 0. */
  onTimePercent: z.number().nullable(),
  /** From check-in to completion, over the measured tasks. Null when measuredCount is 0. */
  averageDurationMinutes: z.number().nullable(),
});
export type ReportFigures = z.infer<typeof reportFiguresSchema>;

const employeeFiguresSchema = reportFiguresSchema.extend({ userId: idSchema, displayName: z.string() });
export type EmployeeFigures = z.infer<typeof employeeFiguresSchema>;

const reportDaySchema = z.object({ date: dateSchema, completedCount: z.int() });
export type ReportDay = z.infer<typeof reportDaySchema>;

export const reportSummarySchema = z.object({
  totals: reportFiguresSchema,
  /** Every active employee, and every other user who has tasks in the range, by name. */
  employees: z.array(employeeFiguresSchema),
  unassigned: reportFiguresSchema,
  /** Every date of the range. */
  days: z.array(reportDaySchema),
});
export type ReportSummary = z.infer<typeof reportSummarySchema>;
