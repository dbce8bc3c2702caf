import { Refusal } from '../api/refusal';
import type { Contract } from '../contracts';
import { getMarkPrice, type MarketSnapshot } from '../margin/valuation';
import { convertPriceToTicks } from '../prices';
import type { Ticks } from '../units';
import type { AmendOrderRequest, PlaceOrderRequest } from './callables';
import { getLegTriggers } from './legs';
import { getTrailTrigger } from './triggers';
import { LEG_NAMES, MAX_ORDER_QTY, type Order, type OrderTerms, type OrderType } from './types';

export type OrderInput = Omit<PlaceOrderRequest, 'id'>;
export type AmendmentInput = Omit<AmendOrderRequest, 'id'>;

const TYPE_FIELDS = ['price', 'trigger', 'trailDistance'] as const;
const PRICE_FIELDS = [...TYPE_FIELDS, ...LEG_NAMES];

type PriceField = (typeof PRICE_FIELDS)[number];

/** The one field of `TYPE_FIELDS` that each type needs. It takes none of the others. */
const REQUIRED_FIELDS: Record<OrderType, PriceField | null> = {
  Market: null,
  Limit: 'price',
  StopLoss: 'trigger',
  TakeProfit: 'trigger',
  TrailingStop: 'trailDistance',
};

const MAX_PRICE_TICKS = 1e9;

/** Throws the refusal `NotFound` if `symbol` is not listed. */
export function getListedContract(market: MarketSnapshot, symbol: string): Contract {
  const contract = market.contracts.get(symbol);
  if (!contract) {
    throw new Refusal('NotFound', { symbol });
  }
  return contract;
}

/** Converts a request to ticks. A refusal names the faulty field in `details.field`. */
export function parseOrderTerms(input: OrderInput, market: MarketSnapshot): OrderTerms {
  const { symbol, side, type, qty } = input;
  assertValidQty(qty, MAX_ORDER_QTY);
  for (const field of TYPE_FIELDS) {
    if (isGiven(input[field]) !== (field === REQUIRED_FIELDS[type])) {
      throw new Refusal('InvalidOrder', { field });
    }
  }
  return deriveTrailTrigger({
    symbol,
    side,
    type,
    qty,
    price: null,
    trigger: null,
    trailDistance: null,
    stopLoss: null,
    takeProfit: null,
    ...parsePriceFields(input, getListedContract(market, symbol)),
    trailPeak: type === 'TrailingStop' ? getMarkPrice(market.quotes.get(symbol)) : null,
    reduceOnly: input.reduceOnly ?? false,
    timeInForce: (type === 'Limit' ? input.timeInForce : null) ?? 'GoodTillCancelled',
  });
}

/** Returns the terms of `order` and its `legs` after `input`, which can change only fields that they have. */
export function parseAmendedTerms(
  order: Order,
  legs: Order[],
  input: AmendmentInput,
  market: MarketSnapshot,
): OrderTerms {
  const currentTerms: OrderTerms = { ...order, ...getLegTriggers(order.id, legs) };
  const qty = input.qty ?? order.qty;
  assertValidQty(qty, MAX_ORDER_QTY);
  for (const field of PRICE_FIELDS) {
    if (isGiven(input[field]) && currentTerms[field] === null) {
      throw new Refusal('InvalidOrder', { field });
    }
  }
  const prices = parsePriceFields(input, getListedContract(market, order.symbol));
  return deriveTrailTrigger({ ...currentTerms, ...prices, qty });
}

export function assertValidQty(qty: number, maxQty: number): void {
  if (!Number.isInteger(qty) || qty < 1 || qty > maxQty) {
    throw new Refusal('InvalidOrder', { field: 'qty' });
  }
}

/** Converts the decimal `price` of request field `field` to ticks. */
export function parsePriceField(field: PriceField, price: number, contract: Contract): Ticks {
  const ticks = convertPriceToTicks(price, contract.tickSize);
  const mustBePositive = field === 'trailDistance' || !contract.allowsNegativePrices;
  const isInRange = Math.abs(price / contract.tickSize) <= MAX_PRICE_TICKS;
  if (!isInRange || (mustBePositive && (ticks ?? price) <= 0)) {
    throw new Refusal('InvalidOrder', { field });
  }
  if (ticks === null) {
    throw new Refusal('OffTick', { field });
  }
  return ticks;
}

function parsePriceFields(
  input: AmendmentInput,
  contract: Contract,
): Partial<Record<PriceField, Ticks>> {
  const prices: Partial<Record<PriceField, Ticks>> = {};
  for (const field of PRICE_FIELDS) {
    const price = input[field];
    if (isGiven(price)) {
      prices[field] = parsePriceField(field, price, contract);
    }
  }
  return prices;
}

function deriveTrailTrigger(terms: OrderTerms): OrderTerms {
  const { side, trailPeak, trailDistance } = terms;
  return trailPeak === null || trailDistance === null
    ? terms
    : { ...terms, trigger: getTrailTrigger(side, trailPeak, trailDistance) };
}

function isGiven(value: number | null | undefined): value is number {
  return value !== null && value !== undefined;
}
