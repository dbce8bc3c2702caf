import { colors, MAX_FONT_SCALE } from './everyScreen/appModules';
import { findAxeProblems } from './everyScreen/axeProblems';
import { findColourProblems } from './everyScreen/colourProblems';
import { recordConsoleProblems } from './everyScreen/consoleProblems';
import { findKeyboardProblems } from './everyScreen/keyboardProblems';
import { simulateLargeText } from './everyScreen/largeText';
import { findLayoutProblems } from './everyScreen/layoutProblems';
import { measurePage } from './everyScreen/measurePage';
import { findTranslationProblems } from './everyScreen/translationProblems';
import { expect, test } from './support/fixtures';

const PHONE = { width: 390, height: 844, keyboardHeight: 336 };

/** Each case is a description, the markup and the expected problems on a Vietnamese screen. */
const MARKUP_CASES = [
  ['text wider than its box', '<p style="width: 20px">Phusa</p>', ['clipped: Phusa']],
  ['text taller than its box', '<p style="height: 8px">Phusa</p>', ['clipped: Phusa']],
  ['no text that scrolls', '<div style="height: 8px; overflow: auto"><p>Phusa</p></div>', []],
  [
    'a figure split across lines',
    '<p style="width: 40px; overflow-wrap: break-word">100.000.000</p>',
    ['split across lines: 100.000.000'],
  ],
  [
    'overlapping texts',
    '<div style="position: absolute">1</div><div>2</div>',
    ['overlapping: 1 and 2'],
  ],
  [
    'a value wider than its field',
    '<input style="width: 44px; height: 44px" value="100.000.000">',
    ['clipped in its field: 100.000.000'],
  ],
  [
    'a small tap target',
    '<button style="width: 44px; height: 43px">1</button>',
    ['tap target of 44×43: 1'],
  ],
  ['a message key', '<p>order.cancelOrder</p>', ['untranslated: order.cancelOrder']],
  ['an unfilled placeholder', '<p>{{count}} lot</p>', ['untranslated: {{count}} lot']],
  ['an English label', '<p aria-label="Try again">1</p>', ['untranslated: Try again']],
  ['an unsigned red figure', `<p style="color: ${colors.down}">1,5%</p>`, ['colour alone: 1,5%']],
  ['no signed green figure', `<p style="color: ${colors.up}">+1,5%</p>`, []],
];

function showMarkup(page, markup) {
  return page.setContent(
    `<!doctype html><html lang="vi"><title>Phusa</title><meta name="viewport" content="width=device-width">${markup}`,
  );
}

for (const [description, markup, expectedProblems] of MARKUP_CASES) {
  test(`the screen inspection reports ${description}`, async ({ page }) => {
    await showMarkup(page, markup);

    const measurements = await measurePage(page);

    expect([
      ...findLayoutProblems(measurements),
      ...findColourProblems(measurements),
      ...findTranslationProblems(measurements, 'vi'),
    ]).toEqual(expectedProblems);
  });
}

test('the screen inspection reports a field and a button under the keyboard', async ({ page }) => {
  await showMarkup(
    page,
    '<div style="position: fixed; top: 600px"><input aria-label="Price"><button>Save</button></div>',
  );

  expect(await findKeyboardProblems(page, PHONE, 'Save')).toEqual([
    'under the keyboard: Price',
    'under the keyboard: Save',
  ]);
});

test('the screen inspection reports a serious axe finding', async ({ page }) => {
  await showMarkup(page, '<button></button>');

  expect(await findAxeProblems(page)).toEqual(['axe button-name: <button></button>']);
});

test('the screen inspection reports a console error', async ({ page }) => {
  const takeConsoleProblems = recordConsoleProblems(page);

  await page.evaluate(() => console.error('Render failed'));

  expect(takeConsoleProblems()).toEqual(['console error: Render failed']);
});

test('the large text simulation scales the text of the app', async ({ page }) => {
  await simulateLargeText(page);

  await page.goto('/');

  await expect(page.getByText('Sign in', { exact: true })).toHaveCSS(
    'font-size',
    `${15 * MAX_FONT_SCALE}px`,
  );
});
