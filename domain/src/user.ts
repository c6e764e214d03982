import { z } from 'zod';
import {
  emailSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  nameSchema,
  timestampSchema,
} from './primitives';

export const ROLES = ['dispatcher', 'employee'] as const;
export type Role = (typeof ROLES)[number];

export const userSchema = z.object({
  id: idSchema,
  companyId: idSchema,
  email: emailSchema,
  displayName: nameSchema,
  role: z.enum(ROLES),
  isAdmin: z.boolean(),
  active: z.boolean(),
  shiftOn: z.boolean(),
  shiftStartedAt: timestampSchema.nullable(),
  lastLat: latitudeSchema.nullable(),
  lastLng: longitudeSchema.nullable(),
  lastFixAt: timestampSchema.nullable(),
  lastBattery: z.number().nullable(),
  /** Time of the last request, to within a few minutes. Null until the first sign-in. */
  lastSeenAt: timestampSchema.nullable(),
});
export type User = z.infer<typeof userSchema>;

export const inviteUserRequestSchema = userSchema
  .pick({ email: true, displayName: true, role: true })
  .extend({ isAdmin: z.boolean().default(false), active: z.boolean().default(true) });
export type InviteUserRequest = z.infer<typeof inviteUserRequestSchema>;

export const updateUserRequestSchema = userSchema
  .pick({ email: true, displayName: true, role: true, isAdmin: true, active: true })
  .partial();
export type UpdateUserRequest = z.infer<typeof updateUserRequestSchema>;

export const userResponseSchema = z.object({ user: userSchema });
export type UserResponse = z.infer<typeof userResponseSchema>;

const teamMemberSchema = userSchema.extend({ openTaskCount: z.int() });
export type TeamMember = z.infer<typeof teamMemberSchema>;

export const userListResponseSchema = z.object({ users: z.array(teamMemberSchema) });
export type UserListResponse = z.infer<typeof userListResponseSchema>;

export function isAssignable(user: Pick<User, 'role' | 'active'>): boolean {
  return user.role === 'employee' && user.active;
}

/** The user has been invited and has never signed in. */
export function isInvitationPending(user: Pick<User, 'active' | 'lastSeenAt'>): boolean {
  return user.active && user.lastSeenAt === null;
}
