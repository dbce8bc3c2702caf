import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { z } from 'zod';
import { PRINTABLE_ASCII } from '../fix/fields';
import type { FixSettings } from '../fix/fixClient';
import { smsSettingsSchema } from './smsSettings';

const portSchema = z.coerce.number().int().min(1).max(65_535);
const secondsSchema = z.coerce.number().int().positive();
const fixTextSchema = z.string().regex(PRINTABLE_ASCII, 'Expected printable ASCII');
const pathSchema = z.string().refine(existsSync, 'The path does not exist');
const pemFileSchema = pathSchema.transform(path => readFileSync(path, 'utf8')).optional();

/** The gateway's environment variables. docs/deploy.md describes them. */
export const gatewaySettingsSchema = smsSettingsSchema.extend({
  GOOGLE_CLOUD_PROJECT: z.string(),
  FIX_ORDER_HOST: z.string(),
  FIX_ORDER_PORT: portSchema,
  FIX_ORDER_SENDER_COMP_ID: fixTextSchema,
  FIX_MARKET_DATA_HOST: z.string(),
  FIX_MARKET_DATA_PORT: portSchema,
  FIX_MARKET_DATA_SENDER_COMP_ID: fixTextSchema,
  FIX_TARGET_COMP_ID: fixTextSchema,
  FIX_USERNAME: fixTextSchema,
  FIX_PASSWORD: fixTextSchema,
  FIX_MEMBER_ID: fixTextSchema,
  FIX_STATE_DIRECTORY: pathSchema,
  FIX_HEARTBEAT_SECONDS: secondsSchema.default(5),
  FIX_TLS_CA_FILE: pemFileSchema,
  FIX_TLS_CERT_FILE: pemFileSchema,
  FIX_TLS_KEY_FILE: pemFileSchema,
  LEASE_SECONDS: secondsSchema.default(10),
  POSITION_CHECK_SECONDS: secondsSchema.default(300),
  MONITORING_HOST: z.string().default('127.0.0.1'),
  MONITORING_PORT: portSchema.default(9464),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error']).default('info'),
});

export type GatewaySettings = z.output<typeof gatewaySettingsSchema>;

export function getFixSettings(settings: GatewaySettings): FixSettings {
  const shared = {
    targetCompId: settings.FIX_TARGET_COMP_ID,
    username: settings.FIX_USERNAME,
    password: settings.FIX_PASSWORD,
    heartbeatSeconds: settings.FIX_HEARTBEAT_SECONDS,
    tls: {
      ca: settings.FIX_TLS_CA_FILE,
      cert: settings.FIX_TLS_CERT_FILE,
      key: settings.FIX_TLS_KEY_FILE,
    },
  };
  return {
    orderSession: {
      ...shared,
      host: settings.FIX_ORDER_HOST,
      port: settings.FIX_ORDER_PORT,
      senderCompId: settings.FIX_ORDER_SENDER_COMP_ID,
    },
    marketDataSession: {
      ...shared,
      host: settings.FIX_MARKET_DATA_HOST,
      port: settings.FIX_MARKET_DATA_PORT,
      senderCompId: settings.FIX_MARKET_DATA_SENDER_COMP_ID,
    },
    memberId: settings.FIX_MEMBER_ID,
    sequencePath: join(settings.FIX_STATE_DIRECTORY, 'order-session.json'),
  };
}
