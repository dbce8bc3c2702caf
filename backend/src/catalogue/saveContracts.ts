import {
  type Contract,
  type ContractChange,
  type ListingTerms,
  getListingTerms,
  getDeliveryMonth,
  IMMUTABLE_TERMS,
  listChangedTerms,
  Refusal,
  TICK_VALUE_TERMS,
} from '@phusa/core';
import type { Firestore } from 'firebase-admin/firestore';
import type { Handler } from '../functions/types';
import { assertUnchanged } from '../staff/assertUnchanged';
import { writeAuditEntry } from '../staff/audit';
import { getContracts } from '../store/collections';
import { assertContractUnused } from './assertContractUnused';
import { getExchangeRatesRef, getRateFields } from './exchangeRates';

export const saveContracts: Handler<'saveContracts'> = (context, actor, { changes }) => {
  const { db } = context;
  const contractRefs = changes.map(({ terms }) => getContracts(db).doc(terms.symbol));

  return db.runTransaction(async transaction => {
    const rates = (await transaction.get(getExchangeRatesRef(db))).data() ?? {};
    const snapshots = await transaction.getAll(...contractRefs);
    for (const [index, change] of changes.entries()) {
      const { expected, terms } = change;
      const listed = snapshots[index].data();
      await assertChangeAllowed(db, listed, change);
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
  db: Firestore,
  listed: Contract | undefined,
  { expected, terms }: ContractChange,
): Promise<void> {
  assertUnchanged<ListingTerms>(listed && getListingTerms(listed), expected);
  const changedTerms = listed ? listChangedTerms(listed, terms) : [];
  if (changedTerms.some(name => IMMUTABLE_TERMS.includes(name))) {
    throw new Refusal('ImmutableTerm', { symbol: terms.symbol });
  }
  if (changedTerms.some(name => TICK_VALUE_TERMS.includes(name))) {
    await assertContractUnused(db, terms.symbol);
  }
}
