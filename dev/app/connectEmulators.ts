import { type Auth, connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator, type Firestore } from 'firebase/firestore';
import { connectFunctionsEmulator, type Functions } from 'firebase/functions';
import { getLocalUrl, HOST, type Ports } from '../stack/addresses';

export function connectEmulators(
  { auth, db, functions }: { auth: Auth; db: Firestore; functions: Functions },
  ports: Ports,
): void {
  connectAuthEmulator(auth, getLocalUrl(ports.auth), { disableWarnings: true });
  connectFirestoreEmulator(db, HOST, ports.firestore);
  connectFunctionsEmulator(functions, HOST, ports.functions);
}
