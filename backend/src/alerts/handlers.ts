import type { alertCallables } from '@phusa/core';
import type { Handlers } from '../functions/types';

export const alertHandlers = {} as Handlers<typeof alertCallables>;
