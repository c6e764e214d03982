import { isShiftOpen, isWithinShift, type ShiftChange } from '@waypost/domain/tracking';
import type { UserContext } from '../../context';
import { publishEvents } from '../../realtime/server-events';
import { lockOpenShiftStart, truncateShifts, updateOpenShiftStart, upsertShift } from './shifts.queries';

async function setOpenShift(
  transaction: UserContext,
  userId: string,
  startedAt: string | null,
): Promise<void> {
  const { database, company } = transaction;
  await updateOpenShiftStart(transaction, userId, startedAt);
  await publishEvents(database, [{ type: 'user_changed', companyId: company.id, userId }]);
}

async function startShift(transaction: UserContext, startedAt: string): Promise<void> {
  const { user, now } = transaction;
  const openShiftStart = await lockOpenShiftStart(transaction, user.id);
  if (isWithinShift(openShiftStart, startedAt)) return;

  await truncateShifts(transaction, user.id, now);
  await upsertShift(transaction, user.id, startedAt);
  // A shift that was started offline can have expired by now. Its interval still admits its fixes.
  await setOpenShift(transaction, user.id, isShiftOpen(startedAt, now) ? startedAt : null);
}

export async function endShift(
  transaction: UserContext,
  userId: string,
  endedAt = transaction.now,
): Promise<void> {
  const openShiftStart = await lockOpenShiftStart(transaction, userId);
  await truncateShifts(transaction, userId, endedAt);
  if (openShiftStart !== null) await setOpenShift(transaction, userId, null);
}

export function changeShift(
  transaction: UserContext,
  change: Pick<ShiftChange, 'shiftOn' | 'at'>,
): Promise<void> {
  const at = change.at < transaction.now ? change.at : transaction.now;
  return change.shiftOn ? startShift(transaction, at) : endShift(transaction, transaction.user.id, at);
}
