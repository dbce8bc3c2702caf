import { join } from 'node:path';
import { build, type BuildOptions } from 'esbuild';
import { assertProductionOnly } from './assertProductionOnly';
import {
  EXTERNAL_PACKAGES,
  getFunctionsBundleOptions,
  getNodeBundleOptions,
} from './bundleNodeEntry';

/** Writes `index.js` to `outputDirectory`, and returns the names of the packages that it requires. */
export type BundleServer = (outputDirectory: string) => Promise<string[]>;

export const bundleFunctions: BundleServer = outputDirectory =>
  buildCheckedBundle(
    'functions',
    getFunctionsBundleOptions(
      'backend/src/entries/functions.ts',
      join(outputDirectory, 'index.js'),
    ),
  );

export const bundleGateway: BundleServer = outputDirectory =>
  buildCheckedBundle(
    'gateway',
    getNodeBundleOptions('backend/src/entries/gateway.ts', join(outputDirectory, 'index.js')),
  );

async function buildCheckedBundle(name: string, options: BuildOptions): Promise<string[]> {
  const { metafile } = await build({ ...options, metafile: true });
  assertProductionOnly(name, Object.keys(metafile.inputs));
  const imports = Object.values(metafile.outputs).flatMap(output => output.imports);
  const importedPackages = imports.map(({ path }) => path.split('/')[0]);
  return EXTERNAL_PACKAGES.filter(packageName => importedPackages.includes(packageName));
}
