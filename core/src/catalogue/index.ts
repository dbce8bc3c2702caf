export * from './callables';
export * from './holderProtection';
export * from './terms';
