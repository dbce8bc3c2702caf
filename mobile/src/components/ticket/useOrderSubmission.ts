import { type Order, type OrderInput, Refusal } from '@phusa/core';
import { useEffect, useEffectEvent, useState } from 'react';
import { Keyboard } from 'react-native';
import { useApiClient } from '../../api/client';
import { type OrderCommand, sendOrderCommand, useTradeMutation } from '../../api/orders';
import {
  isOutcomeUnknown,
  type UnconfirmedOrder,
  useUnconfirmedOrders,
} from '../../store/unconfirmedOrders';

type Options = {
  symbol: string;
  command: OrderCommand;
  /** Called once the order is known to exist, from the reply or from the orders listener. */
  onPlaced: (order: Order) => void;
};

export type OrderSubmission = {
  submitOrder: (input: OrderInput) => void;
  isBusy: boolean;
  /** Earlier orders for `symbol` that the user must know about before sending another. */
  earlierOrders: UnconfirmedOrder[];
  refusal: Refusal | null;
  clearRefusal: () => void;
};

/**
 * Sends every request of one form under one id, so that a double tap, a retry or an edit after a
 * timeout places at most one order. A form opened while an order for `symbol` has no known outcome
 * takes over that order's id, so that leaving and entering the order again cannot double it either.
 */
export function useOrderSubmission({ symbol, command, onPlaced }: Options): OrderSubmission {
  const { createId } = useApiClient();
  const { entries, dispatch } = useUnconfirmedOrders();
  const [id] = useState(() => {
    const earlier = entries
      .filter(isOutcomeUnknown)
      .find(other => other.command === command && other.symbol === symbol);
    return earlier?.id ?? createId();
  });
  const [isPlaced, setIsPlaced] = useState(false);
  const entry = entries.find(other => other.id === id);

  const mutation = useTradeMutation(async (input: OrderInput, callFunction) => {
    const { side, qty } = input;
    // The id is saved before the request is sent, in case the app is killed in between.
    await dispatch({ type: 'sent', id, order: { command, symbol, side, qty } });
    try {
      const order = await sendOrderCommand(command, { ...input, id }, callFunction);
      dispatch({ type: 'placed', id, order });
    } catch (error) {
      if (error instanceof Refusal) {
        dispatch({ type: 'refused', id, refusal: error });
      }
      throw error;
    }
  });
  const isOnlySender = entry?.sendCount === 1 && !mutation.isIdle;

  const handleOutcome = useEffectEvent(({ placedOrder }: UnconfirmedOrder) => {
    // Otherwise the entry stays, and the Trade tab says which request the server accepted.
    if (isOnlySender) {
      dispatch({ type: 'dismissed', id });
    }
    if (placedOrder && !isPlaced) {
      setIsPlaced(true);
      onPlaced(placedOrder);
    }
  });
  useEffect(() => {
    if (entry && !isOutcomeUnknown(entry)) {
      handleOutcome(entry);
    }
  }, [entry]);

  const refusal = mutation.error instanceof Refusal ? mutation.error : null;
  const hasTimedOut = mutation.isError && !refusal;
  const ownEntry = isOnlySender && !hasTimedOut ? entry : null;
  return {
    submitOrder(input) {
      Keyboard.dismiss();
      mutation.mutate(input);
    },
    isBusy: mutation.isPending || isPlaced,
    earlierOrders: entries.filter(other => other.symbol === symbol && other !== ownEntry),
    refusal,
    clearRefusal() {
      if (refusal) {
        mutation.reset();
      }
    },
  };
}
