import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import settingsFile from './settings.json';
import { initializeFirebase } from './src/api/firebase';
import { createPhonePersistence } from './src/api/phonePersistence';
import PhusaApp from './src/app/PhusaApp';
import { parseSettings } from './src/config/settings';
import { nativeAdapters } from './src/device';
import { createSentryReporter } from './src/device/crashReporter';

const settings = parseSettings(settingsFile);
const device = { ...nativeAdapters, crashReporter: createSentryReporter(settings.sentryDsn) };

function createFirebase(tokenStore) {
  return initializeFirebase(settings.firebase, createPhonePersistence(tokenStore));
}

function App() {
  return <PhusaApp device={device} createFirebase={createFirebase} />;
}

AppRegistry.registerComponent(appName, () => App);
