import { randomUUID } from 'node:crypto';
import { ApiError, createNotFoundError, createValidationError } from '@waypost/domain/errors';
import { getLocalDurationMs } from '@waypost/domain/local-window';
import { findNextOccurrence, isAfterEnd, isOccurrence } from '@waypost/domain/recurrence';
import type {
  CreateSeriesRequest,
  EditSeriesRequest,
  EndSeriesRequest,
  Series,
  SeriesFields,
} from '@waypost/domain/series';
import { DEFAULT_TASK_FIELDS } from '@waypost/domain/task';
import { addDays } from '@waypost/domain/time';
import type { UserContext } from '../../context';
import { getSite } from '../sites/sites.service';
import { loadTaskReferences } from '../tasks/task-references';
import { buildVisitEdits, lockFollowingVisits, releaseVisits } from './following-visits';
import { findSeriesById, lockSeries } from './series.queries';
import { getEarlierDate, saveSeriesWithVisits } from './visit-generation';

const SCHEDULE_CHANGE_REASON = 'The repeat schedule changed.';

function requireSeries(series: Series | null, seriesId: string): Series {
  if (!series) throw createNotFoundError('Series', seriesId);
  return series;
}

export async function getSeries(context: UserContext, seriesId: string): Promise<Series> {
  return requireSeries(await findSeriesById(context, seriesId), seriesId);
}

/** Checks only the references in `requestedFields`, so that a series whose assignee has left stays editable. */
async function validateSeries(
  transaction: UserContext,
  series: Series,
  requestedFields: Partial<SeriesFields>,
): Promise<void> {
  const { assigneeId, templateId, siteId, recurrence, startDate, endDate } = requestedFields;
  const references = await loadTaskReferences(transaction, [requestedFields]);
  if (assigneeId) references.getAssignee(assigneeId);
  if (templateId) references.getTemplateVersionId(templateId);
  if (siteId) await getSite(transaction, siteId);

  if (getLocalDurationMs(series) <= 0) {
    throw createValidationError(
      'endTime',
      `must be after startTime ${series.startTime} when endDayOffset is 0, received ${series.endTime}`,
    );
  }
  if ((recurrence ?? startDate ?? endDate) && !findNextOccurrence(series, series.startDate)) {
    throw createValidationError(
      'endDate',
      `must not precede the first visit, received ${String(series.endDate)}`,
    );
  }
}

export async function createSeries(
  transaction: UserContext,
  { clientId, ...fields }: CreateSeriesRequest,
): Promise<Series> {
  const series: Series = {
    ...DEFAULT_TASK_FIELDS,
    endDate: null,
    endDayOffset: 0,
    ...fields,
    id: randomUUID(),
    companyId: transaction.company.id,
    nextGenerationDate: fields.startDate,
    createdBy: transaction.user.id,
    version: 1,
  };
  await validateSeries(transaction, series, fields);
  await saveSeriesWithVisits(transaction, [series]);
  return getSeries(transaction, series.id);
}

async function lockSeriesAtVersion(
  transaction: UserContext,
  seriesId: string,
  version: number,
): Promise<Series> {
  const series = requireSeries(await lockSeries(transaction, seriesId), seriesId);
  if (series.version === version) return series;
  throw new ApiError('version_conflict', `version must be ${series.version}, received ${version}`, {
    currentVersion: series.version,
  });
}

/** Earlier visits already exist as tasks, so the series is edited in place and they stay as they are. */
export async function editSeries(
  transaction: UserContext,
  seriesId: string,
  request: EditSeriesRequest,
): Promise<Series> {
  const { clientId, fromTask, version, ...fields } = request;
  const previousSeries = await lockSeriesAtVersion(transaction, seriesId, version);
  const series: Series = { ...previousSeries, ...fields, version: version + 1 };
  await validateSeries(transaction, series, fields);
  const { firstDate, visits } = await lockFollowingVisits(transaction, seriesId, request);

  const hasNewDates = (fields.recurrence ?? fields.startDate) !== undefined;
  const hasNewTimes = (fields.startTime ?? fields.endTime ?? fields.endDayOffset) !== undefined;
  if (hasNewDates) series.nextGenerationDate = getEarlierDate(firstDate, fields.startDate ?? null);

  const keptVisits = visits.filter(({ occurrenceDate }) =>
    hasNewDates ? isOccurrence(series, occurrenceDate) : !isAfterEnd(series, occurrenceDate),
  );
  const droppedVisits = visits.filter((visit) => !keptVisits.includes(visit));
  const cancellations = await releaseVisits(transaction, seriesId, droppedVisits, SCHEDULE_CHANGE_REASON);
  const edits = await buildVisitEdits(transaction, keptVisits, fields, hasNewTimes ? series : null);
  await saveSeriesWithVisits(transaction, [series], [...cancellations, ...edits]);
  return getSeries(transaction, seriesId);
}

export async function endSeries(
  transaction: UserContext,
  seriesId: string,
  request: EndSeriesRequest,
): Promise<Series> {
  const series = requireSeries(await lockSeries(transaction, seriesId), seriesId);
  const { firstDate, visits } = await lockFollowingVisits(transaction, seriesId, request);
  const endDate = getEarlierDate(addDays(firstDate, -1), series.endDate);
  const cancellations = await releaseVisits(transaction, seriesId, visits, request.text);
  await saveSeriesWithVisits(
    transaction,
    [{ ...series, endDate, version: series.version + 1 }],
    cancellations,
  );
  return getSeries(transaction, seriesId);
}
