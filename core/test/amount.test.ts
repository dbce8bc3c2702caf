import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  formatAmountEdit,
  formatNumber,
  formatVnd,
  formatVndInWords,
  LOCALES,
  MAX_TRANSFER_VND,
  parseVndAmount,
} from '../src';

const amounts = fc.integer({ min: 1, max: MAX_TRANSFER_VND });
const locales = fc.constantFrom(...LOCALES);

function editText(previousText, rawText, locale, overrides = {}) {
  const edit = { previousText, previousRawText: previousText, rawText, isReplacement: false };
  return formatAmountEdit({ ...edit, ...overrides }, locale);
}

function typeKeys(keys, locale) {
  return [...keys].reduce((text, key) => editText(text, text + key, locale), '');
}

describe('parseVndAmount', () => {
  test.each([
    '6000000',
    '6.000.000',
    '6,000,000',
    '6 000 000 ₫',
    '6\u00a0000\u202f000\u00a0₫',
    ' 6.000.000đ\n',
    '6.000.000 VNĐ',
    'VND 6,000,000',
    '₫6,000,000',
    '6.000.000 đồng',
    '6.000.000,00',
    '6,000,000.00',
    '6 triệu',
    '6 triệu đồng',
    '6tr',
    '6000k',
    '6000 thousand',
  ])('reads %j as six million', text => {
    expect(parseVndAmount(text)).toEqual({ amountVnd: 6_000_000, problem: null });
  });

  test.each([
    ['6,5 triệu', 6_500_000],
    ['1.15 tỷ', 1_150_000_000],
    ['6.000', 6000],
  ])('reads %j as %d', (text, amountVnd) => {
    expect(parseVndAmount(text).amountVnd).toBe(amountVnd);
  });

  test.each([
    ['', 'Empty'],
    ['  ', 'Empty'],
    ['6,5', 'Ambiguous'],
    ['6.00', 'Ambiguous'],
    ['0.500', 'Ambiguous'],
    ['6.000.000,50', 'Ambiguous'],
    ['6.000,000', 'Ambiguous'],
    ['6.000.00', 'Ambiguous'],
    ['60.00.000', 'Ambiguous'],
    ['1.500 triệu', 'NotANumber'],
    ['6tr5', 'NotANumber'],
    ['-6000', 'NotANumber'],
    ['6e6', 'NotANumber'],
    ['$6,000', 'NotANumber'],
    ['6,000 USD', 'NotANumber'],
    ['0', 'OutOfRange'],
    ['1.000.000.000.000', 'OutOfRange'],
    ['9'.repeat(400), 'OutOfRange'],
  ])('refuses %j as %s', (text, problem) => {
    expect(parseVndAmount(text)).toEqual({ amountVnd: null, problem });
  });

  test('reads back any formatted amount', () => {
    fc.assert(
      fc.property(amounts, locales, (amountVnd, locale) => {
        expect(parseVndAmount(formatVnd(amountVnd, locale)).amountVnd).toBe(amountVnd);
      }),
    );
  });
});

test.each([
  [6_000_000, 'vi', '6 triệu đồng'],
  [1_200_050_007, 'vi', '1 tỷ 200 triệu 50 nghìn 7 đồng'],
  [999, 'vi', '999 đồng'],
  [6_500_000, 'en', '6 million 500 thousand đồng'],
])('formatVndInWords spells %d in %s as %j', (amountVnd, locale, expected) => {
  expect(formatVndInWords(amountVnd, locale)).toBe(expected);
});

describe('formatAmountEdit', () => {
  test.each([
    ['a digit at the end', '600.000', '600.0000', '6.000.000'],
    ['a digit in the middle', '6.000', '6.5000', '65.000'],
    ['a backspace', '6.000.000', '6.000.00', '600.000'],
    ['a backspace over the only digit', '6', '', ''],
    ['a pasted amount', '', '6,000,000 ₫', '6.000.000'],
    ['a pasted fraction', '', '6.5', '6.5'],
    ['a pasted fraction with the same prefix', '6.000.000', '6.5', '6.5'],
    ['pasted decimals', '6.000.000', '6.000.000,50', '6.000.000,50'],
    ['a backspace in pasted decimals', '6.000.000,50', '6.000.000,5', '6.000.000,5'],
  ])('handles %s', (_description, previousText, rawText, expected) => {
    expect(editText(previousText, rawText, 'vi')).toBe(expected);
  });

  test('keeps a fraction that replaces the selected text and resembles a backspace', () => {
    expect(editText('6.500', '6.50', 'vi', { isReplacement: true })).toBe('6.50');
  });

  test('groups a digit typed before the input showed the previous grouping', () => {
    expect(editText('60.000', '6.00000', 'vi', { previousRawText: '6.0000' })).toBe('600.000');
  });

  test.each(LOCALES)('a fraction typed key by key in %s is refused', locale => {
    expect(parseVndAmount(typeKeys('6,5', locale)).problem).toBe('Ambiguous');
  });

  test('plain digits typed key by key are grouped', () => {
    fc.assert(
      fc.property(amounts, locales, (amountVnd, locale) => {
        expect(typeKeys(String(amountVnd), locale)).toBe(formatNumber(amountVnd, locale));
      }),
    );
  });

  test('an amount typed key by key with either separator keeps its value', () => {
    fc.assert(
      fc.property(amounts, locales, locales, (amountVnd, typedLocale, fieldLocale) => {
        const text = typeKeys(formatNumber(amountVnd, typedLocale), fieldLocale);
        expect(parseVndAmount(text).amountVnd).toBe(amountVnd);
      }),
    );
  });
});
