import type { transferCallables } from '@phusa/core';
import type { Endpoint, Handlers } from '../functions/types';

export const transferHandlers: Handlers<typeof transferCallables> = {};

export const transferEndpoints: Record<string, Endpoint> = {};
