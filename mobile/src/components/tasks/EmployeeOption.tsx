import { calculateDistanceM, type Point } from '@waypost/domain/geo';
import { getLastPosition, isPositionSuggestible } from '@waypost/domain/tracking';
import { isInvitationPending, type TeamMember } from '@waypost/domain/user';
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

export function describeAvailability(employee: TeamMember): string {
  if (!employee.active) return 'deactivated';
  if (isInvitationPending(employee)) return 'not signed in yet';
  return employee.shiftOn ? 'on shift' : 'off shift';
}

function describeEmployee(employee: RankedEmployee, now: Date): string {
  const { active, openTaskCount, lastFixAt, distanceM } = employee;
  const workload = formatCount(openTaskCount, 'open task');
  if (active && distanceM !== null && lastFixAt) return `${workload} · seen ${formatAge(lastFixAt, now)}`;
  return `${workload} · ${describeAvailability(employee)}`;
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
