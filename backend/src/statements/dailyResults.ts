import {
  getIsoMonth,
  getUserScopedId,
  groupResultsByDay,
  type IsoDate,
  type LedgerEntry,
  type ResultsByDay,
  type StatementPeriod,
} from '@phusa/core';
import { FieldPath, FieldValue, type Firestore, type WriteBatch } from 'firebase-admin/firestore';
import { defineCollection } from '../store/defineCollection';

/** `dailyResults/{userId}_{yyyy-MM}`: one document a month, so a year's plot takes twelve reads. */
const getDailyResults = defineCollection<{ days: ResultsByDay }>('dailyResults');

/** Adds one user's `entries` to the per-day totals that a statement plots: one write a day, no read. */
export function writeDailyResults(db: Firestore, batch: WriteBatch, entries: LedgerEntry[]): void {
  for (const [date, resultsBySymbol] of Object.entries(groupResultsByDay(entries))) {
    const increments = Object.entries(resultsBySymbol).map(([symbol, { RealisedPnl, Fee }]) => [
      symbol,
      { RealisedPnl: FieldValue.increment(RealisedPnl), Fee: FieldValue.increment(Fee) },
    ]);
    batch.set(
      getDailyResults(db).doc(getMonthId(entries[0].userId, date)),
      { days: { [date]: Object.fromEntries(increments) } },
      { merge: true },
    );
  }
}

export async function readDailyResults(
  db: Firestore,
  userId: string,
  { from, to }: StatementPeriod,
): Promise<ResultsByDay> {
  const months = await getDailyResults(db)
    .where(FieldPath.documentId(), '>=', getMonthId(userId, from))
    .where(FieldPath.documentId(), '<=', getMonthId(userId, to))
    .get();
  const days = months.docs.flatMap(month => Object.entries(month.data().days));
  return Object.fromEntries(days.filter(([date]) => from <= date && date <= to));
}

function getMonthId(userId: string, date: IsoDate): string {
  return getUserScopedId(userId, getIsoMonth(date));
}
