import { useState, type ReactNode } from 'react';
import { DateRangeFields } from '../../../../components/inputs/DateRangeFields';
import { Button, Divider, SegmentedControl, Sheet } from '../../../../components/ui';
import type { DateRange } from './board-filters';
import { findDatePreset, listDatePresets } from './date-presets';

interface DateFilterSheetProps {
  range: DateRange;
  today: string;
  onSelect: (range: DateRange) => void;
  onClose: () => void;
}

export function DateFilterSheet({ range, today, onSelect, onClose }: DateFilterSheetProps): ReactNode {
  const { startDate = today, endDate = startDate } = range;
  const [customRange, setCustomRange] = useState({ startDate, endDate });
  const presets = listDatePresets(today);

  return (
    <Sheet
      title="Filter by date"
      onClose={onClose}
      footer={<Button label="Show these dates" onPress={() => onSelect(customRange)} />}
    >
      <SegmentedControl
        label="Dates"
        segments={presets.map((preset) => ({ label: preset.label, value: preset }))}
        value={findDatePreset(presets, range)}
        onChange={(preset) => onSelect({ startDate: preset?.startDate, endDate: preset?.endDate })}
      />
      <Divider />
      <DateRangeFields value={customRange} onChange={setCustomRange} />
    </Sheet>
  );
}
