import { type CompanyScope, queryRows } from '../../database/database';

/** Makes the company's other import batches wait until this transaction ends. */
export async function lockImportKeys({ database, company }: CompanyScope): Promise<void> {
  await database.query(`SELECT pg_advisory_xact_lock(hashtext('task_import_keys'), hashtext($1))`, [
    company.id,
  ]);
}

/** The task number of each of `importKeys` that has been imported. */
export async function findImportedTaskNumbers(
  { database, company }: CompanyScope,
  importKeys: string[],
): Promise<Map<string, number>> {
  const rows = await queryRows<{ importKey: string; number: number }>(
    database,
    `SELECT import_key AS "importKey", tasks.number
     FROM task_import_keys JOIN tasks ON tasks.id = task_id
     WHERE task_import_keys.company_id = $1 AND import_key = ANY($2)`,
    [company.id, importKeys],
  );
  return new Map(rows.map(({ importKey, number }) => [importKey, number]));
}

export async function insertImportKeys(
  { database, company }: CompanyScope,
  links: { importKey: string; taskId: string }[],
): Promise<void> {
  await database.query(
    `INSERT INTO task_import_keys (company_id, import_key, task_id)
     SELECT $1, * FROM json_to_recordset($2) AS link ("importKey" text, "taskId" uuid)`,
    [company.id, JSON.stringify(links)],
  );
}
