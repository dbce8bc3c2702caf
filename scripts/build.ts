// Builds what is deployed into dist/: the functions, the gateway and the back office.
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { build } from 'vite';
import { assertProductionOnly } from './assertProductionOnly';
import { ROOT_DIRECTORY } from './bundleNodeEntry';
import { bundleFunctions, bundleGateway } from './serverBundles';
import { writeServerPackage } from './writeServerPackage';

const DIST_DIRECTORY = join(ROOT_DIRECTORY, 'dist');
const SERVER_BUNDLERS = { functions: bundleFunctions, gateway: bundleGateway };

await rm(DIST_DIRECTORY, { recursive: true, force: true });

for (const [name, bundleServer] of Object.entries(SERVER_BUNDLERS)) {
  const outputDirectory = join(DIST_DIRECTORY, name);
  await writeServerPackage(outputDirectory, `phusa-${name}`, await bundleServer(outputDirectory));
  console.log(`Built dist/${name}`);
}

await build({
  root: join(ROOT_DIRECTORY, 'backoffice'),
  logLevel: 'error',
  build: { outDir: join(DIST_DIRECTORY, 'backoffice') },
  plugins: [
    {
      name: 'assert-production-only',
      generateBundle() {
        assertProductionOnly('back office', [...this.getModuleIds()]);
      },
    },
  ],
});
console.log('Built dist/backoffice');
