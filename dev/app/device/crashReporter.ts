import type { CrashReporter } from '@phusa/mobile/src/device/crashReporter';

export const consoleCrashReporter: CrashReporter = {
  reportError: error => console.error(error),
  reportFailedCall: (name, error) => console.warn(`Call to ${name} failed`, error),
};
