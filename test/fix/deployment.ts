import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { readMarket } from '@phusa/backend/market/readMarket';
import { getContracts } from '@phusa/backend/store/collections';
import { isMarketLive, WEEKDAYS } from '@phusa/core';
import { GrpcStatus } from 'firebase-admin/firestore';
import pRetry from 'p-retry';
import { buildContract } from '../../core/test/builders';
import { createSampleUser } from '../../dev/accounts/createSampleUser';
import { getLocalUrl, HOST } from '../../dev/stack/addresses';
import { createIsolatedContext, getPorts } from '../support/stack';
import { createInProcessClient, createPhoneNumber } from '../support/users';
import { spawnGateway } from './gatewayProcess';
import { startVenue } from './venue/startVenue';

/** The production gateway follows real hours, so the contracts trade around the clock. */
export const CONTINUOUS_SESSIONS = [
  { opensOn: [...WEEKDAYS], open: '00:00', close: '12:00', tz: 'UTC' },
  { opensOn: [...WEEKDAYS], open: '12:00', close: '00:00', tz: 'UTC' },
];

/** Sets up all that production gateways need: a project that lists `symbols`, a venue and a state directory. */
export async function startDeployment(symbols, contractOverrides = {}) {
  const context = createIsolatedContext();
  const venue = await startVenue();
  const stateDirectory = mkdtempSync(join(tmpdir(), 'phusa-gateway-'));
  const settings = writeSettings(context, venue, stateDirectory);
  const gateways = [];
  const contracts = symbols.map(symbol =>
    buildContract({ symbol, sessions: CONTINUOUS_SESSIONS, ...contractOverrides }),
  );
  for (const contract of contracts) {
    await getContracts(context.db).doc(contract.symbol).create(contract);
  }

  return {
    context,
    venue,
    contracts,
    gateways,
    async startGateway(overrides = {}) {
      const gateway = await spawnGateway({ ...settings, ...overrides });
      gateways.push(gateway);
      return gateway;
    },
    async createTrader(balanceVnd) {
      const user = await createSampleUser(context, { phone: createPhoneNumber(), balanceVnd });
      return { id: user.id, call: createRetryingClient(context, user) };
    },
    async arePricesLive() {
      const market = await readMarket(context.db, symbols);
      return symbols.every(symbol => isMarketLive(market, symbol));
    },
    async readAll(getCollection) {
      return (await getCollection(context.db).get()).docs.map(snapshot => snapshot.data());
    },
    async stop() {
      await Promise.all(gateways.map(gateway => gateway.kill()));
      await venue.stop();
      rmSync(stateDirectory, { recursive: true });
    },
  };
}

/**
 * The Firestore emulator can answer a commit with CANCELLED just as a gateway's listeners die.
 * The outcome is then unknown, so the request is repeated under the same id.
 */
function createRetryingClient(context, user) {
  const call = createInProcessClient(context, user);
  return (name, request) =>
    pRetry(() => call(name, request), {
      retries: 5,
      minTimeout: 100,
      shouldRetry: ({ error }) => error.code === GrpcStatus.CANCELLED,
    });
}

function writeSettings(context, venue, stateDirectory) {
  const pemPath = join(stateDirectory, 'certificate.pem');
  writeFileSync(pemPath, venue.certificate);
  const orders = venue.orders.clientSettings;
  const marketData = venue.marketData.clientSettings;
  return {
    GOOGLE_CLOUD_PROJECT: context.auth.app.options.projectId,
    FIRESTORE_EMULATOR_HOST: `${HOST}:${getPorts().firestore}`,
    SMS_GATEWAY_URL: `${getLocalUrl(getPorts().app)}/commands/receiveSms`,
    SMS_GATEWAY_TOKEN: 'test',
    FIX_ORDER_HOST: orders.host,
    FIX_ORDER_PORT: orders.port,
    FIX_ORDER_SENDER_COMP_ID: orders.senderCompId,
    FIX_MARKET_DATA_HOST: marketData.host,
    FIX_MARKET_DATA_PORT: marketData.port,
    FIX_MARKET_DATA_SENDER_COMP_ID: marketData.senderCompId,
    FIX_TARGET_COMP_ID: orders.targetCompId,
    FIX_USERNAME: orders.username,
    FIX_PASSWORD: orders.password,
    FIX_MEMBER_ID: 'MEMBER',
    FIX_STATE_DIRECTORY: stateDirectory,
    FIX_HEARTBEAT_SECONDS: 2,
    FIX_TLS_CA_FILE: pemPath,
    FIX_TLS_CERT_FILE: pemPath,
    FIX_TLS_KEY_FILE: pemPath,
  };
}
