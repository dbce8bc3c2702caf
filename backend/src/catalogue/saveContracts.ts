import {
  type Contract,
  type ContractChange,
  type ListingTerms,
  findHolderRefusal,
  getDeliveryMonth,
  getListingTerms,
  IMMUTABLE_TERMS,
  listChangedTerms,
  Refusal,
} from '@phusa/core';
import type { BackendContext } from '../context';
import type { Handler } from '../functions/types';
import { assertUnchanged } from '../staff/assertUnchanged';
import { writeAuditEntry } from '../staff/audit';
import { getContracts } from '../store/collections';
import { getExchangeRatesRef, getRateFields } from './exchangeRates';
import { isContractInUse } from './isContractInUse';

export const saveContracts: Handler<'saveContracts'> = (context, actor, { changes }) => {
  const { db } = context;
  const contractRefs = changes.map(({ terms }) => getContracts(db).doc(terms.symbol));

  return db.runTransaction(async transaction => {
    const rates = (await transaction.get(getExchangeRatesRef(db))).data() ?? {};
    const snapshots = await transaction.getAll(...contractRefs);
    for (const [index, change] of changes.entries()) {
      const { expected, terms } = change;
      const listed = snapshots[index].data();
      await assertChangeAllowed(context, listed, change);
      transaction.set(contractRefs[index], {
        ...(listed ?? { deliveryMonth: getDeliveryMonth(terms), status: 'Open' }),
        ...terms,
        ...getRateFields(terms, rates[terms.currency]),
      });
      writeAuditEntry(context, transaction, {
        actorId: actor.id,
        action: 'saveContracts',
        target: contractRefs[index].path,
        before: expected,
        after: terms,
      });
    }
  });
};

async function assertChangeAllowed(
  { db, clock }: BackendContext,
  listed: Contract | undefined,
  { expected, terms }: ContractChange,
): Promise<void> {
  assertUnchanged<ListingTerms>(listed && getListingTerms(listed), expected);
  if (!listed) {
    return;
  }
  const { symbol } = listed;
  if (listChangedTerms(listed, terms).some(name => IMMUTABLE_TERMS.includes(name))) {
    throw new Refusal('ImmutableTerm', { symbol });
  }
  const holderRefusal = findHolderRefusal(listed, terms, clock.now());
  if (holderRefusal && (await isContractInUse(db, symbol))) {
    throw new Refusal(holderRefusal, { symbol });
  }
}
