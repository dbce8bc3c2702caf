import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { defineSecret, defineString, projectID } from 'firebase-functions/params';
import { z } from 'zod';
import firebaseConfig from '../../../firebase.json';
import { type FunctionsContext, systemClock } from '../context';
import { createFunctions } from '../functions/createFunctions';
import { createHttpSmsSender } from '../sms/httpSmsSender';
import { createLogger } from './logger';
import { parseSettings } from './parseSettings';
import { smsSettingsSchema } from './smsSettings';

/** The functions run where the database is. */
const region = firebaseConfig.firestore.location;

const secrets = ['HASH_KEY', 'BANK_FEED_SECRET', 'SMS_GATEWAY_TOKEN'].map(name =>
  defineSecret(name),
);
const parameters = [...secrets, defineString('SMS_GATEWAY_URL')];

const keySchema = z.string().min(32);
const settingsSchema = smsSettingsSchema.extend({
  HASH_KEY: keySchema,
  BANK_FEED_SECRET: keySchema,
});

function createContext(): FunctionsContext {
  const values = parameters.map(parameter => [parameter.name, parameter.value()]);
  const settings = parseSettings(settingsSchema, Object.fromEntries(values));
  const app = initializeApp();
  return {
    db: getFirestore(app),
    auth: getAuth(app),
    clock: systemClock,
    sms: createHttpSmsSender({ url: settings.SMS_GATEWAY_URL, token: settings.SMS_GATEWAY_TOKEN }),
    logger: createLogger(),
    config: {
      hashKey: settings.HASH_KEY,
      bankFeedSecret: settings.BANK_FEED_SECRET,
      functionsUrl: `https://${region}-${projectID.value()}.cloudfunctions.net`,
    },
  };
}

export default createFunctions({ region, secrets, createContext });
