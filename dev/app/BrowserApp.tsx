import PhusaApp from '@phusa/mobile/src/app/PhusaApp';
import type { Platform } from '@phusa/mobile/src/store/platform';
import type { ReactElement } from 'react';
import { runCommand } from '../commands/client';
import { browserDevice } from './device';
import { createEmulatedFirebase } from './emulatedFirebase';

const platform: Platform = {
  firebase: createEmulatedFirebase(await runCommand('getPorts')),
  device: browserDevice,
};

export default function BrowserApp(): ReactElement {
  return <PhusaApp platform={platform} />;
}
