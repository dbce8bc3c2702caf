import { MINUTE_MS } from '@phusa/core';
import { getChartLayout } from '../../src/chart/layout';
import { buildPanes } from '../../src/chart/panes';
import { buildTile } from '../../src/chart/tile';

export const START_TIME = new Date(2027, 0, 5, 10).getTime();

export const ALL_INDICATORS = {
  averages: [
    { kind: 'MA', period: 5 },
    { kind: 'EMA', period: 20 },
  ],
  hasBollinger: true,
  hasRsi: true,
  hasMacd: true,
};

export function buildCandle(minute, close, overrides = {}) {
  const t = START_TIME + minute * MINUTE_MS;
  return { t, o: close, h: close, l: close, c: close, v: 10, ...overrides };
}

export function buildWave(count, meanPrice = 4000) {
  return Array.from({ length: count }, (_, minute) => {
    const close = meanPrice + Math.round(50 * Math.sin(minute / 9));
    return buildCandle(minute, close, { o: close + (minute % 7) - 3, h: close + 5, l: close - 5 });
  });
}

export function buildSeries(candles) {
  return { closedCandles: candles.slice(0, -1), liveCandle: candles.at(-1) };
}

export function buildTestTile(candles, viewport = {}, size = { width: 374, height: 560 }) {
  const bars = { ...buildSeries(candles), firstIndex: 0, lastIndex: candles.length - 1 };
  const panes = buildPanes(bars.closedCandles, ALL_INDICATORS);
  return buildTile(bars, {
    panes,
    layout: getChartLayout(panes, { ...size, fontScale: 1, priceLength: 6 }),
    viewport: { rightIndex: Infinity, barWidth: 6, ...viewport },
    pixelRatio: 3,
  });
}

export function findPaneTile(tile, paneId) {
  return tile.paneTiles.find(({ pane }) => pane.id === paneId);
}
