import type { identityCallables } from '@phusa/core';
import type { Endpoint, Handlers } from '../functions/types';

export const identityHandlers: Handlers<typeof identityCallables> = {};

export const identityEndpoints: Record<string, Endpoint> = {};
