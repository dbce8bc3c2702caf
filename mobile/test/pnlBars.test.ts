import { findNearestBar, layOutPnlBars } from '../src/components/statement/pnlBars';

const PERIOD = { from: '2027-01-01', to: '2027-01-10' };
const SIZE = { width: 200, height: 100 };
const DAYS = [
  { date: '2027-01-01', RealisedPnl: 300, Fee: 0 },
  { date: '2027-01-10', RealisedPnl: -100, Fee: 0 },
];

test('a gain rises and a loss falls from the zero line, to one scale, at its date', () => {
  const { bars } = layOutPnlBars(DAYS, PERIOD, SIZE);

  expect(bars.map(bar => bar.path)).toEqual(['M3 75V0h14V75z', 'M183 75V100h14V75z']);
});

test('with only losses the zero line is at the top', () => {
  expect(layOutPnlBars(DAYS.slice(1), PERIOD, SIZE).zeroY).toBe(0);
});

test('a touch between two bars selects the nearer one', () => {
  const { bars } = layOutPnlBars(DAYS, PERIOD, SIZE);

  expect(findNearestBar(bars, 101).date).toBe('2027-01-10');
});
