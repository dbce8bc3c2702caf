// Compares the database with the exchange's own record. Each function returns a list of problems.
import { checkAccounts } from '@phusa/backend/reconciliation/checkAccounts';
import {
  getAccounts,
  getFills,
  getIncidents,
  getOrders,
  getPositions,
} from '@phusa/backend/store/collections';
import { isAwaitingExchange, isOpenOrder, OPEN_ORDER_STATUSES } from '@phusa/core';

const sumBy = (items, getValue) => items.reduce((sum, item) => sum + getValue(item), 0);

function compareLines(subject, ourLines, exchangeLines) {
  const surpluses = new Map();
  ourLines.forEach(line => surpluses.set(line, (surpluses.get(line) ?? 0) + 1));
  exchangeLines.forEach(line => surpluses.set(line, (surpluses.get(line) ?? 0) - 1));
  return [...surpluses]
    .filter(([, surplus]) => surplus !== 0)
    .map(
      ([line, surplus]) =>
        `${subject} only in the ${surplus > 0 ? 'database' : 'exchange'}: ${line}`,
    );
}

/** A fired Take Profit may rest again, since it trades only while its trigger is reached. */
function isWaiting(order) {
  const { type, status, pendingRequest, firedAt } = order;
  const isUnsent = type === 'Market' || (type === 'Limit' && status === 'Pending');
  return (
    isUnsent || pendingRequest || isAwaitingExchange(order) || (firedAt && type !== 'TakeProfit')
  );
}

/** No order waits for the exchange, and the open Limit orders are exactly those working there. */
export async function findStuckOrders({ context, venue }) {
  const { docs } = await getOrders(context.db).where('status', 'in', OPEN_ORDER_STATUSES).get();
  const openOrders = docs.map(snapshot => snapshot.data());
  const formatOrder = order =>
    [
      order.userId ?? order.accountId,
      order.symbol,
      order.side,
      order.qty - order.filledQty,
      order.price,
    ].join(' ');
  return [
    ...openOrders.filter(isWaiting).map(order => `Stuck order: ${JSON.stringify(order)}`),
    ...compareLines(
      'Working order',
      openOrders.filter(order => order.type === 'Limit').map(formatOrder),
      venue.exchange
        .listOrders()
        .filter(order => order.status === 'Working')
        .map(formatOrder),
    ),
  ];
}

/** After every order was cancelled: nothing is open, and fills, positions and balances agree. */
export async function findDiscrepancies(deployment, exchangeFills, depositVnd) {
  const [orders, fills, positions, accounts] = await Promise.all(
    [getOrders, getFills, getPositions, getAccounts].map(deployment.readAll),
  );
  const [contract] = deployment.contracts;
  const getTicks = report => Math.round(report.LastPx / contract.tickSize);
  const formatPosition = ({ userId, accountId, symbol, netQty }) =>
    `${userId ?? accountId} ${symbol} ${netQty}`;

  function isOrderConsistent(order) {
    const orderFills = fills.filter(
      fill => fill.userId === order.userId && fill.orderId === order.id,
    );
    const filledQty = sumBy(orderFills, fill => fill.qty);
    return !isOpenOrder(order) && filledQty === order.filledQty && filledQty <= order.qty;
  }

  // Realised P/L depends on the order of booking. The balance less the cost of open lots does not.
  function findBalanceProblems({ userId, balanceVnd, exposures }) {
    const reports = exchangeFills.filter(report => report.Account === userId);
    const paidTicks = sumBy(
      reports,
      report => (report.Side === '1' ? 1 : -1) * report.LastQty * getTicks(report),
    );
    const heldTicks = sumBy(Object.values(exposures), ({ netQty, avgPrice }) => netQty * avgPrice);
    const feesVnd = sumBy(reports, report => report.LastQty * contract.feePerLotVnd);
    const expectedVnd = depositVnd - feesVnd + (heldTicks - paidTicks) * contract.tickValueVnd;
    const roundingVnd = reports.length / 2;
    return Math.abs(balanceVnd - expectedVnd) <= roundingVnd
      ? []
      : [`Balance of ${userId} is ${balanceVnd}, expected ${expectedVnd}`];
  }

  const holdsOrderMargin = ({ exposures }) =>
    Object.values(exposures).some(({ openBuyQty, openSellQty }) => openBuyQty || openSellQty);

  return [
    ...compareLines(
      'Fill',
      fills.map(fill => [fill.userId, fill.executionId, fill.qty, fill.price].join(' ')),
      exchangeFills.map(report =>
        [report.Account, report.ExecID, report.LastQty, getTicks(report)].join(' '),
      ),
    ),
    ...compareLines(
      'Position',
      positions.map(formatPosition),
      deployment.venue.exchange.listPositions().map(formatPosition),
    ),
    ...orders
      .filter(order => !isOrderConsistent(order))
      .map(order => `Open or doubled order: ${JSON.stringify(order)}`),
    ...accounts.flatMap(findBalanceProblems),
    ...accounts.filter(holdsOrderMargin).map(({ userId }) => `${userId} holds margin for no order`),
  ];
}

export async function findIncidents({ context, readAll }) {
  await checkAccounts(context);
  return (await readAll(getIncidents)).map(incident => `Incident: ${JSON.stringify(incident)}`);
}
