import type { Point } from '@waypost/domain/geo';
import type { TeamMember } from '@waypost/domain/user';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { describeError } from '../../api/describe-error';
import { matchesSearch } from '../../format/search';
import { useNow } from '../../hooks/use-now';
import { useListUsersQuery } from '../../store/users-api';
import { Banner, Column, SearchField, Skeleton, Text } from '../ui';
import { EmployeeOption, rankByDistance } from './EmployeeOption';

const MIN_SEARCHABLE_COUNT = 8;
const MAX_VISIBLE_COUNT = 40;

interface EmployeePickerProps {
  /** Orders the list by distance from this point. */
  site?: Point;
  isListed: (user: TeamMember) => boolean;
  emptyMessage: string;
  selectedId?: string;
  onSelect: (employee: TeamMember) => void;
}

/** A sheet's list of employees to choose one from. */
export function EmployeePicker({
  site,
  isListed,
  emptyMessage,
  selectedId,
  onSelect,
}: EmployeePickerProps): ReactNode {
  const { data: users, error, refetch } = useListUsersQuery();
  const now = useNow();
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

  const matches = rankByDistance(employees, site, now).filter(({ displayName }) =>
    matchesSearch(displayName, searchText),
  );
  return (
    <Column gap="sm">
      {employees.length >= MIN_SEARCHABLE_COUNT && (
        <SearchField label="Search employees" value={searchText} onChangeText={setSearchText} />
      )}
      <View role="radiogroup" aria-label="Employees">
        {matches.slice(0, MAX_VISIBLE_COUNT).map((employee) => (
          <EmployeeOption
            key={employee.id}
            employee={employee}
            now={now}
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
