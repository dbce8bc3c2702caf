// Compares firestore.indexes.json with the composite indexes that earlier test runs needed.
import { readFile } from 'node:fs/promises';
import { readIndexUsage } from './indexUsage';

const { indexes } = JSON.parse(
  await readFile(new URL('../../firestore.indexes.json', import.meta.url), 'utf8'),
);
const declaredIndexes = new Set(indexes.map(describeIndex));
const neededIndexes = new Set((await readIndexUsage()).map(describeIndex));
if (neededIndexes.size === 0) {
  throw new Error('No index usage is recorded. Run `npm test` first.');
}

const missingIndexes = [...neededIndexes].filter(index => !declaredIndexes.has(index)).sort();
for (const index of missingIndexes) {
  console.error(`Missing from firestore.indexes.json: ${index}`);
}
for (const index of [...declaredIndexes].filter(declared => !neededIndexes.has(declared))) {
  console.warn(`Declared, but not reported for any test query: ${index}`);
}
console.log(
  `${neededIndexes.size - missingIndexes.length} passed, ${missingIndexes.length} failed`,
);
process.exitCode = missingIndexes.length === 0 ? 0 : 1;

function describeIndex({ collectionGroup, fields }) {
  return `${collectionGroup}(${fields.map(field => `${field.fieldPath} ${field.order ?? field.arrayConfig}`).join(', ')})`;
}
