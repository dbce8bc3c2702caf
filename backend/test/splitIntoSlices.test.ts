import { expect, test } from 'vitest';
import { splitIntoSlices } from '../src/common/splitIntoSlices';

test.each([
  [[], []],
  [[1, 2], [[1, 2]]],
  [
    [1, 2, 3],
    [[1, 2], [3]],
  ],
])('%j in slices of two is %j', (items, expected) => {
  expect(splitIntoSlices(items, 2)).toEqual(expected);
});
