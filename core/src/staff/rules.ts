/** The rules of staff requests that zod has no issue code for. */
export type StaffRule =
  | 'CloseByAfterExpiry'
  | 'DuplicateSymbol'
  | 'LargeRateChange'
  | 'LiquidationAboveWarning'
  | 'MaintenanceAboveInitial'
  | 'RateBackdated'
  | 'SymbolMismatch'
  | 'UnknownTimeZone';

/** Returns the options of a zod refinement whose issue names `rule`, for a form to put into words. */
export function describeRule(
  rule: StaffRule,
  ...path: string[]
): { path: string[]; params: { rule: StaffRule } } {
  return { path, params: { rule } };
}
