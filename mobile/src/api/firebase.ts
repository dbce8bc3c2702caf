import type { Auth } from 'firebase/auth';
import type { Firestore } from 'firebase/firestore';
import type { Functions } from 'firebase/functions';

/** Created by an entry point: from configuration on a phone, on the emulators in development. */
export type FirebaseServices = { auth: Auth; db: Firestore; functions: Functions };
