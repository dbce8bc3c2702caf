import pLimit from 'p-limit';
import type { BackendContext } from '../context';
import { getAccounts } from '../store/collections';
import { type AccountTotals, readAccountTotals } from './accountTotals';
import { findDisagreements } from './netQuantities';
import { type Finding, raiseIncident } from './raiseIncident';

const CONCURRENCY = 10;

/** Raises an incident for each balance that is not its ledger's sum, and each position that is not its fills' sum. */
export async function checkAccounts(context: BackendContext): Promise<void> {
  const { db, logger } = context;
  const { docs: accounts } = await getAccounts(db).select().get();
  await pLimit(CONCURRENCY).map(accounts, async ({ id }) => {
    const totals = await readAccountTotals(db, id);
    for (const finding of [...checkBalance(totals), ...checkPositions(totals)]) {
      await raiseIncident(context, finding);
    }
  });
  logger.info({ accountCount: accounts.length }, 'Accounts checked');
}

function checkBalance({ account: { userId, balanceVnd }, ledgerSumVnd }: AccountTotals): Finding[] {
  return ledgerSumVnd === balanceVnd
    ? []
    : [{ kind: 'BalanceMismatch', userId, symbol: null, details: { balanceVnd, ledgerSumVnd } }];
}

function checkPositions({ account, fillQuantities, positions }: AccountTotals): Finding[] {
  const { userId, exposures } = account;
  return findDisagreements({
    fillNetQty: fillQuantities,
    positionNetQty: positions,
    accountNetQty: Object.entries(exposures).map(([symbol, { netQty }]) => ({
      userId,
      symbol,
      netQty,
    })),
  }).map(disagreement => ({ kind: 'FillPositionMismatch', ...disagreement }));
}
