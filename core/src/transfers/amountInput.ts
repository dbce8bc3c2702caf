import { formatNumber } from '../prices';
import type { Locale } from '../text';
import { parseVndAmount } from './amount';

export type AmountEdit = {
  /** The field's value before the edit. */
  previousText: string;
  /** The `rawText` of the previous edit, which a native input still holds during fast typing. */
  previousRawText: string;
  /** The text that the input reports after the edit. */
  rawText: string;
  /** True when all of `previousText` was selected, so `rawText` replaces it. */
  isReplacement: boolean;
};

/** Longer figures are not exact in a double. */
const MAX_DIGIT_COUNT = 15;

/**
 * Returns the text that an amount field shows after `edit`. Typed digits are regrouped, and so
 * is a pasted amount. Other text is kept as entered, so that "6,5" is refused and never read as 65.
 */
export function formatAmountEdit(edit: AmountEdit, locale: Locale): string {
  const { previousText, previousRawText, rawText, isReplacement } = edit;
  const typedKey = findTypedKey(previousText, rawText) ?? findTypedKey(previousRawText, rawText);
  if (typedKey === null || isReplacement) {
    const { amountVnd } = parseVndAmount(rawText);
    return amountVnd === null ? rawText : formatNumber(amountVnd, locale);
  }
  const hasOnlyOwnSeparators =
    previousText === groupDigits(previousText, locale) && /^\d?$/.test(typedKey);
  return hasOnlyOwnSeparators ? groupDigits(rawText, locale) : rawText;
}

/** Returns the one inserted character, "" for one deleted character, or null for any other edit. */
function findTypedKey(before: string, after: string): string | null {
  let index = 0;
  while (index < before.length && before[index] === after[index]) {
    index += 1;
  }
  if (before.slice(index + 1) === after.slice(index)) {
    return '';
  }
  return before.slice(index) === after.slice(index + 1) ? after[index] : null;
}

function groupDigits(text: string, locale: Locale): string {
  const digits = text.replace(/\D/g, '');
  return digits === '' || digits.length > MAX_DIGIT_COUNT
    ? digits
    : formatNumber(Number(digits), locale);
}
