import { getPlaneTransform, projectValue, unprojectPoint } from '../../src/chart/projection';
import {
  followLiveBar,
  getIndexProjection,
  MAX_BAR_WIDTH,
  MIN_BAR_WIDTH,
  panViewport,
  zoomViewport,
} from '../../src/chart/viewport';

const bounds = { firstIndex: 0, lastIndex: 999, plotWidth: 300 };
const viewport = { rightIndex: 500, barWidth: 5 };
const getX = (someViewport, index) => projectValue(getIndexProjection(someViewport, 300), index);

test('a pan moves the bars with the finger', () => {
  expect(getX(panViewport(viewport, 40, bounds), 470)).toBe(getX(viewport, 470) + 40);
});

test('a pan stops with the oldest bar at the left edge', () => {
  expect(getX(panViewport(viewport, 1e6, bounds), 0)).toBe(5);
});

test('a pan stops with the live bar just inside the right edge', () => {
  expect(getX(panViewport(viewport, -Infinity, bounds), 999)).toBe(287.5);
});

test('fewer bars than fit stay at the right edge', () => {
  expect(getX(panViewport(viewport, 1e6, { ...bounds, lastIndex: 2 }), 2)).toBe(287.5);
});

test.each([
  [2, 0],
  [1.1, 120],
  [0.5, 300],
  [100, 75],
])('a pinch by %d keeps the bar at x = %d under the fingers', (factor, focalX) => {
  const focalIndex = unprojectPoint(getIndexProjection(viewport, 300), focalX);
  expect(getX(zoomViewport(viewport, factor, focalX, bounds), focalIndex)).toBeCloseTo(focalX);
});

test.each([
  [100, MAX_BAR_WIDTH],
  [0.01, MIN_BAR_WIDTH],
])('a pinch by %d stops at a bar width of %d', (factor, barWidth) => {
  expect(zoomViewport(viewport, factor, 150, bounds).barWidth).toBe(barWidth);
});

test('a new bar scrolls a chart that shows the live bar', () => {
  const liveViewport = { rightIndex: 1000, barWidth: 5 };
  expect(followLiveBar(liveViewport, 999, { ...bounds, lastIndex: 1000 }).rightIndex).toBe(1001);
});

test('a new bar does not scroll a chart that shows history', () => {
  expect(followLiveBar(viewport, 999, { ...bounds, lastIndex: 1000 })).toEqual(viewport);
});

test('the transform puts a drawn point where the target projection would draw it', () => {
  const source = { x: { scale: 5, offset: -40 }, y: { scale: -2, offset: 900 } };
  const target = { x: { scale: 6, offset: 10 }, y: { scale: -1.5, offset: 700 } };
  const [{ translateX }, { translateY }, { scaleX }, { scaleY }] = getPlaneTransform(
    source,
    target,
  );
  expect(translateX + scaleX * projectValue(source.x, 30)).toBeCloseTo(projectValue(target.x, 30));
  expect(translateY + scaleY * projectValue(source.y, 77)).toBeCloseTo(projectValue(target.y, 77));
});
