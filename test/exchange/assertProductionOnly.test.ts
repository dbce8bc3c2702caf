import { join } from 'node:path';
import { expect, test } from 'vitest';
import { assertProductionOnly } from '../../scripts/assertProductionOnly';
import { ROOT_DIRECTORY } from '../../scripts/bundleNodeEntry';

test.each([
  'dev/market/simulatedExchange.ts',
  'core/test/builders.ts',
  'node_modules/@phusa/dev/main.ts',
  join(ROOT_DIRECTORY, 'test/support/users.ts'),
])('a bundle that holds %s is refused', path => {
  expect(() => assertProductionOnly('gateway', [path])).toThrow('holds dev or test code');
});

test("production sources and a package's own dev directory are allowed", () => {
  const paths = ['backend/src/fix/fixClient.ts', 'node_modules/library/dev/index.js'];

  expect(() => assertProductionOnly('gateway', paths)).not.toThrow();
});
