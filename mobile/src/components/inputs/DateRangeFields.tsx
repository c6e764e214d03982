import type { ReactNode } from 'react';
import { Column, Row } from '../ui';
import { DateTimeField } from './DateTimeField';

interface DateRangeValue {
  startDate: string;
  endDate: string;
}

interface DateRangeFieldsProps {
  value: DateRangeValue;
  onChange: (value: DateRangeValue) => void;
}

/** From and To. A date that passes the other one moves it too, so the range is never reversed. */
export function DateRangeFields({
  value: { startDate, endDate },
  onChange,
}: DateRangeFieldsProps): ReactNode {
  return (
    <Row align="flex-start">
      <Column flex>
        <DateTimeField
          label="From"
          mode="date"
          value={startDate}
          onChange={(date) => onChange({ startDate: date, endDate: date > endDate ? date : endDate })}
        />
      </Column>
      <Column flex>
        <DateTimeField
          label="To"
          mode="date"
          value={endDate}
          onChange={(date) => onChange({ startDate: date < startDate ? date : startDate, endDate: date })}
        />
      </Column>
    </Row>
  );
}
