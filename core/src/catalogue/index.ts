export * from './callables';
export * from './terms';
