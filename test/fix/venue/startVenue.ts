import { createSimulatedExchange } from '../../../dev/market/simulatedExchange';
import {
  encodeBookChange,
  encodeSecurityStatus,
  encodeSnapshot,
  encodeTrade,
} from './marketMessages';
import { decodeRequest, encodePositions, encodeReport } from './orderMessages';
import { createCertificate } from './prepareVenue';
import { startQuickFixSession } from './quickFixSession';

/** Serves the simulated exchange through QuickFIX: one session for orders and one for market data. */
export async function startVenue() {
  const exchange = createSimulatedExchange();
  const client = exchange.createClient();
  const publishedBooks = new Map();
  const requestTypes = new Map();

  const orderHandlers = {
    D: message => client.sendOrder(decodeRequest(message)),
    F: message => client.cancelOrder(decodeRequest(message)),
    G: message => client.replaceOrder(decodeRequest(message)),
    H: message => client.requestOrderStatus(decodeRequest(message)),
    AN: message => encodePositions(message, exchange.listPositions()).forEach(orders.send),
  };

  function publishSnapshot({ symbol }) {
    const market = structuredClone(exchange.getMarket(symbol));
    publishedBooks.set(symbol, market);
    marketData.send(encodeSnapshot(market));
  }

  function handleSubscription({ MsgType, SubscriptionRequestType, Symbol: symbol }) {
    if (SubscriptionRequestType === '2') {
      publishedBooks.delete(symbol);
    } else if (MsgType === 'e') {
      marketData.send(encodeSecurityStatus(exchange.getMarket(symbol)));
    } else {
      client.subscribe([...publishedBooks.values(), { symbol }]);
      publishSnapshot({ symbol });
    }
  }

  const eventPublishers = {
    Statistics: publishSnapshot,
    Trade: trade => marketData.send(encodeTrade(trade)),
    TradingStatus: status => marketData.send(encodeSecurityStatus(status)),
    FeedLost: ({ symbol }) => marketData.send({ MsgType: 'Y', MDReqID: symbol }),
    Book(book) {
      marketData.send(encodeBookChange(publishedBooks.get(book.symbol), book));
      publishedBooks.set(book.symbol, book);
    },
  };

  const certificate = createCertificate();
  const [orders, marketData] = await Promise.all([
    startQuickFixSession({
      clientCompId: 'PHUSA',
      certificate,
      onMessage(message) {
        venue.receivedMessages.push(message);
        requestTypes.set(message.ClOrdID, message.MsgType);
        orderHandlers[message.MsgType](message);
      },
    }),
    startQuickFixSession({ clientCompId: 'PHUSA_MD', certificate, onMessage: handleSubscription }),
  ]);

  const venue = {
    exchange,
    certificate,
    orders,
    marketData,
    /** By MsgType. A test may replace one. */
    orderHandlers,
    /** Every application message that the order session accepted. */
    receivedMessages: [],
    /** Replace this to delay or repeat reports. */
    sendReport: message => orders.send(message),
    stop: () => Promise.all([orders.stop(), marketData.stop()]),
  };
  client.connect({
    onConnectionChange: () => {},
    onReport: async report =>
      venue.sendReport(encodeReport(report, requestTypes.get(report.clientOrderId))),
    onMarketEvent(event) {
      if (publishedBooks.has(event.symbol)) {
        eventPublishers[event.kind](event);
      }
    },
  });
  return venue;
}
