import { getLaterTimestamp } from '@waypost/domain/time';
import { buildTrack } from '@waypost/domain/track';
import type { Track } from '@waypost/domain/tracking';
import type { UserContext } from '../../context';
import { getVisibleTask } from '../tasks/task-access';
import { listTaskEvents } from '../tasks/task-events.queries';
import { listFixes } from './fixes.queries';
import { findLastShiftStart } from './shifts.queries';
import { findPreviousCompletionTime } from './tracks.queries';

/** The assignee's journey to the site and their time there. Empty until the task is accepted. */
export async function loadTaskTrack(context: UserContext, taskId: string): Promise<Track> {
  const task = await getVisibleTask(context, taskId);
  const events = await listTaskEvents(context, [taskId]);
  const acceptance = events.find((event) => event.toStatus === 'accepted');
  if (!acceptance) return buildTrack([]);

  const cancellation = events.find((event) => event.toStatus === 'cancelled');
  const endTime = task.completedAt ?? cancellation?.at ?? context.now;
  // After a rejected check-in the task is accepted again, and its assignee is still on the way.
  const arrivalTime = task.status === 'accepted' ? endTime : (task.checkedInAt ?? endTime);
  const shiftStart = await findLastShiftStart(context, acceptance.userId, arrivalTime);
  const previousCompletionTime = await findPreviousCompletionTime(context, task, arrivalTime);
  const startTime = [shiftStart, previousCompletionTime].reduce(getLaterTimestamp, acceptance.at);
  return buildTrack(await listFixes(context, acceptance.userId, startTime, endTime));
}
