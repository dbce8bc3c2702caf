import {
  type CallableRequest,
  type CallFunction,
  FINAL_ORDER_STATUSES,
  type Order,
  Refusal,
} from '@phusa/core';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { collection, orderBy, query, where } from 'firebase/firestore';
import { useDevice } from '../store/platform';
import { useAccount } from '../store/portfolio';
import { useSession, useUser } from '../store/session';
import { useApiClient } from './client';
import { defineQueryStream, type StreamSpec } from './streams';
import { useLivePagedQuery } from './useLivePagedQuery';
import type { PagedQuery } from './usePagedQuery';

/** The result is null when the user backed out of confirm-on-trade, so nothing was sent. */
export type TradeMutation<Request, Response> = UseMutationResult<Response | null, Error, Request>;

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

/** Streams zero or one order. It is a query because the rules deny reading a missing document. */
export function getOrderStream(userId: string, orderId: string): StreamSpec<Order[]> {
  return defineQueryStream(`orders/${orderId}`, db =>
    query(collection(db, 'orders'), where('userId', '==', userId), where('id', '==', orderId)),
  );
}

/** Returns the ended orders, newest first. Every change to an order raises the account's version. */
export function useOrderHistory(): PagedQuery<Order> {
  const userId = useUser().id;
  return useLivePagedQuery(
    'orderHistory',
    db =>
      query(
        collection(db, 'orders'),
        where('userId', '==', userId),
        where('status', 'in', FINAL_ORDER_STATUSES),
        orderBy('updatedAt', 'desc'),
      ),
    useAccount().data?.version,
  );
}
