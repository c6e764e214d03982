import { isReplacedByRescheduling } from '@waypost/domain/bulk-actions';
import { addDays } from '@waypost/domain/time';
import { useState, type ReactNode } from 'react';
import { useFormatter } from '../../hooks/use-formatter';
import { useNow } from '../../hooks/use-now';
import { DateTimeField } from '../inputs/DateTimeField';
import { Banner, SegmentedControl } from '../ui';
import { BulkActionSheet } from './BulkActionSheet';
import {
  formatActionLabel,
  formatSubset,
  listTaskVersions,
  summarizeTitles,
  type SelectionSheetProps,
} from './selected-tasks';

const DEFAULT_START_TIME = '09:00';

const TIME_OPTIONS = [
  { value: false, label: 'Same time of day' },
  { value: true, label: 'New start time' },
];

export function RescheduleSheet({ tasks, ...callbacks }: SelectionSheetProps): ReactNode {
  const formatter = useFormatter();
  const today = formatter.getDate(useNow());
  const [date, setDate] = useState(addDays(today, 1));
  const [hasNewStartTime, setHasNewStartTime] = useState(false);
  const [startTime, setStartTime] = useState(DEFAULT_START_TIME);

  const isPastDate = date < today;
  const replacedCount = tasks.filter(isReplacedByRescheduling).length;
  const schedule = { date, startTime: hasNewStartTime ? startTime : undefined };

  return (
    <BulkActionSheet
      title={formatActionLabel('Reschedule', tasks)}
      subtitle={summarizeTitles(tasks)}
      action={isPastDate ? null : { type: 'reschedule', tasks: listTaskVersions(tasks), ...schedule }}
      submitLabel={`Move to ${formatter.formatDate(date)}`}
      {...callbacks}
    >
      <DateTimeField
        label="New date"
        mode="date"
        value={date}
        onChange={setDate}
        error={isPastDate ? 'Choose today or a later date.' : undefined}
      />
      <SegmentedControl
        label="Time"
        segments={TIME_OPTIONS}
        value={hasNewStartTime}
        onChange={setHasNewStartTime}
      />
      {hasNewStartTime && (
        <DateTimeField
          label="Start time"
          hint={`${formatter.formatTimezone()}. Each window keeps its length.`}
          mode="time"
          value={startTime}
          onChange={setStartTime}
        />
      )}
      {replacedCount > 0 && (
        <Banner
          severity="info"
          message={`${formatSubset(replacedCount, tasks)} already attempted. That stays in history, and the employee gets a new task.`}
        />
      )}
    </BulkActionSheet>
  );
}
