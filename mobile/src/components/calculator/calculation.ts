import {
  type Contract,
  estimateMargin,
  type MarginEstimate,
  MAX_ORDER_QTY,
  parseVndAmount,
  type PlannedPosition,
  type RiskSize,
  type Side,
  sizeByRisk,
} from '@phusa/core';
import type { TicketParams } from '../../navigation/types';
import { parseCount, parseTicks } from '../ticket/fieldValues';

export const SIZING_MODES = ['lots', 'risk'] as const;

/** The calculator's form. Figures are the text as typed. */
export type CalculatorValues = {
  mode: (typeof SIZING_MODES)[number];
  side: Side;
  price: string;
  qty: string;
  stopLoss: string;
  maxLoss: string;
  leverage: PlannedPosition['leverage'];
};

/** Each result is null until the fields that it needs are valid. */
export type Calculation = {
  isStopOnWrongSide: boolean;
  riskSize: RiskSize | null;
  estimate: MarginEstimate | null;
  ticket: TicketParams | null;
};

const NO_RESULTS: Calculation = {
  isStopOnWrongSide: false,
  riskSize: null,
  estimate: null,
  ticket: null,
};

export function calculateResults(
  contract: Contract,
  values: CalculatorValues,
  warningRatio: number,
): Calculation {
  const { side, leverage } = values;
  const price = parseTicks(values.price, contract);
  if (price === null) {
    return NO_RESULTS;
  }
  const entry = { side, price };

  function planOrder(qty: number | null, stopLoss?: number): Calculation {
    if (qty === null || qty === 0) {
      return NO_RESULTS;
    }
    return {
      ...NO_RESULTS,
      estimate: estimateMargin({ contract, ...entry, qty, leverage }, warningRatio),
      ticket: { symbol: contract.symbol, ...entry, type: 'Limit', qty, stopLoss },
    };
  }

  if (values.mode === 'lots') {
    return planOrder(parseCount(values.qty, MAX_ORDER_QTY));
  }
  const stopLoss = parseTicks(values.stopLoss, contract);
  const maxLossVnd = parseVndAmount(values.maxLoss).amountVnd;
  if (stopLoss === null || maxLossVnd === null) {
    return NO_RESULTS;
  }
  const riskSize = sizeByRisk({ contract, ...entry, stopLoss, maxLossVnd });
  return riskSize
    ? { ...planOrder(riskSize.qty, stopLoss), riskSize }
    : { ...NO_RESULTS, isStopOnWrongSide: true };
}
