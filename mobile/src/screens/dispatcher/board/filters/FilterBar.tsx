import type { TaskFilters } from '@waypost/domain/task-list';
import type { TaskStatus } from '@waypost/domain/task-status';
import { useState, type ReactNode } from 'react';
import { EmployeePicker } from '../../../../components/tasks/EmployeePicker';
import { STATUS_APPEARANCES } from '../../../../components/tasks/task-appearance';
import { Button, FilterChip, FilterChipBar, Sheet } from '../../../../components/ui';
import type { Formatter } from '../../../../format/formatter';
import { useFormatter } from '../../../../hooks/use-formatter';
import { useListUsersQuery } from '../../../../store/users-api';
import { ATTENTION_LABELS, OUTCOME_LABELS, type BoardFilters, type DateRange } from './board-filters';
import { findDatePreset, listDatePresets } from './date-presets';
import { DateFilterSheet } from './DateFilterSheet';
import { StatusFilterSheet } from './StatusFilterSheet';

function formatRangeLabel(range: DateRange, today: string, formatter: Formatter): string {
  const preset = findDatePreset(listDatePresets(today), range);
  if (preset) return preset.label;
  const { startDate, endDate } = range;
  return startDate && endDate ? formatter.formatDateRange(startDate, endDate) : 'Some dates';
}

function formatStatusLabel([firstStatus, ...otherStatuses]: TaskStatus[] = []): string {
  if (!firstStatus) return 'Status';
  const { label } = STATUS_APPEARANCES[firstStatus];
  return otherStatuses.length > 0 ? `${label} +${otherStatuses.length}` : label;
}

/** The filters that the header or another screen has set, which have no menu of their own. */
function listRemovableFilters({
  attention,
  outcome,
  siteId,
  seriesId,
}: TaskFilters): { name: string; label: string }[] {
  const labels = {
    attention: attention && ATTENTION_LABELS[attention],
    outcome: outcome && OUTCOME_LABELS[outcome],
    siteId: siteId && 'One site',
    seriesId: seriesId && 'One recurring visit',
  };
  return Object.entries(labels).flatMap(([name, label]) => (label ? [{ name, label }] : []));
}

interface FilterBarProps {
  filters: TaskFilters;
  today: string;
  onChange: (changedFilters: BoardFilters) => void;
}

export function FilterBar({ filters, today, onChange }: FilterBarProps): ReactNode {
  const formatter = useFormatter();
  const { data: users } = useListUsersQuery();
  const [openSheet, setOpenSheet] = useState<'date' | 'status' | 'employee' | null>(null);
  const { status, assigneeId } = filters;
  const assignee = users?.find((user) => user.id === assigneeId);

  const closeSheet = (): void => setOpenSheet(null);

  function changeAndClose(changedFilters: BoardFilters): void {
    onChange(changedFilters);
    closeSheet();
  }

  return (
    <>
      <FilterChipBar>
        {listRemovableFilters(filters).map(({ name, label }) => (
          <FilterChip
            key={name}
            isSelected
            icon="close"
            label={label}
            aria-label={`Remove filter: ${label}`}
            onPress={() => onChange({ [name]: undefined })}
          />
        ))}
        <FilterChip
          icon="calendar-outline"
          label={formatRangeLabel(filters, today, formatter)}
          isSelected={filters.startDate !== undefined}
          onPress={() => setOpenSheet('date')}
        />
        <FilterChip
          hasMenu
          label={formatStatusLabel(status)}
          isSelected={status !== undefined}
          onPress={() => setOpenSheet('status')}
        />
        <FilterChip
          hasMenu
          label={assignee?.displayName ?? 'Employee'}
          isSelected={assigneeId !== undefined}
          onPress={() => setOpenSheet('employee')}
        />
      </FilterChipBar>

      {openSheet === 'date' && (
        <DateFilterSheet
          range={filters}
          today={today}
          onSelect={(dateRange) => changeAndClose({ dateRange })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'status' && (
        <StatusFilterSheet
          statuses={status}
          onChange={(statuses) => onChange({ status: statuses })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'employee' && (
        <Sheet
          title="Filter by employee"
          onClose={closeSheet}
          footer={
            assigneeId && (
              <Button
                variant="secondary"
                label="Show everyone"
                onPress={() => changeAndClose({ assigneeId: undefined })}
              />
            )
          }
        >
          <EmployeePicker
            isListed={(user) => user.role === 'employee' || user.openTaskCount > 0}
            emptyMessage="There are no employees yet. An admin can invite them from Team."
            selectedId={assigneeId}
            onSelect={({ id }) => changeAndClose({ assigneeId: id })}
          />
        </Sheet>
      )}
    </>
  );
}
