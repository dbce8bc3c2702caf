import type { FirebaseServices } from '@phusa/mobile/src/api/firebase';
import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';
import { getLocalUrl, HOST, type Ports, PROJECT_ID, REGION } from '../stack/addresses';

export function createEmulatedFirebase(ports: Ports): FirebaseServices {
  const app = initializeApp({ projectId: PROJECT_ID, apiKey: 'dev' });
  const services = {
    auth: initializeAuth(app),
    db: getFirestore(app),
    functions: getFunctions(app, REGION),
  };
  connectAuthEmulator(services.auth, getLocalUrl(ports.auth), { disableWarnings: true });
  connectFirestoreEmulator(services.db, HOST, ports.firestore);
  connectFunctionsEmulator(services.functions, HOST, ports.functions);
  return services;
}
