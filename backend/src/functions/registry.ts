import type { Callables } from '@phusa/core';
import { alertHandlers } from '../alerts/handlers';
import { identityEndpoints, identityHandlers } from '../auth/handlers';
import { catalogueHandlers } from '../catalogue/handlers';
import { newsHandlers, newsJobs } from '../news/handlers';
import { orderHandlers } from '../orders/handlers';
import { reconciliationJobs } from '../reconciliation/jobs';
import { staffHandlers } from '../staff/handlers';
import { transferEndpoints, transferHandlers } from '../transfers/handlers';
import type { Endpoint, Handlers, ScheduledJob } from './types';

export const handlers: Handlers<Callables> = {
  ...alertHandlers,
  ...catalogueHandlers,
  ...identityHandlers,
  ...newsHandlers,
  ...orderHandlers,
  ...staffHandlers,
  ...transferHandlers,
};

export const endpoints: Record<string, Endpoint> = { ...identityEndpoints, ...transferEndpoints };

export const scheduledJobs: Record<string, ScheduledJob> = { ...newsJobs, ...reconciliationJobs };
