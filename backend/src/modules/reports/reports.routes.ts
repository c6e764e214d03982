import { reportExportQuerySchema, reportRangeSchema, reportSummarySchema } from '@waypost/domain/report';
import { defineRoute, type Route } from '../../http/route';
import { buildTaskColumns, listSummaryRows, SUMMARY_COLUMNS } from './csv-columns';
import { sendCsv } from './csv-response';
import { streamExportedTasks } from './reports.queries';
import { getReportSummary } from './reports.service';

export const reportRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/reports/summary',
    summary: 'Summarise the tasks of a date range, in total, per employee and per day',
    access: 'dispatcher',
    query: reportRangeSchema,
    response: reportSummarySchema,
    handle: (context, { query }) => getReportSummary(context, query),
  }),
  defineRoute({
    method: 'get',
    path: '/reports/summary.csv',
    summary: 'Export the summary of a date range, one row per employee',
    rateLimit: 'export',
    access: 'dispatcher',
    query: reportExportQuerySchema,
    responseContentType: 'text/csv',
    async handle(context, { query, response }) {
      const rows = listSummaryRows(await getReportSummary(context, query));
      await sendCsv(response, query, { name: 'summary', columns: SUMMARY_COLUMNS, rows });
    },
  }),
  defineRoute({
    method: 'get',
    path: '/reports/tasks.csv',
    summary: 'Export the tasks of a date range, one row per task',
    rateLimit: 'export',
    access: 'dispatcher',
    query: reportExportQuerySchema,
    responseContentType: 'text/csv',
    handle: (context, { query, response }) =>
      streamExportedTasks(context, query, (rows) =>
        sendCsv(response, query, {
          name: 'tasks',
          columns: buildTaskColumns(context.company.timezone),
          rows,
        }),
      ),
  }),
];
