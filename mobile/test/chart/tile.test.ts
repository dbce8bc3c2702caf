import { getCandle } from '../../src/chart/bars';
import { getBarWidths } from '../../src/chart/paths';
import { candlePlot } from '../../src/chart/plots';
import { projectValue } from '../../src/chart/projection';
import { drawLiveBar, isLiveBarClipped } from '../../src/chart/tile';
import { isAxisCovered } from '../../src/chart/tileCoverage';
import { getOverlappingRange, MAX_BAR_WIDTH, MIN_BAR_WIDTH } from '../../src/chart/viewport';
import { colors } from '../../src/theme';
import { buildCandle, buildTestTile, buildWave, findPaneTile } from './builders';

describe.each([
  ['one candle', [buildCandle(0, 3740)]],
  ['a flat series', Array.from({ length: 100 }, (_, minute) => buildCandle(minute, 3740))],
  ['prices around zero', buildWave(400, 0)],
  ['negative prices', buildWave(400, -3698)],
])('%s', (_name, candles) => {
  const tile = buildTestTile(candles);

  test('every path has finite coordinates', () => {
    const drawings = tile.paneTiles.flatMap(pane => [pane.drawing, drawLiveBar(pane, tile.bars)]);
    const paths = drawings.flatMap(drawing => drawing.shapes.map(shape => shape.path));
    expect(paths.join('')).toMatch(/^[MLhvz\d .-]+$/);
  });

  test('every visible candle is inside the price pane', () => {
    const { y, frame } = findPaneTile(tile, 'price');
    const visible = getOverlappingRange(tile.x, 0, tile.inputs.layout.plotWidth, tile.bars);
    for (let index = visible.firstIndex; index <= visible.lastIndex; index++) {
      expect(projectValue(y, getCandle(tile.bars, index).h)).toBeGreaterThan(frame.insetTop - 1);
      expect(projectValue(y, getCandle(tile.bars, index).l)).toBeLessThan(frame.height);
    }
  });

  test('a new tile needs no new scale', () => {
    expect(isLiveBarClipped(tile, tile.bars)).toBe(false);
  });
});

test('a falling candle is a red wick and body on whole pixels', () => {
  const liveCandle = buildCandle(0, 2, { o: 6, h: 9, l: 1 });
  const range = { firstIndex: 0, lastIndex: 0 };
  const projection = { x: { scale: 12, offset: 20.3 }, y: { scale: -10, offset: 100 } };
  const surface = { ...range, ...projection, pixelRatio: 2 };
  expect(
    candlePlot.buildShapes({ ...range, closedCandles: [], liveCandle }, surface),
  ).toMatchObject([
    { color: colors.up, path: '' },
    { color: colors.down, path: 'M19 10h2v80h-2zM16 40h8v40h-8z' },
  ]);
});

test.each([1, 2, 2.625, 3])('bodies never touch at a pixel ratio of %d', pixelRatio => {
  for (let barWidth = MIN_BAR_WIDTH; barWidth <= MAX_BAR_WIDTH; barWidth += 0.1) {
    const scale = barWidth * pixelRatio;
    expect(getBarWidths({ x: { scale }, pixelRatio }).bodyWidth).toBeLessThan(scale);
  }
});

describe.each([MIN_BAR_WIDTH, 6, MAX_BAR_WIDTH])('50,000 bars at a width of %d', barWidth => {
  const tile = buildTestTile(buildWave(50_000), { rightIndex: 25_000, barWidth });
  const maxWidth = 2 * tile.inputs.layout.plotWidth;

  test('no drawing is wider than two plots', () => {
    expect(Math.max(...tile.paneTiles.map(pane => pane.drawing.box.width))).toBeLessThanOrEqual(
      maxWidth,
    );
  });

  test('the UI thread gets the bars of two plots only', () => {
    expect(findPaneTile(tile, 'price').extents.lows.length).toBeLessThanOrEqual(
      maxWidth / barWidth + 2,
    );
  });
});

test('the live bar is not drawn when it is outside the tile', () => {
  const tile = buildTestTile(buildWave(1000), { rightIndex: 500 });
  expect(drawLiveBar(findPaneTile(tile, 'price'), tile.bars)).toBeNull();
});

test.each([
  ['a tick inside the scale', { c: 4000 }, false],
  ['a high above it', { h: 4500 }, true],
  ['a low below it', { l: 3500 }, true],
  ['a volume above it', { v: 20 }, true],
])('%s (%o) needs a new scale: %s', (_name, change, expected) => {
  const tile = buildTestTile(buildWave(400));
  const bars = { ...tile.bars, liveCandle: { ...tile.bars.liveCandle, ...change } };
  expect(isLiveBarClipped(tile, bars)).toBe(expected);
});

test('higher values are higher up in every pane of the smallest chart', () => {
  const tile = buildTestTile(buildWave(400), {}, { width: 304, height: 80 });
  expect(tile.paneTiles.map(pane => Math.sign(pane.y.scale))).toEqual([-1, -1, -1, -1]);
});

test.each([
  ['a short pan', { scale: 6, offset: 100 }, true],
  ['a pan near the left end', { scale: 6, offset: 120 }, false],
  ['a pan near the right end', { scale: 6, offset: -120 }, false],
  ['a slight zoom', { scale: 7, offset: 0 }, true],
  ['a zoom that would blur', { scale: 8, offset: 0 }, false],
])('a tile serves %s (%o): %s', (_name, current, expected) => {
  expect(isAxisCovered({ scale: 6, offset: 0 }, current, 300, 0.5)).toBe(expected);
});
