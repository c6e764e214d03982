import type { ReactNode } from 'react';
import type { Mutation, MutationProblem } from '../../store/queue/mutation';
import { Chip, type ChipProps } from '../ui';

export const UPLOAD_FAILED_LABEL = 'Upload failed — retry';

const APPEARANCES: Record<MutationProblem['type'] | 'pending', ChipProps> = {
  pending: { label: 'pending', icon: 'time-outline', color: 'warning' },
  failed: { label: 'Upload failed', icon: 'alert-circle', color: 'error' },
  refused: { label: 'Not sent', icon: 'alert-circle', color: 'error' },
  conflict: { label: 'Not sent', icon: 'swap-horizontal', color: 'error' },
};

export function getDeliveryAppearance({ problem }: Mutation): ChipProps {
  return APPEARANCES[problem?.type ?? 'pending'];
}

export function DeliveryChip({ mutation }: { mutation: Mutation }): ReactNode {
  return <Chip {...getDeliveryAppearance(mutation)} />;
}
