import { randomUUID } from 'node:crypto';
import type { ServerContext, UserContext } from '@waypost/backend/context';
import { createSeries } from '@waypost/backend/modules/series/series.service';
import { createSite } from '@waypost/backend/modules/sites/sites.service';
import { upsertTasks } from '@waypost/backend/modules/tasks/tasks.queries';
import { groupItems } from '@waypost/domain/collections';
import type { SeriesFields } from '@waypost/domain/series';
import { convertSiteToTaskFields, siteFieldsSchema, type Site } from '@waypost/domain/site';
import type { Task } from '@waypost/domain/task';
import { addDays, getLocalDate } from '@waypost/domain/time';
import { buildUserContext, type DemoTeam, type SeedUserName } from './seed-accounts';

type SeriesScenario = Pick<SeriesFields, 'title' | 'recurrence' | 'startTime' | 'endTime'> & {
  assignee: SeedUserName;
};

const SITE_SCENARIOS: { accessNotes: string; series?: SeriesScenario }[] = [
  {
    accessNotes: 'Use the loading dock in the alley. Ask for the shift manager.',
    series: {
      title: 'Check cooler temperatures',
      recurrence: { frequency: 'weekly', weekdays: [1, 4], intervalWeeks: 1 },
      startTime: '08:00',
      endTime: '09:00',
      assignee: 'tess',
    },
  },
  {
    accessNotes: 'The concierge has the key to the roof. Visitor parking is on level B1.',
    series: {
      title: 'Monthly boiler inspection',
      recurrence: { frequency: 'monthly', dayOfMonth: 15 },
      startTime: '13:00',
      endTime: '16:00',
      assignee: 'jonas',
    },
  },
  {
    accessNotes: 'Sign in at reception. No drilling before noon.',
    series: {
      title: 'Swap HEPA filters',
      recurrence: { frequency: 'weekly', weekdays: [3], intervalWeeks: 2 },
      startTime: '17:30',
      endTime: '19:00',
      assignee: 'priya',
    },
  },
  { accessNotes: 'Side door on the left. The ovens are off after 2 PM.' },
  { accessNotes: 'Call ten minutes ahead. The dog is friendly.' },
  { accessNotes: '' },
];

async function seedSeries(
  context: UserContext,
  team: DemoTeam,
  site: Site,
  { assignee, ...fields }: SeriesScenario,
): Promise<void> {
  await createSeries(context, {
    ...convertSiteToTaskFields(site),
    ...fields,
    clientId: randomUUID(),
    assigneeId: team.users[assignee].id,
    startDate: addDays(getLocalDate(context.now, team.company.timezone), 2),
  });
}

/** Saves the first clients of `pastTasks` as sites, with those tasks as their visit history. */
export async function seedSites(
  serverContext: ServerContext,
  team: DemoTeam,
  pastTasks: Task[],
): Promise<void> {
  const context = buildUserContext(serverContext, team, 'alex', serverContext.clock.getNow().toISOString());
  const taskGroups = [...groupItems(pastTasks, (task) => task.address).values()];
  for (const [index, { accessNotes, series }] of SITE_SCENARIOS.entries()) {
    const tasks = taskGroups[index] ?? [];
    const site = await createSite(context, {
      ...siteFieldsSchema.parse({ ...tasks[0], accessNotes }),
      clientId: randomUUID(),
    });
    await upsertTasks(
      context,
      tasks.map((task) => ({ ...task, siteId: site.id })),
    );
    if (series) await seedSeries(context, team, site, series);
  }
}
