import { useState, type ReactNode } from 'react';
import { DateTimeField } from '../../../../components/inputs/DateTimeField';
import { Button, Column, Divider, Row, SegmentedControl, Sheet } from '../../../../components/ui';
import type { DateRange } from './board-filters';
import { findDatePreset, listDatePresets } from './date-presets';

interface DateFilterSheetProps {
  range: DateRange;
  today: string;
  onSelect: (range: DateRange) => void;
  onClose: () => void;
}

export function DateFilterSheet({ range, today, onSelect, onClose }: DateFilterSheetProps): ReactNode {
  const [startDate, setStartDate] = useState(range.startDate ?? today);
  const [endDate, setEndDate] = useState(range.endDate ?? startDate);
  const presets = listDatePresets(today);

  function changeStartDate(date: string): void {
    setStartDate(date);
    if (date > endDate) setEndDate(date);
  }

  function changeEndDate(date: string): void {
    setEndDate(date);
    if (date < startDate) setStartDate(date);
  }

  return (
    <Sheet
      title="Filter by date"
      onClose={onClose}
      footer={<Button label="Show these dates" onPress={() => onSelect({ startDate, endDate })} />}
    >
      <SegmentedControl
        label="Dates"
        segments={presets.map((preset) => ({ label: preset.label, value: preset }))}
        value={findDatePreset(presets, range)}
        onChange={(preset) => onSelect({ startDate: preset?.startDate, endDate: preset?.endDate })}
      />
      <Divider />
      <Row align="flex-start">
        <Column flex>
          <DateTimeField label="From" mode="date" value={startDate} onChange={changeStartDate} />
        </Column>
        <Column flex>
          <DateTimeField label="To" mode="date" value={endDate} onChange={changeEndDate} />
        </Column>
      </Row>
    </Sheet>
  );
}
