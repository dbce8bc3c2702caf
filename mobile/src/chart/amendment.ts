import {
  type CallableRequest,
  convertTicksToPrice,
  getSideSign,
  type Order,
  type Ticks,
} from '@phusa/core';

/** Returns the request that moves the line of `order` to `price`. */
export function buildAmendRequest(
  order: Order,
  price: Ticks,
  tickSize: number,
): CallableRequest<'amendOrder'> {
  const { id, side, type, trailPeak } = order;
  if (trailPeak !== null) {
    // A trailing stop's trigger follows from its peak and its distance.
    const trailDistance = (price - trailPeak) * getSideSign(side);
    return { id, trailDistance: convertTicksToPrice(trailDistance, tickSize) };
  }
  const decimalPrice = convertTicksToPrice(price, tickSize);
  return type === 'Limit' ? { id, price: decimalPrice } : { id, trigger: decimalPrice };
}
