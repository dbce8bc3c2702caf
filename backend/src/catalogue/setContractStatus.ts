import { Refusal } from '@phusa/core';
import type { Handler } from '../functions/types';
import { writeAuditEntry } from '../staff/audit';
import { getContracts } from '../store/collections';
import { getExchangeRatesRef, getRateFields } from './exchangeRates';
import { isContractInUse } from './isContractInUse';

export const setContractStatus: Handler<'setContractStatus'> = (context, actor, request) => {
  const { db } = context;
  const { symbol, expectedStatus, status } = request;
  const contractRef = getContracts(db).doc(symbol);

  return db.runTransaction(async transaction => {
    const contract = (await transaction.get(contractRef)).data();
    if (!contract) {
      throw new Refusal('NotFound');
    }
    if (contract.status !== expectedStatus) {
      throw new Refusal('AlreadyHandled');
    }
    if (status === 'Closed' && (await isContractInUse(db, symbol))) {
      throw new Refusal('ContractInUse', { symbol });
    }
    if (contract.status === 'Closed') {
      // Rate changes skip Closed contracts.
      const rates = (await transaction.get(getExchangeRatesRef(db))).data();
      transaction.update(contractRef, getRateFields(contract, rates?.[contract.currency]));
    }
    transaction.update(contractRef, { status });
    writeAuditEntry(context, transaction, {
      actorId: actor.id,
      action: 'setContractStatus',
      target: contractRef.path,
      before: { status: contract.status },
      after: { status },
    });
  });
};
