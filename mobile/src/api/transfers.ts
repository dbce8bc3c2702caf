import type { CallableResponse, DepositInfo, Transfer, TransferKind } from '@phusa/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  collection,
  type Firestore,
  limit,
  orderBy,
  type Query,
  query,
  where,
} from 'firebase/firestore';
import { useAccount } from '../store/portfolio';
import { useUser } from '../store/session';
import { useStream } from '../store/useStream';
import { useApiClient } from './client';
import { defineQueryStream } from './streams';
import { useInvalidateOnChange } from './useInvalidateOnChange';
import { type PagedQuery, usePagedQuery } from './usePagedQuery';

export type TransferFilter = TransferKind | 'All';

const LATEST_TRANSFER_COUNT = 10;

export function useDepositInfo(): UseQueryResult<DepositInfo> {
  const { callFunction } = useApiClient();
  return useQuery({
    queryKey: ['depositInfo'],
    queryFn: () => callFunction('getDepositInfo', {}),
    // Operations can change the designated bank, so a later visit must not show the cached one.
    gcTime: 0,
  });
}

export function useWithdrawalTerms(): UseQueryResult<CallableResponse<'getWithdrawalTerms'>> {
  const { callFunction } = useApiClient();
  return useQuery({
    queryKey: ['withdrawalTerms'],
    queryFn: () => callFunction('getWithdrawalTerms', {}),
  });
}

/** Streams the newest transfers of `kind`, newest first. Empty until they have loaded. */
export function useLatestTransfers(kind: TransferKind): Transfer[] {
  const userId = useUser().id;
  const { data: transfers = [] } = useStream(
    defineQueryStream<Transfer>(`latestTransfers:${kind}`, db =>
      query(buildTransfersQuery(db, userId, kind), limit(LATEST_TRANSFER_COUNT)),
    ),
  );
  return transfers;
}

/** Every change to a transfer increments the account's version, which reloads the pages. */
export function useTransferPages(filter: TransferFilter): PagedQuery<Transfer> {
  const userId = useUser().id;
  useInvalidateOnChange('transfers', useAccount().data?.version);
  return usePagedQuery(['transfers', filter], db => buildTransfersQuery(db, userId, filter));
}

function buildTransfersQuery(db: Firestore, userId: string, filter: TransferFilter): Query {
  return query(
    collection(db, 'transfers'),
    where('userId', '==', userId),
    ...(filter === 'All' ? [] : [where('kind', '==', filter)]),
    orderBy('createdAt', 'desc'),
  );
}
