import { useIsFocused } from '@react-navigation/native';
import { findCurrentTask } from '@waypost/domain/live-map';
import type { ReactNode } from 'react';
import { useBackButton } from '../../../hooks/use-back-button';
import { EmployeeCard } from './EmployeeCard';
import { MapTaskCard } from './MapTaskCard';
import type { LiveMapData } from './use-live-map-data';

interface SelectionCardProps extends LiveMapData {
  /** The id of an employee or of a task. */
  selectedId: string;
  now: Date;
  onClose: () => void;
}

/** Renders nothing once the selected employee or task has left the map. */
export function SelectionCard({ employees, tasks, selectedId, now, onClose }: SelectionCardProps): ReactNode {
  const employee = employees.find(({ id }) => id === selectedId);
  const task = tasks.find(({ id }) => id === selectedId);
  useBackButton(useIsFocused() && (employee ?? task) ? onClose : null);

  if (employee)
    return <EmployeeCard employee={employee} currentTask={findCurrentTask(tasks, employee.id)} now={now} />;
  return task && <MapTaskCard task={task} employees={employees} now={now} />;
}
