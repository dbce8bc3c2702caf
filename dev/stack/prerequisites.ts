import which from 'which';
import { StartupError } from './StartupError';

const INSTALL_HINTS = {
  firebase: 'Install it with: npm i -g firebase-tools@14.27.0',
  java: 'The Firestore emulator needs Java 17 or later.',
};

export function assertPrerequisites(): void {
  for (const [command, hint] of Object.entries(INSTALL_HINTS)) {
    if (!which.sync(command, { nothrow: true })) {
      throw new StartupError(`The "${command}" command is not on PATH. ${hint}`);
    }
  }
}

export function findChromium(): string {
  const path = process.env.CHROMIUM_PATH ?? which.sync('chromium', { nothrow: true });
  if (!path) {
    throw new StartupError(
      'The "chromium" command is not on PATH. Install Chromium, or set CHROMIUM_PATH.',
    );
  }
  return path;
}
