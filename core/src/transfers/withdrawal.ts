import type { Account, AccountValuation } from '../accounts';
import { Refusal } from '../api/refusal';
import type { BankLink } from '../identity';
import { type MarketSnapshot, valueAccount } from '../margin/valuation';
import { type EpochMs, HOUR_MS, type Vnd } from '../units';
import type { Transfer, TransferStatus } from './types';

type Holdings = Pick<Account, 'balanceVnd' | 'exposures'>;

/** In force until operations saves `settings/transfers`. */
export const DEFAULT_NEW_BANK_LINK_WAIT_HOURS = 24;

const NEXT_STATUSES: Record<TransferStatus, TransferStatus[]> = {
  Requested: ['Processing', 'Cancelled'],
  Processing: ['Paid', 'Failed'],
  Credited: [],
  Paid: [],
  Failed: [],
  Cancelled: [],
};

export function canMoveTransfer(from: TransferStatus, to: TransferStatus): boolean {
  return NEXT_STATUSES[from].includes(to);
}

/** Whether the amount of a withdrawal in `status` is back in the balance. */
export function isRefundedStatus(status: TransferStatus): boolean {
  return status === 'Failed' || status === 'Cancelled';
}

/** Returns the id that the client gave the withdrawal: its document id without the user's prefix. */
export function getWithdrawalRequestId({ id, userId }: Pick<Transfer, 'id' | 'userId'>): string {
  return id.slice(userId.length + 1);
}

/** Returns the lower of free margin and balance less used margin: unrealised profit stays. */
export function getWithdrawableVnd(balanceVnd: Vnd, valuation: AccountValuation): Vnd {
  return Math.max(0, Math.min(valuation.freeMarginVnd, balanceVnd - valuation.usedMarginVnd));
}

/** Returns why `amountVnd` cannot leave `account` at the prices of `market`, or null if it can. */
export function findWithdrawalRefusal(
  account: Holdings,
  market: MarketSnapshot,
  amountVnd: Vnd,
): Refusal | null {
  if (hasStalePosition(account, market)) {
    return new Refusal('StalePrices');
  }
  const valuation = valueAccount(account, market);
  const withdrawableVnd = getWithdrawableVnd(account.balanceVnd, valuation);
  if (amountVnd > valuation.freeMarginVnd) {
    return new Refusal('ExceedsFreeMargin', { withdrawableVnd });
  }
  return amountVnd > withdrawableVnd ? new Refusal('ExceedsBalance', { withdrawableVnd }) : null;
}

/** Returns why `link` cannot receive a withdrawal at `now`, or null if it can. */
export function findBankLinkRefusal(
  link: Pick<BankLink, 'verified' | 'isFromOnboarding' | 'createdAt'>,
  newBankLinkWaitHours: number,
  now: EpochMs,
): Refusal | null {
  if (!link.verified) {
    return new Refusal('BankLinkUnverified');
  }
  const usableAt = link.createdAt + newBankLinkWaitHours * HOUR_MS;
  return link.isFromOnboarding || now >= usableAt
    ? null
    : new Refusal('BankLinkTooNew', { usableAt });
}

function hasStalePosition({ exposures }: Holdings, { quotes }: MarketSnapshot): boolean {
  return Object.entries(exposures).some(([symbol, { netQty }]) => {
    const quote = quotes.get(symbol);
    return netQty !== 0 && (!quote || (quote.isSessionOpen && !quote.isFeedFresh));
  });
}
