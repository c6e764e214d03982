import { ApiError, createNotFoundError, createValidationError } from '@waypost/domain/errors';
import {
  isInvitationPending,
  type InviteUserRequest,
  type UpdateUserRequest,
  type User,
} from '@waypost/domain/user';
import type { UserContext } from '../../context';
import { enqueueJobs } from '../../jobs/job';
import { publishEvents } from '../../realtime/server-events';
import { lockCompany } from '../companies/companies.queries';
import { endShift } from '../tracking/shifts.service';
import { sendInvitationJob } from './users.jobs';
import { insertUser, listActiveDispatchers, listUsersByIds, updateUser } from './users.queries';

function assertAdminIsDispatcher({ role, isAdmin }: Pick<User, 'role' | 'isAdmin'>): void {
  if (isAdmin && role !== 'dispatcher')
    throw createValidationError('isAdmin', `must be false when role is ${role}`);
}

export async function getUser(context: UserContext, userId: string): Promise<User> {
  const [user] = await listUsersByIds(context, [userId]);
  if (!user) throw createNotFoundError('User', userId);
  return user;
}

function publishUserChange({ database, company }: UserContext, userId: string): Promise<void> {
  return publishEvents(database, [{ type: 'user_changed', companyId: company.id, userId }]);
}

function enqueueInvitation(context: UserContext, { email, displayName, role }: User): Promise<void> {
  const { company, user: inviter } = context;
  return enqueueJobs(context, sendInvitationJob, [
    {
      email,
      displayName,
      role,
      companyName: company.name,
      inviterName: inviter.displayName,
      inviterEmail: inviter.email,
    },
  ]);
}

export async function inviteUser(transaction: UserContext, request: InviteUserRequest): Promise<User> {
  assertAdminIsDispatcher(request);
  const user = await insertUser(transaction, request);
  if (user.active) await enqueueInvitation(transaction, user);
  await publishUserChange(transaction, user.id);
  return user;
}

export async function resendInvitation(context: UserContext, userId: string): Promise<void> {
  const user = await getUser(context, userId);
  if (!isInvitationPending(user)) {
    throw createValidationError('id', 'must refer to an active user who has never signed in');
  }
  await enqueueInvitation(context, user);
}

export async function editUser(
  transaction: UserContext,
  userId: string,
  request: UpdateUserRequest,
): Promise<User> {
  // Without the lock, two admins could demote each other at the same time.
  await lockCompany(transaction);
  const previousUser = await getUser(transaction, userId);
  const isAdmin = request.isAdmin ?? (previousUser.isAdmin && request.role !== 'employee');
  const editedUser = { ...previousUser, ...request, isAdmin };
  assertAdminIsDispatcher(editedUser);

  if (editedUser.role !== previousUser.role || !editedUser.active) await endShift(transaction, userId);
  const user = await updateUser(transaction, editedUser);

  const dispatchers = await listActiveDispatchers(transaction);
  if (!dispatchers.some((dispatcher) => dispatcher.isAdmin)) {
    throw new ApiError('last_admin_required', `User ${userId} is the last active admin of the company`);
  }
  if (user.email !== previousUser.email && isInvitationPending(user))
    await enqueueInvitation(transaction, user);
  await publishUserChange(transaction, userId);
  return user;
}
