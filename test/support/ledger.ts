import { updateAccount } from '@phusa/backend/accounts/updateAccount';
import { postToLedger } from '@phusa/core';

/** Appends `postings` to the ledger of `user` in one commit, without their fills or transfers. */
export function commitPostings({ db }, user, postings) {
  return updateAccount(db, user.id, async storedAccount => {
    let account = storedAccount;
    const ledgerEntries = [];
    for (const posting of postings) {
      const posted = postToLedger(account, posting);
      account = posted.account;
      ledgerEntries.push(posted.entry);
    }
    return { account, ledgerEntries, result: undefined };
  });
}

/** `vietnamTime` is an ISO date and time without an offset. */
export function buildPnlPosting({ symbol }, vietnamTime, amountVnd) {
  const createdAt = Date.parse(`${vietnamTime}+07:00`);
  return { kind: 'RealisedPnl', sourceId: 'fill', symbol, amountVnd, createdAt };
}
