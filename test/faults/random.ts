import { createHash } from 'node:crypto';

/** Returns a random source whose draws depend only on `seed`. */
export function createRandom(seed) {
  let drawCount = 0;
  const drawFraction = () =>
    createHash('sha256').update(`${seed} ${drawCount++}`).digest().readUInt32BE() / 2 ** 32;
  const drawInteger = (min, max) => min + Math.floor(drawFraction() * (max - min + 1));
  return {
    drawInteger,
    drawBoolean: probability => drawFraction() < probability,
    drawItem: items => items[drawInteger(0, items.length - 1)],
  };
}
