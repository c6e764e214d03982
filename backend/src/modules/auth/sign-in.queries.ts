import { mapColumns } from '../../database/columns';
import { queryRow, type Database } from '../../database/database';

export interface SignInState {
  email: string;
  codeHash: Buffer | null;
  codeExpiresAt: string | null;
  codeRequestTimes: string[];
  failedAttemptCount: number;
  lockedUntil: string | null;
}

const signInStateColumns = mapColumns<SignInState>('sign_in_states', [
  'email',
  'codeHash',
  'codeExpiresAt',
  'codeRequestTimes',
  'failedAttemptCount',
  'lockedUntil',
]);

/** Creates the row if needed and locks it, so that parallel requests for one address are counted in turn. */
export function lockSignInState(database: Database, email: string, now: string): Promise<SignInState> {
  return queryRow(
    database,
    `INSERT INTO sign_in_states (email, updated_at) VALUES ($1, $2)
     ON CONFLICT (email) DO UPDATE SET updated_at = $2
     RETURNING ${signInStateColumns.selectList}`,
    [email, now],
  );
}

export async function updateSignInState(database: Database, state: SignInState): Promise<void> {
  await database.query(
    `UPDATE sign_in_states
     SET code_hash = $2, code_expires_at = $3, code_request_times = $4, failed_attempt_count = $5, locked_until = $6
     WHERE email = $1`,
    [
      state.email,
      state.codeHash,
      state.codeExpiresAt,
      JSON.stringify(state.codeRequestTimes),
      state.failedAttemptCount,
      state.lockedUntil,
    ],
  );
}

export async function deleteSignInStatesBefore(database: Database, cutoff: string): Promise<void> {
  await database.query('DELETE FROM sign_in_states WHERE updated_at < $1', [cutoff]);
}
