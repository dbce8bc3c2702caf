export * from './affordability';
export * from './displayOrder';
export * from './months';
export * from './search';
export * from './symbols';
export * from './types';
export * from './vndFigures';
export * from './watchlist';
