import { encodePrice } from './orderMessages';

const UPDATE_ACTIONS = { New: '0', Change: '1', Delete: '2' };

function encodeEntry(MDEntryType, { price, qty }) {
  return { MDEntryType, MDEntryPx: encodePrice(price), MDEntrySize: qty };
}

function encodeLevels({ bids, asks }) {
  return [
    ...bids.map(level => encodeEntry('0', level)),
    ...asks.map(level => encodeEntry('1', level)),
  ];
}

export function encodeSnapshot(market) {
  const statistics = {
    2: market.last,
    6: market.previousSettlement,
    7: market.high,
    8: market.low,
  };
  const statisticEntries = Object.entries(statistics)
    .filter(([, price]) => price !== null)
    .map(([type, price]) => encodeEntry(type, { price }));
  return {
    MsgType: 'W',
    MDReqID: market.symbol,
    Symbol: market.symbol,
    NoMDEntries: [...encodeLevels(market), ...statisticEntries],
  };
}

function encodeIncrements(symbol, entries) {
  const NoMDEntries = entries.map(({ action, MDEntryType, ...values }) => ({
    MDUpdateAction: UPDATE_ACTIONS[action],
    MDEntryType,
    Symbol: symbol,
    ...values,
  }));
  return { MsgType: 'X', MDReqID: symbol, NoMDEntries };
}

export function encodeBookChange(previousBook, book) {
  const [previousLevels, levels] = [previousBook, book].map(encodeLevels);
  const includesLevel = (entries, { MDEntryType, MDEntryPx }) =>
    entries.some(entry => entry.MDEntryType === MDEntryType && entry.MDEntryPx === MDEntryPx);
  return encodeIncrements(book.symbol, [
    ...previousLevels
      .filter(level => !includesLevel(levels, level))
      .map(level => ({ ...level, action: 'Delete' })),
    ...levels.map(level => ({
      ...level,
      action: includesLevel(previousLevels, level) ? 'Change' : 'New',
    })),
  ]);
}

export function encodeTrade(trade) {
  return encodeIncrements(trade.symbol, [{ ...encodeEntry('2', trade), action: 'New' }]);
}

export function encodeSecurityStatus({ symbol, isHalted }) {
  return { MsgType: 'f', Symbol: symbol, SecurityTradingStatus: isHalted ? 2 : 17 };
}
