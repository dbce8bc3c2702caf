import { relative, resolve, sep } from 'node:path';
import { ROOT_DIRECTORY } from './bundleNodeEntry';

/** Throws if any of `sourcePaths`, absolute or relative to the root, is in one of our dev/ or test/ directories. */
export function assertProductionOnly(bundleName: string, sourcePaths: string[]): void {
  const forbiddenPaths = sourcePaths
    .map(path => relative(ROOT_DIRECTORY, resolve(ROOT_DIRECTORY, path)))
    .filter(isDevOrTestPath);
  if (forbiddenPaths.length > 0) {
    throw new Error(
      `The ${bundleName} bundle holds dev or test code: ${forbiddenPaths.join(', ')}`,
    );
  }
}

function isDevOrTestPath(path: string): boolean {
  const segments = path.split(sep);
  const isThirdParty = segments.includes('node_modules') && !segments.includes('@phusa');
  return !isThirdParty && (segments.includes('dev') || segments.includes('test'));
}
