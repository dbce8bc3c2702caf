import {
  type Contract,
  type EpochMs,
  formatAveragePrice,
  formatNumber,
  formatPercent,
  formatPrice,
  formatVnd,
  type IsoDate,
  type Locale,
  type Ticks,
  type Vnd,
} from '@phusa/core';
import { useTranslation } from 'react-i18next';
import { formatDate, formatDateTime, formatTime, formatWithPattern } from './dates';

type NumberOptions = { isSigned?: boolean; decimals?: number };

/** The formatters, bound to one language. A null figure prints as a dash. */
export type Formatters = {
  locale: Locale;
  formatNumber: (value: number | null, options?: NumberOptions) => string;
  formatVnd: (amountVnd: Vnd | null, options?: NumberOptions) => string;
  formatPercent: (percent: number | null, options?: NumberOptions) => string;
  formatPrice: (ticks: Ticks | null, tickSize: number, options?: NumberOptions) => string;
  formatAveragePrice: (averageTicks: number | null, tickSize: number) => string;
  formatDate: (time: EpochMs | IsoDate) => string;
  formatTime: (time: EpochMs) => string;
  formatDateTime: (time: EpochMs) => string;
  formatWithPattern: (time: EpochMs | IsoDate, pattern: string) => string;
  /** Such as "Cà phê Arabica". */
  formatProductName: (contract: Pick<Contract, 'name' | 'nameVi'>) => string;
  /** Such as "Cà phê Arabica 03/2027". */
  formatContractName: (contract: Contract) => string;
};

const FORMATTERS: Record<Locale, Formatters> = {
  vi: createFormatters('vi'),
  en: createFormatters('en'),
};

export function useFormatters(): Formatters {
  return FORMATTERS[useTranslation().i18n.language as Locale];
}

function createFormatters(locale: Locale): Formatters {
  const formatProductName: Formatters['formatProductName'] = contract =>
    locale === 'vi' ? contract.nameVi : contract.name;
  return {
    locale,
    formatNumber: (value, options) => formatNumber(value, locale, options),
    formatVnd: (amountVnd, options) => formatVnd(amountVnd, locale, options),
    formatPercent: (percent, options) => formatPercent(percent, locale, options),
    formatPrice: (ticks, tickSize, options) => formatPrice(ticks, tickSize, locale, options),
    formatAveragePrice: (averageTicks, tickSize) =>
      formatAveragePrice(averageTicks, tickSize, locale),
    formatDate: time => formatDate(time, locale),
    formatTime,
    formatDateTime: time => formatDateTime(time, locale),
    formatWithPattern: (time, pattern) => formatWithPattern(time, pattern, locale),
    formatProductName,
    formatContractName: contract =>
      contract.deliveryMonth
        ? `${formatProductName(contract)} ${formatWithPattern(contract.deliveryMonth, 'MM/yyyy', locale)}`
        : formatProductName(contract),
  };
}
