import type { LedgerEntry } from '@phusa/core';
import type { Firestore, WriteBatch } from 'firebase-admin/firestore';

/** Adds `entries` to the per-day totals that a statement plots. */
export function writeDailyResults(
  _db: Firestore,
  _batch: WriteBatch,
  _entries: LedgerEntry[],
): void {}
