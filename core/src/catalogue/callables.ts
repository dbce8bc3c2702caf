import type { CallableSpecs } from '../api/types';

export const catalogueCallables = {} satisfies CallableSpecs;
