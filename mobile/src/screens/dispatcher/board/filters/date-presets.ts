import { addDays } from '@waypost/domain/time';
import type { DateRange } from './board-filters';

interface DatePreset extends DateRange {
  label: string;
}

export function listDatePresets(today: string): DatePreset[] {
  const tomorrow = addDays(today, 1);
  const yesterday = addDays(today, -1);
  return [
    { label: 'Today', startDate: today, endDate: today },
    { label: 'Tomorrow', startDate: tomorrow, endDate: tomorrow },
    { label: 'Next 7 days', startDate: today, endDate: addDays(today, 6) },
    { label: 'Yesterday', startDate: yesterday, endDate: yesterday },
    { label: 'Last 7 days', startDate: addDays(today, -6), endDate: today },
    { label: 'All dates' },
  ];
}

export function findDatePreset(
  presets: DatePreset[],
  { startDate, endDate }: DateRange,
): DatePreset | undefined {
  return presets.find((preset) => preset.startDate === startDate && preset.endDate === endDate);
}
