export * from './sessionState';
export * from './sessionText';
export { listSessionWindows } from './sessionWindows';
export * from './types';
