import type { Role } from './user';

export const TASK_STATUSES = [
  'draft',
  'assigned',
  'accepted',
  'declined',
  'in_progress',
  'completed',
  'cancelled',
] as const;
export type TaskStatus = (typeof TASK_STATUSES)[number];

/** Statuses in which the assignee still has work to do. */
export const OPEN_STATUSES: readonly TaskStatus[] = ['assigned', 'accepted', 'in_progress'];

/** What causes a transition. Only `request` transitions can be asked for directly. */
export type TransitionTrigger = 'request' | 'assignment' | 'check_in' | 'check_in_rejection';

interface Transition {
  from: readonly TaskStatus[];
  to: TaskStatus;
  role: Role;
  trigger: TransitionTrigger;
}

const TRANSITIONS: readonly Transition[] = [
  { from: ['assigned'], to: 'accepted', role: 'employee', trigger: 'request' },
  { from: ['assigned'], to: 'declined', role: 'employee', trigger: 'request' },
  { from: ['accepted'], to: 'in_progress', role: 'employee', trigger: 'check_in' },
  { from: ['in_progress'], to: 'completed', role: 'employee', trigger: 'request' },
  { from: ['draft', 'declined'], to: 'assigned', role: 'dispatcher', trigger: 'assignment' },
  { from: ['declined'], to: 'assigned', role: 'dispatcher', trigger: 'request' },
  { from: ['in_progress'], to: 'accepted', role: 'dispatcher', trigger: 'check_in_rejection' },
  {
    from: ['draft', 'assigned', 'accepted', 'declined', 'in_progress'],
    to: 'cancelled',
    role: 'dispatcher',
    trigger: 'request',
  },
];

export function isTransitionAllowed(
  from: TaskStatus,
  to: TaskStatus,
  role: Role,
  trigger: TransitionTrigger = 'request',
): boolean {
  return TRANSITIONS.some(
    (transition) =>
      transition.from.includes(from) &&
      transition.to === to &&
      transition.role === role &&
      transition.trigger === trigger,
  );
}

export function isOpenStatus(status: TaskStatus): boolean {
  return OPEN_STATUSES.includes(status);
}

/** A closed task cannot be edited, but still takes comments, photos and form responses. */
export function isClosedStatus(status: TaskStatus): boolean {
  return status === 'completed' || status === 'cancelled';
}

/** Once the assignee has accepted, the work moves to someone else only through a replacement task. */
export function isReassignableStatus(status: TaskStatus): boolean {
  return status === 'draft' || status === 'assigned' || status === 'declined';
}
