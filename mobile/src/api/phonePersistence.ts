import { getReactNativePersistence, type Persistence } from 'firebase/auth';
import type { TokenStore } from '../session/tokenStore';

/** For phone entry points only: the SDK's other builds do not export `getReactNativePersistence`. */
export function createPhonePersistence(tokenStore: TokenStore): Persistence {
  return getReactNativePersistence({
    getItem: async key => tokenStore.getItem(key),
    setItem: async (key, value) => tokenStore.setItem(key, value),
    removeItem: async key => tokenStore.removeItem(key),
  });
}
