import type { FirebaseFactory } from '@phusa/mobile/src/api/firebase';
import PhusaApp from '@phusa/mobile/src/app/PhusaApp';
import type { ReactElement } from 'react';
import { runCommand } from '../commands/client';
import { createBrowserPersistence } from './browserPersistence';
import { browserDevice } from './device';
import { createEmulatedFirebase } from './emulatedFirebase';

const ports = await runCommand('getPorts');

const createFirebase: FirebaseFactory = tokenStore =>
  createEmulatedFirebase(ports, createBrowserPersistence(tokenStore));

export default function BrowserApp(): ReactElement {
  return <PhusaApp device={browserDevice} createFirebase={createFirebase} />;
}
