import type { Job } from '../../jobs/job-queue.ts';

export const clientRequestJobs: Job[] = [];
