import type { TeamMember } from '@waypost/domain/user';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { describeError } from '../../../api/describe-error';
import { Avatar, Banner, Column, OptionRow, SearchField, Skeleton, Text } from '../../../components/ui';
import { formatCount } from '../../../format/text';
import { useListUsersQuery } from '../../../store/users-api';

const MIN_SEARCHABLE_COUNT = 8;
const MAX_VISIBLE_COUNT = 40;

function describeEmployee({ active, shiftOn, openTaskCount }: TeamMember): string {
  const workload = formatCount(openTaskCount, 'open task');
  if (!active) return `${workload} · deactivated`;
  return shiftOn ? `${workload} · on shift` : workload;
}

interface EmployeeOptionsProps {
  isListed: (user: TeamMember) => boolean;
  emptyMessage: string;
  selectedId?: string;
  onSelect: (employee: TeamMember) => void;
}

/** A sheet's list of employees to choose one from. */
export function EmployeeOptions({
  isListed,
  emptyMessage,
  selectedId,
  onSelect,
}: EmployeeOptionsProps): ReactNode {
  const { data: users, error, refetch } = useListUsersQuery();
  const [searchText, setSearchText] = useState('');

  if (!users && error) {
    return (
      <Banner
        severity="error"
        message={describeError(error)}
        actionLabel="Retry"
        onPress={() => void refetch()}
      />
    );
  }
  if (!users) return <Skeleton height={120} />;

  const employees = users.filter(isListed);
  if (employees.length === 0) return <Banner severity="info" message={emptyMessage} />;

  const searchTerm = searchText.trim().toLowerCase();
  const matches = employees.filter(({ displayName }) => displayName.toLowerCase().includes(searchTerm));
  return (
    <Column gap="sm">
      {employees.length >= MIN_SEARCHABLE_COUNT && (
        <SearchField label="Search employees" value={searchText} onChangeText={setSearchText} />
      )}
      <View role="radiogroup" aria-label="Employees">
        {matches.slice(0, MAX_VISIBLE_COUNT).map((employee) => (
          <OptionRow
            key={employee.id}
            title={employee.displayName}
            subtitle={describeEmployee(employee)}
            leading={<Avatar name={employee.displayName} />}
            isSelected={employee.id === selectedId}
            onPress={() => onSelect(employee)}
          />
        ))}
      </View>
      {matches.length === 0 && <Text variant="secondary">Nobody has that name.</Text>}
      {matches.length > MAX_VISIBLE_COUNT && (
        <Text variant="secondary">Search to find {matches.length - MAX_VISIBLE_COUNT} more.</Text>
      )}
    </Column>
  );
}
