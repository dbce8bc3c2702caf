export * from './board';
export * from './marketStatus';
export * from './types';
