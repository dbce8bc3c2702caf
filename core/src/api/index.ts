export * from './callables';
export * from './refusal';
export * from './schemas';
export * from './types';
