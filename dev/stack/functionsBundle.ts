import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { context } from 'esbuild';
import { getFunctionsBundleOptions } from '../../scripts/bundleNodeEntry';
import type { Ports } from './addresses';

/** Bundles the dev functions entry for the emulator, and again on each change. Returns a stop function. */
export async function watchFunctionsBundle(
  runDirectory: string,
  ports: Ports,
): Promise<() => Promise<void>> {
  const outputDirectory = join(runDirectory, 'functions');
  const bundler = await context(
    getFunctionsBundleOptions('dev/functions/main.ts', join(outputDirectory, 'index.js')),
  );
  await bundler.rebuild();
  const manifest = {
    main: 'index.js',
    engines: { node: '22' },
    dependencies: { 'firebase-admin': '*', 'firebase-functions': '*' },
  };
  await writeFile(join(outputDirectory, 'package.json'), JSON.stringify(manifest));
  await writeFile(join(outputDirectory, '.env.local'), `PHUSA_PORT=${ports.app}\n`);
  await bundler.watch();
  return () => bundler.dispose();
}
