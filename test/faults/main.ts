// Trades through the built production gateway and QuickFIX while both misbehave, then audits the result.
import { parseArgs } from 'node:util';
import { createShutdown } from '../../dev/stack/shutdown';
import { startDeployment } from '../fix/deployment';
import setUpFixTests from '../fix/globalSetup';
import { findDiscrepancies, findIncidents, findStuckOrders } from './audit';
import { superviseGateway } from './gatewayFaults';
import { createRandom } from './random';
import { injectVenueFaults } from './venueFaults';
import { waitUntilClear } from './waitUntilClear';
import { createWorkload } from './workload';

const SIZES = {
  full: { orderCount: 2400, accountCount: 50, killCount: 20, pauseCount: 4 },
  short: { orderCount: 240, accountCount: 10, killCount: 3, pauseCount: 1 },
};
const SYMBOLS = ['FAULTAZ99', 'FAULTBZ99'];
const DEPOSIT_VND = 5_000_000_000;

const { values } = parseArgs({
  options: { short: { type: 'boolean', default: false }, seed: { type: 'string', default: '1' } },
});
const { addCleanup, shutDown } = createShutdown();

async function runFaultTest({ orderCount, accountCount, killCount, pauseCount }, seed) {
  addCleanup(await setUpFixTests());
  const deployment = await startDeployment(SYMBOLS, { feePerLotVnd: 150_000 });
  addCleanup(deployment.stop);
  const traders = await Promise.all(
    Array.from({ length: accountCount }, () => deployment.createTrader(DEPOSIT_VND)),
  );
  const workload = createWorkload(deployment, traders, createRandom(`${seed} workload`));
  const venueFaults = injectVenueFaults(deployment.venue, createRandom(`${seed} venue`));
  const supervisor = await superviseGateway(deployment);
  workload.refillBooks();

  const faults = [...Array(pauseCount).fill('pause'), ...Array(killCount).fill('kill')];
  const placeShare = share => workload.placeOrders(Math.ceil((orderCount / faults.length) * share));
  for (const [index, fault] of faults.entries()) {
    await supervisor.waitUntilTrading();
    // Each fault follows the last order at once, while the gateway is still claiming and booking.
    if (fault === 'kill') {
      await placeShare(0.9);
      await supervisor.kill();
      await placeShare(0.1);
    } else {
      await placeShare(0.5);
      const resumeGateway = await supervisor.pause();
      await Promise.all([placeShare(0.5), resumeGateway()]);
    }
    console.log(`${index + 1}/${faults.length} ${fault}, ${workload.counts.placed} orders`);
  }

  await supervisor.waitUntilTrading();
  async function listUnfinishedWork() {
    workload.refillBooks();
    await supervisor.restartIfExited();
    return venueFaults.hasDelayedReports() ? ['Reports are delayed'] : findStuckOrders(deployment);
  }
  await waitUntilClear('Orders are stuck', listUnfinishedWork);
  await Promise.all(traders.map(trader => trader.call('cancelAllOrders', {})));
  await waitUntilClear('Cancellations are stuck', listUnfinishedWork);
  await waitUntilClear('The database disagrees with the exchange', async () => [
    ...(await findDiscrepancies(deployment, venueFaults.fills, DEPOSIT_VND)),
    ...(await findIncidents(deployment)),
    ...supervisor.listCrashes(),
  ]);

  console.log(`Passed with seed ${seed}:`, {
    requests: workload.counts,
    exchange: {
      orders: deployment.venue.exchange.listOrders().length,
      fills: venueFaults.fills.length,
    },
    messages: venueFaults.counts,
    gateways: { started: deployment.gateways.length, killed: killCount, paused: pauseCount },
  });
}

await runFaultTest(values.short ? SIZES.short : SIZES.full, values.seed).then(
  () => shutDown(),
  shutDown,
);
