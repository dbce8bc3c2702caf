import fc from 'fast-check';
import { test } from 'vitest';
import { Refusal } from '../src';
import { buildContract } from './builders';
import { createTradingModel } from './tradingModel';
import {
  assertAccountInvariants,
  assertReduceOnlyNeverOpened,
  buildAmendRequest,
  buildMarketStep,
  buildPlaceRequest,
  createStepArbitrary,
} from './tradingSteps';

const contracts = [
  buildContract({ symbol: 'AAA', feePerLotVnd: 35_000 }),
  buildContract({ symbol: 'BBB', tickValueVnd: 130_501 }),
];
const stepsArbitrary = fc.array(createStepArbitrary(['AAA', 'AAA', 'BBB']), {
  maxLength: 80,
  size: 'max',
});
const exitStepsArbitrary = fc.array(
  createStepArbitrary(['AAA'], {
    side: fc.constant('Sell'),
    type: fc.constantFrom('Limit', 'Limit', 'Limit', 'TakeProfit'),
  }),
  { maxLength: 25, size: 'max' },
);
const ranksArbitrary = fc.array(fc.nat(9), { minLength: 1 });
const OPTIONS = { numRuns: Number(process.env.PROPERTY_RUNS ?? 100) };

test.each([
  ['any orders', stepsArbitrary],
  ['competing exits', exitStepsArbitrary],
])(
  'with %s and reordered reports, the books always balance and no reduce-only order opens a position',
  (_title, arbitrary) => {
    const property = fc.property(arbitrary, ranksArbitrary, (steps, ranks) => {
      const model = createTradingModel({ contracts });
      model.placeAndSettle({ id: 'first', side: 'Buy', qty: 6 });
      for (const [index, step] of steps.entries()) {
        runStep(model, step, index);
        model.drainReports(reports => shuffleWithRepeats(reports, ranks));
        assertAccountInvariants(getRecords(model));
      }
      assertReduceOnlyNeverOpened(getRecords(model));
    });
    fc.assert(property, OPTIONS);
  },
);

test('when the client acts ahead of late reports and restarts lose messages, the books balance in the end', () => {
  const property = fc.property(stepsArbitrary, ranksArbitrary, (steps, ranks) => {
    const model = createTradingModel({ contracts });
    let lateReports = [];
    for (const [index, step] of steps.entries()) {
      runStep(model, step, index);
      lateReports = shuffleItems([...lateReports, ...model.takeReports()], ranks);
      model.runReview({ reports: lateReports.splice(0, ranks[index % ranks.length] % 4) });
    }
    model.runReview({ reports: lateReports });
    model.drainReports();
    model.requestStatuses();
    model.drainReports();
    assertAccountInvariants(getRecords(model));
  });
  fc.assert(property, OPTIONS);
});

function runStep(model, step, index) {
  const openOrders = model.listOpenOrders();
  const order = openOrders[step.orderIndex % openOrders.length];
  const lastTicks = step.symbol && model.exchange.getMarket(step.symbol).last;
  const actions = {
    place: () => model.place(buildPlaceRequest(step, `order-${index}`, lastTicks)),
    amend: () => order && model.amend(buildAmendRequest(step, order)),
    cancel: () => order && model.cancel(order.id),
    market: () => model.printMarket(buildMarketStep(step, lastTicks), step.symbol),
    closeSession: () => model.exchange.setSessionOpen(step.symbol, false),
    restart() {
      model.wire.messages.length = 0;
      model.wire.reports.push(...model.reportHistory.slice(-10));
      model.requestStatuses();
    },
  };
  try {
    actions[step.kind]();
  } catch (error) {
    if (!(error instanceof Refusal)) {
      throw error;
    }
  }
}

function getRecords({ state, exchange, reportHistory }) {
  return {
    ...state,
    orders: Object.values(state.orders),
    exchangeOrders: exchange.listOrders(),
    reports: reportHistory,
  };
}

function shuffleItems(items, ranks) {
  return items
    .map((item, index) => ({ item, rank: ranks[index % ranks.length] }))
    .sort((first, second) => first.rank - second.rank)
    .map(({ item }) => item);
}

function shuffleWithRepeats(items, ranks) {
  return shuffleItems([...items, ...items], ranks);
}
