import { companySchema, type Company } from '@waypost/domain/company';
import { mapColumns } from '../../database/columns';
import {
  queryOptionalRow,
  queryRow,
  queryRows,
  type CompanyScope,
  type Database,
} from '../../database/database';

const companyColumns = mapColumns<Company>('companies', companySchema.keyof().options);

export function insertCompany(
  database: Database,
  company: Pick<Company, 'name' | 'timezone'>,
): Promise<Company> {
  return queryRow(
    database,
    `INSERT INTO companies (name, timezone) VALUES ($1, $2) RETURNING ${companyColumns.selectList}`,
    [company.name, company.timezone],
  );
}

export function findCompanyById(database: Database, companyId: string): Promise<Company | null> {
  return queryOptionalRow(database, `SELECT ${companyColumns.selectList} FROM companies WHERE id = $1`, [
    companyId,
  ]);
}

export function listCompanies(database: Database): Promise<Company[]> {
  return queryRows(database, `SELECT ${companyColumns.selectList} FROM companies ORDER BY name, id`);
}

export function updateSubscription(
  database: Database,
  companyId: string,
  isActive: boolean,
): Promise<Company | null> {
  return queryOptionalRow(
    database,
    `UPDATE companies SET subscription_active = $2 WHERE id = $1 RETURNING ${companyColumns.selectList}`,
    [companyId, isActive],
  );
}

/** Serialises transactions that check a company-wide invariant. */
export async function lockCompany({ database, company }: CompanyScope): Promise<void> {
  await database.query('SELECT 1 FROM companies WHERE id = $1 FOR NO KEY UPDATE', [company.id]);
}
