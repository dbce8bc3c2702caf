import {
  type AuthenticationPrompt,
  deleteItem,
  getItem,
  getSupportedSecurityLevels,
  isAuthenticationCanceledError,
  isKeyInvalidatedError,
  type SensitiveInfoOptions,
  setItem,
  type StorageMetadata,
} from 'react-native-sensitive-info';

export type BiometricPrompt = Required<Pick<AuthenticationPrompt, 'title' | 'cancel'>>;

/** After `unavailable` the item does not exist: biometrics are missing, or the enrolled set changed. */
export type BiometricOutcome = 'success' | 'failed' | 'unavailable';

/** The Keychain on iOS and the Keystore on Android. */
export type SecureStorage = {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
  hasBiometrics: () => Promise<boolean>;
  /** Creates an item that only the currently enrolled biometrics can read. */
  createBiometricItem: (key: string, prompt: BiometricPrompt) => Promise<BiometricOutcome>;
  /** Shows the system's prompt. A cancelled prompt is `failed`. */
  readBiometricItem: (key: string, prompt: BiometricPrompt) => Promise<BiometricOutcome>;
};

/** The library's default access control is biometric, which the PIN fallback could not read. */
const OPTIONS: SensitiveInfoOptions = { service: 'vn.phusa.app.session', accessControl: 'none' };

export const secureStorage: SecureStorage = {
  getItem: async key => (await getItem(key, OPTIONS))?.value ?? null,

  async setItem(key, value) {
    await setItem(key, value, OPTIONS);
  },

  async removeItem(key) {
    await deleteItem(key, OPTIONS);
  },

  hasBiometrics: async () => (await getSupportedSecurityLevels()).biometry,

  async createBiometricItem(key, prompt) {
    try {
      const { metadata } = await setItem(key, key, getBiometricOptions(prompt));
      if (requiresBiometrics(metadata)) {
        return 'success';
      }
    } catch (error) {
      if (isAuthenticationCanceledError(error)) {
        return 'failed';
      }
    }
    await deleteItem(key, OPTIONS);
    return 'unavailable';
  },

  async readBiometricItem(key, prompt) {
    try {
      const item = await getItem(key, getBiometricOptions(prompt));
      return item?.value === key && requiresBiometrics(item.metadata) ? 'success' : 'unavailable';
    } catch (error) {
      return isKeyInvalidatedError(error) ? 'unavailable' : 'failed';
    }
  },
};

function getBiometricOptions(authenticationPrompt: BiometricPrompt): SensitiveInfoOptions {
  return { ...OPTIONS, accessControl: 'biometryCurrentSet', authenticationPrompt };
}

/** Without biometrics the library silently downgrades the access control, as far as `none`. */
function requiresBiometrics({ accessControl }: StorageMetadata): boolean {
  return accessControl === 'biometryCurrentSet' || accessControl === 'secureEnclaveBiometry';
}
