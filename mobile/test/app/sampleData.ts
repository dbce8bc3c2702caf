import {
  createAccount,
  createUser,
  DAY_MS,
  encodeBoardRows,
  encodeChunk,
  encodeQuoteDetail,
  getChunkKey,
  HOUR_MS,
  TIMEFRAME_MS,
} from '@phusa/core';
import { buildContract, buildQuote } from '@phusa/core/test/builders';
import { buildWave } from '../chart/builders';

export const NOW = Date.UTC(2027, 0, 5, 12);
export const PIN = '258013';
export const NEW_USER = createUser({
  id: 'user',
  phone: '+84912345678',
  locale: 'en',
  createdAt: 0,
});
export const ACTIVE_USER = { ...NEW_USER, fullName: 'Lê Văn An', kycState: 'Active' };

const contract = buildContract();
const { symbol } = contract;
const ownership = { userId: NEW_USER.id, createdAt: NOW - 3 * DAY_MS, updatedAt: NOW - 3 * DAY_MS };
const chunkKey = getChunkKey(symbol, '15m', NOW - 3 * DAY_MS);
const candles = buildWave(60, 3740).map((candle, index) => ({
  ...candle,
  t: chunkKey.startsAt + index * TIMEFRAME_MS['15m'],
}));
const workingOrder = {
  ...ownership,
  id: 'working',
  symbol,
  side: 'Buy',
  type: 'Limit',
  qty: 1,
  price: 3700,
  trigger: null,
  trailDistance: null,
  trailPeak: null,
  parentId: null,
  isArmed: true,
  reduceOnly: false,
  timeInForce: 'GoodTillCancelled',
  origin: 'Client',
  status: 'Working',
  filledQty: 0,
  avgFill: null,
  realisedPnlVnd: 0,
  feeVnd: 0,
  rejectReason: null,
  firedAt: null,
  pendingRequest: null,
  exchangeOrder: null,
  sequence: 1,
};
const deposit = {
  ...ownership,
  id: 'deposit',
  kind: 'Deposit',
  status: 'Credited',
  amountVnd: 50_000_000,
  bankReference: 'FT270105',
};
const totals = { Deposit: deposit.amountVnd, Withdrawal: 0, RealisedPnl: 700_000, Fee: 0 };
const balanceVnd = totals.Deposit + totals.RealisedPnl;

/** The Firestore documents of a client with one position and one working order, by path. */
export const DOCUMENTS = {
  [`contracts/${symbol}`]: contract,
  'quotes/board': { counter: 1, ts: NOW, rows: encodeBoardRows([buildQuote()]) },
  [`quotes/${symbol}`]: encodeQuoteDetail({
    symbol,
    bids: [{ price: 3739, qty: 7 }],
    asks: [{ price: 3740, qty: 9 }],
    high: 3790,
    low: 3690,
    liveCandles: { '15m': candles.at(-1) },
    sessionWindows: [{ opensAt: NOW - HOUR_MS, closesAt: NOW + HOUR_MS }],
    sessionChangesAt: NOW + HOUR_MS,
  }),
  'candles/chunk': encodeChunk(chunkKey, candles),
  'accounts/user': {
    ...createAccount(NEW_USER.id),
    balanceVnd,
    ledgerTotals: totals,
    exposures: {
      [symbol]: { netQty: 2, avgPrice: 3730, openBuyQty: 1, openSellQty: 0, restingExitQty: 0 },
    },
  },
  'orders/working': workingOrder,
  'orders/filled': { ...workingOrder, id: 'filled', status: 'Filled', filledQty: 1, avgFill: 3730 },
  'alerts/alert': { ...ownership, id: 'alert', symbol, direction: 'Above', price: 3780 },
  'inbox/item': { ...ownership, id: 'item', kind: 'PriceAlert', symbol, price: 3720 },
  'transfers/deposit': deposit,
  'bankLinks/link': {
    ...ownership,
    id: 'link',
    bankCode: '970436',
    accountNumberMasked: '•••• 0001',
    holderName: 'LE VAN AN',
    verified: true,
  },
  'news/article': {
    id: 'article',
    category: 'Macro',
    status: 'Published',
    title: 'Inflation slows',
    body: '<p>Prices rose less than forecast.</p>',
    authorRole: 'Analyst',
    symbols: [symbol],
    recommendation: {
      symbol,
      side: 'Buy',
      entry: 3730,
      stop: 3700,
      target: 3800,
      validUntil: NOW + DAY_MS,
    },
    publishedAt: NOW - HOUR_MS,
  },
  'calendar/report': {
    id: 'report',
    status: 'Published',
    title: 'Crop Production',
    publisher: 'USDA',
    scheduledAt: NOW + DAY_MS,
  },
  'macro/rate': {
    seriesId: 'rate',
    name: 'Policy rate',
    unit: '%',
    frequency: 'Monthly',
    transform: 'Level',
    points: [
      { date: '2026-11-01', value: 4 },
      { date: '2026-12-01', value: 3.75 },
    ],
  },
};

/** The response of each callable, by name. */
export const RESPONSES = {
  requestOtp: {},
  requestBankLinkOtp: {},
  requestWithdrawalOtp: {},
  addBankLink: {},
  verifyOtp: { customToken: 'token', user: ACTIVE_USER, isNewUser: false },
  createKycPageUrl: { url: 'https://kyc.example/page' },
  getWithdrawalTerms: { newBankLinkWaitHours: 24 },
  getDepositInfo: {
    bankCode: '970436',
    accountNumber: '1234567890',
    holderName: 'PHUSA',
    memoCode: 'PS12345678',
  },
  getStatement: {
    openingBalanceVnd: 0,
    closingBalanceVnd: balanceVnd,
    totals,
    days: [{ ...totals, date: '2027-01-04' }],
    commodities: [{ ...totals, ...contract }],
    lineCount: 1,
    lines: [{ ...deposit, sequence: 1, balanceVnd: deposit.amountVnd, transfer: deposit }],
    nextRange: null,
  },
};
