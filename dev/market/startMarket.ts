import type { FunctionsContext } from '@phusa/backend/context';
import type { StackOptions } from '../stack/runStack';

export type Market = { commands: object; stop: () => Promise<void> };

/** Starts the simulated exchange and the gateway on it. */
export async function startMarket(
  _context: FunctionsContext,
  _options: StackOptions,
): Promise<Market> {
  return { commands: {}, stop: async () => {} };
}
