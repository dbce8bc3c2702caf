import { z } from 'zod';
import { symbolSchema } from '../api/schemas';
import { formatSymbol, MONTH_CODES } from '../contracts/symbols';
import { CATEGORIES, type Contract, CONTRACT_VARIANTS, WEEKDAYS } from '../contracts/types';
import { isValidTimeZone } from '../hours/sessionText';
import { currencySchema } from '../settings/schemas';
import { describeRule } from '../staff/rules';
import { DAY_MS, type EpochMs } from '../units';

const MONTH_CODE_PATTERN = new RegExp(`^([${MONTH_CODES}])(\\d\\d)$`);

const textSchema = z.string().trim().min(1).max(80);
const amountSchema = z.number().positive().max(1e10);
const timeOfDaySchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);
const instantSchema = z.int().positive().max(Date.UTC(2200, 0));

export const timeZoneSchema = textSchema.refine(isValidTimeZone, describeRule('UnknownTimeZone'));

const sessionSchema = z.object({
  opensOn: z.array(z.enum(WEEKDAYS)).min(1).max(WEEKDAYS.length),
  open: timeOfDaySchema,
  close: timeOfDaySchema,
  tz: timeZoneSchema,
});

const termsShape = {
  symbol: symbolSchema,
  productCode: symbolSchema,
  name: textSchema,
  nameVi: textSchema,
  commodity: textSchema,
  variant: z.enum(CONTRACT_VARIANTS),
  category: z.enum(CATEGORIES),
  exchange: textSchema,
  contractSize: amountSchema,
  sizeUnit: textSchema,
  quoteUnit: textSchema,
  currency: currencySchema,
  quoteScale: amountSchema,
  tickSize: amountSchema,
  initialMargin: amountSchema,
  maintenanceMargin: amountSchema,
  feePerLotVnd: z.int().min(0).max(1e9),
  sessions: z.array(sessionSchema).min(1).max(20),
  holidays: z.array(z.iso.date()).max(200),
  expiry: z.iso.date(),
  longCloseBy: instantSchema,
  shortCloseBy: instantSchema,
  allowsNegativePrices: z.boolean(),
  allowsQueueing: z.boolean(),
};

export type TermName = keyof typeof termsShape;

/** What operations enter for a contract. The rest is derived, or is its status. */
export type ListingTerms = Pick<Contract, TermName>;

const TERM_NAMES = Object.keys(termsShape) as TermName[];

/** These never change once listed: every stored price is a count of ticks. */
export const IMMUTABLE_TERMS: readonly TermName[] = ['symbol', 'productCode', 'tickSize'];

export const listingTermsSchema = z
  .object(termsShape)
  .refine(isSymbolOfProduct, describeRule('SymbolMismatch', 'symbol'))
  .refine(
    terms => terms.maintenanceMargin <= terms.initialMargin,
    describeRule('MaintenanceAboveInitial', 'maintenanceMargin'),
  )
  .refine(
    terms => terms.longCloseBy < getExpiryEnd(terms),
    describeRule('CloseByAfterExpiry', 'longCloseBy'),
  )
  .refine(
    terms => terms.shortCloseBy < getExpiryEnd(terms),
    describeRule('CloseByAfterExpiry', 'shortCloseBy'),
  );

export function getListingTerms(contract: ListingTerms): ListingTerms {
  return Object.fromEntries(TERM_NAMES.map(name => [name, contract[name]])) as ListingTerms;
}

export function listChangedTerms(before: ListingTerms, after: ListingTerms): TermName[] {
  return TERM_NAMES.filter(name => serializeTerm(before[name]) !== serializeTerm(after[name]));
}

/** Returns `yyyy-MM` for a symbol such as `KCEH27`, or null when it has no month code. */
export function getDeliveryMonth({
  symbol,
  productCode,
}: Pick<Contract, 'symbol' | 'productCode'>): string | null {
  const match = MONTH_CODE_PATTERN.exec(symbol.slice(productCode.length));
  return match && `20${match[2]}-${String(MONTH_CODES.indexOf(match[1]) + 1).padStart(2, '0')}`;
}

function isSymbolOfProduct(terms: Pick<Contract, 'symbol' | 'productCode'>): boolean {
  return terms.symbol === formatSymbol(terms.productCode, getDeliveryMonth(terms));
}

/** Every exchange's trading day has ended by midnight UTC. */
function getExpiryEnd({ expiry }: Pick<Contract, 'expiry'>): EpochMs {
  return Date.parse(expiry) + DAY_MS;
}

/** The key list fixes the order of a session's fields, which Firestore does not preserve. */
function serializeTerm(value: unknown): string {
  return JSON.stringify(value, Object.keys(sessionSchema.shape));
}
