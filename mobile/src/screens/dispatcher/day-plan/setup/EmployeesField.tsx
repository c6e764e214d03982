import { FlashList } from '@shopify/flash-list';
import type { TeamMember } from '@waypost/domain/user';
import { useState, type ReactNode } from 'react';
import { describeAvailability } from '../../../../components/tasks/EmployeeOption';
import {
  Avatar,
  Button,
  FilterChip,
  OptionRow,
  Row,
  SearchField,
  SelectField,
  Sheet,
  Text,
} from '../../../../components/ui';
import { matchesSearch } from '../../../../format/search';
import { formatCount, formatList, getFirstName } from '../../../../format/text';

const MAX_NAMED_COUNT = 3;

interface SelectionProps {
  employees: TeamMember[];
  selectedIds: string[];
  onChange: (selectedIds: string[]) => void;
}

function SelectionPresets({ employees, selectedIds, onChange }: SelectionProps): ReactNode {
  const presets = [
    { label: 'Everyone', members: employees },
    { label: 'On shift', members: employees.filter(({ shiftOn }) => shiftOn) },
  ].filter(({ members }) => members.length > 0);
  return (
    <Row wrap>
      {presets.map(({ label, members }) => (
        <FilterChip
          key={label}
          label={`${label} · ${members.length}`}
          isSelected={
            members.length === selectedIds.length && members.every(({ id }) => selectedIds.includes(id))
          }
          onPress={() => onChange(members.map(({ id }) => id))}
        />
      ))}
      <FilterChip label="Nobody" isSelected={selectedIds.length === 0} onPress={() => onChange([])} />
    </Row>
  );
}

function EmployeesSheet({ onClose, ...selection }: SelectionProps & { onClose: () => void }): ReactNode {
  const { employees, selectedIds, onChange } = selection;
  const [searchText, setSearchText] = useState('');

  function toggleEmployee(employeeId: string): void {
    if (selectedIds.includes(employeeId)) onChange(selectedIds.filter((id) => id !== employeeId));
    else onChange([...selectedIds, employeeId]);
  }

  return (
    <Sheet
      title="Who is working?"
      subtitle={`${selectedIds.length} of ${employees.length} selected`}
      isScrollable={false}
      footer={<Button label="Done" onPress={onClose} />}
      onClose={onClose}
    >
      <SearchField label="Search employees" value={searchText} onChangeText={setSearchText} />
      <SelectionPresets {...selection} />
      <FlashList
        data={employees.filter(({ displayName }) => matchesSearch(displayName, searchText))}
        keyExtractor={({ id }) => id}
        renderItem={({ item: employee }) => (
          <OptionRow
            role="checkbox"
            title={employee.displayName}
            subtitle={`${formatCount(employee.openTaskCount, 'open task')} · ${describeAvailability(employee)}`}
            leading={<Avatar name={employee.displayName} size={36} />}
            isSelected={selectedIds.includes(employee.id)}
            onPress={() => toggleEmployee(employee.id)}
          />
        )}
        ListEmptyComponent={<Text variant="secondary">Nobody has that name.</Text>}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
      />
    </Sheet>
  );
}

function describeSelection({ employees, selectedIds }: SelectionProps): string | undefined {
  const names = employees
    .filter(({ id }) => selectedIds.includes(id))
    .map(({ displayName }) => getFirstName(displayName));
  if (names.length === 0) return undefined;
  if (names.length <= MAX_NAMED_COUNT) return formatList(names);
  return names.length === employees.length
    ? `All ${names.length} employees`
    : `${names.length} of ${employees.length} employees`;
}

export function EmployeesField({
  error,
  ...selection
}: SelectionProps & { error: string | undefined }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectField
        label="Employees"
        icon="people-outline"
        valueText={describeSelection(selection)}
        placeholder="Choose who is working"
        error={error}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <EmployeesSheet {...selection} onClose={() => setIsOpen(false)} />}
    </>
  );
}
