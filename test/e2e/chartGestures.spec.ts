import { TIMEFRAME_MS } from '@phusa/core';
import { listTestContract } from '../support/market';
import { createTestUser } from '../support/users';
import {
  buildWave,
  dragAcrossPlot,
  getPlot,
  openChart,
  readVisibleRange,
  storeHistory,
} from './support/chart';
import { expect, test } from './support/fixtures';
import { dragFingers, getCenter } from './support/touch';

const CANDLE_MS = TIMEFRAME_MS['15m'];

test.beforeEach(async ({ page }) => {
  const contract = await listTestContract({}, null);
  await storeHistory(contract, buildWave(1100));
  await openChart(page, await createTestUser(), contract);
});

/** Moves two fingers from `fromSpan` to `toSpan` points apart, centred on `centerX`. */
async function pinchPlot(page, centerX, fromSpan, toSpan) {
  const { y } = await getCenter(getPlot(page));
  const paths = [-0.5, 0.5].map(side => ({
    from: { x: centerX + side * fromSpan, y },
    to: { x: centerX + side * toSpan, y },
  }));
  await dragFingers(page, paths);
}

function pollRange(page, getValue) {
  return expect.poll(async () => getValue(await readVisibleRange(page)));
}

test('a pinch zooms around the fingers', async ({ page }) => {
  const before = await readVisibleRange(page);
  const plotCenterX = 170;
  await pinchPlot(page, plotCenterX, 100, 260);

  await pollRange(page, range => range.candleCount).toBeLessThan(before.candleCount * 0.65);
  const getMiddleIndex = range => (range.startTime + range.endTime) / 2 / CANDLE_MS;
  await pollRange(page, range =>
    Math.abs(getMiddleIndex(range) - getMiddleIndex(before)),
  ).toBeLessThan(2);
});

test('a fling travels further than the finger, and back-to-live returns', async ({ page }) => {
  const before = await readVisibleRange(page);
  const draggedCandleCount = 30;
  await dragAcrossPlot(page, 50, 50 + draggedCandleCount * 6);
  await pollRange(page, range => (before.endTime - range.endTime) / CANDLE_MS).toBeGreaterThan(
    draggedCandleCount + 5,
  );

  // Chromium drops the first tap after a fling.
  await page.getByRole('button', { name: 'Back to the latest candle' }).click();
  await pollRange(page, range => range).toEqual(before);
});

test('panning loads older history, back to the first candle', async ({ page }) => {
  const { endTime } = await readVisibleRange(page);
  await pinchPlot(page, 190, 320, 40);
  await expect(async () => {
    await dragAcrossPlot(page, 40, 380);
    expect((await readVisibleRange(page)).startTime).toBe(endTime - 1099 * CANDLE_MS);
  }).toPass({ intervals: [0] });
});

test('a long press shows a crosshair that follows the finger, and a tap hides it', async ({
  page,
}) => {
  const before = await readVisibleRange(page);
  // The live candle is 13 points from the price axis, and each candle is 6 points wide.
  const tenCandlesAgoX = (await page.getByTestId('last-price-tag').boundingBox()).x - 13 - 60;
  await dragAcrossPlot(page, 100, tenCandlesAgoX, () =>
    expect(page.getByTestId('candle-details')).toBeVisible(),
  );

  await expect(page.getByTestId('candle-details')).toHaveText(
    '5 Jan 2026 09:30 Open 188.95 High 189.10 Low 188.85 Close 189.00 Change +0.03% Volume 110',
    { useInnerText: true },
  );
  await expect(page.getByTestId('price-pane')).toContainText('MA(5) 188.77');
  expect(await readVisibleRange(page)).toEqual(before);
  await getPlot(page).tap();
  await expect(page.getByTestId('candle-details')).toBeHidden();
});
