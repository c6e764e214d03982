import type { TravelMode } from '@waypost/domain/travel';
import type { IconName } from '../../../components/ui';

export const TRAVEL_APPEARANCES: Record<TravelMode, { label: string; icon: IconName }> = {
  driving: { label: 'Driving', icon: 'car' },
  cycling: { label: 'Cycling', icon: 'bicycle' },
  walking: { label: 'Walking', icon: 'walk' },
};
