import { expect, test } from 'vitest';
import { decodeExecutionReport } from '../src/fix/executionReport';

const FILL = {
  ExecType: 'F',
  OrdStatus: '1',
  ClOrdID: 'a',
  Account: 'user1',
  Symbol: 'KCEH27',
  Side: '1',
  OrderQty: '3',
  CumQty: '1',
  ExecID: 'e1',
  LastQty: '1',
  LastPx: '187.35',
  TradeDate: '20270105',
};

function decodeFields(overrides) {
  const fields = { ...FILL, ...overrides };
  return decodeExecutionReport({ getString: name => fields[name] ?? null }, () => 0.05);
}

test.each([
  { name: 'a pending state', fields: { ExecType: 'A', OrdStatus: 'A' } },
  { name: 'a rejected duplicate', fields: { ExecType: '8', OrdRejReason: '6' } },
  {
    name: 'the day end of a lasting order',
    fields: { ExecType: '3', OrdStatus: '3', TimeInForce: '1' },
  },
])('$name changes nothing', ({ fields }) => {
  expect(decodeFields(fields)).toBeNull();
});

test('done for day expires a Day order', () => {
  expect(decodeFields({ ExecType: '3', OrdStatus: '3', TimeInForce: '0' }).kind).toBe('Expired');
});

test('a fill without TradeDate takes the date of TransactTime', () => {
  const { execution } = decodeFields({ TradeDate: null, TransactTime: '20270104-23:59:01' });

  expect(execution).toEqual({ executionId: 'e1', tradeDate: '2027-01-04', qty: 1, price: 3747 });
});

test.each([{ LastQty: '1.5' }, { LastPx: 'abc' }, { Side: '5' }, { Account: null }])(
  'a fill with %o is refused by the name of its field',
  fields => {
    expect(() => decodeFields(fields)).toThrow(Object.keys(fields)[0]);
  },
);
