export * from './estimates';
export * from './expiry';
export * from './exposure';
export * from './netting';
export * from './protection';
export * from './types';
