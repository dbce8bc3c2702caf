import {
  type AmendmentInput,
  type Contract,
  convertTicksToPrice,
  getLegTriggerAt,
  getMarkPrice,
  getEntryPrice,
  getTrailTrigger,
  LEG_NAMES,
  type LegName,
  type LegTriggers,
  type Locale,
  MAX_ORDER_QTY,
  type Order,
  type OrderType,
  type Quote,
  type Side,
  type Ticks,
} from '@phusa/core';
import { formatPriceText, parseCount, parseTicks } from './fieldValues';

export const MAX_TICK_DISTANCE = 99_999;

export const LEG_UNITS = ['price', 'ticks'] as const;

/** The typed Stop Loss and Take Profit. Empty text means no such leg. */
export type LegValues = Record<LegName, string> & { unit: (typeof LEG_UNITS)[number] };

/** The position or entry order that legs protect. Tick distances count from `price`. */
export type LegEntry = { contract: Contract; side: Side; price: Ticks | null };

/** The text of the order fields. `trailDistance` is in ticks. */
export type OrderValues = Record<'qty' | 'price' | 'trigger' | 'trailDistance', string> & {
  type: OrderType;
  side: Side;
  legs: LegValues;
};

type Levels = Pick<Order, 'price' | 'trigger' | 'trailDistance'>;

export const NO_LEGS: LegValues = { unit: 'price', stopLoss: '', takeProfit: '' };

/** The field that sets the level of each order type. */
export const LEVEL_FIELDS: Record<OrderType, keyof Levels | null> = {
  Market: null,
  Limit: 'price',
  StopLoss: 'trigger',
  TakeProfit: 'trigger',
  TrailingStop: 'trailDistance',
};

/** Returns null when the leg's text is empty or invalid. */
export function parseLeg(values: LegValues, legName: LegName, entry: LegEntry): Ticks | null {
  if (values.unit === 'price') {
    return parseTicks(values[legName], entry.contract);
  }
  const distance = parseCount(values[legName], MAX_TICK_DISTANCE);
  return distance === null || entry.price === null
    ? null
    : getLegTriggerAt(entry.side, legName, entry.price, distance);
}

/** Returns null when a leg has invalid text, so that a mistyped stop is never dropped silently. */
export function parseLegs(values: LegValues, entry: LegEntry): LegTriggers | null {
  const triggers = {
    stopLoss: parseLeg(values, 'stopLoss', entry),
    takeProfit: parseLeg(values, 'takeProfit', entry),
  };
  const isValid = LEG_NAMES.every(name => triggers[name] !== null || values[name].trim() === '');
  return isValid ? triggers : null;
}

/** Restates both legs in `unit`. A price on the wrong side of the entry becomes a negative distance. */
export function convertLegUnit(
  values: LegValues,
  unit: LegValues['unit'],
  entry: LegEntry,
  locale: Locale,
): LegValues {
  function convertLeg(legName: LegName): string {
    const trigger = parseLeg(values, legName, entry);
    if (unit === 'price') {
      return formatPriceText(trigger, entry.contract, locale);
    }
    const direction = getLegTriggerAt(entry.side, legName, 0, 1);
    return trigger === null || entry.price === null
      ? ''
      : String((trigger - entry.price) * direction);
  }
  return unit === values.unit
    ? values
    : { unit, stopLoss: convertLeg('stopLoss'), takeProfit: convertLeg('takeProfit') };
}

export function getLegEntry(values: OrderValues, contract: Contract, quote?: Quote): LegEntry {
  const { side } = values;
  const levels = parseLevels(values, contract);
  const markPrice = getMarkPrice(quote);
  if (levels && levels.trailDistance !== null && markPrice !== null) {
    return { contract, side, price: getTrailTrigger(side, markPrice, levels.trailDistance) };
  }
  return { contract, side, price: levels && getEntryPrice(levels, quote) };
}

/** Converts `values` to the decimal fields of a request. Returns null while any is missing or invalid. */
export function parseOrderValues(
  values: OrderValues,
  contract: Contract,
  quote?: Quote,
): (AmendmentInput & { qty: number }) | null {
  const qty = parseCount(values.qty, MAX_ORDER_QTY);
  const levels = parseLevels(values, contract);
  const legs = parseLegs(values.legs, getLegEntry(values, contract, quote));
  return qty !== null && levels && legs
    ? { qty, ...convertToPrices({ ...levels, ...legs }, contract) }
    : null;
}

export function convertToPrices<Field extends string>(
  fields: Record<Field, Ticks | null>,
  { tickSize }: Contract,
): Record<Field, number | null> {
  const entries = Object.entries<Ticks | null>(fields).map(([field, ticks]) => [
    field,
    ticks === null ? null : convertTicksToPrice(ticks, tickSize),
  ]);
  return Object.fromEntries(entries);
}

/** Ignores the fields that `values.type` does not use. */
function parseLevels(values: OrderValues, contract: Contract): Levels | null {
  const levels: Levels = { price: null, trigger: null, trailDistance: null };
  const field = LEVEL_FIELDS[values.type];
  if (field === null) {
    return levels;
  }
  const ticks =
    field === 'trailDistance'
      ? parseCount(values[field], MAX_TICK_DISTANCE)
      : parseTicks(values[field], contract);
  return ticks === null ? null : { ...levels, [field]: ticks };
}
