import { emailSchema, idSchema, nameSchema } from '@waypost/domain/primitives';
import { timezoneSchema } from '@waypost/domain/time';
import type { Command } from 'commander';
import { z } from 'zod';
import { listCompanies } from '../modules/companies/companies.queries';
import { addAdmin, createCompany, setSubscription } from '../modules/companies/companies.service';
import { parseInput } from '../validation';
import { runDatabaseCommand } from './database-command';

const adminOptionsSchema = z.object({ adminEmail: emailSchema, adminName: nameSchema });
const createCompanyOptionsSchema = adminOptionsSchema.extend({ name: nameSchema, timezone: timezoneSchema });
const addAdminOptionsSchema = adminOptionsSchema.extend({ companyId: idSchema });
const subscriptionOptionsSchema = z.object({ companyId: idSchema, active: z.stringbool() });

export function addCompanyCommands(program: Command): void {
  program
    .command('create-company')
    .description('create a company with an active subscription and its first admin')
    .requiredOption('--name <name>')
    .requiredOption('--timezone <zone>', 'IANA name, such as America/New_York')
    .requiredOption('--admin-email <email>')
    .requiredOption('--admin-name <name>')
    .action((options: unknown) => {
      const { adminEmail, adminName, ...company } = parseInput(
        createCompanyOptionsSchema,
        options,
        'options',
      );
      return runDatabaseCommand((pool) =>
        createCompany(pool, company, { email: adminEmail, displayName: adminName }),
      );
    });

  program
    .command('set-subscription')
    .description("switch a company's subscription on or off")
    .requiredOption('--company-id <id>')
    .requiredOption('--active <true|false>')
    .action((options: unknown) => {
      const { companyId, active } = parseInput(subscriptionOptionsSchema, options, 'options');
      return runDatabaseCommand(async (pool) => ({
        company: await setSubscription(pool, companyId, active),
      }));
    });

  program
    .command('list-companies')
    .description('list every company')
    .action(() => runDatabaseCommand(async (pool) => ({ companies: await listCompanies(pool) })));

  program
    .command('add-admin')
    .description('add an admin to a company')
    .requiredOption('--company-id <id>')
    .requiredOption('--admin-email <email>')
    .requiredOption('--admin-name <name>')
    .action((options: unknown) => {
      const { companyId, adminEmail, adminName } = parseInput(addAdminOptionsSchema, options, 'options');
      return runDatabaseCommand(async (pool) => ({
        admin: await addAdmin(pool, companyId, { email: adminEmail, displayName: adminName }),
      }));
    });
}
