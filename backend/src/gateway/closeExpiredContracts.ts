import { type Account, type ContractsBySymbol, isContractExpired } from '@phusa/core';
import type { BackendContext } from '../context';
import { getContracts } from '../store/collections';

/** Sets an expired contract Closed once none of `accounts` has exposure in it, since a Closed one cannot be exited. */
export async function closeExpiredContracts(
  { db, clock }: BackendContext,
  contracts: ContractsBySymbol,
  accounts: Account[],
): Promise<void> {
  const closableContracts = [...contracts.values()].filter(
    contract =>
      contract.status !== 'Closed' &&
      isContractExpired(contract, clock.now()) &&
      accounts.every(account => !(contract.symbol in account.exposures)),
  );
  await Promise.all(
    closableContracts.map(({ symbol }) =>
      getContracts(db).doc(symbol).update({ status: 'Closed' }),
    ),
  );
}
