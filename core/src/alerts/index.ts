export * from './callables';
export * from './createPriceAlert';
export * from './types';
