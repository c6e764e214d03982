import {
  buildRecurrence,
  listOccurrences,
  MAX_DAY_OF_MONTH,
  MAX_INTERVAL_WEEKS,
  WEEKDAYS,
  type Recurrence,
} from '@waypost/domain/recurrence';
import { SERIES_HORIZON_DAYS } from '@waypost/domain/series';
import { addDays } from '@waypost/domain/time';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DateTimeField } from '../../../components/inputs/DateTimeField';
import { Stepper } from '../../../components/inputs/Stepper';
import {
  Banner,
  Button,
  Divider,
  FilterChip,
  Row,
  SegmentedControl,
  Sheet,
  sizes,
  SwitchRow,
  type Segment,
} from '../../../components/ui';
import { formatWeekday } from '../../../format/schedule';
import { useFormatter } from '../../../hooks/use-formatter';
import { useNow } from '../../../hooks/use-now';
import { findRepeatError, type Repeat } from './task-inputs';

type Frequency = Recurrence['frequency'];

const PREVIEW_DATE_COUNT = 3;
const DEFAULT_DURATION_DAYS = 90;
const SHORTEST_MONTH_DAYS = 28;

const FREQUENCY_SEGMENTS: Segment<Frequency | null>[] = [
  { value: null, label: 'Never' },
  { value: 'daily', label: 'Daily' },
  { value: 'weekly', label: 'Weekly' },
  { value: 'monthly', label: 'Monthly' },
];

interface InputProps<Value> {
  value: Value;
  onChange: (value: Value) => void;
}

function WeekdayChips({ value, onChange }: InputProps<number[]>): ReactNode {
  const formatter = useFormatter();

  function toggleWeekday(toggledWeekday: number): void {
    const weekdays = WEEKDAYS.filter((weekday) => value.includes(weekday) !== (weekday === toggledWeekday));
    if (weekdays.length > 0) onChange(weekdays);
  }

  return (
    <Row role="group" aria-label="Weekdays" gap="xxs" wrap>
      {WEEKDAYS.map((weekday) => (
        <FilterChip
          key={weekday}
          role="checkbox"
          aria-checked={value.includes(weekday)}
          label={formatWeekday(weekday, formatter)}
          isSelected={value.includes(weekday)}
          onPress={() => toggleWeekday(weekday)}
          style={styles.weekday}
        />
      ))}
    </Row>
  );
}

function RecurrenceOptions({ value, onChange }: InputProps<Recurrence>): ReactNode {
  if (value.frequency === 'daily') return null;
  if (value.frequency === 'monthly') {
    return (
      <Stepper
        label="the day of the month"
        title={`On day ${value.dayOfMonth}`}
        subtitle={value.dayOfMonth > SHORTEST_MONTH_DAYS ? 'Or the last day of a shorter month' : undefined}
        value={value.dayOfMonth}
        max={MAX_DAY_OF_MONTH}
        onChange={(dayOfMonth) => onChange({ ...value, dayOfMonth })}
      />
    );
  }
  return (
    <>
      <WeekdayChips value={value.weekdays} onChange={(weekdays) => onChange({ ...value, weekdays })} />
      <Stepper
        label="the weeks between visits"
        title={value.intervalWeeks === 1 ? 'Every week' : `Every ${value.intervalWeeks} weeks`}
        value={value.intervalWeeks}
        max={MAX_INTERVAL_WEEKS}
        onChange={(intervalWeeks) => onChange({ ...value, intervalWeeks })}
      />
    </>
  );
}

function SchedulePreview({ repeat, startDate }: { repeat: Repeat; startDate: string }): ReactNode {
  const formatter = useFormatter();
  const now = useNow();
  const error = findRepeatError(repeat, startDate);
  if (error) return <Banner severity="error" title={error} />;
  const dates = listOccurrences({ ...repeat, startDate }, startDate, PREVIEW_DATE_COUNT);
  return (
    <Banner
      severity="info"
      icon="calendar"
      title={`First visits: ${dates.map((date) => formatter.formatRelativeDate(date, now, 'short')).join(' · ')}`}
      message={`Each visit appears on the Board ${SERIES_HORIZON_DAYS} days ahead.`}
    />
  );
}

interface RepeatSheetProps extends InputProps<Repeat | null> {
  startDate: string;
  /** False for an existing series, which is ended instead. */
  isOptional: boolean;
  onClose: () => void;
}

export function RepeatSheet({
  value,
  startDate,
  isOptional,
  onChange,
  onClose,
}: RepeatSheetProps): ReactNode {
  function changeFrequency(frequency: Frequency | null): void {
    if (frequency === value?.recurrence.frequency) return;
    onChange(
      frequency && { recurrence: buildRecurrence(frequency, startDate), endDate: value?.endDate ?? null },
    );
  }

  return (
    <Sheet title="Repeat" footer={<Button label="Done" onPress={onClose} />} onClose={onClose}>
      <SegmentedControl
        label="Frequency"
        segments={FREQUENCY_SEGMENTS.filter((segment) => isOptional || segment.value !== null)}
        value={value?.recurrence.frequency ?? null}
        onChange={changeFrequency}
      />
      {value && (
        <View>
          <RecurrenceOptions
            value={value.recurrence}
            onChange={(recurrence) => onChange({ ...value, recurrence })}
          />
          <Divider />
          <SwitchRow
            title="Ends on a date"
            value={value.endDate !== null}
            onChange={(hasEnd) =>
              onChange({ ...value, endDate: hasEnd ? addDays(startDate, DEFAULT_DURATION_DAYS) : null })
            }
          />
          {value.endDate !== null && (
            <DateTimeField
              isLabelHidden
              label="End date"
              mode="date"
              value={value.endDate}
              onChange={(endDate) => onChange({ ...value, endDate })}
            />
          )}
        </View>
      )}
      {value && <SchedulePreview repeat={value} startDate={startDate} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  weekday: { flexGrow: 1, minWidth: sizes.touchTarget, paddingHorizontal: 0 },
});
