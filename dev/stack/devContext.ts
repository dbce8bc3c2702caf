import { type FunctionsContext, systemClock } from '@phusa/backend/context';
import { createHttpSmsSender } from '@phusa/backend/sms/httpSmsSender';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { pino } from 'pino';
import { getFunctionsUrl, getLocalUrl, HOST, type Ports, PROJECT_ID } from './addresses';

/** Returns the context that dev entry points hand in: the emulators, and the dev server's SMS inbox. */
export function createDevContext(ports: Ports, projectId: string = PROJECT_ID): FunctionsContext {
  // The Admin SDK takes emulator addresses from the environment only.
  process.env.FIRESTORE_EMULATOR_HOST = `${HOST}:${ports.firestore}`;
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `${HOST}:${ports.auth}`;
  process.env.METADATA_SERVER_DETECTION = 'none';
  const app = initializeApp({ projectId }, projectId);
  return {
    db: getFirestore(app),
    auth: getAuth(app),
    clock: systemClock,
    sms: createHttpSmsSender({
      url: `${getLocalUrl(ports.app)}/commands/receiveSms`,
      token: 'dev',
    }),
    logger: pino({ level: process.env.LOG_LEVEL ?? 'warn' }),
    config: {
      hashKey: 'dev-hash-key',
      bankFeedSecret: 'dev-bank-feed-secret',
      functionsUrl: getFunctionsUrl(ports),
    },
  };
}
