import type { Priority } from '@waypost/domain/task';
import type { TaskStatus } from '@waypost/domain/task-status';
import type { ReactNode } from 'react';
import { Chip } from '../ui';
import { PRIORITY_APPEARANCES, STATUS_APPEARANCES } from './task-appearance';

export function StatusChip({ status }: { status: TaskStatus }): ReactNode {
  return <Chip {...STATUS_APPEARANCES[status]} />;
}

export function PriorityLabel({ priority }: { priority: Priority }): ReactNode {
  return <Chip isPlain {...PRIORITY_APPEARANCES[priority]} />;
}
