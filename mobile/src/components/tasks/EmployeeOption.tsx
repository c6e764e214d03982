import { calculateDistanceM, type Point } from '@waypost/domain/geo';
import { getLastPosition, isPositionSuggestible } from '@waypost/domain/tracking';
import type { TeamMember } from '@waypost/domain/user';
import type { ReactNode } from 'react';
import { formatAge, formatCount } from '../../format/text';
import { useFormatter } from '../../hooks/use-formatter';
import { Avatar, OptionRow, Text } from '../ui';

interface RankedEmployee extends TeamMember {
  distanceM: number | null;
  hasRecentPosition: boolean;
}

/** Nearest first, with old positions after recent ones and unknown ones last. Without `site`, keeps the order. */
export function rankByDistance(
  employees: TeamMember[],
  site: Point | undefined,
  now: Date,
): RankedEmployee[] {
  const rankedEmployees = employees.map((employee) => {
    const position = getLastPosition(employee);
    return {
      ...employee,
      distanceM: site && position ? calculateDistanceM(position, site) : null,
      hasRecentPosition: isPositionSuggestible(employee.lastFixAt, now),
    };
  });
  if (!site) return rankedEmployees;
  return rankedEmployees.sort(
    (first, second) =>
      Number(second.hasRecentPosition) - Number(first.hasRecentPosition) ||
      (first.distanceM ?? Number.MAX_VALUE) - (second.distanceM ?? Number.MAX_VALUE),
  );
}

function describeEmployee(
  { active, shiftOn, openTaskCount, lastFixAt, distanceM }: RankedEmployee,
  now: Date,
): string {
  const workload = formatCount(openTaskCount, 'open task');
  if (!active) return `${workload} · deactivated`;
  if (distanceM !== null && lastFixAt) return `${workload} · ${formatAge(lastFixAt, now)}`;
  return shiftOn ? `${workload} · on shift` : workload;
}

interface EmployeeOptionProps {
  employee: RankedEmployee;
  now: Date;
  isSelected: boolean;
  onPress: () => void;
}

export function EmployeeOption({ employee, now, ...optionProps }: EmployeeOptionProps): ReactNode {
  const formatter = useFormatter();
  return (
    <OptionRow
      {...optionProps}
      title={employee.displayName}
      subtitle={describeEmployee(employee, now)}
      leading={<Avatar name={employee.displayName} size={36} />}
      trailing={
        employee.distanceM !== null && (
          <Text variant={employee.hasRecentPosition ? 'secondaryStrong' : 'secondary'}>
            {formatter.formatDistance(employee.distanceM)}
          </Text>
        )
      }
    />
  );
}
