import type { OrderContext } from '../checks';
import type { AccountDraft } from '../draft';

/** A client's request, with the least that must be read to decide it. */
export type OrderCommand<Result> = {
  /** The draft must hold those of these orders that exist. */
  orderIds: string[];
  /** The draft's market must hold these contracts, besides those of the account's exposures. */
  symbols: string[];
  /** Throws a `Refusal`, after which `draft` must be discarded. */
  apply: (draft: AccountDraft, user: OrderContext['user']) => Result;
};
