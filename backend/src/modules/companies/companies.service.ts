import type { Company } from '@waypost/domain/company';
import { createNotFoundError } from '@waypost/domain/errors';
import type { User } from '@waypost/domain/user';
import type { Pool } from 'pg';
import type { CompanyScope } from '../../database/database';
import { runInTransaction } from '../../database/transaction';
import { publishEvents } from '../../realtime/server-events';
import { insertUser } from '../users/users.queries';
import { findCompanyById, insertCompany, updateSubscription } from './companies.queries';

type AdminFields = Pick<User, 'email' | 'displayName'>;

function insertAdmin(scope: CompanyScope, fields: AdminFields): Promise<User> {
  return insertUser(scope, { ...fields, role: 'dispatcher', isAdmin: true, active: true });
}

export function createCompany(
  pool: Pool,
  companyFields: Pick<Company, 'name' | 'timezone'>,
  adminFields: AdminFields,
): Promise<{ company: Company; admin: User }> {
  return runInTransaction({ pool }, async ({ database }) => {
    const company = await insertCompany(database, companyFields);
    return { company, admin: await insertAdmin({ database, company }, adminFields) };
  });
}

export async function addAdmin(pool: Pool, companyId: string, adminFields: AdminFields): Promise<User> {
  const company = await findCompanyById(pool, companyId);
  if (!company) throw createNotFoundError('Company', companyId);
  return insertAdmin({ database: pool, company }, adminFields);
}

export function setSubscription(pool: Pool, companyId: string, isActive: boolean): Promise<Company> {
  return runInTransaction({ pool }, async ({ database }) => {
    const company = await updateSubscription(database, companyId, isActive);
    if (!company) throw createNotFoundError('Company', companyId);
    await publishEvents(database, [{ type: 'company_changed', companyId }]);
    return company;
  });
}
