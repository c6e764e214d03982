import { deleteExpiredCredentialsJob } from '../modules/auth/auth.jobs';
import { mediaJobs } from '../modules/media/media.jobs';
import { pushJobs } from '../modules/push/push.jobs';
import { seriesJobs } from '../modules/series/series.jobs';
import { trackingJobs } from '../modules/tracking/tracking.jobs';
import { sendInvitationJob } from '../modules/users/users.jobs';
import { clearStoredResponsesJob } from './idempotency.jobs';
import type { Job } from './job';

export const jobs: Job[] = [
  clearStoredResponsesJob,
  deleteExpiredCredentialsJob,
  sendInvitationJob,
  ...mediaJobs,
  ...pushJobs,
  ...seriesJobs,
  ...trackingJobs,
];
