import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { fileURLToPath } from 'node:url';

const SOURCE_DIRECTORY = fileURLToPath(new URL('../../../mobile/src', import.meta.url));
const ROUTE_FILES = ['navigation/types.ts', 'navigation/authRoutes.ts'];

function readSource(path) {
  return readFileSync(join(SOURCE_DIRECTORY, path), 'utf8');
}

function listComponentPaths() {
  return readdirSync(SOURCE_DIRECTORY, { recursive: true, encoding: 'utf8' }).filter(path =>
    path.endsWith('.tsx'),
  );
}

function listRouteNames(path) {
  return [...readSource(path).matchAll(/^export type \w+Routes = \{\n(.*?)^\};/gms)].flatMap(
    ([, members]) => members.match(/(?<=^ {2})\w+(?=:)/gm),
  );
}

/** Lists the routes, and the screens that the session shows outside a navigator. */
export function listScreenNames() {
  const fileNames = listComponentPaths().flatMap(
    path => path.match(/(\w+)Screen\.tsx$/)?.[1] ?? [],
  );
  const names = new Set([...ROUTE_FILES.flatMap(listRouteNames), ...fileNames]);
  return [...names].filter(name => name !== 'Tabs').sort();
}

/** Lists the base names of the modules that render a sheet. */
export function listSheetModules() {
  return listComponentPaths()
    .filter(path => /<(ConfirmSheet|Sheet|SheetFrame)\b/.test(readSource(path)))
    .map(path => basename(path, '.tsx'))
    .filter(name => name !== 'ConfirmSheet' && name !== 'Sheet')
    .sort();
}
