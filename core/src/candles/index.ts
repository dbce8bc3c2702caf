export * from './builder';
export * from './chunks';
export * from './types';
