import type { ScheduledJob } from '../functions/types';

export const reconciliationJobs: Record<string, ScheduledJob> = {};
