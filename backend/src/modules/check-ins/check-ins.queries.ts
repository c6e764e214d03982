import { checkInSchema, type CheckIn, type CheckInState } from '@waypost/domain/check-in';
import { MAX_PAGE_SIZE } from '@waypost/domain/limits';
import { mapColumns } from '../../database/columns';
import { queryOptionalRow, queryRows, type CompanyScope } from '../../database/database';

const checkInColumns = mapColumns<CheckIn>('check_ins', checkInSchema.keyof().options);
const SELECT_COMPANY_CHECK_INS = `SELECT ${checkInColumns.selectList} FROM check_ins WHERE company_id = $1`;

export async function insertCheckIn({ database, company }: CompanyScope, checkIn: CheckIn): Promise<void> {
  await database.query(
    `INSERT INTO check_ins (company_id, ${checkInColumns.nameList})
     SELECT $1, ${checkInColumns.nameList} FROM json_populate_recordset(NULL::check_ins, $2)`,
    [company.id, checkInColumns.serializeRows([checkIn])],
  );
}

export function findCheckInById(
  { database, company }: CompanyScope,
  checkInId: string,
): Promise<CheckIn | null> {
  return queryOptionalRow(database, `${SELECT_COMPANY_CHECK_INS} AND id = $2`, [company.id, checkInId]);
}

export function listCheckInsOfTasks(
  { database, company }: CompanyScope,
  taskIds: string[],
): Promise<CheckIn[]> {
  return queryRows(database, `${SELECT_COMPANY_CHECK_INS} AND task_id = ANY($2) ORDER BY sequence_number`, [
    company.id,
    taskIds,
  ]);
}

/** The oldest MAX_PAGE_SIZE check-ins in `state`. */
export function listCheckInsByState(
  { database, company }: CompanyScope,
  state: CheckInState,
): Promise<CheckIn[]> {
  return queryRows(database, `${SELECT_COMPANY_CHECK_INS} AND state = $2 ORDER BY at LIMIT $3`, [
    company.id,
    state,
    MAX_PAGE_SIZE,
  ]);
}

/** Returns null when the check-in is not pending. */
export function updatePendingCheckIn(
  { database, company }: CompanyScope,
  review: Pick<CheckIn, 'id' | 'state' | 'reviewedBy'>,
): Promise<CheckIn | null> {
  return queryOptionalRow(
    database,
    `UPDATE check_ins SET state = $3, reviewed_by = $4
     WHERE company_id = $1 AND id = $2 AND state = 'pending'
     RETURNING ${checkInColumns.selectList}`,
    [company.id, review.id, review.state, review.reviewedBy],
  );
}
