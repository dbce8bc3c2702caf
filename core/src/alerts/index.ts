export * from './callables';
export * from './types';
