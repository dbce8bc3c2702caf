import type { BankTransaction, Transfer } from '@phusa/core';
import { defineCollection } from '../store/defineCollection';

export const getTransfers = defineCollection<Transfer>('transfers');
export const getBankTransactions = defineCollection<BankTransaction>('bankTransactions');

/** Keyed by user id. */
export const getMemoCodes = defineCollection<{ memoCode: string }>('memoCodes');

/** Keyed by memo code, which makes each code unique. */
export const getMemoCodeOwners = defineCollection<{ userId: string }>('memoCodeOwners');
