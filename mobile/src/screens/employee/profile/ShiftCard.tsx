import { getShiftExpiry } from '@waypost/domain/tracking';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  Banner,
  Column,
  IconTile,
  ListCard,
  Row,
  spacing,
  SwitchRow,
  Text,
  useOverlay,
} from '../../../components/ui';
import { formatDuration } from '../../../format/text';
import { useAsyncAction } from '../../../hooks/use-async-action';
import { useFormatter } from '../../../hooks/use-formatter';
import { useNow } from '../../../hooks/use-now';
import { useShift } from '../../../hooks/use-shift';

function ShiftTimes({ startedAt }: { startedAt: string }): ReactNode {
  const formatter = useFormatter();
  const now = useNow();
  const figures = [
    { label: 'Started', value: formatter.formatTime(startedAt) },
    { label: 'So far', value: formatDuration(now.getTime() - Date.parse(startedAt)) },
    { label: 'Ends by', value: formatter.formatTime(getShiftExpiry(startedAt)) },
  ];
  return (
    <Row wrap justify="space-between" style={styles.row}>
      {figures.map(({ label, value }) => (
        <Column key={label} gap="none" accessible>
          <Text variant="cardTitle">{value}</Text>
          <Text variant="secondary">{label}</Text>
        </Column>
      ))}
    </Row>
  );
}

export function ShiftCard(): ReactNode {
  const { startedAt, isTracked, setShiftOn } = useShift();
  const { showToast } = useOverlay();
  const shiftChange = useAsyncAction(setShiftOn, () =>
    showToast("Your shift wasn't changed. Free up storage on your phone and try again.", 'error'),
  );
  const isOnShift = startedAt !== null;

  return (
    <>
      <ListCard>
        <SwitchRow
          leading={
            <IconTile
              name={isOnShift ? 'navigate' : 'moon'}
              color={isOnShift ? 'success' : 'secondaryText'}
            />
          }
          title="Work shift"
          subtitle={isOnShift ? 'You are on shift' : 'You are off shift'}
          value={isOnShift}
          onChange={shiftChange.run}
        />
        {isOnShift && <ShiftTimes startedAt={startedAt} />}
      </ListCard>
      {isOnShift && !isTracked && (
        <Banner
          severity="warning"
          icon="phone-portrait"
          title="Not sharing from this phone"
          message="Your shift started on another phone, or before you signed in."
          actionLabel="Share"
          onPress={() => shiftChange.run(true)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: spacing.md } });
