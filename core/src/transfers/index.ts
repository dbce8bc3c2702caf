export * from './amount';
export * from './amountInput';
export * from './bankTransaction';
export * from './callables';
export * from './deposit';
export * from './memoCode';
export * from './types';
export * from './withdrawal';
