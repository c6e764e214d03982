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
