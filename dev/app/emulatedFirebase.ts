import { type FirebaseServices, initializeFirebase } from '@phusa/mobile/src/api/firebase';
import type { Persistence } from 'firebase/auth';
import { type Ports, PROJECT_ID, REGION } from '../stack/addresses';
import { connectEmulators } from './connectEmulators';

const SETTINGS = { projectId: PROJECT_ID, apiKey: 'dev', functionsRegion: REGION };

export function createEmulatedFirebase(ports: Ports, persistence: Persistence): FirebaseServices {
  const services = initializeFirebase(SETTINGS, persistence);
  connectEmulators(services, ports);
  return services;
}
