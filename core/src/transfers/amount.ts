import { z } from 'zod';
import { foldText, type Locale } from '../text';
import type { Vnd } from '../units';

export const MAX_TRANSFER_VND = 999_999_999_999;

export const transferAmountSchema = z.int().min(1).max(MAX_TRANSFER_VND);

export type AmountProblem = 'Empty' | 'NotANumber' | 'Ambiguous' | 'OutOfRange';

export type ParsedAmount =
  { amountVnd: Vnd; problem: null } | { amountVnd: null; problem: AmountProblem };

const MAGNITUDES = [
  { factor: 1e9, vi: 'tỷ', en: 'billion', pattern: /^(ty|ti|billion)$/ },
  { factor: 1e6, vi: 'triệu', en: 'million', pattern: /^(trieu|tr|million)$/ },
  { factor: 1e3, vi: 'nghìn', en: 'thousand', pattern: /^(nghin|ngan|k|thousand)$/ },
];

/** Matches folded text, in which "đ" is "d". */
const CURRENCY_PATTERN = /^(₫|vnd) ?| ?(₫|vnd|dong|(?<![a-z])d)$/g;

/** Groups of three with one separator throughout, then optionally ",00" or ".00" with the other. */
const GROUPED_PATTERN = /^([1-9]\d{0,2}([., ])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,]00)?$/;

/** Three decimals are excluded: "1.500 triệu" could be 1.5 million or 1,500 million. */
const SCALED_PATTERN = /^(\d+(?:[.,]\d{1,2})?) ?([a-z]+)$/;

/** Parses "6000000", "6.000.000", "6,000,000", "6 000 000 ₫" or "6 triệu". It never guesses. */
export function parseVndAmount(text: string): ParsedAmount {
  const figure = foldText(text).replace(CURRENCY_PATTERN, '');
  if (figure === '') {
    return { amountVnd: null, problem: 'Empty' };
  }
  const amountVnd = parseFigure(figure);
  if (amountVnd === null) {
    return { amountVnd, problem: /^[\d., ]+$/.test(figure) ? 'Ambiguous' : 'NotANumber' };
  }
  return transferAmountSchema.safeParse(amountVnd).success
    ? { amountVnd, problem: null }
    : { amountVnd: null, problem: 'OutOfRange' };
}

/** Spells out the magnitudes of a positive `amountVnd` exactly, as in "6 triệu 500 nghìn đồng". */
export function formatVndInWords(amountVnd: Vnd, locale: Locale): string {
  const words: string[] = [];
  let remainder: number = amountVnd;
  for (const magnitude of MAGNITUDES) {
    if (remainder >= magnitude.factor) {
      words.push(`${Math.floor(remainder / magnitude.factor)} ${magnitude[locale]}`);
      remainder %= magnitude.factor;
    }
  }
  return [...words, remainder > 0 ? `${remainder} đồng` : 'đồng'].join(' ');
}

function parseFigure(figure: string): number | null {
  if (/^\d+$/.test(figure)) {
    return Number(figure);
  }
  const [, groupedDigits] = GROUPED_PATTERN.exec(figure) ?? [];
  if (groupedDigits) {
    return Number(groupedDigits.replace(/\D/g, ''));
  }
  const [, mantissa = '', unit = ''] = SCALED_PATTERN.exec(figure) ?? [];
  const magnitude = MAGNITUDES.find(({ pattern }) => pattern.test(unit));
  return magnitude ? Math.round(Number(mantissa.replace(',', '.')) * magnitude.factor) : null;
}
