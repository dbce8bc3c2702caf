export * from './affordability';
export * from './months';
export * from './symbols';
export * from './types';
export * from './vndFigures';
