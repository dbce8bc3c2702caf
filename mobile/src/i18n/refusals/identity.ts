import type { IdentityRefusalCode } from '@phusa/core';

export const en = {} as Record<IdentityRefusalCode, string>;

export const vi = {} as typeof en;
