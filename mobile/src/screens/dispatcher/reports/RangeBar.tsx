import { MAX_REPORT_RANGE_DAYS } from '@waypost/domain/limits';
import { countRangeDays, type ReportRange } from '@waypost/domain/report';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { DateRangeFields } from '../../../components/inputs/DateRangeFields';
import {
  Button,
  Divider,
  ErrorText,
  FilterChip,
  FilterChipBar,
  SegmentedControl,
  Sheet,
  spacing,
} from '../../../components/ui';
import type { RangePreset, RangeSelection } from './report-ranges';

const BAR_PRESETS: RangePreset[] = ['Today', 'This week', 'This month'];
const SHEET_PRESETS: RangePreset[] = [
  'Yesterday',
  'Last week',
  'Last month',
  'Last 30 days',
  'This year',
  'Last year',
];

interface RangeBarProps {
  selection: RangeSelection;
  /** The dates of `selection`. */
  range: ReportRange;
  onSelect: (selection: RangeSelection) => void;
}

function RangeSheet({
  selection,
  range,
  onSelect,
  onClose,
}: RangeBarProps & { onClose: () => void }): ReactNode {
  const [customRange, setCustomRange] = useState(range);
  const isTooLong = countRangeDays(customRange) > MAX_REPORT_RANGE_DAYS;

  function selectAndClose(nextSelection: RangeSelection): void {
    onClose();
    onSelect(nextSelection);
  }

  return (
    <Sheet
      title="Choose dates"
      onClose={onClose}
      footer={
        <Button label="Show report" isDisabled={isTooLong} onPress={() => selectAndClose(customRange)} />
      }
    >
      <SegmentedControl<RangeSelection>
        label="Dates"
        segments={SHEET_PRESETS.map((preset) => ({ label: preset, value: preset }))}
        value={selection}
        onChange={selectAndClose}
      />
      <Divider />
      <DateRangeFields value={customRange} onChange={setCustomRange} />
      {isTooLong && (
        <ErrorText message={`A report covers up to ${MAX_REPORT_RANGE_DAYS} days. Choose fewer.`} />
      )}
    </Sheet>
  );
}

export function RangeBar(props: RangeBarProps): ReactNode {
  const { selection, onSelect } = props;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <FilterChipBar>
        {BAR_PRESETS.map((preset) => (
          <FilterChip
            key={preset}
            role="radio"
            aria-checked={preset === selection}
            label={preset}
            isSelected={preset === selection}
            onPress={() => onSelect(preset)}
            style={styles.chip}
          />
        ))}
        <FilterChip
          label="Custom"
          isSelected={BAR_PRESETS.every((preset) => preset !== selection)}
          onPress={() => setIsSheetOpen(true)}
          style={styles.chip}
        />
      </FilterChipBar>
      {isSheetOpen && <RangeSheet {...props} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  chip: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
