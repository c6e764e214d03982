import type { Task } from '@waypost/domain/task';
import { useCallback, useState } from 'react';
import { playHaptic } from '../../../../components/ui';

export interface TaskSelection {
  isActive: boolean;
  /** Each task as it was when selected, so that the server reports any later change. */
  tasks: Task[];
  isSelected: (task: Task) => boolean;
  /** Starts selection mode if needed. Its identity is stable. */
  toggleTask: (task: Task) => void;
  /** Starts selection mode with exactly `tasks`. */
  selectTasks: (tasks: Task[]) => void;
  endSelection: () => void;
}

/** A new `filterKey` empties the selection, so that an action never includes rows that are out of view. */
export function useTaskSelection(filterKey: string): TaskSelection {
  const [selectedTasks, setSelectedTasks] = useState<Task[] | null>(null);
  const [previousFilterKey, setPreviousFilterKey] = useState(filterKey);

  if (filterKey !== previousFilterKey) {
    setPreviousFilterKey(filterKey);
    if (selectedTasks) setSelectedTasks([]);
  }

  const toggleTask = useCallback((task: Task) => {
    playHaptic('selection');
    setSelectedTasks((tasks) =>
      tasks?.some(({ id }) => id === task.id)
        ? tasks.filter(({ id }) => id !== task.id)
        : [...(tasks ?? []), task],
    );
  }, []);

  const tasks = selectedTasks ?? [];
  return {
    isActive: selectedTasks !== null,
    tasks,
    isSelected: (task) => tasks.some(({ id }) => id === task.id),
    toggleTask,
    selectTasks: setSelectedTasks,
    endSelection: () => setSelectedTasks(null),
  };
}
