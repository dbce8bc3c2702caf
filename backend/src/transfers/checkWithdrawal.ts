import {
  type Account,
  type BankLink,
  canTransfer,
  DEFAULT_NEW_BANK_LINK_WAIT_HOURS,
  findBankLinkRefusal,
  findWithdrawalRefusal,
  type MarketSnapshot,
  Refusal,
  type User,
  type WithdrawalRequest,
} from '@phusa/core';
import type { Firestore } from 'firebase-admin/firestore';
import type { BackendContext } from '../context';
import { getQuoteDetails, readMarket } from '../market/readMarket';
import { getBankLinks } from '../store/collections';
import { getTransferSettingsRef } from '../store/settings';

/** Refuses a withdrawal that the rules do not allow. Returns the link and the prices that it used. */
export async function checkWithdrawal(
  context: BackendContext,
  user: User,
  account: Account | undefined,
  { amountVnd, bankLinkId }: WithdrawalRequest,
): Promise<{ link: BankLink; market: MarketSnapshot }> {
  const { db, clock } = context;
  if (!account || !canTransfer(user, account)) {
    throw new Refusal('NotActive');
  }
  const [linkSnapshot, waitHours, market] = await Promise.all([
    getBankLinks(db).doc(bankLinkId).get(),
    readNewBankLinkWaitHours(db),
    readAccountMarket(context, account),
  ]);
  const link = linkSnapshot.data();
  if (link?.userId !== user.id) {
    throw new Refusal('NotFound');
  }
  const refusal =
    findBankLinkRefusal(link, waitHours, clock.now()) ??
    findWithdrawalRefusal(account, market, amountVnd);
  if (refusal) {
    throw refusal;
  }
  return { link, market };
}

export async function readNewBankLinkWaitHours(db: Firestore): Promise<number> {
  const settings = (await getTransferSettingsRef(db).get()).data();
  return settings?.newBankLinkWaitHours ?? DEFAULT_NEW_BANK_LINK_WAIT_HOURS;
}

/**
 * A gateway that stopped between sessions leaves a board that says "closed" for ever.
 * Such a quote counts as open, and so as stale, once its next session is due.
 */
async function readAccountMarket(
  { db, clock }: BackendContext,
  account: Account,
): Promise<MarketSnapshot> {
  const symbols = Object.keys(account.exposures);
  const market = await readMarket(db, symbols);
  const quotes = new Map(market.quotes);
  for (const symbol of symbols) {
    const quote = quotes.get(symbol);
    if (quote && !quote.isSessionOpen && !quote.isFeedFresh) {
      const opensAt = (await getQuoteDetails(db).doc(symbol).get()).data()?.sessionChangesAt;
      quotes.set(symbol, { ...quote, isSessionOpen: (opensAt ?? Infinity) <= clock.now() });
    }
  }
  return { ...market, quotes };
}
