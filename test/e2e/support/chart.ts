import { storeCandles } from '@phusa/backend/candles/candleStore';
import { TIMEFRAME_MS } from '@phusa/core';
import { getContext } from '../../support/stack';
import { expect } from './fixtures';
import { openContract } from './markets';
import { signIn } from './signIn';
import { getCenter } from './touch';

/** 12:00 on 5 January 2026 in Vietnam. A trade made by a test always opens a later candle. */
const LAST_CANDLE_TIME = Date.parse('2026-01-05T05:00Z');

const MOVE_COUNT = 8;
const FRAME_MS = 16;

/** Returns candles that swing between 185 and 189 and end at 187. */
export function buildWave(count, timeframe = '15m') {
  const getClose = age => 3740 + Math.round(40 * Math.sin(age / 6));
  return Array.from({ length: count }, (_, index) => {
    const age = count - 1 - index;
    const [o, c] = [getClose(age + 1), getClose(age)];
    const t = LAST_CANDLE_TIME - age * TIMEFRAME_MS[timeframe];
    return { t, o, h: Math.max(o, c) + 2, l: Math.min(o, c) - 2, c, v: 100 + age };
  });
}

export function storeHistory({ symbol }, candles, timeframe = '15m') {
  const records = candles.map(candle => ({ symbol, timeframe, candle }));
  return storeCandles(getContext().db, records);
}

/** Signs in and opens the chart from Contract Detail. */
export async function openChart(page, user, { symbol }) {
  await signIn(page, user);
  await openContract(page, symbol);
  await page.getByRole('button', { name: /^(Chart|Biểu đồ)$/ }).tap();
  await expect(page.getByRole('tab', { name: '1h' })).toBeVisible();
}

export function getPlot(page) {
  return page.getByRole('img', { name: /^(Price chart|Biểu đồ giá)/ });
}

/** Reads the plot's English screen-reader label. Times are local, parsed as if they were UTC. */
export async function readVisibleRange(page) {
  const label = await getPlot(page).getAttribute('aria-label');
  const [, from, to, candleCount] = label.match(/from (.+) to (.+)\. Candles shown: (\d+)/);
  const [startTime, endTime] = [from, to].map(text => Date.parse(`${text} UTC`));
  return { startTime, endTime, candleCount: Number(candleCount) };
}

/**
 * Drags one finger across the plot. Unlike `dragFingers`, it does not depend on the machine's
 * speed: the first move is sent with the touch, so it is no long press unless `waitForLongPress`
 * is given, and the events carry their own times, a frame apart.
 */
export async function dragAcrossPlot(page, fromX, toX, waitForLongPress = null) {
  const { y } = await getCenter(getPlot(page));
  const cdp = await page.context().newCDPSession(page);
  const startTime = Date.now() - MOVE_COUNT * FRAME_MS;
  const sendTouch = (type, step) =>
    cdp.send('Input.dispatchTouchEvent', {
      type,
      touchPoints:
        type === 'touchEnd' ? [] : [{ x: fromX + ((toX - fromX) * step) / MOVE_COUNT, y }],
      timestamp: (startTime + step * FRAME_MS) / 1000,
    });

  const touchStart = sendTouch('touchStart', 0);
  await waitForLongPress?.();
  for (let step = 1; step <= MOVE_COUNT; step += 1) {
    await Promise.all([touchStart, sendTouch('touchMove', step)]);
  }
  await sendTouch('touchEnd', MOVE_COUNT);
  await cdp.detach();
}

export async function enableIndicators(page, names) {
  await page.getByRole('button', { name: /^(Indicators|Chỉ báo)$/ }).tap();
  for (const name of names) {
    await page.getByRole('switch', { name }).tap();
  }
  await page.getByRole('button', { name: /^(Dismiss|Đóng lại)$/ }).tap();
}
