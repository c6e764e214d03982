import type { EmployeeFigures } from '@waypost/domain/report';

type EmployeeComparator = (first: EmployeeFigures, second: EmployeeFigures) => number;

/** Sorts after every real percentage. */
const UNMEASURED_PERCENT = 101;

/** The server lists employees by name, and sorting is stable, so ties stay in that order. */
const COMPARATORS = {
  completed: (first, second) =>
    second.statusCounts.completed - first.statusCounts.completed || second.taskCount - first.taskCount,
  lateness: (first, second) =>
    (first.onTimePercent ?? UNMEASURED_PERCENT) - (second.onTimePercent ?? UNMEASURED_PERCENT),
  name: () => 0,
} satisfies Record<string, EmployeeComparator>;
export type EmployeeOrder = keyof typeof COMPARATORS;

export const ORDER_SEGMENTS: { value: EmployeeOrder; label: string }[] = [
  { value: 'completed', label: 'Most completed' },
  { value: 'lateness', label: 'Least on time' },
  { value: 'name', label: 'A–Z' },
];

export function sortEmployees(employees: EmployeeFigures[], order: EmployeeOrder): EmployeeFigures[] {
  return [...employees].sort(COMPARATORS[order]);
}
