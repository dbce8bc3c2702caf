import { type FirebaseOptions, initializeApp } from 'firebase/app';
import { type Auth, browserSessionPersistence, initializeAuth } from 'firebase/auth';
import { type Firestore, getFirestore } from 'firebase/firestore';
import { type Functions, getFunctions } from 'firebase/functions';
import { createContext } from 'react';
import { useRequiredContext } from '../utils/useRequiredContext';

export type FirebaseServices = { auth: Auth; db: Firestore; functions: Functions };

export const FirebaseContext = createContext<FirebaseServices | null>(null);

/** A staff session ends with its browser tab. */
export function createFirebase(options: FirebaseOptions, region: string): FirebaseServices {
  const app = initializeApp(options);
  return {
    auth: initializeAuth(app, { persistence: browserSessionPersistence }),
    db: getFirestore(app),
    functions: getFunctions(app, region),
  };
}

export function useFirebase(): FirebaseServices {
  return useRequiredContext(FirebaseContext, 'FirebaseContext');
}
