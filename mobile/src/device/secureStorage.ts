export type SecureStorage = object;

export const secureStorage: SecureStorage = {};
