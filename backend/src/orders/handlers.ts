import {
  createAmendCommand,
  createCancelAllCommand,
  createCancelCommand,
  createCloseCommand,
  createPlaceCommand,
  createProtectCommand,
  type orderCallables,
} from '@phusa/core';
import type { Handlers } from '../functions/types';
import { queryOpenOrders } from './orderStore';
import { runOrderCommand } from './runOrderCommand';

export const orderHandlers: Handlers<typeof orderCallables> = {
  placeOrder: (context, user, request) =>
    runOrderCommand(context, user, createPlaceCommand(request)),

  amendOrder: (context, user, request) =>
    runOrderCommand(context, user, createAmendCommand(request)),

  cancelOrder: (context, user, { id }) => runOrderCommand(context, user, createCancelCommand(id)),

  cancelAllOrders: (context, user) =>
    runOrderCommand(context, user, createCancelAllCommand(), queryOpenOrders(context.db)),

  closePosition: (context, user, request) =>
    runOrderCommand(context, user, createCloseCommand(request)),

  protectPosition: (context, user, request) => {
    const exitsQuery = queryOpenOrders(context.db)
      .where('symbol', '==', request.symbol)
      .where('reduceOnly', '==', true);
    return runOrderCommand(context, user, createProtectCommand(request), exitsQuery);
  },
};
