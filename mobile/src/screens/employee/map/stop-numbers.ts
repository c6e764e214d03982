import { getPlannedTime, type Task } from '@waypost/domain/task';

/** Numbers one day's planned tasks from 1, by task id. Completed stops keep their numbers. */
export function numberStops(tasks: Task[]): Map<string, number> {
  const stops = tasks
    .filter((task) => task.plannedArrival !== null)
    .sort((first, second) => Date.parse(getPlannedTime(first)) - Date.parse(getPlannedTime(second)));
  return new Map(stops.map((task, index) => [task.id, index + 1]));
}
