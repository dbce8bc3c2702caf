export * from './board';
export * from './types';
