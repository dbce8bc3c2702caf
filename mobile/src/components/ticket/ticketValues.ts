import {
  type Contract,
  getBookPrice,
  getMarkPrice,
  getOppositeSide,
  isExitOrder,
  isMarketOpen,
  type Locale,
  MAX_ORDER_QTY,
  type OrderContext,
  type OrderInput,
  type Quote,
  type Side,
  type Ticks,
  type TimeInForce,
} from '@phusa/core';
import type { TicketParams } from '../../navigation/types';
import { formatPriceText } from './fieldValues';
import { NO_LEGS, type OrderValues, parseOrderValues } from './orderValues';

export type TicketValues = OrderValues & {
  timeInForce: TimeInForce;
  reduceOnly: boolean;
  hasLegs: boolean;
};

export function createTicketValues(
  params: TicketParams,
  contract: Contract,
  { account, market }: OrderContext,
  locale: Locale,
): TicketValues {
  const { symbol, side, price, stopLoss, takeProfit } = params;
  const qty = Math.min(params.qty ?? 1, MAX_ORDER_QTY);
  const formatText = (ticks?: Ticks): string => formatPriceText(ticks, contract, locale);
  const defaultType = price === undefined && isMarketOpen(market, symbol) ? 'Market' : 'Limit';
  const type = params.type ?? defaultType;
  const defaultPrice = type === 'Limit' ? getRestingPrice(side, market.quotes.get(symbol)) : null;
  return {
    side,
    type,
    qty: String(qty),
    price: formatPriceText(price ?? defaultPrice, contract, locale),
    trigger: formatText(params.trigger),
    trailDistance: '',
    timeInForce: 'GoodTillCancelled',
    reduceOnly: isExitOrder({ symbol, side, qty, reduceOnly: false }, account),
    hasLegs: stopLoss !== undefined || takeProfit !== undefined,
    legs: { unit: 'price', stopLoss: formatText(stopLoss), takeProfit: formatText(takeProfit) },
  };
}

/** Returns the default limit price: the best one on the order's own side of the book. */
export function getRestingPrice(side: Side, quote: Quote | undefined): Ticks | null {
  return getBookPrice(getOppositeSide(side), quote) ?? getMarkPrice(quote);
}

/** Returns null while a field is missing or invalid. */
export function parseTicketValues(
  values: TicketValues,
  contract: Contract,
  quote: Quote | undefined,
): OrderInput | null {
  const { side, type, timeInForce, reduceOnly, hasLegs } = values;
  const legs = hasLegs && !reduceOnly ? values.legs : NO_LEGS;
  const fields = parseOrderValues({ ...values, legs }, contract, quote);
  return fields && { ...fields, symbol: contract.symbol, side, type, timeInForce, reduceOnly };
}
