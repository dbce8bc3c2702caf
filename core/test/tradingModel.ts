import { convertMarketStep } from '../../dev/market/marketUpdates';
import { createSimulatedExchange } from '../../dev/market/simulatedExchange';
import { createMovableClock } from '../../dev/stack/movableClock';
import {
  collectChanges,
  createAccount,
  createAmendCommand,
  createCancelCommand,
  createDraft,
  createPlaceCommand,
  DEFAULT_RISK_SETTINGS,
  EXCHANGE_ORDER_ID_LENGTH,
  getExposure,
  isClaimed,
  isOpenOrder,
  isWatchingTrades,
  listStatusRequests,
  postToLedger,
  reviewAccount,
} from '../src';
import { buildContract, buildQuote } from './builders';

export const START_TIME = Date.UTC(2027, 0, 4, 12);

const SEND_METHODS = { New: 'sendOrder', Replace: 'replaceOrder', Cancel: 'cancelOrder' };

/**
 * One account, decided by the pure rules and trading on the simulated exchange, with no database.
 * Messages and reports wait in `wire` until `settle`, so a test can reorder, repeat or drop them.
 * Every market starts at 186.95 / 187.00, and `symbol` defaults to the first contract's.
 */
export function createTradingModel({
  balanceVnd = 50_000_000,
  contracts = [buildContract()],
} = {}) {
  const clock = createMovableClock(START_TIME);
  const exchange = createSimulatedExchange({ clock });
  const client = exchange.createClient();
  const contractsBySymbol = new Map(contracts.map(contract => [contract.symbol, contract]));
  const defaultSymbol = contracts[0].symbol;
  const deposit = postToLedger(createAccount('user'), {
    kind: 'Deposit',
    amountVnd: balanceVnd,
    sourceId: 'deposit',
    symbol: null,
    createdAt: START_TIME,
  });
  const state = {
    account: deposit.account,
    orders: {},
    ledger: [deposit.entry],
    fills: [],
    notices: [],
  };
  const wire = { messages: [], reports: [] };
  const reportHistory = [];
  let claimCount = 0;

  client.connect({
    onConnectionChange: () => {},
    onMarketEvent: () => {},
    async onReport(report) {
      wire.reports.push(report);
      reportHistory.push(report);
    },
  });

  function getQuote(symbol) {
    const { bids, asks, last, isSessionOpen, isFeedCut, isHalted } = exchange.getMarket(symbol);
    const book = { bid: bids[0]?.price ?? null, ask: asks[0]?.price ?? null };
    return buildQuote({ symbol, ...book, last, isSessionOpen, isHalted, isFeedFresh: !isFeedCut });
  }

  function commitDecision(applyRule) {
    const quotes = new Map(contracts.map(({ symbol }) => [symbol, getQuote(symbol)]));
    const market = { contracts: contractsBySymbol, quotes };
    const draft = createDraft(state.account, Object.values(state.orders), market, clock.now());
    const result = applyRule(draft);
    const changes = collectChanges(draft);
    state.account = changes.account;
    changes.orders.forEach(order => (state.orders[order.id] = order));
    state.ledger.push(...changes.ledgerEntries);
    state.fills.push(...changes.fills);
    state.notices.push(...changes.notices);
    wire.messages.push(...changes.messages);
    return result;
  }

  function runReview({
    reports = [],
    hits = [],
    isRiskCheckDue = false,
    connectedSince = START_TIME,
  } = {}) {
    return commitDecision(draft =>
      reviewAccount(
        draft,
        { reports, hits, isRiskCheckDue },
        {
          riskSettings: DEFAULT_RISK_SETTINGS,
          connectedSince,
          getTradingDay: (symbol, time) =>
            exchange.calendar(contractsBySymbol.get(symbol), time).tradingDay,
          createExchangeOrderId: () =>
            String((claimCount += 1)).padStart(EXCHANGE_ORDER_ID_LENGTH, 'X'),
        },
      ),
    );
  }

  /** Delivers the waiting messages, and removes and returns the waiting reports. */
  function takeReports() {
    wire.messages.splice(0).forEach(({ kind, request }) => client[SEND_METHODS[kind]](request));
    return wire.reports.splice(0);
  }

  /** Reviews until nothing is on the wire. `arrange` may reorder or repeat each wave of reports. */
  function drainReports(arrange = reports => reports) {
    do {
      arrange(takeReports()).forEach(report => runReview({ reports: [report] }));
      runReview({ isRiskCheckDue: true });
    } while (wire.messages.length > 0);
  }

  /** Changes the market and shows the trade to every trigger before any report that it caused. */
  function printMarket(step, symbol = defaultSymbol) {
    exchange.setMarket(symbol, convertMarketStep(contractsBySymbol.get(symbol), step));
    const price = exchange.getMarket(symbol).last;
    const watchingOrders = listOpenOrders().filter(
      order => order.symbol === symbol && isWatchingTrades(order),
    );
    runReview({ hits: watchingOrders.map(({ id }) => ({ orderId: id, price, trailPeak: price })) });
  }

  const listOpenOrders = () => Object.values(state.orders).filter(isOpenOrder);
  const runCommand = command =>
    commitDecision(draft => command.apply(draft, { kycState: 'Active' }));
  const actions = {
    place: request =>
      runCommand(createPlaceCommand({ symbol: defaultSymbol, type: 'Market', ...request })),
    amend: request => runCommand(createAmendCommand(request)),
    cancel: orderId => runCommand(createCancelCommand(orderId)),
  };
  contracts.forEach(({ symbol }) => printMarket({ bid: 186.95, ask: 187, last: 187 }, symbol));

  return {
    ...actions,
    state,
    wire,
    reportHistory,
    clock,
    exchange,
    runCommand,
    runReview,
    takeReports,
    drainReports,
    printMarket,
    listOpenOrders,
    placeAndSettle(request) {
      actions.place(request);
      drainReports();
    },
    requestStatuses() {
      listOpenOrders()
        .filter(isClaimed)
        .flatMap(listStatusRequests)
        .forEach(client.requestOrderStatus);
    },
    getNetQty: (symbol = defaultSymbol) => getExposure(state.account, symbol).netQty,
    listNotices: kind => state.notices.filter(notice => notice.kind === kind),
  };
}
