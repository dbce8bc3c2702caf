// A codec of its own, so that the venue shares no mistake with jspurefix.
const SOH = '\x01';

// prettier-ignore
const TAGS = {
  Account: 1, AvgPx: 6, BeginString: 8, BodyLength: 9, CheckSum: 10, ClOrdID: 11, CumQty: 14,
  ExecID: 17, LastPx: 31, LastQty: 32, MsgSeqNum: 34, MsgType: 35, OrderID: 37, OrderQty: 38,
  OrdStatus: 39, OrigClOrdID: 41, PossDupFlag: 43, Price: 44, RefSeqNum: 45, Side: 54, Symbol: 55,
  Text: 58, TimeInForce: 59, TradeDate: 75, OrdRejReason: 103, ExecType: 150, LeavesQty: 151,
  MDReqID: 262, SubscriptionRequestType: 263, NoMDEntries: 268, MDEntryType: 269, MDEntryPx: 270,
  MDEntrySize: 271, MDUpdateAction: 279, SecurityTradingStatus: 326, RefMsgType: 372,
  BusinessRejectReason: 380, CxlRejResponseTo: 434, AccountType: 581, NoPositions: 702,
  PosType: 703, LongQty: 704, ShortQty: 705, PosReqID: 710, ClearingBusinessDate: 715,
  PosMaintRptID: 721, TotalNumPosReports: 727, PosReqResult: 728, PosReqStatus: 729,
  SettlPrice: 730, SettlPriceType: 731, PriorSettlPrice: 734,
};
const NAMES = Object.fromEntries(Object.entries(TAGS).map(([name, tag]) => [tag, name]));

/** An array is a repeating group. Null and undefined fields are left out. */
function encodeFields(fields) {
  return Object.entries(fields)
    .filter(([, value]) => value !== null && value !== undefined)
    .map(([name, value]) =>
      Array.isArray(value)
        ? `${TAGS[name]}=${value.length}${SOH}${value.map(encodeFields).join('')}`
        : `${TAGS[name]}=${value}${SOH}`,
    )
    .join('');
}

/** QuickFIX completes the header and recomputes the length and the checksum. */
export function encodeMessage({ MsgType, ...body }) {
  return encodeFields({ BeginString: 'FIX.4.4', BodyLength: 0, MsgType, ...body, CheckSum: '000' });
}

export function decodeMessage(text) {
  const pairs = text.split(SOH).map(field => field.split('='));
  return Object.fromEntries(pairs.map(([tag, value]) => [NAMES[tag] ?? tag, value]));
}

/** Returns the complete messages at the start of `text`, and what follows them. */
export function splitMessages(text) {
  const messages = text.match(new RegExp(`.*?${SOH}10=\\d{3}${SOH}`, 'gy')) ?? [];
  return { messages, remainder: text.slice(messages.join('').length) };
}
