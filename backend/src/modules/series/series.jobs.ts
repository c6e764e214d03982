import type { Job } from '../../jobs/job';

export const seriesJobs: Job[] = [];
