import type { staffCallables } from '@phusa/core';
import type { Handlers } from '../functions/types';

export const staffHandlers: Handlers<typeof staffCallables> = {};
