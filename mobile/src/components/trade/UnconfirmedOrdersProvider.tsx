import { type ReactElement, type ReactNode, useEffect, useMemo, useState } from 'react';
import { getOrderStream } from '../../api/orders';
import { useUser } from '../../store/session';
import {
  type UnconfirmedOrder,
  type UnconfirmedOrders,
  UnconfirmedOrdersContext,
  useUnconfirmedOrders,
} from '../../store/unconfirmedOrders';
import { useStream } from '../../store/useStream';

type Props = { children: ReactNode };

/** Sits above the navigator, so that the check on an order continues after its ticket is closed. */
export default function UnconfirmedOrdersProvider({ children }: Props): ReactElement {
  const [entries, setEntries] = useState<UnconfirmedOrder[]>([]);
  const value = useMemo<UnconfirmedOrders>(
    () => ({
      entries,
      addEntry: entry =>
        setEntries(current =>
          current.some(({ id }) => id === entry.id) ? current : [...current, entry],
        ),
      resolveEntry: order =>
        setEntries(current =>
          current.map(entry => (entry.id === order.id ? { ...entry, placedOrder: order } : entry)),
        ),
      removeEntry: id => setEntries(current => current.filter(entry => entry.id !== id)),
    }),
    [entries],
  );
  return (
    <UnconfirmedOrdersContext value={value}>
      {children}
      {entries.map(({ id, placedOrder }) =>
        placedOrder ? null : <OrderListener key={id} orderId={id} />,
      )}
    </UnconfirmedOrdersContext>
  );
}

function OrderListener({ orderId }: { orderId: string }): null {
  const { resolveEntry } = useUnconfirmedOrders();
  const order = useStream(getOrderStream(useUser().id, orderId)).data?.[0];
  useEffect(() => {
    if (order) {
      resolveEntry(order);
    }
  }, [order, resolveEntry]);
  return null;
}
