import { randomUUID } from 'node:crypto';
import { getSessionState, SECOND_MS } from '@phusa/core';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { type BackendContext, systemClock } from '../context';
import { createFixClient } from '../fix/fixClient';
import { raiseIncident } from '../reconciliation/raiseIncident';
import { runGatewayService } from '../service/runGatewayService';
import { createHttpSmsSender } from '../sms/httpSmsSender';
import { type GatewaySettings, gatewaySettingsSchema, getFixSettings } from './gatewaySettings';
import { createLogger } from './logger';
import { parseSettings } from './parseSettings';

/** EX_CONFIG in sysexits.h. A supervisor should not restart on it. */
const CONFIGURATION_EXIT_CODE = 78;

function readSettingsOrExit(): GatewaySettings {
  try {
    return parseSettings(gatewaySettingsSchema, process.env);
  } catch (error) {
    createLogger().fatal((error as Error).message);
    process.exit(CONFIGURATION_EXIT_CODE);
  }
}

const settings = readSettingsOrExit();
const instanceId = randomUUID();
const context: BackendContext = {
  db: getFirestore(initializeApp({ projectId: settings.GOOGLE_CLOUD_PROJECT })),
  clock: systemClock,
  sms: createHttpSmsSender({ url: settings.SMS_GATEWAY_URL, token: settings.SMS_GATEWAY_TOKEN }),
  logger: createLogger(settings.LOG_LEVEL).child({ instanceId }),
};

runGatewayService({
  context,
  instanceId,
  exchange: createFixClient({
    ...getFixSettings(settings),
    clock: context.clock,
    logger: context.logger,
    onUnreadableReport: ({ Account: userId, Symbol: symbol, ...details }) =>
      raiseIncident(context, { kind: 'UnmatchedFill', userId, symbol, details }),
  }),
  calendar: getSessionState,
  leaseDurationMs: settings.LEASE_SECONDS * SECOND_MS,
  positionCheckIntervalMs: settings.POSITION_CHECK_SECONDS * SECOND_MS,
  monitoringAddress: { host: settings.MONITORING_HOST, port: settings.MONITORING_PORT },
});
