import {
  type Contract,
  type ContractVariant,
  deriveVndFigures,
  type EpochMs,
  formatSymbol,
  parseSessions,
  type Vnd,
} from '@phusa/core';
import { format } from 'date-fns/format';
import { type Product, PRODUCTS } from './products';
import { type ContractDates, listSampleDates } from './sampleDates';

/** Individuals post 120% of the exchange's published margin, and must maintain 80% of that. */
const INITIAL_MARGIN_PERCENT = 120;
const MAINTENANCE_MARGIN_PERCENT = 96;

const FEES_VND: Record<ContractVariant, Vnd> = { standard: 350_000, mini: 300_000, micro: 150_000 };
const THREE_MONTH_FEE_VND = 700_000;

/** Lists the contracts of every product in the catalogue as of `now`. */
export function listSampleContracts(now: EpochMs): Contract[] {
  const monthCycles = new Set(PRODUCTS.map(product => product.listed_months));
  return [...monthCycles].flatMap(monthCycle => {
    const products = PRODUCTS.filter(product => product.listed_months === monthCycle);
    return listSampleDates(monthCycle, now).flatMap(dates =>
      products.map(product => createContract(product, dates, now)),
    );
  });
}

function createContract(product: Product, dates: ContractDates, now: EpochMs): Contract {
  const sessions = parseSessions(product.sessions_local, product.timezone);
  if (!sessions) {
    throw new Error(`Invalid sessions_local or timezone for mxv_code ${product.mxv_code}`);
  }
  const terms = {
    contractSize: product.contract_size,
    tickSize: product.tick_size,
    quoteScale: product.quote_to_currency,
    initialMargin: (product.indicative_initial_margin * INITIAL_MARGIN_PERCENT) / 100,
    maintenanceMargin: (product.indicative_initial_margin * MAINTENANCE_MARGIN_PERCENT) / 100,
    exchangeRate: { vndPerUnit: product.indicative_fx_vnd, date: format(now, 'yyyy-MM-dd') },
  };
  return {
    symbol: formatSymbol(product.mxv_code, dates.deliveryMonth),
    productCode: product.mxv_code,
    commodity: product.commodity,
    variant: product.variant,
    name: product.name_en,
    nameVi: product.name_vi,
    category: product.category,
    exchange: product.exchange,
    sizeUnit: product.size_unit,
    quoteUnit: product.quote_unit,
    currency: product.currency,
    ...terms,
    ...deriveVndFigures(terms),
    ...dates,
    feePerLotVnd: dates.deliveryMonth === null ? THREE_MONTH_FEE_VND : FEES_VND[product.variant],
    sessions,
    holidays: [],
    allowsNegativePrices: product.commodity === 'WTI crude',
    allowsQueueing: true,
    status: 'Open',
  };
}
