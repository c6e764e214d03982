import { buildWindowOnDate } from '@waypost/domain/local-window';
import { isOccurrence } from '@waypost/domain/recurrence';
import { SERIES_HORIZON_DAYS, type Series } from '@waypost/domain/series';
import type { TaskFields } from '@waypost/domain/task';
import { addDays, getLocalDate } from '@waypost/domain/time';
import { isAssignable } from '@waypost/domain/user';
import type { UserContext } from '../../context';
import { listCurrentTemplates } from '../forms/templates.queries';
import { buildCreation } from '../tasks/dispatch-changes';
import { saveTaskChanges, type TaskChange } from '../tasks/task-changes';
import { loadTaskReferences } from '../tasks/task-references';
import { allocateTaskNumbers } from '../tasks/tasks.queries';
import { listUsersByIds } from '../users/users.queries';
import { upsertSeries } from './series.queries';
import { insertVisitLinks, listVisitLinks, type VisitLink } from './visits.queries';

interface DueVisit {
  series: Series;
  occurrenceDate: string;
  fields: TaskFields;
}

export function getToday({ now, company }: Pick<UserContext, 'now' | 'company'>): string {
  return getLocalDate(now, company.timezone);
}

export function getEarlierDate(date: string, otherDate: string | null): string {
  return otherDate !== null && otherDate < date ? otherDate : date;
}

export function getHorizonDate(context: Pick<UserContext, 'now' | 'company'>): string {
  return addDays(getToday(context), SERIES_HORIZON_DAYS);
}

/** Omits visits whose window has passed, so that a lapsed subscription leaves no backlog of late tasks. */
async function listDueVisits(transaction: UserContext, seriesList: Series[]): Promise<DueVisit[]> {
  const today = getToday(transaction);
  const dates = Array.from({ length: SERIES_HORIZON_DAYS + 1 }, (_, dayIndex) => addDays(today, dayIndex));
  const links = await listVisitLinks(
    transaction,
    seriesList.map(({ id }) => id),
    today,
  );
  const linkKeys = new Set(links.map((link) => `${link.seriesId} ${link.occurrenceDate}`));

  return seriesList.flatMap((series) =>
    dates
      .filter((date) => date >= series.nextGenerationDate && isOccurrence(series, date))
      .filter((date) => !linkKeys.has(`${series.id} ${date}`))
      .map((date) => ({
        series,
        occurrenceDate: date,
        fields: { ...series, ...buildWindowOnDate(date, series, transaction.company.timezone) },
      }))
      .filter(({ fields }) => fields.windowEnd > transaction.now),
  );
}

/** A visit whose assignee has left becomes a draft, and one whose template is archived has no form. */
async function buildVisitCreations(
  transaction: UserContext,
  visits: DueVisit[],
): Promise<(TaskChange & { link: VisitLink })[]> {
  if (visits.length === 0) return [];
  const seriesList = visits.map((visit) => visit.series);
  const userIds = seriesList.flatMap(({ createdBy, assigneeId }) =>
    assigneeId ? [createdBy, assigneeId] : createdBy,
  );
  const users = await listUsersByIds(transaction, userIds);
  const templates = await listCurrentTemplates(transaction);
  const references = await loadTaskReferences(transaction, seriesList);
  const firstNumber = await allocateTaskNumbers(transaction, visits.length);

  return visits.map(({ series, occurrenceDate, fields }, index) => {
    const author = users.find(({ id, active }) => id === series.createdBy && active) ?? transaction.user;
    const assigneeId = users.find((user) => user.id === series.assigneeId && isAssignable(user))?.id ?? null;
    const templateId = templates.find(({ id }) => id === series.templateId)?.id ?? null;
    const creation = buildCreation(
      { ...transaction, user: author },
      references,
      { ...fields, assigneeId, templateId },
      firstNumber + index,
    );
    creation.task.seriesId = series.id;
    return { ...creation, link: { seriesId: series.id, occurrenceDate, taskId: creation.task.id } };
  });
}

/**
 * Stores `seriesList`, which the transaction must have locked or created, and generates its due visits.
 * `visitChanges` are saved with the new tasks, so that each employee gets one push.
 */
export async function saveSeriesWithVisits(
  transaction: UserContext,
  seriesList: Series[],
  visitChanges: TaskChange[] = [],
): Promise<void> {
  const creations = await buildVisitCreations(transaction, await listDueVisits(transaction, seriesList));
  const horizonDate = getHorizonDate(transaction);
  const advancedSeriesList = seriesList.map((series) => ({
    ...series,
    nextGenerationDate: addDays(getEarlierDate(horizonDate, series.endDate), 1),
  }));
  await upsertSeries(transaction, advancedSeriesList);
  await saveTaskChanges(transaction, [...visitChanges, ...creations]);
  await insertVisitLinks(
    transaction,
    creations.map(({ link }) => link),
  );
}
