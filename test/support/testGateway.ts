import { onTestFinished } from 'vitest';
import { startIsolatedGateway } from './isolatedGateway';

/** Starts an isolated gateway that stops when the current test ends. */
export async function startTestGateway(options = {}) {
  const gateway = await startIsolatedGateway(options);
  onTestFinished(gateway.stop);
  return gateway;
}
