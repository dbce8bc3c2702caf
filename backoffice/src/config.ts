import type { FirebaseOptions } from 'firebase/app';

type Environment = Record<string, string | undefined>;

const REQUIRED_SETTINGS = ['VITE_FIREBASE_API_KEY', 'VITE_FIREBASE_PROJECT_ID'];
const DEFAULT_REGION = 'asia-southeast1';

export function listMissingSettings(environment: Environment): string[] {
  return REQUIRED_SETTINGS.filter(name => !environment[name]);
}

export function readConfig(environment: Environment): { options: FirebaseOptions; region: string } {
  return {
    options: {
      apiKey: environment.VITE_FIREBASE_API_KEY,
      projectId: environment.VITE_FIREBASE_PROJECT_ID,
    },
    region: environment.VITE_FIREBASE_REGION || DEFAULT_REGION,
  };
}
