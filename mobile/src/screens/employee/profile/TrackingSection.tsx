import { isPositionStale } from '@waypost/domain/tracking';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { LocationBanner } from '../../../components/location/LocationBanner';
import {
  Banner,
  Chip,
  Column,
  IconTile,
  ListCard,
  ListRow,
  SectionHeader,
  type ChipProps,
} from '../../../components/ui';
import { formatAge, formatCount } from '../../../format/text';
import { useAsyncAction } from '../../../hooks/use-async-action';
import { useLocationAccess } from '../../../hooks/use-location';
import { useNow } from '../../../hooks/use-now';
import { useShift, type Shift } from '../../../hooks/use-shift';
import { allowsTracking, type LocationAccess } from '../../../services/location-service';
import { useServices } from '../../../services/services-context';

type TrackingStatus = 'off' | 'blocked' | 'searching' | 'stale' | 'active';

const STATUS_CHIPS: Record<TrackingStatus, ChipProps> = {
  off: { label: 'Not sharing', icon: 'eye-off', color: 'secondaryText' },
  blocked: { label: 'Blocked', icon: 'close-circle', color: 'warning' },
  searching: { label: 'Finding you', icon: 'locate', color: 'info' },
  stale: { label: 'Interrupted', icon: 'warning', color: 'warning' },
  active: { label: 'Sharing', icon: 'checkmark-circle', color: 'success' },
};

const BATTERY_INSTRUCTION =
  Platform.OS === 'android'
    ? "Set Waypost's battery use to “Unrestricted”, and open the app after restarting your phone."
    : "Turn off Low Power Mode, and don't swipe Waypost away during a shift.";

function getTrackingStatus(
  { startedAt, isTracked, lastFixAt }: Shift,
  access: LocationAccess | null,
  now: Date,
): TrackingStatus {
  if (startedAt === null || !isTracked) return 'off';
  if (access !== null && !allowsTracking(access)) return 'blocked';
  const hasShiftFix = lastFixAt !== null && lastFixAt >= startedAt;
  if (isPositionStale(hasShiftFix ? lastFixAt : startedAt, now)) return 'stale';
  return hasShiftFix ? 'active' : 'searching';
}

function describeUnsentData({ isPending, pendingFixCount }: Shift): string {
  const positions = formatCount(pendingFixCount, 'position');
  if (!isPending) return `${positions} saved on this phone`;
  return pendingFixCount > 0
    ? `Shift change and ${positions} saved on this phone`
    : 'Shift change saved on this phone';
}

function InterruptionBanner({ onPress }: { onPress: () => void }): ReactNode {
  return (
    <Banner
      severity="warning"
      title="Your location is not updating"
      message="There is no GPS signal, or battery saving has paused Waypost."
      actionLabel="Settings"
      onPress={onPress}
    />
  );
}

export function TrackingSection(): ReactNode {
  const shift = useShift();
  const openSettings = useAsyncAction(useServices().linking.openSettings);
  const now = useNow();
  const status = getTrackingStatus(shift, useLocationAccess(), now);
  const hasUnsentData = shift.isPending || shift.pendingFixCount > 0;

  return (
    <Column>
      <SectionHeader title="Location" trailing={<Chip isPlain {...STATUS_CHIPS[status]} />} />
      {status === 'stale' ? <InterruptionBanner onPress={openSettings.run} /> : <LocationBanner />}
      <ListCard>
        <ListRow
          leading={<IconTile name="locate" />}
          title="Last position"
          subtitle={shift.lastFixAt ? `Recorded ${formatAge(shift.lastFixAt, now)}` : 'None recorded yet'}
        />
        <ListRow
          leading={
            hasUnsentData ? (
              <IconTile name="cloud-upload" color="warning" />
            ) : (
              <IconTile name="cloud-done" color="success" />
            )
          }
          title={hasUnsentData ? 'Waiting to send' : 'Up to date'}
          subtitle={hasUnsentData ? describeUnsentData(shift) : 'No positions waiting to send'}
        />
        <ListRow
          leading={<IconTile name="battery-half" color="warning" />}
          title="Uses more battery"
          subtitle="A long shift can drain it considerably. Keep a charger with you."
        />
        <ListRow
          leading={<IconTile name="settings" color="violet" />}
          title="Avoid gaps in your route"
          subtitle={BATTERY_INSTRUCTION}
          onPress={openSettings.run}
        />
      </ListCard>
    </Column>
  );
}
