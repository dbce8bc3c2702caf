import { convertTicksToPrice, Refusal, SIDES } from '@phusa/core';
import pLimit from 'p-limit';
import { buildMarketUpdate } from '../exchange/recordingListener';

const CONCURRENCY = 6;
const START_PRICE = 3740;

/** Returns clients who place, amend and cancel orders at random, in thin markets that move as they do. */
export function createWorkload({ venue: { exchange }, contracts }, traders, random) {
  const limitOrders = [];
  const counts = { placed: 0, amended: 0, cancelled: 0, refused: 0 };
  let nextOrderNumber = 0;

  const getLast = ({ symbol }) => exchange.getMarket(symbol).last ?? START_PRICE;
  const getPriceAt = (contract, offset) =>
    convertTicksToPrice(getLast(contract) + offset, contract.tickSize);

  function movePrice(contract, change, size) {
    exchange.setMarket(contract.symbol, buildMarketUpdate(getLast(contract) + change, size));
  }

  function drawTerms(contract, side) {
    const drawPrice = (min, max) =>
      getPriceAt(contract, (side === 'Buy' ? 1 : -1) * random.drawInteger(min, max));
    const legs = { stopLoss: drawPrice(-12, -6), takeProfit: drawPrice(4, 10) };
    return random.drawItem([
      { type: 'Market' },
      { type: 'Market', ...legs },
      { type: 'Market', reduceOnly: true },
      { type: 'Limit', price: drawPrice(-2, 2) },
      { type: 'Limit', price: drawPrice(-10, -3) },
      { type: 'Limit', price: drawPrice(-4, 0), ...legs },
      { type: 'Limit', price: drawPrice(-6, -1), reduceOnly: true },
      { type: 'StopLoss', trigger: drawPrice(3, 8) },
      { type: 'TrailingStop', trailDistance: convertTicksToPrice(5, contract.tickSize) },
    ]);
  }

  /** Returns whether the request was accepted. Anything but a refusal fails the run. */
  async function submitRequest(trader, name, request, countName) {
    try {
      await trader.call(name, request);
      counts[countName] += 1;
      return true;
    } catch (error) {
      if (!(error instanceof Refusal)) {
        throw error;
      }
      counts.refused += 1;
      return false;
    }
  }

  /** Tries random orders until one is accepted. */
  async function placeOrder() {
    const [trader, contract, side] = [traders, contracts, SIDES].map(random.drawItem);
    const request = {
      id: `order${nextOrderNumber++}`,
      symbol: contract.symbol,
      side,
      qty: random.drawInteger(1, 5),
      ...drawTerms(contract, side),
    };
    if (!(await submitRequest(trader, 'placeOrder', request, 'placed'))) {
      await placeOrder();
    } else if (request.type === 'Limit') {
      limitOrders.push({ trader, contract, id: request.id });
    }
  }

  async function changeRecentOrder() {
    const { trader, contract, id } = random.drawItem(limitOrders.slice(-30));
    if (random.drawBoolean(0.4)) {
      await submitRequest(trader, 'cancelOrder', { id }, 'cancelled');
    } else {
      const price = getPriceAt(contract, random.drawInteger(-3, 3));
      await submitRequest(
        trader,
        'amendOrder',
        { id, price, qty: random.drawInteger(1, 5) },
        'amended',
      );
    }
  }

  async function runStep() {
    movePrice(random.drawItem(contracts), random.drawInteger(-2, 2), random.drawInteger(2, 8));
    await placeOrder();
    if (limitOrders.length > 0 && random.drawBoolean(0.5)) {
      await changeRecentOrder();
    }
  }

  return {
    counts,
    placeOrders: orderCount => pLimit(CONCURRENCY).map(Array.from({ length: orderCount }), runStep),
    refillBooks: () => contracts.forEach(contract => movePrice(contract, 0, 100_000)),
  };
}
