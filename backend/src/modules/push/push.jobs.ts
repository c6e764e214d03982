import type { Job } from '../../jobs/job';

export const pushJobs: Job[] = [];
