import type { Job } from '../../jobs/job';

export const trackingJobs: Job[] = [];
