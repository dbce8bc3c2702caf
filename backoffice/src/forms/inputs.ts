// Schemas that turn the text of a form field or a spreadsheet cell into a request's value.
import {
  type DateOrder,
  type DecimalMark,
  type EpochMs,
  foldText,
  type IsoDate,
  normalizePhone,
  parseDateCell,
  parseNumberCell,
  parsePrice,
  parseTimeOfDay,
  parseVndAmount,
} from '@phusa/core';
import { z } from 'zod';
import { parseVietnamTime } from '../utils/vietnamTime';
import type { InputRule } from './inputProblems';

export type Input<Value> = z.ZodType<Value, string>;

type Reject = (rule: InputRule) => never;

const YES_WORDS = ['yes', 'y', 'true', '1', 'co', 'x'];
const NO_WORDS = ['no', 'n', 'false', '0', 'khong'];

/** Defines a required input. `parse` gets the trimmed text and returns `reject(rule)` to refuse it. */
export function defineInput<Value>(parse: (text: string, reject: Reject) => Value): Input<Value> {
  return z
    .string()
    .trim()
    .min(1)
    .transform((text, context) => parse(text, rule => rejectInput(context, rule)));
}

export function rejectInput(context: z.RefinementCtx, rule: InputRule, ...path: string[]): never {
  context.addIssue({ code: 'custom', path, params: { rule } });
  return z.NEVER;
}

export const textInput = defineInput(text => text.normalize().replace(/\s+/g, ' '));

export const codeInput = defineInput(text => text.toUpperCase());

export const priceInput = defineInput(
  (text, reject) => parsePrice(text) ?? reject('InvalidNumber'),
);

export const phoneInput = defineInput(
  (text, reject) => normalizePhone(text) ?? reject('InvalidPhone'),
);

export const booleanInput = defineInput((text, reject) => {
  const word = foldText(text);
  return [...YES_WORDS, ...NO_WORDS].includes(word)
    ? YES_WORDS.includes(word)
    : reject('NotYesOrNo');
});

/** Also reads zero, which a fee may be, and the `,00` that a spreadsheet's number format appends. */
export const vndInput = defineInput((text, reject) => {
  const wholeText = text.replace(/[.,]00?(?=[\s₫đ]*$)/, '');
  return /^0[\s₫đ]*$/.test(wholeText)
    ? 0
    : (parseVndAmount(wholeText).amountVnd ?? reject('InvalidAmount'));
});

/**
 * `5.000` is five thousand where `decimalMark` is a comma. Otherwise it is ambiguous, even in
 * a file of decimal points: someone who types it there still almost never means five.
 */
export function createNumberInput(decimalMark: DecimalMark | null = null): Input<number> {
  return defineInput((text, reject) => {
    const isGrouped = decimalMark !== null && !text.includes(decimalMark);
    const { value, problem } = parseNumberCell(text, isGrouped ? decimalMark : null);
    return problem === null ? value : reject(`${problem}Number`);
  });
}

/** Returns text that `createNumberInput` reads back. A trailing zero disambiguates `1.125`. */
export function formatNumberInput(value: number): string {
  const text = String(value);
  return parseNumberCell(text, null).problem === 'Ambiguous' ? `${text}0` : text;
}

export function createDateInput(dateOrder: DateOrder | null = null): Input<IsoDate> {
  return defineInput((text, reject) => {
    const { value, problem } = parseDateCell(text, dateOrder);
    return problem === null ? value : reject(`${problem}Date`);
  });
}

/** Reads a date with a time of day, in Vietnam time. */
export function createTimeInput(dateOrder: DateOrder | null = null): Input<EpochMs> {
  return defineInput((text, reject) => {
    const { value: date, problem } = parseDateCell(text, dateOrder);
    if (problem !== null) {
      return reject(`${problem}Date`);
    }
    const timeOfDay = parseTimeOfDay(text);
    return timeOfDay ? parseVietnamTime(date, timeOfDay) : reject('MissingTime');
  });
}

/** Accepts one of `choices` in any letter case. */
export function createChoiceInput<Choice extends string>(
  choices: readonly Choice[],
): Input<Choice> {
  const findChoice = (text: string): string =>
    choices.find(choice => foldText(choice) === foldText(text)) ?? text;
  return defineInput(findChoice).pipe(z.enum(choices) as Input<Choice>);
}

/** Reads distinct items separated by commas, semicolons or line breaks. Empty text is an empty list. */
export function createListInput<Item>(itemInput: Input<Item>): Input<Item[]> {
  return z
    .string()
    .transform(text => text.split(/[,;\n]/).filter(item => item.trim() !== ''))
    .pipe(z.array(itemInput))
    .transform(items => [...new Set(items)]);
}
