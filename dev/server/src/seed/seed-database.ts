import type { ServerContext } from '@waypost/backend/context';
import { queryOptionalRow } from '@waypost/backend/database/database';
import { runInTransaction } from '@waypost/backend/database/transaction';
import { listCompanies } from '@waypost/backend/modules/companies/companies.queries';
import { getLocalDate, getStartOfDate } from '@waypost/domain/time';
import {
  DEMO_COMPANY_NAME,
  loadDemoTeam,
  SEED_COMPANIES,
  seedAccounts,
  type DemoTeam,
} from './seed-accounts';
import { seedAddresses } from './seed-addresses';
import { seedChats } from './seed-chats';
import { seedTemplates } from './seed-forms';
import { seedSites } from './seed-sites';
import { seedTasks } from './seed-tasks';
import { seedOpenShifts, seedPastShifts } from './seed-tracking';
import { listPastScenarios, listTodayScenarios, listTomorrowScenarios } from './task-scenarios';

async function findDemoTeam({ database }: ServerContext): Promise<DemoTeam | null> {
  const company = (await listCompanies(database)).find(({ name }) => name === DEMO_COMPANY_NAME);
  return company ? loadDemoTeam(database, company) : null;
}

async function isTodaySeeded({ database, clock }: ServerContext, { company }: DemoTeam): Promise<boolean> {
  const completedTask = await queryOptionalRow(
    database,
    `SELECT 1 FROM tasks WHERE company_id = $1 AND status = 'completed' AND window_start >= $2 LIMIT 1`,
    [company.id, getStartOfDate(getLocalDate(clock.getNow(), company.timezone), company.timezone)],
  );
  return completedTask !== null;
}

async function seedHistory(context: ServerContext, team: DemoTeam): Promise<void> {
  await seedAddresses(context.pool);
  await seedTemplates({ ...context, company: team.company });
  await seedChats(context, team);
  const tasks = await seedTasks(
    context,
    team,
    listPastScenarios(context.clock.getNow(), team.company.timezone),
  );
  await seedPastShifts(context, team, tasks);
  await seedSites(context, team, tasks);
}

async function seedToday(context: ServerContext, team: DemoTeam): Promise<void> {
  const now = context.clock.getNow();
  const tasks = await seedTasks(context, team, listTodayScenarios(now, team.company.timezone));
  await seedOpenShifts(context, team, tasks);
  await seedTasks(context, team, listTomorrowScenarios(now, team.company.timezone));
}

/**
 * Seeds an empty database, and adds a new day's work to one that was seeded on an earlier day.
 * Returns null, and writes nothing, when the database holds other companies.
 */
export async function seedDatabase(context: ServerContext): Promise<DemoTeam | null> {
  const companies = await listCompanies(context.database);
  const seedNames = SEED_COMPANIES.map(({ name }) => name);
  if (companies.some(({ name }) => !seedNames.includes(name))) return null;

  const isEmpty = companies.length === 0;
  if (isEmpty) await runInTransaction(context, ({ database }) => seedAccounts(database));
  const team = await findDemoTeam(context);
  if (!team) return null;
  if (isEmpty) await seedHistory(context, team);
  if (!(await isTodaySeeded(context, team))) await seedToday(context, team);
  return team;
}
