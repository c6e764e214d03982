import type { UserContext } from '../../context';

export async function endShift({ database, company }: UserContext, userId: string): Promise<void> {
  await database.query('UPDATE users SET shift_started_at = NULL WHERE company_id = $1 AND id = $2', [
    company.id,
    userId,
  ]);
}
