import {
  type CallableRequest,
  type CallFunction,
  FINAL_ORDER_STATUSES,
  getCloseOrderId,
  type Lots,
  type Order,
  type PlaceOrderRequest,
  Refusal,
} from '@phusa/core';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { collection, orderBy, query, where } from 'firebase/firestore';
import { useDevice } from '../store/platform';
import { useAccount } from '../store/portfolio';
import { useSession, useUser } from '../store/session';
import { useApiClient } from './client';
import { defineQueryStream, type StreamSpec } from './streams';
import { useInvalidateOnChange } from './useInvalidateOnChange';
import { type PagedQuery, usePagedQuery } from './usePagedQuery';

/** The result is null when the user backed out of confirm-on-trade, so nothing was sent. */
export type TradeMutation<Request, Response> = UseMutationResult<Response | null, Error, Request>;

/** The commands that would add an order if they were repeated under a new id. */
export type OrderCommand = 'placeOrder' | 'closePosition';

type PositionSize = { symbol: string; qty: Lots };
type CloseFailure = { symbol: string; error: unknown };

export class CloseAllError extends Error {
  readonly failures: CloseFailure[];

  constructor(failures: CloseFailure[]) {
    super(`closePosition failed for symbols ${failures.map(({ symbol }) => symbol).join(', ')}`);
    this.failures = failures;
  }
}

/** Every command that places or amends an order goes through this, which applies confirm-on-trade. */
export function useTradeMutation<Request, Response>(
  sendCommand: (request: Request, callFunction: CallFunction) => Promise<Response>,
): TradeMutation<Request, Response> {
  const { callFunction } = useApiClient();
  const { confirmTrade } = useSession();
  const { haptics } = useDevice();
  return useMutation({
    async mutationFn(request: Request) {
      if (!(await confirmTrade())) {
        return null;
      }
      const response = await sendCommand(request, callFunction);
      haptics.playSuccess();
      return response;
    },
    onError(error) {
      if (error instanceof Refusal) {
        haptics.playError();
      }
    },
  });
}

export function useAmendOrder(): TradeMutation<CallableRequest<'amendOrder'>, Order> {
  return useTradeMutation((request, callFunction) => callFunction('amendOrder', request));
}

export function useProtectPosition(): TradeMutation<CallableRequest<'protectPosition'>, Order[]> {
  return useTradeMutation((request, callFunction) => callFunction('protectPosition', request));
}

/**
 * Sends a Market close for each position and rejects with a `CloseAllError` if any fails.
 * Each attempt takes new ids: the orders are reduce-only, so a repeat cannot close more.
 */
export function useCloseAllPositions(): TradeMutation<PositionSize[], void> {
  const { createId } = useApiClient();
  return useTradeMutation(async (positions, callFunction) => {
    const results = await Promise.allSettled(
      positions.map(position => callFunction('closePosition', { ...position, id: createId() })),
    );
    const failures = results.flatMap((result, index) =>
      result.status === 'rejected' ? { symbol: positions[index].symbol, error: result.reason } : [],
    );
    if (failures.length > 0) {
      throw new CloseAllError(failures);
    }
  });
}

/** Resolves to the first order that `command` placed. */
export async function sendOrderCommand(
  command: OrderCommand,
  request: PlaceOrderRequest,
  callFunction: CallFunction,
): Promise<Order> {
  if (command === 'placeOrder') {
    return callFunction(command, request);
  }
  const { id, symbol, qty, price } = request;
  const [firstOrder] = await callFunction(command, { id, symbol, qty, price });
  return firstOrder;
}

/** Streams the first order of the `OrderCommand` with `commandId`, or nothing while none exists. */
export function getCommandOrderStream(userId: string, commandId: string): StreamSpec<Order[]> {
  return defineQueryStream(`commandOrder/${commandId}`, db =>
    query(
      collection(db, 'orders'),
      where('userId', '==', userId),
      where('id', 'in', [commandId, getCloseOrderId(commandId, 0)]),
    ),
  );
}

/** Returns the ended orders, newest first. Every change to an order raises the account's version. */
export function useOrderHistory(): PagedQuery<Order> {
  const userId = useUser().id;
  useInvalidateOnChange('orderHistory', useAccount().data?.version);
  return usePagedQuery(['orderHistory'], db =>
    query(
      collection(db, 'orders'),
      where('userId', '==', userId),
      where('status', 'in', FINAL_ORDER_STATUSES),
      orderBy('updatedAt', 'desc'),
    ),
  );
}
