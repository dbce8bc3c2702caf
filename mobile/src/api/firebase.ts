import { initializeApp } from 'firebase/app';
import { type Auth, initializeAuth, type Persistence } from 'firebase/auth';
import { type Firestore, getFirestore } from 'firebase/firestore';
import { type Functions, getFunctions } from 'firebase/functions';
import type { TokenStore } from '../session/tokenStore';

export type FirebaseServices = { auth: Auth; db: Firestore; functions: Functions };

export type FirebaseSettings = { apiKey: string; projectId: string; functionsRegion: string };

/** Handed in by an entry point. Auth must persist to `tokenStore` and nowhere else. */
export type FirebaseFactory = (tokenStore: TokenStore) => FirebaseServices;

export function initializeFirebase(
  { functionsRegion, ...options }: FirebaseSettings,
  persistence: Persistence,
): FirebaseServices {
  const app = initializeApp(options);
  return {
    auth: initializeAuth(app, { persistence }),
    db: getFirestore(app),
    functions: getFunctions(app, functionsRegion),
  };
}
