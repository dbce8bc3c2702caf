const MOVE_COUNT = 12;

/** Chromium drops the tap that follows a fling, so a drag ends at rest. */
const REST_MS = 150;

export async function getCenter(locator) {
  await locator.scrollIntoViewIfNeeded();
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/**
 * Moves one finger along each of `paths` (`{ from, to }`) with real touch events.
 * `holdMs` is a long press before moving; `beforeRelease` runs with the fingers still down.
 */
export async function dragFingers(
  page,
  paths,
  { holdMs = 0, restMs = REST_MS, beforeRelease = async () => {} } = {},
) {
  const cdp = await page.context().newCDPSession(page);
  const getTouchPoints = progress =>
    paths.map(({ from, to }, id) => ({
      id,
      x: from.x + (to.x - from.x) * progress,
      y: from.y + (to.y - from.y) * progress,
    }));

  await cdp.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: getTouchPoints(0),
  });
  await page.waitForTimeout(holdMs);
  for (let step = 1; step <= MOVE_COUNT; step += 1) {
    await cdp.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: getTouchPoints(step / MOVE_COUNT),
    });
  }
  await page.waitForTimeout(restMs);
  await beforeRelease();
  await cdp.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await cdp.detach();
}

export async function swipeLeft(locator, distance = 180) {
  const center = await getCenter(locator);
  const from = { x: center.x + distance / 2, y: center.y };
  await dragFingers(locator.page(), [{ from, to: { x: from.x - distance, y: from.y } }]);
}
