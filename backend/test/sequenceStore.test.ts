import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { beforeEach, expect, test } from 'vitest';
import { openSequenceStore } from '../src/fix/sequenceStore';

let path;

beforeEach(() => {
  const directory = mkdtempSync(join(tmpdir(), 'phusa-sequences-'));
  path = join(directory, 'sequences.json');
  return () => rmSync(directory, { recursive: true });
});

test('a crash at any point reuses no outbound number', () => {
  const store = openSequenceStore(path);

  for (let sentCount = 0; sentCount < 250; sentCount += 1) {
    const sequenceNumber = store.takeOutbound();
    expect(openSequenceStore(path).nextOutbound).toBeGreaterThan(sequenceNumber);
  }
});

test('a restart resumes at the oldest report that is not booked', () => {
  const store = openSequenceStore(path);
  const [releaseFirst, , releaseThird] = [1, 2, 3].map(store.holdInbound);
  store.nextInbound = 4;

  releaseThird();
  releaseFirst();
  store.save();

  expect(openSequenceStore(path).nextInbound).toBe(2);
});
