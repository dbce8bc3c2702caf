import type { CallableSpecs } from '../api/types';

export type TransferRefusalCode = 'ExceedsFreeMargin' | 'ExceedsBalance';

export const transferCallables = {} satisfies CallableSpecs;
