import {
  getUserScopedId,
  type SequenceRange,
  type StatementLine,
  type StatementPage,
} from '@phusa/core';
import type { Firestore } from 'firebase-admin/firestore';
import type { Handler } from '../functions/types';
import { getContracts, getFills, getLedger } from '../store/collections';
import { getTransfers } from '../transfers/collections';
import { readDocuments } from './readDocuments';

const PAGE_SIZE = 25;

export const listStatementLines: Handler<'listStatementLines'> = ({ db }, user, range) =>
  readPage(db, user.id, range);

/** Reads the newest page of `range`. Sequences never change, so new entries do not shift a page. */
export async function readPage(
  db: Firestore,
  userId: string,
  range: SequenceRange,
): Promise<StatementPage> {
  const boundary = Math.max(range.afterSequence, range.throughSequence - PAGE_SIZE);
  return {
    lines: await readLines(db, userId, { ...range, afterSequence: boundary }),
    nextRange: boundary > range.afterSequence ? { ...range, throughSequence: boundary } : null,
  };
}

/** Reads the entries of a range, newest first, each with its fill or transfer. */
export async function readLines(
  db: Firestore,
  userId: string,
  { afterSequence, throughSequence }: SequenceRange,
): Promise<StatementLine[]> {
  const entryIds = Array.from({ length: throughSequence - afterSequence }, (_, index) =>
    getUserScopedId(userId, String(throughSequence - index)),
  );
  const entries = [...(await readDocuments(getLedger(db), entryIds)).values()];
  const fillIds = entries.filter(entry => entry.symbol !== null).map(entry => entry.sourceId);
  const transferIds = entries.filter(entry => entry.symbol === null).map(entry => entry.sourceId);
  const symbols = entries.flatMap(entry => entry.symbol ?? []);
  const [fills, transfers, contracts] = await Promise.all([
    readDocuments(getFills(db), fillIds),
    readDocuments(getTransfers(db), transferIds),
    readDocuments(getContracts(db), symbols),
  ]);

  return entries.map(entry => {
    const fill = fills.get(entry.sourceId);
    const contract = fill && contracts.get(fill.symbol);
    return {
      ...entry,
      fill: contract
        ? { ...fill, name: contract.name, nameVi: contract.nameVi, tickSize: contract.tickSize }
        : null,
      transfer: transfers.get(entry.sourceId) ?? null,
    };
  });
}
