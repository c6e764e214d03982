import type { Company } from '@waypost/domain/company';
import { getLocalTimeOfDay } from '@waypost/domain/time';
import type { ServerContext } from '../../context';
import { runInTransaction } from '../../database/transaction';
import type { Job } from '../../jobs/job';
import { logError } from '../../logger';
import { listCompanies } from '../companies/companies.queries';
import { listActiveDispatchers } from '../users/users.queries';
import { lockDueSeries } from './series.queries';
import { getHorizonDate, saveSeriesWithVisits } from './visit-generation';

/** A new task sends a push, so visits are not generated at night. */
const EARLIEST_GENERATION_TIME = '08:00';

function generateCompanyVisits(context: ServerContext, company: Company, now: string): Promise<void> {
  return runInTransaction({ ...context, company, now }, async (transaction) => {
    const dueSeriesList = await lockDueSeries(transaction, getHorizonDate(transaction));
    if (dueSeriesList.length === 0) return;
    // The admin is the author of the visits whose series was created by a since deactivated user.
    const admin = (await listActiveDispatchers(transaction)).find(({ isAdmin }) => isAdmin);
    if (!admin) throw new Error(`Company ${company.id} has no active admin`);
    await saveSeriesWithVisits({ ...transaction, user: admin }, dueSeriesList);
  });
}

export const generateVisitsJob: Job = {
  name: 'generate-visits',
  schedule: '5 * * * *',
  async run(context) {
    const now = context.clock.getNow().toISOString();
    const companies = (await listCompanies(context.database)).filter(
      ({ subscriptionActive, timezone }) =>
        subscriptionActive && getLocalTimeOfDay(now, timezone) >= EARLIEST_GENERATION_TIME,
    );
    for (const company of companies) {
      // One company's failure must not stop the others. The next run tries it again.
      await generateCompanyVisits(context, company, now).catch((error: unknown) =>
        logError(context.logger, `Generating the visits of company ${company.id} failed`, error),
      );
    }
  },
};

export const seriesJobs: Job[] = [generateVisitsJob];
