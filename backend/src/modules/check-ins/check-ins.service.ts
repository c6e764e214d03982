import { randomUUID } from 'node:crypto';
import {
  evaluateCheckIn,
  type CheckIn,
  type CheckInRequest,
  type CheckInState,
  type ReviewRequest,
} from '@waypost/domain/check-in';
import { ApiError, createNotFoundError } from '@waypost/domain/errors';
import type { CheckInListResponse, CheckInResponse } from '@waypost/domain/task-responses';
import { isTransitionAllowed } from '@waypost/domain/task-status';
import { applyCheckIn, applyStatusChange } from '@waypost/domain/task-updates';
import type { UserContext } from '../../context';
import { attachMedia } from '../media/media-attachment';
import { assertTransitionAllowed, lockTaskAtVersion, lockVisibleTask } from '../tasks/task-access';
import { resolveActionTime } from '../tasks/task-actions.service';
import { buildTaskChange, saveTaskChanges } from '../tasks/task-changes';
import { listTasksByIds } from '../tasks/tasks.queries';
import {
  findCheckInById,
  insertCheckIn,
  listCheckInsByState,
  updatePendingCheckIn,
} from './check-ins.queries';

export async function createCheckIn(
  transaction: UserContext,
  taskId: string,
  request: CheckInRequest,
): Promise<CheckInResponse> {
  const task = await lockTaskAtVersion(transaction, taskId, request.version);
  assertTransitionAllowed(transaction, task, 'in_progress', 'check_in');
  await attachMedia(transaction, request.mediaIds, { taskId });

  const checkIn: CheckIn = {
    id: randomUUID(),
    taskId,
    userId: transaction.user.id,
    lat: request.lat,
    lng: request.lng,
    ...evaluateCheckIn(task, request),
    isMocked: request.isMocked,
    at: await resolveActionTime(transaction, taskId, request),
    mediaIds: request.mediaIds,
    reviewedBy: null,
  };
  const change = buildTaskChange(transaction, task, applyCheckIn(task, checkIn), {
    ...request,
    type: 'checkin',
    at: checkIn.at,
    details: { checkInId: checkIn.id },
  });
  await insertCheckIn(transaction, checkIn);
  await saveTaskChanges(transaction, [change]);
  return { task: change.task, event: change.event, checkIn };
}

export async function reviewCheckIn(
  transaction: UserContext,
  checkInId: string,
  { state, text }: ReviewRequest,
): Promise<CheckInResponse> {
  const { user, now } = transaction;
  const storedCheckIn = await findCheckInById(transaction, checkInId);
  if (!storedCheckIn) throw createNotFoundError('Check-in', checkInId);

  const task = await lockVisibleTask(transaction, storedCheckIn.taskId);
  const checkIn = await updatePendingCheckIn(transaction, { id: checkInId, state, reviewedBy: user.id });
  if (!checkIn) throw new ApiError('already_reviewed', `Check-in ${checkInId} is not pending`);

  // A pending check-in is always the task's latest, because only its rejection allows another.
  const reviewedTask = { ...task, checkInState: state };
  const isReturned =
    state === 'rejected' && isTransitionAllowed(task.status, 'accepted', user.role, 'check_in_rejection');
  const change = buildTaskChange(
    transaction,
    task,
    isReturned ? applyStatusChange(reviewedTask, { status: 'accepted', at: now }) : reviewedTask,
    { type: isReturned ? 'status' : 'review', text, details: { checkInId, reviewState: state } },
  );
  await saveTaskChanges(transaction, [change]);
  return { task: change.task, event: change.event, checkIn };
}

export async function listCheckInsWithTasks(
  context: UserContext,
  state: CheckInState,
): Promise<CheckInListResponse> {
  const checkIns = await listCheckInsByState(context, state);
  const taskIds = checkIns.map((checkIn) => checkIn.taskId);
  return { checkIns, tasks: await listTasksByIds(context, taskIds) };
}
