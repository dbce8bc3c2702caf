export * from './callables';
export * from './csv';
export * from './period';
export * from './results';
export * from './summary';
export * from './types';
