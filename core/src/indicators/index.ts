export * from './bollinger';
export { ema, trackEma } from './ema';
export * from './macd';
export * from './rsi';
export * from './sma';
export * from './types';
