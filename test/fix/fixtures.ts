import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { systemClock } from '@phusa/backend/context';
import { createFixClient } from '@phusa/backend/fix/fixClient';
import { pino } from 'pino';
import { onTestFinished } from 'vitest';
import { startVenue } from './venue/startVenue';

/** Starts a venue for the current test. Its clients share a sequence file, as restarts of one gateway do. */
export async function setUpVenue() {
  const venue = await startVenue();
  const stateDirectory = mkdtempSync(join(tmpdir(), 'phusa-fix-'));
  const [clients, unreadableReports, logLines] = [[], [], []];
  onTestFinished(async () => {
    await Promise.all(clients.map(client => client.disconnect()));
    await venue.stop();
    rmSync(stateDirectory, { recursive: true });
  });

  function createClient(overrides = {}) {
    const client = createFixClient({
      orderSession: venue.orders.clientSettings,
      marketDataSession: venue.marketData.clientSettings,
      memberId: 'MEMBER',
      sequencePath: join(stateDirectory, 'sequences.json'),
      clock: systemClock,
      logger: pino({}, { write: line => logLines.push(line) }),
      onUnreadableReport: async report => unreadableReports.push(report),
      ...overrides,
    });
    clients.push(client);
    return client;
  }
  return {
    venue,
    stateDirectory,
    createClient,
    unreadableReports,
    readLog: () => logLines.join(''),
  };
}
