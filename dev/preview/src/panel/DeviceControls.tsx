import type { PanelState } from '@waypost/dev-server/panel-state';
import { calculateDistanceM, offsetPoint } from '@waypost/domain/geo';
import {
  Field,
  ListCard,
  SectionHeader,
  SegmentedControl,
  SwitchRow,
  type Segment,
} from '@waypost/mobile/components/ui';
import { useObservable } from '@waypost/mobile/hooks/use-observable';
import type { LocationAccess } from '@waypost/mobile/services/location-service';
import type { ReactNode } from 'react';
import type { FakeDevice } from '../fake-device';

const DISTANCE_SEGMENTS: Segment<number | null>[] = [
  { value: 80, label: '80 m' },
  { value: 400, label: '400 m' },
  { value: 2000, label: '2 km' },
  { value: null, label: 'No fix' },
];

const ACCURACY_SEGMENTS: Segment<number | null>[] = [
  { value: 12, label: '±12 m' },
  { value: 180, label: '±180 m' },
  { value: null, label: 'Unknown' },
];

const ACCESS_SEGMENTS: Segment<LocationAccess>[] = [
  { value: 'granted', label: 'Always' },
  { value: 'background_denied', label: 'While in use' },
  { value: 'foreground_denied', label: 'Denied' },
  { value: 'approximate', label: 'Approximate' },
  { value: 'services_disabled', label: 'Switched off' },
];

export function DeviceControls({
  device,
  nextTask,
}: Pick<PanelState, 'nextTask'> & { device: FakeDevice }): ReactNode {
  const settings = useObservable(device.settings);
  return (
    <>
      <SectionHeader title="Device" />
      <ListCard>
        <SwitchRow
          title="Offline"
          value={settings.isOffline}
          onChange={(isOffline) => device.updateSettings({ isOffline })}
        />
        <SwitchRow
          title="Camera permission"
          value={settings.isCameraAllowed}
          onChange={(isCameraAllowed) => device.updateSettings({ isCameraAllowed })}
        />
      </ListCard>
      {nextTask && (
        <Field label={`Position from “${nextTask.title}”, accepted last`}>
          <SegmentedControl
            label="Position"
            segments={DISTANCE_SEGMENTS}
            value={settings.position && Math.round(calculateDistanceM(settings.position, nextTask))}
            onChange={(distanceM) =>
              device.updateSettings({
                position: distanceM === null ? null : offsetPoint(nextTask, 0, distanceM),
              })
            }
          />
        </Field>
      )}
      <Field label="GPS accuracy">
        <SegmentedControl
          label="GPS accuracy"
          segments={ACCURACY_SEGMENTS}
          value={settings.accuracyM}
          onChange={(accuracyM) => device.updateSettings({ accuracyM })}
        />
      </Field>
      <Field label="Location permission">
        <SegmentedControl
          label="Location permission"
          segments={ACCESS_SEGMENTS}
          value={settings.locationAccess}
          onChange={(locationAccess) => device.updateSettings({ locationAccess })}
        />
      </Field>
    </>
  );
}
