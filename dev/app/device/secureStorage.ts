import type { SecureStorage } from '@phusa/mobile/src/device/secureStorage';

export const secureStorage: SecureStorage = {};
