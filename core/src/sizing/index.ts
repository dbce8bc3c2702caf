export * from './marginEstimate';
export * from './riskSizing';
