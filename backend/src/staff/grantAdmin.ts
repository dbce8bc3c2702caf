// Grants the first admin: `GOOGLE_CLOUD_PROJECT=<project id> npm run grant-admin -- <phone>`.
import { COMMAND_LINE_ACTOR_ID, Refusal, type RefusalCode } from '@phusa/core';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { systemClock } from '../context';
import { changeRole } from './roles';

const REFUSAL_MESSAGES: Partial<Record<RefusalCode, string>> = {
  InvalidPhone: 'is not a Vietnamese mobile number.',
  UnknownPhone: 'has no user. Sign in to the back office with it once, then run this again.',
  AlreadyHandled: 'is already an admin.',
};

const projectId = process.env.GOOGLE_CLOUD_PROJECT;
const phone = process.argv.slice(2).join(' ');
if (!projectId || !phone) {
  console.error('Usage: GOOGLE_CLOUD_PROJECT=<project id> npm run grant-admin -- <phone>');
  process.exit(2);
}

try {
  await changeRole(
    { db: getFirestore(initializeApp({ projectId })), clock: systemClock },
    { action: 'grantRole', actorId: COMMAND_LINE_ACTOR_ID, phone, role: 'admin' },
  );
  console.log(`${phone} is now an admin of ${projectId}.`);
} catch (error) {
  if (!(error instanceof Refusal)) {
    throw error;
  }
  console.error(`${phone} ${REFUSAL_MESSAGES[error.code]}`);
  process.exitCode = 1;
}
