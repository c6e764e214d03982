import type { PushData } from '@waypost/domain/push';
import type { ServerContext } from '../../context';
import { enqueueJobs, type Job } from '../../jobs/job';
import { canReceivePushes } from './push.queries';

/** Keeps the payload within the 4 KB that APNs and FCM accept. */
const MAX_TEXT_CODE_POINT_COUNT = 200;

export interface Push {
  userId: string;
  title: string;
  body: string;
  data: PushData;
}

const sendPushJob: Job<Push> = {
  name: 'send-push',
  async run({ database, pushSender }, { userId, title, body, data }) {
    // Checked at each attempt, because access can end while the job waits.
    if (await canReceivePushes(database, userId)) await pushSender.send(userId, title, body, data);
  },
};

export const pushJobs: Job[] = [sendPushJob];

/** Cuts between code points, because jsonb refuses an unpaired surrogate. */
function truncateText(text: string): string {
  const codePoints = Array.from(text);
  if (codePoints.length <= MAX_TEXT_CODE_POINT_COUNT) return text;
  return `${codePoints.slice(0, MAX_TEXT_CODE_POINT_COUNT - 1).join('')}…`;
}

/** A job sends the pushes after the transaction commits, so the gateway cannot fail or delay the write. */
export function enqueuePushes(transaction: ServerContext, pushes: Push[]): Promise<void> {
  return enqueueJobs(
    transaction,
    sendPushJob,
    pushes.map((push) => ({ ...push, title: truncateText(push.title), body: truncateText(push.body) })),
  );
}
