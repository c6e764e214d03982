import { isInvitationPending, type TeamMember, type User } from '@waypost/domain/user';
import type { ChipProps } from '../../../components/ui';

export const MEMBER_STATES = ['on_shift', 'active', 'invited', 'deactivated'] as const;
export type MemberState = (typeof MEMBER_STATES)[number];

export const STATE_APPEARANCES: Record<MemberState, ChipProps> = {
  on_shift: { label: 'On shift', icon: 'navigate', color: 'success' },
  active: { label: 'Active', icon: 'checkmark-circle', color: 'info' },
  invited: { label: 'Invited', icon: 'mail', color: 'warning' },
  deactivated: { label: 'Deactivated', icon: 'ban', color: 'secondaryText' },
};

export function getMemberState(user: User): MemberState {
  if (!user.active) return 'deactivated';
  if (user.shiftOn) return 'on_shift';
  return isInvitationPending(user) ? 'invited' : 'active';
}

/** A user on shift is active too. */
export function hasState(user: User, state: MemberState): boolean {
  const ownState = getMemberState(user);
  return ownState === state || (ownState === 'on_shift' && state === 'active');
}

export function isLastAdmin(member: TeamMember, members: TeamMember[]): boolean {
  const activeAdmins = members.filter(({ isAdmin, active }) => isAdmin && active);
  return activeAdmins.length === 1 && activeAdmins[0]?.id === member.id;
}
