import type { orderCallables } from '@phusa/core';
import type { Handlers } from '../functions/types';

export const orderHandlers = {} as Handlers<typeof orderCallables>;
