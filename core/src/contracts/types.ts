import type { EpochMs, IsoDate, Vnd } from '../units';

export const CATEGORIES = ['Agriculture', 'Energy', 'Industrial', 'Metals'] as const;
export const CONTRACT_STATUSES = ['Open', 'Closed', 'Halted'] as const;
export const CONTRACT_VARIANTS = ['standard', 'mini', 'micro'] as const;
export const WEEKDAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'] as const;

export type Category = (typeof CATEGORIES)[number];
export type ContractStatus = (typeof CONTRACT_STATUSES)[number];
export type ContractVariant = (typeof CONTRACT_VARIANTS)[number];
export type Weekday = (typeof WEEKDAYS)[number];

/** A weekly window in exchange time. A `close` earlier than `open` falls on the next day. */
export type TradingSession = {
  opensOn: Weekday[];
  /** `HH:mm`, inclusive. */
  open: string;
  /** `HH:mm`, exclusive. */
  close: string;
  /** IANA time zone. */
  tz: string;
};

export type ExchangeRate = { vndPerUnit: number; date: IsoDate };

/** `contracts/{symbol}`: one delivery month of a product. Never deleted. */
export type Contract = {
  symbol: string;
  /** Shared by all delivery months of a product, such as `KCE`. */
  productCode: string;
  /** Shared by the standard, mini and micro products of one commodity. */
  commodity: string;
  variant: ContractVariant;
  name: string;
  nameVi: string;
  category: Category;
  exchange: string;
  /** `yyyy-MM`, or null for a rolling three-month contract. */
  deliveryMonth: string | null;
  contractSize: number;
  sizeUnit: string;
  quoteUnit: string;
  currency: string;
  /** Units of `currency` per quoted unit: 0.01 for a price in cents. */
  quoteScale: number;
  /** Immutable once listed, because every stored price is a count of these. */
  tickSize: number;
  /** Per lot, in `currency`. The VND figures derive from these and `exchangeRate`. */
  initialMargin: number;
  maintenanceMargin: number;
  exchangeRate: ExchangeRate;
  tickValueVnd: Vnd;
  initialMarginVnd: Vnd;
  maintenanceMarginVnd: Vnd;
  feePerLotVnd: Vnd;
  sessions: TradingSession[];
  /** Trading days on which the exchange stays closed. */
  holidays: IsoDate[];
  expiry: IsoDate;
  longCloseBy: EpochMs;
  shortCloseBy: EpochMs;
  allowsNegativePrices: boolean;
  /** Whether a Limit order may wait for the next session. */
  allowsQueueing: boolean;
  /** The listing state. Whether the session is open is part of the quote. */
  status: ContractStatus;
};

export type ContractsBySymbol = ReadonlyMap<string, Contract>;
