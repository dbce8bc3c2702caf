export * from './muting';
export * from './types';
