import { randomInt } from 'node:crypto';
import { createServer } from 'node:net';
import { getConsecutivePorts, HOST, PORT_NAMES, type Ports } from './addresses';
import { StartupError } from './StartupError';

export async function assertPortsFree(ports: Ports): Promise<void> {
  const busyPort = await findBusyPort(ports);
  if (busyPort !== null) {
    throw new StartupError(
      `Port ${busyPort} is in use. Stop the program that holds it, or set PHUSA_PORT to the first of ${PORT_NAMES.length} free ports.`,
    );
  }
}

/** Searches below the ephemeral range, so that no outgoing connection takes a port before it is bound. */
export async function findFreePorts(): Promise<Ports> {
  for (;;) {
    const ports = getConsecutivePorts(randomInt(11_000, 30_000));
    if ((await findBusyPort(ports)) === null) {
      return ports;
    }
  }
}

async function findBusyPort(ports: Ports): Promise<number | null> {
  for (const port of Object.values(ports)) {
    if (!(await isPortFree(port))) {
      return port;
    }
  }
  return null;
}

function isPortFree(port: number): Promise<boolean> {
  return new Promise(resolve => {
    const server = createServer();
    server.once('error', () => resolve(false));
    server.listen(port, HOST, () => server.close(() => resolve(true)));
  });
}
