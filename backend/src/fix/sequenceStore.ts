import { existsSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { z } from 'zod';

/** The sequence numbers of one FIX session, across its connections. */
export type SequenceStore = {
  nextInbound: number;
  nextOutbound: number;
  /** Returns the number of the message about to be sent, once a restart cannot reuse it. */
  takeOutbound: () => number;
  /** Makes a restart receive `sequenceNumber` again, until the returned function is called. */
  holdInbound: (sequenceNumber: number) => () => void;
  save: () => void;
};

/** Outbound numbers are saved this far ahead. The gap that a restart leaves is gap-filled. */
const OUTBOUND_RESERVE = 100;

const savedSchema = z.object({ inbound: z.int().positive(), outbound: z.int().positive() });

/** Keeps the numbers in the file at `path`, or in memory only when it is null. */
export function openSequenceStore(path: string | null): SequenceStore {
  let saved =
    path && existsSync(path)
      ? savedSchema.parse(JSON.parse(readFileSync(path, 'utf8')))
      : { inbound: 1, outbound: 1 };
  const holds = new Set<{ sequenceNumber: number }>();

  function saveNumbers(outbound: number): void {
    const inbound = [...holds].reduce(
      (lowest, hold) => Math.min(lowest, hold.sequenceNumber),
      store.nextInbound,
    );
    if (path && (inbound !== saved.inbound || outbound !== saved.outbound)) {
      const temporaryPath = `${path}.${process.pid}`;
      writeFileSync(temporaryPath, JSON.stringify({ inbound, outbound }), { flush: true });
      renameSync(temporaryPath, path);
    }
    saved = { inbound, outbound };
  }

  const store: SequenceStore = {
    nextInbound: saved.inbound,
    nextOutbound: saved.outbound,
    takeOutbound() {
      if (store.nextOutbound >= saved.outbound) {
        saveNumbers(store.nextOutbound + OUTBOUND_RESERVE);
      }
      return store.nextOutbound++;
    },
    holdInbound(sequenceNumber) {
      const hold = { sequenceNumber };
      holds.add(hold);
      return () => holds.delete(hold);
    },
    save: () => saveNumbers(saved.outbound),
  };
  return store;
}
