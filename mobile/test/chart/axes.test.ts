import { formatCandleTime, formatTimeLabel, listTimeLabels } from '../../src/chart/timeAxis';
import { formatIndicatorValue, getTickStep, listValueLabels } from '../../src/chart/valueAxis';
import { buildCandle, buildTestTile, buildWave, findPaneTile } from './builders';

const listTexts = (tile, paneId, tickSize, locale) =>
  listValueLabels(findPaneTile(tile, paneId), tickSize, locale).map(label => label.text);

test.each([
  [0.2, 0.05, 1],
  [1.1, 0.05, 2],
  [3, 0.05, 5],
  [3, 0.25, 4],
  [4.5, 0.25, 10],
  [130, 1, 200],
])('a minimum step of %d ticks of %d gives a step of %d', (minStep, tickSize, expected) => {
  expect(getTickStep(minStep, tickSize)).toBe(expected);
});

test('a single negative price gets distinct labels on whole ticks', () => {
  const texts = listTexts(buildTestTile([buildCandle(0, -2)]), 'price', 0.25, 'vi');
  expect(texts.join(' ')).toBe('−2,00 −1,00 0,00 1,00');
});

test('the RSI scale marks 30 and 70', () => {
  expect(listTexts(buildTestTile(buildWave(400)), 'rsi', 0.05, 'en')).toEqual(['30', '70']);
});

test('the MACD scale includes zero', () => {
  expect(listTexts(buildTestTile(buildWave(400)), 'macd', 0.05, 'en')).toContain('0.00');
});

test.each([
  ['price', 3740.4, '187.02'],
  ['macd', -0.5, '−0.025'],
  ['rsi', 50, '50.00'],
  ['price', NaN, '–'],
])('in the %s pane %d prints as %s', (paneId, value, expected) => {
  expect(formatIndicatorValue(paneId, value, 0.05, 'en')).toBe(expected);
});

test('closed hours take no space, and the first label after them shows the date', () => {
  const minutes = Array.from({ length: 40 }, (_, index) => (index < 20 ? index : index + 1420));
  const labels = listTimeLabels(buildTestTile(minutes.map(minute => buildCandle(minute, 1))), '1m');
  expect(labels.map(label => [label.index, formatTimeLabel(label, '1m', 'en')])).toEqual([
    [0, '10:00'],
    [10, '10:10'],
    [20, '6 Jan'],
    [30, '10:10'],
  ]);
});

test('a daily candle shows its trading day without a time', () => {
  expect(formatCandleTime(Date.parse('2027-01-05'), '1D', 'vi')).toBe('05/01/2027');
});
