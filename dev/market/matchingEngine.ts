import type {
  CancelRequest,
  ExchangeClient,
  ExchangeOrderKey,
  ExchangeOrderState,
  ExchangePosition,
  ExchangeReport,
} from '@phusa/backend/exchange/types';
import { getSideSign, type IsoDate, type Lots, type Ticks } from '@phusa/core';
import type { SimulatedMarket, SimulatedOrder } from './types';

export type OrderEntry = Pick<
  ExchangeClient,
  'sendOrder' | 'replaceOrder' | 'cancelOrder' | 'requestOrderStatus'
>;

export type MatchingEngine = OrderEntry & {
  /** Fills, at their own price, the resting orders that the book of `symbol` crosses. */
  matchRestingOrders: (symbol: string) => void;
  expireDayOrders: (symbol: string) => void;
  listOrders: () => SimulatedOrder[];
  listPositions: () => ExchangePosition[];
};

export type MatchingEngineOptions = {
  savedOrders: SimulatedOrder[];
  getMarket: (symbol: string) => SimulatedMarket;
  getTradeDate: () => IsoDate;
  onReport: (report: ExchangeReport) => void;
  onBookChange: (market: SimulatedMarket) => void;
};

/** Matches our orders against each market's book, never against each other. */
export function createMatchingEngine(options: MatchingEngineOptions): MatchingEngine {
  const { getMarket, onReport } = options;
  const orders = [...options.savedOrders];
  const ordersById = new Map(orders.flatMap(order => order.knownIds.map(id => [id, order])));

  function reportState(
    kind: 'Accepted' | 'Replaced' | 'Cancelled' | 'Expired' | 'Status',
    order: SimulatedOrder,
    request: ExchangeOrderKey | CancelRequest = order,
  ): void {
    onReport({ ...getReportHeader(request), kind, order: getOrderState(order) });
  }

  function fillOrder(order: SimulatedOrder, qty: Lots, price: Ticks): void {
    order.filledQty += qty;
    order.status = order.filledQty === order.qty ? 'Filled' : 'Working';
    const executionId = `${order.knownIds[0]}x${order.filledQty}`;
    onReport({
      ...getReportHeader(order),
      kind: 'Fill',
      order: getOrderState(order),
      execution: { executionId, tradeDate: options.getTradeDate(), qty, price },
    });
  }

  /** Fills at `fillPrice`, or at each level's price when it is null. */
  function matchOrder(order: SimulatedOrder, fillPrice: Ticks | null): void {
    const market = getMarket(order.symbol);
    const levels = order.side === 'Buy' ? market.asks : market.bids;
    const initialFilledQty = order.filledQty;
    while (order.status === 'Working' && levels.length > 0 && isCrossed(order, levels[0].price)) {
      const [level] = levels;
      const qty = Math.min(level.qty, order.qty - order.filledQty);
      level.qty -= qty;
      if (level.qty === 0) {
        levels.shift();
      }
      fillOrder(order, qty, fillPrice ?? level.price);
    }
    if (order.filledQty > initialFilledQty) {
      options.onBookChange(market);
    }
  }

  function findMarketRejectReason(symbol: string): string | null {
    const { isHalted, isSessionOpen } = getMarket(symbol);
    if (isHalted) {
      return 'Trading is halted';
    }
    return isSessionOpen ? null : 'The session is closed';
  }

  /** Returns the order that `request` takes over, or null after rejecting the request. */
  function acceptRequest(
    request: CancelRequest,
    findRejectReason: (order: SimulatedOrder) => string | null = () => null,
  ): SimulatedOrder | null {
    const rejectRequest = (reason: string): null => {
      onReport({ ...getReportHeader(request), kind: 'RequestRejected', reason });
      return null;
    };
    const order = ordersById.get(request.originalClientOrderId);
    if (!order) {
      return rejectRequest('Unknown order');
    }
    if (order.status !== 'Working' || order.clientOrderId !== request.originalClientOrderId) {
      return rejectRequest('Too late');
    }
    const rejectReason = findRejectReason(order);
    if (rejectReason) {
      return rejectRequest(rejectReason);
    }
    order.clientOrderId = request.clientOrderId;
    order.knownIds.push(request.clientOrderId);
    ordersById.set(request.clientOrderId, order);
    return order;
  }

  function requestOrderStatus(request: ExchangeOrderKey): void {
    const order = ordersById.get(request.clientOrderId);
    if (order) {
      reportState('Status', order, request);
    } else {
      onReport({ ...getReportHeader(request), kind: 'UnknownOrder' });
    }
  }

  function listWorkingOrders(symbol: string): SimulatedOrder[] {
    return orders.filter(order => order.symbol === symbol && order.status === 'Working');
  }

  return {
    sendOrder(request) {
      if (ordersById.has(request.clientOrderId)) {
        requestOrderStatus(request);
        return;
      }
      const rejectReason = findMarketRejectReason(request.symbol);
      const order: SimulatedOrder = {
        ...request,
        status: rejectReason ? 'Rejected' : 'Working',
        filledQty: 0,
        knownIds: [request.clientOrderId],
      };
      orders.push(order);
      ordersById.set(order.clientOrderId, order);
      if (rejectReason) {
        onReport({ ...getReportHeader(order), kind: 'Rejected', reason: rejectReason });
        return;
      }
      reportState('Accepted', order);
      matchOrder(order, null);
      if (order.price === null && order.status === 'Working') {
        order.status = 'Cancelled';
        reportState('Cancelled', order);
      }
    },
    replaceOrder(request) {
      const { qty, price, timeInForce } = request;
      const order = acceptRequest(request, ({ filledQty, symbol }) =>
        qty > filledQty ? findMarketRejectReason(symbol) : 'The quantity is already filled',
      );
      if (order) {
        Object.assign(order, { qty, price, timeInForce });
        reportState('Replaced', order, request);
        matchOrder(order, null);
      }
    },
    cancelOrder(request) {
      const order = acceptRequest(request);
      if (order) {
        order.status = 'Cancelled';
        reportState('Cancelled', order, request);
      }
    },
    requestOrderStatus,
    matchRestingOrders(symbol) {
      if (!findMarketRejectReason(symbol)) {
        for (const order of listWorkingOrders(symbol).sort(comparePricePriority)) {
          matchOrder(order, order.price);
        }
      }
    },
    expireDayOrders(symbol) {
      for (const order of listWorkingOrders(symbol)) {
        if (order.timeInForce === 'Day') {
          order.status = 'Expired';
          reportState('Expired', order);
        }
      }
    },
    listOrders: () => orders,
    listPositions: () => sumPositions(orders),
  };
}

