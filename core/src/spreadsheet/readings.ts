/** What a cell means under each convention, or null where the convention cannot read it. */
export type Readings<Convention extends string, Value> = Record<Convention, Value | null>;

export type ParsedCell<Value> =
  { value: Value; problem: null } | { value: null; problem: 'Invalid' | 'Ambiguous' };

/** Returns the convention that `cells` prove, or null when they prove none or contradict each other. */
export function inferConvention<Convention extends string>(
  cells: Readings<Convention, unknown>[],
): Convention | null {
  const provenConventions = new Set(
    cells
      .map(readings => Object.keys(readings).filter(name => readings[name as Convention] !== null))
      .filter(conventions => conventions.length === 1)
      .flat(),
  );
  return provenConventions.size === 1 ? ([...provenConventions][0] as Convention) : null;
}

/** `convention` decides only between readings that differ. */
export function selectReading<Convention extends string, Value>(
  readings: Readings<Convention, Value>,
  convention: Convention | null,
): ParsedCell<Value> {
  const values = [...new Set(Object.values<Value | null>(readings))].filter(
    value => value !== null,
  );
  if (values.length === 0) {
    return { value: null, problem: 'Invalid' };
  }
  const value = values.length === 1 ? values[0] : convention && readings[convention];
  return value === null
    ? { value: null, problem: 'Ambiguous' }
    : { value: value as Value, problem: null };
}
