import type { Task } from '@waypost/domain/task';
import { isOpenStatus } from '@waypost/domain/task-status';
import { useState, type ReactNode } from 'react';
import { StackHeader } from '../../../components/layout/ScreenHeaders';
import { Column, FadeIn, Screen, spacing } from '../../../components/ui';
import { useCurrentPosition } from '../../../hooks/use-location';
import type { ScreenProps } from '../../../navigation/routes';
import type { TaskEntry } from '../../../store/employee-tasks/task-entry';
import { selectTaskEntry } from '../../../store/employee-tasks/task-selectors';
import { useAppSelector } from '../../../store/hooks';
import { MissingTask } from './MissingTask';
import { TASK_SHEETS, type SheetName } from './task-sheets';
import { TaskActions } from './TaskActions';
import { TaskContent } from './TaskContent';
import { TaskLayout } from './TaskLayout';

export function TaskDetailScreen({ route }: ScreenProps<'TaskDetail'>): ReactNode {
  const taskEntry = useAppSelector((state) => selectTaskEntry(state, route.params.taskId));
  const position = useCurrentPosition();
  const [sheet, setSheet] = useState<{ name: SheetName; task: Task } | null>(null);
  const OpenSheet = sheet && TASK_SHEETS[sheet.name];

  function renderTask(entry: TaskEntry): ReactNode {
    const { task } = entry;
    const openSheet = (name: SheetName): void => setSheet({ name, task });
    const footer = isOpenStatus(task.status) && (
      <FadeIn key={task.status} offsetY={spacing.md}>
        <Column>
          <TaskActions task={task} position={position} onOpenSheet={openSheet} />
        </Column>
      </FadeIn>
    );
    return (
      <TaskLayout task={task} position={position} footer={footer}>
        <TaskContent entry={entry} onOpenSheet={openSheet} />
      </TaskLayout>
    );
  }

  return (
    <Screen>
      {!taskEntry && <StackHeader title="Task" />}
      {taskEntry ? renderTask(taskEntry) : <MissingTask />}
      {OpenSheet && <OpenSheet task={sheet.task} position={position} onClose={() => setSheet(null)} />}
    </Screen>
  );
}
