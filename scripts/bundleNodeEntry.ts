import { fileURLToPath } from 'node:url';
import type { BuildOptions } from 'esbuild';

type BundleOptions = BuildOptions & { metafile: true };

export const ROOT_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));

/** Packages that load files of their own at run time, or that the Functions runtime must find. */
export const EXTERNAL_PACKAGES = [
  'firebase-admin',
  'firebase-functions',
  'jspurefix',
  'pino',
  'reflect-metadata',
];

/** Returns the esbuild options that bundle a Node entry point with the workspaces inlined. */
export function getNodeBundleOptions(entryPath: string, outputPath: string): BundleOptions {
  return {
    absWorkingDir: ROOT_DIRECTORY,
    entryPoints: [entryPath],
    outfile: outputPath,
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'cjs',
    external: EXTERNAL_PACKAGES,
    sourcemap: true,
    metafile: true,
  };
}

/** Firebase finds functions among a module's own exports, so the entry's default export becomes the module. */
export function getFunctionsBundleOptions(entryPath: string, outputPath: string): BundleOptions {
  return {
    ...getNodeBundleOptions(entryPath, outputPath),
    footer: { js: 'module.exports = module.exports.default;' },
  };
}
