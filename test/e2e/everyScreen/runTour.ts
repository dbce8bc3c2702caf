import { join } from 'node:path';
import { expect, test } from '../support/fixtures';
import { findAxeProblems } from './axeProblems';
import { findColourProblems } from './colourProblems';
import { recordConsoleProblems } from './consoleProblems';
import { listContentTexts } from './contentTexts';
import { createDriver } from './driver';
import { findKeyboardProblems } from './keyboardProblems';
import { simulateLargeText } from './largeText';
import { findLayoutProblems } from './layoutProblems';
import { getSurface, measurePage, SHEET_SELECTOR, waitForLayout } from './measurePage';
import { findTranslationProblems } from './translationProblems';
import type { Stop, Tour } from './types';

/** The keyboard heights include the suggestion bar. */
const PHONES = [
  { width: 390, height: 844, keyboardHeight: 336 },
  { width: 320, height: 568, keyboardHeight: 253 },
];

/** Roles and colours are the same in each language and size, so axe runs once for each stop. */
const AXE_LOCALE = 'en';

/** Opens each stop of `tour` and inspects it on both phones. A problem fails the test at its end. */
export async function runTour(page, tour: Tour, locale) {
  const takeConsoleProblems = recordConsoleProblems(page, tour.expectedError);
  await simulateLargeText(page);
  const driver = createDriver(page, locale);
  const fixture = await tour.prepare(page, locale);

  for (const stop of tour.stops) {
    const name = [stop.screen ?? stop.sheet, stop.state].filter(Boolean).join(', ');
    await test.step(name, async () => {
      await stop.open?.(driver, fixture);
      await waitForStop(driver, stop);
      const problems = locale === AXE_LOCALE ? await findAxeProblems(page) : [];
      for (const phone of PHONES) {
        problems.push(...(await inspectOnPhone(driver, { ...stop, name }, phone, locale)));
      }
      expect.soft([...new Set([...problems, ...takeConsoleProblems()])], name).toEqual([]);

      await resizePage(page, PHONES[0]);
      if (stop.sheet) {
        await (stop.close?.(driver, fixture) ?? driver.tapButton('dismiss'));
        await expect(page.locator(SHEET_SELECTOR)).toHaveCount(0);
      }
    });
  }
}

async function waitForStop({ page, getText }, { sheet, landmark }: Stop) {
  const surface = getSurface(page);
  const text = getText(landmark);
  if (sheet) {
    await expect(page.getByRole('dialog')).toBeVisible();
  }
  const matches = surface.getByText(text).or(surface.getByLabel(text));
  await expect(matches.filter({ visible: true }).first()).toBeVisible();
  if (landmark !== 'loading') {
    await expect(surface.getByRole('progressbar')).toHaveCount(0);
  }
  await waitForLayout(page);
}

async function resizePage(page, { width, height }) {
  await page.setViewportSize({ width, height });
  await waitForLayout(page);
}

async function inspectOnPhone({ page, getText }, { name, action }, phone, locale) {
  await resizePage(page, phone);
  await saveScreenshot(page, `${name} ${locale} ${phone.width}.png`);
  const measurements = await measurePage(page);
  // Reading the content takes three queries, so it is skipped when no text is suspect.
  const hasForeignText = findTranslationProblems(measurements, locale).length > 0;
  const problems = [
    ...findLayoutProblems(measurements),
    ...findColourProblems(measurements),
    ...(hasForeignText
      ? findTranslationProblems(measurements, locale, await listContentTexts(locale))
      : []),
    ...(await findKeyboardProblems(page, phone, action && getText(action))),
  ];
  return problems.map(problem => `${phone.width}×${phone.height} ${problem}`);
}

/** Saves a picture for design review when PHUSA_SCREENSHOT_DIRECTORY is set. */
async function saveScreenshot(page, fileName) {
  const directory = process.env.PHUSA_SCREENSHOT_DIRECTORY;
  if (directory) {
    await page.screenshot({ path: join(directory, fileName) });
  }
}
