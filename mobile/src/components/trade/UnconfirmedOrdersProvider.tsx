import { type ReactElement, type ReactNode, useEffect, useMemo } from 'react';
import { getCommandOrderStream } from '../../api/orders';
import { useDevice } from '../../store/platform';
import { useUser } from '../../store/session';
import {
  isOutcomeUnknown,
  UnconfirmedOrdersContext,
  useUnconfirmedOrders,
} from '../../store/unconfirmedOrders';
import { createUnconfirmedOrderStore } from '../../store/unconfirmedOrderStore';
import { useObservable } from '../../store/useObservable';
import { useStream } from '../../store/useStream';

type Props = { children: ReactNode };

/** Sits above the navigator, so that the check on an order continues after its ticket is closed. */
export default function UnconfirmedOrdersProvider({ children }: Props): ReactElement | null {
  const userId = useUser().id;
  const { reportError } = useDevice().crashReporter;
  const store = useMemo(
    () => createUnconfirmedOrderStore(userId, reportError),
    [userId, reportError],
  );
  const entries = useObservable(store.entries);
  const value = useMemo(() => entries && { entries, dispatch: store.dispatch }, [entries, store]);

  useEffect(() => {
    void store.restoreEntries();
  }, [store]);

  if (!value) {
    return null;
  }
  return (
    <UnconfirmedOrdersContext value={value}>
      {children}
      {value.entries.filter(isOutcomeUnknown).map(({ id }) => (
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
