import type { BackendContext } from '../context';
import type { ExchangeClient } from '../exchange/types';
import type { TradingCalendar } from '../market/types';

export type GatewayOptions = {
  context: BackendContext;
  exchange: ExchangeClient;
  calendar: TradingCalendar;
};

export type GatewayStatistics = {
  isExchangeConnected: boolean;
  openOrderCount: number;
  sentRequestCount: number;
  bookedReportCount: number;
  failedTaskCount: number;
};

export type Gateway = {
  /** Resolves once all stored work is done, every report is booked and the board is published. */
  drain: () => Promise<void>;
  getStatistics: () => GatewayStatistics;
  stop: () => Promise<void>;
};
