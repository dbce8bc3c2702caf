export function assertPeriod(parameterName: string, period: number): void {
  if (!Number.isInteger(period) || period < 1) {
    throw new RangeError(`${parameterName} must be a positive integer, got ${period}`);
  }
}
