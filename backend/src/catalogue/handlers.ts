import type { catalogueCallables } from '@phusa/core';
import type { Handlers } from '../functions/types';

export const catalogueHandlers: Handlers<typeof catalogueCallables> = {};
