export * from './liquidation';
export * from './marginCall';
export * from './marginStatus';
export * from './orderMargin';
export * from './valuation';
