import { storeCandles } from '@phusa/backend/candles/candleStore';
import type { FunctionsContext } from '@phusa/backend/context';
import { getQuoteDetails } from '@phusa/backend/market/readMarket';
import { getContracts } from '@phusa/backend/store/collections';
import { type Contract, DAY_MS, getSessionState, type LiveCandles, MINUTE_MS } from '@phusa/core';
import { listHistorySteps } from '../candles/historySteps';
import { generateSampleHistory } from '../candles/sampleHistory';
import { getIndicativePrice } from '../catalogue/indicativePrices';
import type { Seed } from './seedDatabase';

const HISTORY_DAY_COUNT = 700;

/** A test stack must start quickly, so only Arabica coffee gets a history there. */
const TEST_PRODUCT_CODE = 'KCE';

/** Gives each sample contract a candle history up to now. A later start fills the time since its last candle. */
export const seedCandles: Seed = async (context, { isSelfDriven, hasRealHours }) => {
  const { docs } = await getContracts(context.db).where('status', '==', 'Open').get();
  const contracts = docs
    .map(snapshot => snapshot.data())
    .filter(contract => isSelfDriven || contract.productCode === TEST_PRODUCT_CODE);
  await Promise.all(contracts.map(contract => extendHistory(context, contract, hasRealHours)));
};

async function extendHistory(
  { db, clock }: FunctionsContext,
  contract: Contract,
  hasRealHours: boolean,
): Promise<void> {
  const { symbol } = contract;
  const now = clock.now();
  const detailRef = getQuoteDetails(db).doc(symbol);
  const savedCandles = (await detailRef.get()).data()?.liveCandles ?? {};
  const lastMinute = savedCandles['1m'];
  const endPrice = lastMinute?.c ?? getIndicativePrice(contract);
  const firstDayStart = (Math.floor(now / DAY_MS) - HISTORY_DAY_COUNT) * DAY_MS;
  const startTime = lastMinute ? lastMinute.t + MINUTE_MS : firstDayStart;
  const steps = listHistorySteps({
    startTime,
    endTime: now,
    getSession: hasRealHours ? time => getSessionState(contract, time) : null,
  });
  if (endPrice === null || steps.length === 0) {
    return;
  }

  const seed = `${contract.commodity} ${startTime}`;
  const history = generateSampleHistory({ seed, steps, liveCandles: savedCandles, endPrice });
  await storeCandles(
    db,
    history.flatMap(({ timeframe, candles }) =>
      candles.map(candle => ({ symbol, timeframe, candle })),
    ),
  );

  // The gateway continues from these candles when it starts.
  const liveCandles: LiveCandles = { ...savedCandles };
  for (const { timeframe, candles } of history.filter(entry => entry.candles.length > 0)) {
    liveCandles[timeframe] = candles[candles.length - 1];
  }
  await detailRef.set({
    symbol,
    bids: [],
    asks: [],
    high: liveCandles['1D']?.h ?? null,
    low: liveCandles['1D']?.l ?? null,
    liveCandles,
    sessionWindows: [],
    sessionChangesAt: null,
    ts: now,
  });
}
