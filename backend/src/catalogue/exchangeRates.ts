import {
  type Contract,
  type ListingTerms,
  deriveVndFigures,
  EXCHANGE_RATES_PATH,
  type ExchangeRate,
  type ExchangeRates,
  Refusal,
} from '@phusa/core';
import type { DocumentReference, Firestore } from 'firebase-admin/firestore';

type RateFields = Pick<
  Contract,
  'exchangeRate' | 'tickValueVnd' | 'initialMarginVnd' | 'maintenanceMarginVnd'
>;

export function getExchangeRatesRef(db: Firestore): DocumentReference<ExchangeRates> {
  return db.doc(EXCHANGE_RATES_PATH) as DocumentReference<ExchangeRates>;
}

/** Returns the fields of a contract that follow from `exchangeRate`. Refuses a figure of 0 đồng. */
export function getRateFields(
  terms: ListingTerms,
  exchangeRate: ExchangeRate | undefined,
): RateFields {
  if (!exchangeRate) {
    throw new Refusal('MissingExchangeRate', { currency: terms.currency });
  }
  const figures = deriveVndFigures({ ...terms, exchangeRate });
  if (!Object.values(figures).every(figure => Number.isSafeInteger(figure) && figure > 0)) {
    throw new Refusal('FigureOutOfRange', { symbol: terms.symbol });
  }
  return { exchangeRate, ...figures };
}
