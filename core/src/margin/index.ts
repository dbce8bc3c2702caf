export * from './marginCall';
export * from './orderMargin';
export * from './valuation';
