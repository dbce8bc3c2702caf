export * from './callables';
export * from './rules';
export * from './types';
