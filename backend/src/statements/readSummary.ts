import {
  type EpochMs,
  getPeriodBounds,
  type LedgerEntry,
  type StatementPeriod,
  type StatementSummary,
  summarizeLedger,
} from '@phusa/core';
import type { Firestore } from 'firebase-admin/firestore';
import { getLedger } from '../store/collections';

/** Takes two reads, however many entries `period` holds. */
export async function readSummary(
  db: Firestore,
  userId: string,
  period: StatementPeriod,
): Promise<StatementSummary> {
  const { startsAt, endsAt } = getPeriodBounds(period);
  // Read in this order, so that a concurrent entry cannot make `opening` newer than `closing`.
  const opening = await readLastEntryBefore(db, userId, startsAt);
  const closing = await readLastEntryBefore(db, userId, endsAt);
  return summarizeLedger(opening, closing);
}

async function readLastEntryBefore(
  db: Firestore,
  userId: string,
  time: EpochMs,
): Promise<LedgerEntry | undefined> {
  const { docs } = await getLedger(db)
    .where('userId', '==', userId)
    .where('createdAt', '<', time)
    .orderBy('createdAt', 'desc')
    .orderBy('sequence', 'desc')
    .limit(1)
    .get();
  return docs[0]?.data();
}
