export * from './callables';
export * from './macroReading';
export * from './recommendation';
export * from './types';
