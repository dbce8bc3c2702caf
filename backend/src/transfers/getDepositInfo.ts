import { randomInt } from 'node:crypto';
import { canTransfer, createMemoCode, Refusal } from '@phusa/core';
import type { Firestore } from 'firebase-admin/firestore';
import type { Handler } from '../functions/types';
import { getAccounts } from '../store/collections';
import { retryOnConflict } from '../store/retryOnConflict';
import { getTransferSettingsRef } from '../store/settings';
import { getMemoCodeOwners, getMemoCodes } from './collections';

export const getDepositInfo: Handler<'getDepositInfo'> = async ({ db }, user) => {
  const account = (await getAccounts(db).doc(user.id).get()).data();
  if (!account || !canTransfer(user, account)) {
    throw new Refusal('NotActive');
  }
  const settings = (await getTransferSettingsRef(db).get()).data();
  if (!settings) {
    throw new Refusal('DepositsUnavailable');
  }
  return { ...settings.designatedBank, memoCode: await readOrIssueMemoCode(db, user.id) };
};

/** A user keeps one code for life, so a transfer template saved in a bank's app stays valid. */
export function readOrIssueMemoCode(db: Firestore, userId: string): Promise<string> {
  const userCodeRef = getMemoCodes(db).doc(userId);
  return retryOnConflict(async () => {
    const issued = (await userCodeRef.get()).data();
    if (issued) {
      return issued.memoCode;
    }
    const memoCode = createMemoCode(randomInt);
    await db
      .batch()
      .create(userCodeRef, { memoCode })
      .create(getMemoCodeOwners(db).doc(memoCode), { userId })
      .commit();
    return memoCode;
  });
}
