import type { ScheduledJob } from '../functions/types';
import { checkAccounts } from './checkAccounts';

export const reconciliationJobs: Record<string, ScheduledJob> = {
  checkAccounts: { schedule: 'every day 05:30', run: checkAccounts },
};
