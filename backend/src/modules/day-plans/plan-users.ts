import { createNotFoundError } from '@waypost/domain/errors';
import type { User } from '@waypost/domain/user';
import type { CompanyScope } from '../../database/database';
import { listUsersByIds } from '../users/users.queries';

/** Returns the users in the order of `userIds`, and throws for an id that is not the company's. */
export async function loadUsers(scope: CompanyScope, userIds: string[]): Promise<User[]> {
  const users = await listUsersByIds(scope, userIds);
  return userIds.map((userId) => {
    const user = users.find(({ id }) => id === userId);
    if (!user) throw createNotFoundError('User', userId);
    return user;
  });
}
