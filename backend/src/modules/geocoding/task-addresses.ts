import type { UserContext } from '../../context';
import type { TaskChange } from '../tasks/task-changes';
import { saveAddresses } from './saved-addresses.queries';

function hasNewLocation({ previousTask, task }: TaskChange): boolean {
  return (
    previousTask?.address !== task.address || previousTask.lat !== task.lat || previousTask.lng !== task.lng
  );
}

/** Skips unchanged locations, so that progress on an old task does not undo a pin corrected since. */
export function saveTaskAddresses(transaction: UserContext, changes: TaskChange[]): Promise<void> {
  return saveAddresses(
    transaction,
    changes.filter(hasNewLocation).map((change) => change.task),
  );
}
