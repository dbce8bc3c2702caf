import { getVietnamDate, Refusal } from '@phusa/core';
import type { Handler } from '../functions/types';
import { assertUnchanged } from '../staff/assertUnchanged';
import { writeAuditEntry } from '../staff/audit';
import { getContracts } from '../store/collections';
import { getExchangeRatesRef, getRateFields } from './exchangeRates';

export const setExchangeRate: Handler<'setExchangeRate'> = async (context, actor, request) => {
  const { db, clock } = context;
  const { currency, vndPerUnit, date, expected } = request;
  if (date > getVietnamDate(clock.now())) {
    throw new Refusal('FutureRateDate');
  }
  const rate = { vndPerUnit, date };
  const ratesRef = getExchangeRatesRef(db);

  await db.runTransaction(async transaction => {
    const rates = (await transaction.get(ratesRef)).data() ?? {};
    assertUnchanged(rates[currency], expected);
    const contracts = await transaction.get(
      getContracts(db).where('currency', '==', currency).where('status', 'in', ['Open', 'Halted']),
    );
    for (const snapshot of contracts.docs) {
      transaction.update(snapshot.ref, getRateFields(snapshot.data(), rate));
    }
    transaction.set(ratesRef, { ...rates, [currency]: rate });
    writeAuditEntry(context, transaction, {
      actorId: actor.id,
      action: 'setExchangeRate',
      target: ratesRef.path,
      before: { [currency]: expected },
      after: { [currency]: rate },
    });
  });
};
