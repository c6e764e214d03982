// Stands in for the phones of the seeded employees, so that their positions do not turn stale.
import type { ServerContext, UserContext } from '@waypost/backend/context';
import { queryRows } from '@waypost/backend/database/database';
import { logError } from '@waypost/backend/logger';
import { recordFixes } from '@waypost/backend/modules/tracking/fixes.service';
import { changeShift } from '@waypost/backend/modules/tracking/shifts.service';
import type { Company } from '@waypost/domain/company';
import { MINUTE_MS } from '@waypost/domain/time';
import { getLastPosition } from '@waypost/domain/tracking';
import { isAssignable } from '@waypost/domain/user';
import { buildUserContext, loadDemoTeam, type SeedUserName } from './seed/seed-accounts';

/** Tess is left out, so that the Live Map also shows a stale position. */
const SIMULATED_EMPLOYEE_NAMES: SeedUserName[] = ['maya', 'diego', 'priya', 'jonas'];
const ACCURACY_M = 8;

/** Leaves out the employees who are signed in, because the app reports their positions. */
async function listSimulatedEmployees(context: ServerContext, company: Company): Promise<UserContext[]> {
  const team = await loadDemoTeam(context.database, company);
  const sessions = await queryRows<{ userId: string }>(
    context.database,
    'SELECT user_id AS "userId" FROM sessions',
  );
  const now = context.clock.getNow().toISOString();
  return SIMULATED_EMPLOYEE_NAMES.map((name) => buildUserContext(context, team, name, now)).filter(
    ({ user }) => isAssignable(user) && !sessions.some(({ userId }) => userId === user.id),
  );
}

export async function startSimulatedShifts(context: ServerContext, company: Company): Promise<void> {
  for (const userContext of await listSimulatedEmployees(context, company)) {
    await changeShift(userContext, { shiftOn: true, at: userContext.now });
  }
}

/** Repeats each last position. The server discards the fix of an employee whose shift has ended. */
export async function recordSimulatedFixes(context: ServerContext, company: Company): Promise<void> {
  for (const userContext of await listSimulatedEmployees(context, company)) {
    const position = getLastPosition(userContext.user);
    if (position)
      await recordFixes(userContext, [{ ...position, at: userContext.now, accuracyM: ACCURACY_M }]);
  }
}

export async function startSimulatedPhones(context: ServerContext, company: Company): Promise<void> {
  await startSimulatedShifts(context, company);
  await recordSimulatedFixes(context, company);
  setInterval(() => {
    recordSimulatedFixes(context, company).catch((error: unknown) =>
      logError(context.logger, 'Recording simulated fixes failed', error),
    );
  }, MINUTE_MS).unref();
}
