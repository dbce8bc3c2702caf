import type { ExchangeRate } from '../contracts/types';

/** `settings/risk`. Ratios of equity to maintenance margin: 1 is 100%. */
export type RiskSettings = { warningRatio: number; liquidationRatio: number };

/** In force until operations saves `settings/risk`. */
export const DEFAULT_RISK_SETTINGS: RiskSettings = { warningRatio: 1, liquidationRatio: 0.5 };

/** `settings/transfers`. Deposits are unavailable until operations saves it. */
export type TransferSettings = {
  /** `bankCode` is the bank's six-digit BIN. */
  designatedBank: { bankCode: string; accountNumber: string; holderName: string };
  newBankLinkWaitHours: number;
};

export const EXCHANGE_RATES_PATH = 'settings/exchangeRates';

/** The rate in force for each currency. Earlier rates are in the audit log. */
export type ExchangeRates = Partial<Record<string, ExchangeRate>>;
