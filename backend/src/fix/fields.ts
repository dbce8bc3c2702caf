import { convertPriceToTicks, getPriceDecimals, type Lots, type Ticks } from '@phusa/core';

/** A received message, or one instance of a repeating group in it. */
export type FieldReader = { getString: (name: string) => string | null };

/** An outgoing message body: fields, components and repeating groups by their dictionary names. */
export type MessageBody = Record<string, unknown>;

export type OutgoingMessage = { type: string; body: MessageBody };

export const PRINTABLE_ASCII = /^[ -~]*$/;

/** jspurefix writes strings as they are, so a delimiter in one would start a field of its own. */
export function assertPrintable(body: object): void {
  for (const [name, value] of Object.entries(body)) {
    if (typeof value === 'string' && !PRINTABLE_ASCII.test(value)) {
      throw new RangeError(`FIX field ${name} must contain printable ASCII only`);
    }
    if (typeof value === 'object' && value !== null) {
      assertPrintable(value);
    }
  }
}

export function readText(fields: FieldReader, name: string): string {
  const text = fields.getString(name);
  if (!text) {
    throw new RangeError(`FIX field ${name} is missing`);
  }
  return text;
}

export function readEnum<Value>(
  fields: FieldReader,
  name: string,
  valuesByCode: Record<string, Value>,
): Value {
  const code = readText(fields, name);
  if (!Object.hasOwn(valuesByCode, code)) {
    throw new RangeError(`FIX field ${name} has the unsupported value ${code}`);
  }
  return valuesByCode[code];
}

export function readLots(fields: FieldReader, name: string): Lots {
  const qty = Number(readText(fields, name));
  if (!Number.isSafeInteger(qty) || qty < 0) {
    throw new RangeError(`FIX field ${name} must be a non-negative integer, got ${qty}`);
  }
  return qty;
}

export function readTicks(fields: FieldReader, name: string, tickSize: number): Ticks {
  const price = readText(fields, name);
  const ticks = convertPriceToTicks(Number(price), tickSize);
  if (ticks === null) {
    throw new RangeError(`FIX field ${name} must be a multiple of ${tickSize}, got ${price}`);
  }
  return ticks;
}

/** FIX forbids exponents, so a price is written as text with the decimals of its tick size. */
export function encodePrice(price: Ticks, tickSize: number): string {
  return (price * tickSize).toFixed(getPriceDecimals(tickSize));
}
