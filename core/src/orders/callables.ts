import { z } from 'zod';
import { clientIdSchema, documentIdSchema, symbolSchema } from '../api/schemas';
import type { CallableSpecs } from '../api/types';
import { type Order, ORDER_TYPES, SIDES, TIMES_IN_FORCE } from './types';

export type OrderRefusalCode =
  | 'InvalidOrder'
  | 'OffTick'
  | 'ContractNotOpen'
  | 'SessionClosed'
  | 'InsufficientMargin'
  | 'ExceedsPosition'
  | 'WrongSide'
  | 'CloseOnly'
  | 'NotWorking'
  | 'AmendPending'
  | 'AlreadyFilled'
  | 'TooManyOpenOrders';

/** Requests carry decimal prices, as quoted. The server converts them to ticks. */
const priceSchema = z.number().nullish();

export const orderCallables = {
  placeOrder: {
    access: 'client',
    request: z.object({
      id: clientIdSchema,
      symbol: symbolSchema,
      side: z.enum(SIDES),
      type: z.enum(ORDER_TYPES),
      qty: z.number(),
      price: priceSchema,
      trigger: priceSchema,
      trailDistance: priceSchema,
      stopLoss: priceSchema,
      takeProfit: priceSchema,
      reduceOnly: z.boolean().nullish(),
      timeInForce: z.enum(TIMES_IN_FORCE).nullish(),
    }),
    response: z.custom<Order>(),
  },
  amendOrder: {
    access: 'client',
    request: z.object({
      id: documentIdSchema,
      qty: z.number().nullish(),
      price: priceSchema,
      trigger: priceSchema,
      trailDistance: priceSchema,
      stopLoss: priceSchema,
      takeProfit: priceSchema,
    }),
    response: z.custom<Order>(),
  },
  cancelOrder: {
    access: 'client',
    request: z.object({ id: documentIdSchema }),
    response: z.custom<Order>(),
  },
  cancelAllOrders: {
    access: 'client',
    request: z.object({}),
    response: z.custom<{ orderCount: number }>(),
  },
  /** Places reduce-only orders of at most 100 lots each: Limit if `price` is given, else Market. */
  closePosition: {
    access: 'client',
    request: z.object({
      id: clientIdSchema,
      symbol: symbolSchema,
      qty: z.number(),
      price: priceSchema,
    }),
    response: z.custom<Order[]>(),
  },
  /** Replaces the position's Stop Loss and Take Profit orders in one commit. A null price removes that leg. */
  protectPosition: {
    access: 'client',
    request: z.object({
      id: clientIdSchema,
      symbol: symbolSchema,
      stopLoss: priceSchema,
      takeProfit: priceSchema,
    }),
    response: z.custom<Order[]>(),
  },
} satisfies CallableSpecs;

type RequestOf<Name extends keyof typeof orderCallables> = z.output<
  (typeof orderCallables)[Name]['request']
>;

export type PlaceOrderRequest = RequestOf<'placeOrder'>;
export type AmendOrderRequest = RequestOf<'amendOrder'>;
export type ClosePositionRequest = RequestOf<'closePosition'>;
export type ProtectPositionRequest = RequestOf<'protectPosition'>;
