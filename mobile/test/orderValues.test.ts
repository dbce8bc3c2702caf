import { buildContract, buildQuote } from '../../core/test/builders';
import { parseCount, parseTicks } from '../src/components/ticket/fieldValues';
import { convertLegUnit, NO_LEGS } from '../src/components/ticket/orderValues';
import { parseTicketValues } from '../src/components/ticket/ticketValues';

const contract = buildContract();

function parseTicket(overrides) {
  const values = {
    side: 'Buy',
    type: 'Limit',
    qty: '1',
    price: '186',
    trigger: '',
    trailDistance: '',
    timeInForce: 'GoodTillCancelled',
    reduceOnly: false,
    hasLegs: true,
    legs: NO_LEGS,
    ...overrides,
  };
  return parseTicketValues(values, contract, buildQuote());
}

test.each(['187,35', '187.35', ' 187.350 '])('reads %j as 3747 ticks', text => {
  expect(parseTicks(text, contract)).toBe(3747);
});

test.each(['', '187.33', '1.187,35', '0', '-1', 'abc'])('rejects the price %j', text => {
  expect(parseTicks(text, contract)).toBeNull();
});

test.each(['', '0', '101', '1.5', '-1', '1e1'])('rejects the quantity %j', text => {
  expect(parseCount(text, 100)).toBeNull();
});

test('leaves out text typed for another order type', () => {
  const input = parseTicket({ type: 'Market', trigger: '190', trailDistance: '10' });

  expect(input).toMatchObject({ price: null, trigger: null, trailDistance: null });
});

test('converts a trail from ticks to a price distance', () => {
  expect(parseTicket({ type: 'TrailingStop', trailDistance: '10' }).trailDistance).toBe(0.5);
});

test.each([
  ['Buy', { stopLoss: 185, takeProfit: 188 }],
  ['Sell', { stopLoss: 187, takeProfit: 184 }],
])('counts the legs of a %s in ticks from its limit price', (side, expected) => {
  const legs = { unit: 'ticks', stopLoss: '20', takeProfit: '40' };

  expect(parseTicket({ side, legs })).toMatchObject(expected);
});

test('a mistyped Stop Loss invalidates the order instead of being dropped', () => {
  expect(parseTicket({ legs: { ...NO_LEGS, stopLoss: '185.03' } })).toBeNull();
});

test.each([{ hasLegs: false }, { reduceOnly: true }])('sends no hidden leg with %j', overrides => {
  const input = parseTicket({ legs: { ...NO_LEGS, stopLoss: '185' }, ...overrides });

  expect(input.stopLoss).toBeNull();
});

test('changing the unit and back keeps the prices of the legs', () => {
  const entry = { contract, side: 'Sell', price: 3740 };
  const legs = { unit: 'price', stopLoss: '188,00', takeProfit: '' };

  const inTicks = convertLegUnit(legs, 'ticks', entry, 'vi');

  expect(inTicks.stopLoss).toBe('20');
  expect(convertLegUnit(inTicks, 'price', entry, 'vi')).toEqual(legs);
});
