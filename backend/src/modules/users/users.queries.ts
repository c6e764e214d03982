import { ApiError } from '@waypost/domain/errors';
import { OPEN_STATUSES } from '@waypost/domain/task-status';
import { userSchema, type InviteUserRequest, type TeamMember, type User } from '@waypost/domain/user';
import pg from 'pg';
import { mapColumns } from '../../database/columns';
import {
  queryOptionalRow,
  queryRow,
  queryRows,
  type CompanyScope,
  type Database,
} from '../../database/database';

export const userColumns = mapColumns<User>('users', userSchema.keyof().options);

function rethrowEmailConflict(error: unknown): never {
  if (error instanceof pg.DatabaseError && error.constraint === 'users_active_email_key') {
    throw new ApiError('email_in_use', 'email belongs to another active user');
  }
  throw error;
}

export function insertUser({ database, company }: CompanyScope, user: InviteUserRequest): Promise<User> {
  return queryRow<User>(
    database,
    `INSERT INTO users (company_id, email, display_name, role, is_admin, active)
     VALUES ($1, $2, $3, $4, $5, $6)
     RETURNING ${userColumns.selectList}`,
    [company.id, user.email, user.displayName, user.role, user.isAdmin, user.active],
  ).catch(rethrowEmailConflict);
}

export function updateUser({ database, company }: CompanyScope, user: User): Promise<User> {
  return queryRow<User>(
    database,
    `UPDATE users SET email = $3, display_name = $4, role = $5, is_admin = $6, active = $7
     WHERE company_id = $1 AND id = $2
     RETURNING ${userColumns.selectList}`,
    [company.id, user.id, user.email, user.displayName, user.role, user.isAdmin, user.active],
  ).catch(rethrowEmailConflict);
}

export function findActiveUserByEmail(database: Database, email: string): Promise<User | null> {
  return queryOptionalRow(
    database,
    `SELECT ${userColumns.selectList} FROM users WHERE email = $1 AND active`,
    [email],
  );
}

export function listUsersByIds({ database, company }: CompanyScope, userIds: string[]): Promise<User[]> {
  return queryRows(
    database,
    `SELECT ${userColumns.selectList} FROM users WHERE company_id = $1 AND id = ANY($2)`,
    [company.id, userIds],
  );
}

export function listActiveDispatchers({ database, company }: CompanyScope): Promise<User[]> {
  return queryRows(
    database,
    `SELECT ${userColumns.selectList} FROM users WHERE company_id = $1 AND role = 'dispatcher' AND active`,
    [company.id],
  );
}

export function listTeamMembers({ database, company }: CompanyScope): Promise<TeamMember[]> {
  return queryRows(
    database,
    `SELECT ${userColumns.selectList}, coalesce(open_tasks.task_count, 0) AS "openTaskCount"
     FROM users
     LEFT JOIN (
       SELECT assignee_id, count(*)::int AS task_count FROM tasks
       WHERE company_id = $1 AND status = ANY($2) GROUP BY assignee_id
     ) AS open_tasks ON open_tasks.assignee_id = users.id
     WHERE users.company_id = $1
     ORDER BY lower(users.display_name), users.id`,
    [company.id, OPEN_STATUSES],
  );
}
