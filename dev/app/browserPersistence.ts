import type { TokenStore } from '@phusa/mobile/src/session/tokenStore';
import { browserSessionPersistence, type Persistence } from 'firebase/auth';

/**
 * The Auth SDK's browser build has no `getReactNativePersistence`. Its session persistence uses
 * whatever `window.sessionStorage` is, so the app's own token store is installed there.
 */
export function createBrowserPersistence(tokenStore: TokenStore): Persistence {
  Object.defineProperty(window, 'sessionStorage', { value: tokenStore, configurable: true });
  return browserSessionPersistence;
}
