import type { CallableSpecs } from '../api/types';

/** Refusals that only staff functions give. */
export type StaffRefusalCode = 'SelfApproval' | 'AlreadyHandled';

export const staffCallables = {} satisfies CallableSpecs;
