import type { CallableSpecs } from '../api/types';

export type IdentityRefusalCode = 'InvalidPhone' | 'WrongCode' | 'CodeExpired' | 'OtpLocked';

export const identityCallables = {} satisfies CallableSpecs;
