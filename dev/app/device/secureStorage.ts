import type { SecureStorage } from '@phusa/mobile/src/device/secureStorage';
import { getDeviceSetting } from './deviceSettings';

const KEY_PREFIX = 'secureStorage:';

/** Keeps items in localStorage. The biometric prompt answers as the dev panel's setting says. */
export const secureStorage: SecureStorage = {
  getItem: async key => localStorage.getItem(KEY_PREFIX + key),
  setItem: async (key, value) => localStorage.setItem(KEY_PREFIX + key, value),
  removeItem: async key => localStorage.removeItem(KEY_PREFIX + key),
  hasBiometrics: async () => getDeviceSetting('biometrics') !== 'unavailable',
  createBiometricItem: async () => getDeviceSetting('biometrics'),
  async readBiometricItem(_key, prompt) {
    console.info(`biometric prompt: ${prompt.title}`);
    return getDeviceSetting('biometrics');
  },
};
