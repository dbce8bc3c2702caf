import { collectChanges, createDraft, type Order, type OrderCommand, type User } from '@phusa/core';
import type { Query } from 'firebase-admin/firestore';
import { updateAccount } from '../accounts/updateAccount';
import type { BackendContext } from '../context';
import { decodeMarket, listMarketRefs, readMarket } from '../market/readMarket';
import { decodeOrders, getOrderRef, writeOrderChanges } from './orderStore';

/**
 * Reads what `command` needs, applies it and commits the result.
 * `ordersQuery` selects further orders of `user` that the command cannot name in advance.
 */
export function runOrderCommand<Result>(
  { db, clock }: BackendContext,
  user: User,
  command: OrderCommand<Result>,
  ordersQuery?: Query<Order>,
): Promise<Result> {
  const orderRefs = command.orderIds.map(orderId => getOrderRef(db, user.id, orderId));
  return updateAccount(
    db,
    user.id,
    async (account, batch, snapshots) => {
      const otherSymbols = Object.keys(account.exposures).filter(
        symbol => !command.symbols.includes(symbol),
      );
      const [queriedOrders, market] = await Promise.all([
        ordersQuery?.where('userId', '==', user.id).get(),
        otherSymbols.length === 0
          ? decodeMarket(snapshots.slice(orderRefs.length))
          : readMarket(db, [...command.symbols, ...otherSymbols]),
      ]);
      const orders = decodeOrders([
        ...snapshots.slice(0, orderRefs.length),
        ...(queriedOrders?.docs ?? []),
      ]);

      const draft = createDraft(account, orders, market, clock.now());
      const result = command.apply(draft, user);
      if (draft.changedOrderIds.size === 0) {
        return { account: null, result };
      }
      const changes = collectChanges(draft);
      writeOrderChanges(db, batch, changes);
      return { account: changes.account, result };
    },
    [...orderRefs, ...listMarketRefs(db, command.symbols)],
  );
}
