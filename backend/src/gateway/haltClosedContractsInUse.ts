import type { Account, ContractsBySymbol } from '@phusa/core';
import type { BackendContext } from '../context';
import { raiseIncident } from '../reconciliation/raiseIncident';
import { getContracts } from '../store/collections';

/**
 * An order that read its contract as Open can commit after the contract is Closed.
 * This sets such a contract back to Halted, where clients and operations see it, and raises an incident.
 */
export async function haltClosedContractsInUse(
  context: BackendContext,
  contracts: ContractsBySymbol,
  accounts: Account[],
): Promise<void> {
  for (const { userId, exposures } of accounts) {
    for (const symbol of Object.keys(exposures)) {
      if (contracts.get(symbol)?.status === 'Closed') {
        await haltClosedContract(context, symbol, userId);
      }
    }
  }
}

async function haltClosedContract(
  context: BackendContext,
  symbol: string,
  userId: string,
): Promise<void> {
  // The gateway's copy of a contract that was just reopened may still be Closed.
  const snapshot = await getContracts(context.db).doc(symbol).get();
  if (snapshot.data()?.status === 'Closed') {
    await raiseIncident(context, { kind: 'ExposureInClosedContract', userId, symbol, details: {} });
    await snapshot.ref.update({ status: 'Halted' }, { lastUpdateTime: snapshot.updateTime });
  }
}
