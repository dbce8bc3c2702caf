import { name as appName } from '@phusa/mobile/app.json';
import type { FirebaseFactory } from '@phusa/mobile/src/api/firebase';
import { createPhonePersistence } from '@phusa/mobile/src/api/phonePersistence';
import PhusaApp from '@phusa/mobile/src/app/PhusaApp';
import { nativeAdapters } from '@phusa/mobile/src/device';
import type { ReactElement } from 'react';
import { AppRegistry } from 'react-native';
import { consoleCrashReporter } from '../app/device/crashReporter';
import { createEmulatedFirebase } from '../app/emulatedFirebase';
import { DEFAULT_FIRST_PORT, getConsecutivePorts } from '../stack/addresses';

const device = { ...nativeAdapters, crashReporter: consoleCrashReporter };

const createFirebase: FirebaseFactory = tokenStore =>
  createEmulatedFirebase(
    getConsecutivePorts(DEFAULT_FIRST_PORT),
    createPhonePersistence(tokenStore),
  );

/** The real native adapters, on the emulators of `npm run dev`. */
function PhoneApp(): ReactElement {
  return <PhusaApp device={device} createFirebase={createFirebase} />;
}

AppRegistry.registerComponent(appName, () => PhoneApp);
