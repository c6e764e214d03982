import { formResponseSchema, type FormResponse } from '@waypost/domain/form-response';
import { mapColumns } from '../../database/columns';
import { queryRows, type CompanyScope } from '../../database/database';

const formResponseColumns = mapColumns<FormResponse>('form_responses', formResponseSchema.keyof().options);

export function listFormResponses(
  { database, company }: CompanyScope,
  taskIds: string[],
): Promise<FormResponse[]> {
  return queryRows(
    database,
    `SELECT ${formResponseColumns.selectList} FROM form_responses
     WHERE company_id = $1 AND task_id = ANY($2) ORDER BY sequence_number`,
    [company.id, taskIds],
  );
}

export async function insertFormResponse(
  { database, company }: CompanyScope,
  response: FormResponse,
): Promise<void> {
  await database.query(
    `INSERT INTO form_responses (company_id, ${formResponseColumns.nameList})
     SELECT $1, ${formResponseColumns.nameList} FROM json_populate_recordset(NULL::form_responses, $2)`,
    [company.id, formResponseColumns.serializeRows([response])],
  );
}
