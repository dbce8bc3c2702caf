export const HOST = '127.0.0.1';
export const PROJECT_ID = 'demo-phusa';
export const REGION = 'asia-southeast1';

export const PORT_NAMES = [
  'app',
  'backoffice',
  'auth',
  'firestore',
  'functions',
  'firestoreWebsocket',
  'hub',
  'logging',
  'eventarc',
  'tasks',
  'inspector',
] as const;

export const DEFAULT_FIRST_PORT = 4700;

export type Ports = Record<(typeof PORT_NAMES)[number], number>;

export function getConsecutivePorts(firstPort: number): Ports {
  return Object.fromEntries(PORT_NAMES.map((name, index) => [name, firstPort + index])) as Ports;
}

export function getLocalUrl(port: number): string {
  return `http://${HOST}:${port}`;
}

export function getFunctionsUrl(ports: Ports): string {
  return `${getLocalUrl(ports.functions)}/${PROJECT_ID}/${REGION}`;
}
