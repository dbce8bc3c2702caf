import { waitUntilClear } from './waitUntilClear';

const LEASE_SECONDS = 3;
const LEASE_EXPIRED = 'The lease expired';

/** Keeps one gateway running, as a supervisor does, and kills or pauses it on request. */
export async function superviseGateway(deployment) {
  const startGateway = () => deployment.startGateway({ LEASE_SECONDS });
  let gateway = await startGateway();

  async function restartIfExited() {
    if (!gateway.isRunning()) {
      gateway = await startGateway();
    }
  }

  function waitUntilTrading() {
    return waitUntilClear('The gateway did not recover', async () => {
      await restartIfExited();
      const state = await gateway.readHealthState();
      return state === 'healthy' && (await deployment.arePricesLive()) ? [] : [`It is ${state}`];
    });
  }

  return {
    restartIfExited,
    waitUntilTrading,
    kill: () => gateway.kill(),
    /** Freezes the gateway until another has taken over. Returns the function that resumes it. */
    async pause() {
      const pausedGateway = gateway;
      pausedGateway.sendSignal('SIGSTOP');
      gateway = await startGateway();
      await waitUntilTrading();
      return () => {
        pausedGateway.sendSignal('SIGCONT');
        return waitUntilClear('A gateway outlived its lease', async () =>
          pausedGateway.isRunning() ? ['It is still running'] : [],
        );
      };
    },
    listCrashes: () =>
      deployment.gateways
        .flatMap(({ logEntries }) => logEntries)
        .filter(({ severity, err }) => severity === 'CRITICAL' && err?.message !== LEASE_EXPIRED)
        .map(entry => `A gateway crashed: ${entry.err?.stack ?? entry.message}`),
  };
}
