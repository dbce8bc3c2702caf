import type { BankAccount, BankTransaction, Transfer } from '@phusa/core';
import { defineCollection } from '../store/defineCollection';

export const getTransfers = defineCollection<Transfer>('transfers');
export const getBankTransactions = defineCollection<BankTransaction>('bankTransactions');

/** Keyed by user id. */
export const getMemoCodes = defineCollection<{ memoCode: string }>('memoCodes');

/** Keyed by memo code, which makes each code unique. */
export const getMemoCodeOwners = defineCollection<{ userId: string }>('memoCodeOwners');

/** Keyed by transfer id: the full account that the client confirmed. Only the server reads it. */
export const getPayoutAccounts = defineCollection<BankAccount>('payoutAccounts');
