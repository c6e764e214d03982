import type { Role, User } from '@waypost/domain/user';

export const ROLE_LABELS: Record<Role, string> = { employee: 'Employee', dispatcher: 'Dispatcher' };

export function describeRole({ role, isAdmin }: Pick<User, 'role' | 'isAdmin'>): string {
  return isAdmin ? 'Dispatcher and admin' : ROLE_LABELS[role];
}
