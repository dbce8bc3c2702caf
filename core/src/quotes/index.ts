export * from './board';
export * from './marketStatus';
export * from './detail';
export * from './types';
