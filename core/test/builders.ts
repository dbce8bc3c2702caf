import type { Contract, Quote } from '../src';

/** The default contract of the scenario files. */
export function buildContract(overrides: Partial<Contract> = {}): Contract {
  return {
    symbol: 'TESTZ99',
    productCode: 'TEST',
    commodity: 'test commodity',
    variant: 'standard',
    name: 'Test Commodity',
    nameVi: 'Hàng thử nghiệm',
    category: 'Metals',
    exchange: 'TEST',
    deliveryMonth: '2099-12',
    contractSize: 8000,
    sizeUnit: 'lb',
    quoteUnit: 'US cent/lb',
    currency: 'USD',
    quoteScale: 0.01,
    tickSize: 0.05,
    initialMargin: 160,
    maintenanceMargin: 120,
    exchangeRate: { vndPerUnit: 25_000, date: '2027-01-04' },
    tickValueVnd: 100_000,
    initialMarginVnd: 4_000_000,
    maintenanceMarginVnd: 3_000_000,
    feePerLotVnd: 0,
    sessions: [
      {
        opensOn: ['Mon', 'Tue', 'Wed', 'Thu', 'Fri'],
        open: '04:15',
        close: '13:30',
        tz: 'America/New_York',
      },
    ],
    holidays: [],
    expiry: '2099-12-18',
    longCloseBy: Date.UTC(2099, 10, 20, 14),
    shortCloseBy: Date.UTC(2099, 11, 16, 14),
    allowsNegativePrices: false,
    allowsQueueing: true,
    status: 'Open',
    ...overrides,
  };
}

/** A live quote of 186.95 / 187.00 for the default contract. */
export function buildQuote(overrides: Partial<Quote> = {}): Quote {
  return {
    symbol: 'TESTZ99',
    bid: 3739,
    ask: 3740,
    last: 3740,
    previousSettlement: 3740,
    changePct: 0,
    isSessionOpen: true,
    isFeedFresh: true,
    isHalted: false,
    ...overrides,
  };
}
