import type { TransferRefusalCode } from '@phusa/core';

export const en = {} as Record<TransferRefusalCode, string>;

export const vi = {} as typeof en;
