import type { EmployeeFigures } from '@waypost/domain/report';
import type { ReactNode } from 'react';
import { Avatar, Column, Sheet } from '../../../components/ui';
import { KeyFigures } from './KeyFigures';
import type { TaskOpener } from './report-figures';
import { StatusCard } from './StatusCard';

interface EmployeeSheetProps {
  employee: EmployeeFigures;
  rangeText: string;
  onOpenTasks: TaskOpener;
  onClose: () => void;
}

export function EmployeeSheet({ employee, rangeText, onOpenTasks, onClose }: EmployeeSheetProps): ReactNode {
  const openEmployeeTasks: TaskOpener = (filters) => {
    onClose();
    onOpenTasks({ ...filters, assigneeId: employee.userId });
  };
  return (
    <Sheet
      title={employee.displayName}
      subtitle={rangeText}
      leading={<Avatar name={employee.displayName} size={44} />}
      onClose={onClose}
    >
      <Column>
        <KeyFigures figures={employee} onOpenTasks={openEmployeeTasks} />
        <StatusCard isInitiallyExpanded figures={employee} onOpenTasks={openEmployeeTasks} />
      </Column>
    </Sheet>
  );
}
