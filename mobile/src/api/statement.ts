import type {
  CallableRequest,
  SequenceRange,
  Statement,
  StatementPage,
  StatementPeriod,
} from '@phusa/core';
import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
} from '@tanstack/react-query';
import type { ShareOutcome } from '../device/fileSharing';
import { useDevice } from '../store/platform';
import { useAccount } from '../store/portfolio';
import { useApiClient } from './client';
import { useInvalidateOnChange } from './useInvalidateOnChange';

/** `data.lines` holds the lines of all loaded pages. A new ledger entry reloads them. */
export function useStatement(period: StatementPeriod): UseInfiniteQueryResult<Statement> {
  const { callFunction } = useApiClient();
  useInvalidateOnChange('statement', useAccount().data?.ledgerEntryCount);
  return useInfiniteQuery({
    queryKey: ['statement', period],
    initialPageParam: null as SequenceRange | null,
    queryFn: ({ pageParam: range }): Promise<StatementPage> =>
      range ? callFunction('listStatementLines', range) : callFunction('getStatement', period),
    getNextPageParam: page => page.nextRange,
    select: mergePages,
  });
}

/** Builds the CSV on the server and opens the share sheet with it. */
export function useStatementExport(): UseMutationResult<
  ShareOutcome,
  Error,
  CallableRequest<'exportStatement'>
> {
  const { callFunction } = useApiClient();
  const { fileSharing } = useDevice();
  return useMutation({
    async mutationFn(request) {
      const { fileName: name, csv: content } = await callFunction('exportStatement', request);
      return fileSharing.shareFile({ name, content, mimeType: 'text/csv', encoding: 'utf8' });
    },
  });
}

function mergePages({ pages }: { pages: StatementPage[] }): Statement {
  return { ...(pages[0] as Statement), lines: pages.flatMap(page => page.lines) };
}
