import type { StaffRule } from '@phusa/core';
import type { z } from 'zod';

export type InputRule =
  | StaffRule
  | 'Required'
  | 'Invalid'
  | 'TooLong'
  | 'TooMany'
  | 'TooSmall'
  | 'TooBig'
  | 'NotPositive'
  | 'NotWhole'
  | 'NotAChoice'
  | 'NotYesOrNo'
  | 'InvalidNumber'
  | 'AmbiguousNumber'
  | 'InvalidAmount'
  | 'InvalidDate'
  | 'AmbiguousDate'
  | 'MissingTime'
  | 'InvalidCode'
  | 'InvalidOtp'
  | 'InvalidUrl'
  | 'UnknownClient'
  | 'NoChange'
  | 'InvalidPhone'
  | 'InvalidSessions'
  | 'ImmutableTerm'
  | 'MissingExchangeRate'
  | 'ExtraCell'
  | 'NotAContract';

/** What is wrong with a field or a cell. `limit` is the bound or the choices that the message names. */
export type InputProblem = { rule: InputRule; limit?: string };

const MAXIMUM_RULES: Record<string, InputRule> = { string: 'TooLong', array: 'TooMany' };
const FORMAT_RULES: Record<string, InputRule> = { regex: 'InvalidCode', url: 'InvalidUrl' };

export function getInputProblem(issue: z.core.$ZodIssue | z.core.$ZodRawIssue): InputProblem {
  switch (issue.code) {
    case 'custom':
      return { rule: issue.params?.rule ?? 'Invalid' };
    case 'too_small':
      if (issue.origin !== 'number') {
        return { rule: 'Required' };
      }
      return { rule: issue.inclusive ? 'TooSmall' : 'NotPositive', limit: String(issue.minimum) };
    case 'too_big':
      return { rule: MAXIMUM_RULES[issue.origin] ?? 'TooBig', limit: String(issue.maximum) };
    case 'invalid_format':
      return { rule: FORMAT_RULES[issue.format] ?? 'Invalid' };
    case 'invalid_value':
      return { rule: 'NotAChoice', limit: issue.values.join(', ') };
    case 'invalid_type':
      return { rule: issue.expected === 'int' ? 'NotWhole' : 'Invalid' };
    default:
      return { rule: 'Invalid' };
  }
}
