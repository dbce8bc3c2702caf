/**
 * A number tagged with its unit. Arithmetic needs no cast, yet passing one
 * unit where another is expected is a compile error.
 */
type Unit<Name extends string> = number & { readonly unit?: Name };

/** A price as a whole number of the contract's ticks. May be zero or negative. */
export type Ticks = Unit<'Ticks'>;

/** An amount of money in whole đồng. */
export type Vnd = Unit<'Vnd'>;

/** A quantity in whole lots. Negative only for the net quantity of a short position. */
export type Lots = Unit<'Lots'>;

/** An instant, in milliseconds since the Unix epoch. */
export type EpochMs = Unit<'EpochMs'>;

/** A calendar date formatted as `yyyy-MM-dd`. */
export type IsoDate = string;

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
