import { appendFileSync } from 'node:fs';
import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { getLocalUrl, PROJECT_ID } from '../../dev/stack/addresses';
import { ROOT_DIRECTORY } from '../../scripts/bundleNodeEntry';

const USAGE_DIRECTORY = join(ROOT_DIRECTORY, '.cache', 'index-usage');

export function getTestDataDirectory(ports) {
  return join(ROOT_DIRECTORY, '.data', `test-${ports.app}`);
}

/** Includes the queries of `projectId` in the stack's index usage. */
export function trackProject(ports, projectId) {
  appendFileSync(getProjectListPath(ports), `${projectId}\n`);
}

/** Saves the composite indexes that the emulator says its queries needed. */
export async function saveIndexUsage(ports) {
  trackProject(ports, PROJECT_ID);
  const projectIds = (await readFile(getProjectListPath(ports), 'utf8')).trim().split('\n');
  const indexes = [];
  for (const projectId of projectIds) {
    const database = `projects/${projectId}/databases/(default)`;
    const response = await fetch(
      `${getLocalUrl(ports.firestore)}/emulator/v1/projects/${projectId}:indexUsage?database=${database}`,
    );
    const { reports = [] } = await response.json();
    indexes.push(...reports.map(report => report.index));
  }
  await mkdir(USAGE_DIRECTORY, { recursive: true });
  await writeFile(join(USAGE_DIRECTORY, `${ports.app}.json`), JSON.stringify(indexes));
}

/** Returns the indexes of all saved runs, in the shape of firestore.indexes.json. */
export async function readIndexUsage() {
  const files = await readdir(USAGE_DIRECTORY);
  const runs = await Promise.all(files.map(file => readFile(join(USAGE_DIRECTORY, file), 'utf8')));
  return runs
    .flatMap(run => JSON.parse(run))
    .map(({ name, fields }) => ({
      collectionGroup: name.match(/collectionGroups\/([^/]+)/)[1],
      fields: fields.filter(field => field.fieldPath !== '__name__'),
    }));
}

function getProjectListPath(ports) {
  return join(getTestDataDirectory(ports), 'projects.txt');
}
