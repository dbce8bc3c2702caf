import { randomBytes } from 'node:crypto';
import type { Contract } from '@phusa/core';
import { buildContract } from '../../core/test/builders';
import type { MarketStep } from '../../dev/market/marketUpdates';
import { runCommand } from './stack';

export const DEFAULT_MARKET = { bid: 186.95, ask: 187, last: 187 };

/** Lists a contract that no other test uses. The gateway knows it when this resolves. */
export async function listTestContract(
  overrides: Partial<Contract> = {},
  market: MarketStep | null = DEFAULT_MARKET,
) {
  const productCode = `T${randomBytes(3).toString('hex').toUpperCase()}`;
  const contract = buildContract({
    symbol: `${productCode}Z99`,
    productCode,
    commodity: `test commodity ${productCode}`,
    ...overrides,
  });
  await runCommand('listContract', { contract, market });
  return contract;
}

/** Runs a scenario's `market` step, and resolves once the gateway has acted on it. */
export function setMarket({ symbol }: Pick<Contract, 'symbol'>, market: MarketStep) {
  return runCommand('setMarket', { symbol, ...market });
}

export function drainGateway() {
  return runCommand('drainGateway');
}
