import { type ReactElement, type ReactNode, useEffect, useMemo, useReducer } from 'react';
import { getCommandOrderStream } from '../../api/orders';
import { useUser } from '../../store/session';
import {
  isOutcomeUnknown,
  reduceUnconfirmedOrders,
  UnconfirmedOrdersContext,
  useUnconfirmedOrders,
} from '../../store/unconfirmedOrders';
import { useStream } from '../../store/useStream';

type Props = { children: ReactNode };

/** Sits above the navigator, so that the check on an order continues after its ticket is closed. */
export default function UnconfirmedOrdersProvider({ children }: Props): ReactElement {
  const [entries, dispatch] = useReducer(reduceUnconfirmedOrders, []);
  const value = useMemo(() => ({ entries, dispatch }), [entries]);
  return (
    <UnconfirmedOrdersContext value={value}>
      {children}
      {entries.filter(isOutcomeUnknown).map(({ id }) => (
        <OrderListener key={id} id={id} />
      ))}
    </UnconfirmedOrdersContext>
  );
}

function OrderListener({ id }: { id: string }): null {
  const { dispatch } = useUnconfirmedOrders();
  const order = useStream(getCommandOrderStream(useUser().id, id)).data?.[0];
  useEffect(() => {
    if (order) {
      dispatch({ type: 'placed', id, order });
    }
  }, [dispatch, id, order]);
  return null;
}
