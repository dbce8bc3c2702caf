export * from './csvRows';
export * from './dateCells';
export * from './numberCells';
export type { ParsedCell } from './readings';
