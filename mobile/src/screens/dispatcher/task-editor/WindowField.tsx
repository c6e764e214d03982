import { rescheduleWindow } from '@waypost/domain/bulk-actions';
import { buildWindowOnDate, getLocalWindow, type TaskWindow } from '@waypost/domain/local-window';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { DateTimeField } from '../../../components/inputs/DateTimeField';
import { Chip, Column, Field, Row, Text } from '../../../components/ui';
import { useFormatter } from '../../../hooks/use-formatter';
import { useNow } from '../../../hooks/use-now';

interface WindowFieldProps {
  label: string;
  value: TaskWindow;
  onChange: (window: TaskWindow) => void;
}

/** The end always follows the start: a new start keeps the duration, and an earlier end means the next day. */
export function WindowField({ label, value, onChange }: WindowFieldProps): ReactNode {
  const formatter = useFormatter();
  const now = useNow();
  const { timezone } = formatter;
  const date = formatter.getDate(value.windowStart);
  const localWindow = getLocalWindow(value, timezone);
  const { startTime, endTime, endDayOffset } = localWindow;

  function changeEndTime(nextEndTime: string): void {
    const countMidnights = (time: string): number => (time <= startTime ? 1 : 0);
    const wholeDayCount = Math.max(0, endDayOffset - countMidnights(endTime));
    const nextEndDayOffset = wholeDayCount + countMidnights(nextEndTime);
    onChange(
      buildWindowOnDate(date, { startTime, endTime: nextEndTime, endDayOffset: nextEndDayOffset }, timezone),
    );
  }

  return (
    <Field label={label}>
      <Row wrap>
        <Column gap="none" style={styles.date}>
          <DateTimeField
            isLabelHidden
            label="Date"
            mode="date"
            value={date}
            onChange={(nextDate) => onChange(buildWindowOnDate(nextDate, localWindow, timezone))}
          />
        </Column>
        <Row gap="xs" style={styles.times}>
          <Column flex gap="none">
            <DateTimeField
              isLabelHidden
              label="From"
              mode="time"
              value={startTime}
              onChange={(time) => onChange(rescheduleWindow(value, { date, startTime: time }, timezone))}
            />
          </Column>
          <Text aria-hidden>–</Text>
          <Column flex gap="none">
            <DateTimeField isLabelHidden label="To" mode="time" value={endTime} onChange={changeEndTime} />
          </Column>
        </Row>
      </Row>
      {endDayOffset > 0 && (
        <Chip
          isPlain
          icon="moon"
          color="info"
          label={`Ends on ${formatter.formatDate(formatter.getDate(value.windowEnd))}`}
        />
      )}
      {new Date(value.windowEnd) < now && (
        <Chip isPlain icon="warning" color="warning" label="This window has already passed" />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  date: { flexGrow: 1, flexBasis: 164 },
  times: { flexGrow: 1, flexBasis: 212 },
});
