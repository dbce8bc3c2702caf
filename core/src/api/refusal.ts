import type { AlertRefusalCode } from '../alerts';
import type { IdentityRefusalCode } from '../identity';
import type { OrderRefusalCode } from '../orders';
import type { StaffRefusalCode } from '../staff';
import type { TransferRefusalCode } from '../transfers';

export type CommonRefusalCode =
  | 'Unauthenticated'
  | 'SessionRevoked'
  | 'Forbidden'
  | 'InvalidRequest'
  | 'NotFound'
  | 'RateLimited'
  | 'NotActive'
  | 'StalePrices';

/** Every refusal that the app can receive. */
export type ClientRefusalCode =
  | CommonRefusalCode
  | AlertRefusalCode
  | IdentityRefusalCode
  | OrderRefusalCode
  | TransferRefusalCode;

export type RefusalCode = ClientRefusalCode | StaffRefusalCode;

/** Values that the message on screen needs, such as `attemptsLeft` or `shortfallVnd`. */
export type RefusalDetails = Record<string, string | number | boolean | null>;

/** A request that the rules do not allow. It changed nothing. */
export class Refusal extends Error {
  readonly code: RefusalCode;
  readonly details: RefusalDetails;

  constructor(code: RefusalCode, details: RefusalDetails = {}) {
    super(code);
    this.name = 'Refusal';
    this.code = code;
    this.details = details;
  }
}

/** How a refusal travels in the `details` of a callable error. */
export type RefusalPayload = { refusalCode: RefusalCode; refusalDetails: RefusalDetails };

/** Returns null when `callableError` is a transport or server failure, whose outcome is unknown. */
export function decodeRefusal(callableError: unknown): Refusal | null {
  const payload = (callableError as { details?: Partial<RefusalPayload> } | null)?.details;
  return payload?.refusalCode ? new Refusal(payload.refusalCode, payload.refusalDetails) : null;
}
