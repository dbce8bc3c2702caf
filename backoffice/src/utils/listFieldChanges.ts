import type { Change } from '../components/values/ChangeList';

/** Lists the fields that differ between two stored documents, by dotted path. */
export function listFieldChanges(before: object | null, after: object | null): Change[] {
  const [oldFields, newFields] = [before, after].map(value => new Map(flattenFields(value, [])));
  return [...new Set([...oldFields.keys(), ...newFields.keys()])]
    .sort()
    .map(label => ({
      label,
      before: oldFields.get(label) ?? '',
      after: newFields.get(label) ?? '',
    }))
    .filter(change => change.before !== change.after);
}

function flattenFields(value: unknown, path: string[]): [label: string, text: string][] {
  const isPlainList = Array.isArray(value) && value.every(item => typeof item !== 'object');
  if (typeof value !== 'object' || isPlainList) {
    return [[path.join('.'), [value].flat().join(', ')]];
  }
  return Object.entries(value ?? {}).flatMap(([key, field]) =>
    flattenFields(field, [...path, key]),
  );
}
