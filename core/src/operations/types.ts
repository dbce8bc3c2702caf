import type { EpochMs, Lots } from '../units';

/** `incidents/{id}`: a disagreement that operations must resolve. */
export type Incident = {
  id: string;
  kind:
    | 'UnmatchedFill'
    | 'UnknownOrder'
    | 'ExchangePositionMismatch'
    | 'BalanceMismatch'
    | 'FillPositionMismatch'
    | 'ExposureInClosedContract';
  userId: string | null;
  symbol: string | null;
  details: Record<string, string | number | null>;
  isResolved: boolean;
  createdAt: EpochMs;
};

/** `gateway/status`. */
export type GatewayStatus = {
  instanceId: string;
  startedAt: EpochMs;
  isExchangeConnected: boolean;
  updatedAt: EpochMs;
};

/** The positions of all clients in one contract. `shortQty` is not negative. */
export type ContractExposure = {
  symbol: string;
  longQty: Lots;
  shortQty: Lots;
  accountCount: number;
};
