import type { newsCallables } from '@phusa/core';
import type { Handlers, ScheduledJob } from '../functions/types';

export const newsHandlers = {} as Handlers<typeof newsCallables>;

export const newsJobs: Record<string, ScheduledJob> = {};
