import {
  type Candle,
  type CandleChunk,
  type CandleChunkKey,
  DAY_MS,
  decodeChunk,
  encodeChunk,
  getChunkId,
  getChunkKey,
  mergeCandles,
  type Timeframe,
} from '@phusa/core';
import { type Firestore, Timestamp } from 'firebase-admin/firestore';
import { getOrCreate } from '../common/getOrCreate';
import { splitIntoSlices } from '../common/splitIntoSlices';
import { defineCollection } from '../store/defineCollection';

export type CandleRecord = { symbol: string; timeframe: Timeframe; candle: Candle };

type StoredChunk = CandleChunk & { expiresAt?: Timestamp };
type ChunkUpdate = { key: CandleChunkKey; candles: Candle[] };

/** Hourly and daily candles never expire. */
const RETENTION_MS: Partial<Record<Timeframe, number>> = {
  '1m': 30 * DAY_MS,
  '5m': 90 * DAY_MS,
  '15m': 365 * DAY_MS,
};

/** A full chunk is about 10 kB, and a commit may hold 10 MiB. */
const MAX_CHUNKS_PER_COMMIT = 300;

export const getCandleChunks = defineCollection<StoredChunk>('candles');

/**
 * Merges `records` into their chunks. Idempotent, and an outdated version of a
 * candle never replaces a later one. Calls for the same symbol must not overlap.
 */
export async function storeCandles(db: Firestore, records: CandleRecord[]): Promise<void> {
  for (const updates of splitIntoSlices(groupByChunk(records), MAX_CHUNKS_PER_COMMIT)) {
    await commitUpdates(db, updates);
  }
}

async function commitUpdates(db: Firestore, updates: ChunkUpdate[]): Promise<void> {
  const snapshots = await db.getAll(
    ...updates.map(({ key }) => getCandleChunks(db).doc(getChunkId(key))),
  );
  const batch = db.batch();
  snapshots.forEach((snapshot, index) => {
    const { key, candles } = updates[index];
    const storedCandles = snapshot.exists ? decodeChunk(snapshot.data() as StoredChunk) : [];
    batch.set(snapshot.ref, addExpiry(encodeChunk(key, mergeCandles(storedCandles, candles))));
  });
  await batch.commit();
}

function groupByChunk(records: CandleRecord[]): ChunkUpdate[] {
  const updatesById = new Map<string, ChunkUpdate>();
  for (const { symbol, timeframe, candle } of records) {
    const key = getChunkKey(symbol, timeframe, candle.t);
    getOrCreate(updatesById, getChunkId(key), () => ({ key, candles: [] })).candles.push(candle);
  }
  return [...updatesById.values()];
}

function addExpiry(chunk: CandleChunk): StoredChunk {
  const retentionMs = RETENTION_MS[chunk.tf];
  return retentionMs === undefined
    ? chunk
    : { ...chunk, expiresAt: Timestamp.fromMillis(chunk.startsAt + retentionMs) };
}
