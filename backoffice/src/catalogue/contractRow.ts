import {
  CATEGORIES,
  CONTRACT_VARIANTS,
  type DateOrder,
  type DecimalMark,
  formatSessions,
  type ListingTerms,
  listingTermsSchema,
  parseSessions,
  type TermName,
  timeZoneSchema,
} from '@phusa/core';
import { z } from 'zod';
import {
  booleanInput,
  codeInput,
  createChoiceInput,
  createDateInput,
  createListInput,
  createNumberInput,
  createTimeInput,
  formatNumberInput,
  type Input,
  rejectInput,
  textInput,
  vndInput,
} from '../forms/inputs';
import { formatTimeInput } from '../utils/vietnamTime';

export type Column = TermName | 'timeZone';

/** A contract as text: one row of a spreadsheet, and the values of the contract form. */
export type ContractRow = Record<Column, string>;

/** What a file proves about how it writes numbers and dates. */
export type Conventions = { decimalMark?: DecimalMark | null; dateOrder?: DateOrder | null };

type RowValues = Omit<ListingTerms, 'sessions'> & { sessions: string; timeZone: string };

export const COLUMNS = Object.keys(createColumnInputs({})) as Column[];

/** Returns `tick_size` for `tickSize`. */
export function getColumnHeader(column: Column): string {
  return column.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`);
}

export function createContractRowSchema(
  conventions: Conventions = {},
): z.ZodType<ListingTerms, ContractRow> {
  return z
    .object(createColumnInputs(conventions))
    .transform(({ timeZone, ...values }, context): z.input<typeof listingTermsSchema> => ({
      ...values,
      holidays: values.holidays.toSorted(),
      sessions:
        parseSessions(values.sessions, timeZone) ??
        rejectInput(context, 'InvalidSessions', 'sessions'),
    }))
    .pipe(listingTermsSchema);
}

/** The inverse of `createContractRowSchema`. */
export function formatContractRow(terms: ListingTerms): ContractRow {
  const values = {
    ...terms,
    timeZone: terms.sessions[0].tz,
    sessions: formatSessions(terms.sessions),
    holidays: terms.holidays.join(', '),
    longCloseBy: formatTimeInput(terms.longCloseBy),
    shortCloseBy: formatTimeInput(terms.shortCloseBy),
    allowsNegativePrices: terms.allowsNegativePrices ? 'yes' : 'no',
    allowsQueueing: terms.allowsQueueing ? 'yes' : 'no',
  };
  return createContractRow(column => {
    const value = values[column];
    return typeof value === 'number' ? formatNumberInput(value) : value;
  });
}

export function createContractRow(getText: (column: Column) => string): ContractRow {
  return Object.fromEntries(COLUMNS.map(column => [column, getText(column)])) as ContractRow;
}

function createColumnInputs({ decimalMark, dateOrder }: Conventions): {
  [Name in Column]: Input<RowValues[Name]>;
} {
  const numberInput = createNumberInput(decimalMark);
  return {
    symbol: codeInput,
    productCode: codeInput,
    name: textInput,
    nameVi: textInput,
    commodity: textInput,
    variant: createChoiceInput(CONTRACT_VARIANTS),
    category: createChoiceInput(CATEGORIES),
    exchange: textInput,
    contractSize: numberInput,
    sizeUnit: textInput,
    quoteUnit: textInput,
    currency: codeInput,
    quoteScale: numberInput,
    tickSize: numberInput,
    initialMargin: numberInput,
    maintenanceMargin: numberInput,
    feePerLotVnd: vndInput,
    timeZone: timeZoneSchema,
    sessions: textInput,
    holidays: createListInput(createDateInput(dateOrder)),
    expiry: createDateInput(dateOrder),
    longCloseBy: createTimeInput(dateOrder),
    shortCloseBy: createTimeInput(dateOrder),
    allowsNegativePrices: booleanInput,
    allowsQueueing: booleanInput,
  };
}