function getReportHeader(
  request: ExchangeOrderKey & Partial<CancelRequest>,
): ExchangeOrderKey & Pick<ExchangeReport, 'originalClientOrderId'> {
  const { clientOrderId, accountId, symbol, side, originalClientOrderId = null } = request;
  return { clientOrderId, accountId, symbol, side, originalClientOrderId };
}

function getOrderState({ status, qty, price, filledQty }: SimulatedOrder): ExchangeOrderState {
  return { status, qty, price, filledQty };
}

function isCrossed(order: SimulatedOrder, levelPrice: Ticks): boolean {
  return order.price === null || getSideSign(order.side) * (order.price - levelPrice) >= 0;
}

/** Sorts the highest buys and the lowest sells first. */
function comparePricePriority(first: SimulatedOrder, second: SimulatedOrder): number {
  return (
    getSideSign(second.side) * (second.price ?? 0) - getSideSign(first.side) * (first.price ?? 0)
  );
}

function sumPositions(orders: SimulatedOrder[]): ExchangePosition[] {
  const positions = new Map<string, ExchangePosition>();
  for (const order of orders) {
    const { accountId, symbol } = order;
    const key = `${accountId} ${symbol}`;
    const netQty = (positions.get(key)?.netQty ?? 0) + getSideSign(order.side) * order.filledQty;
    positions.set(key, { accountId, symbol, netQty });
  }
  return [...positions.values()].filter(position => position.netQty !== 0);
}
