// Makes the release bundles of both phones, compiles them with Hermes, and
// checks that neither they nor the functions hold dev or test code.
import { execFileSync } from 'node:child_process';
import { mkdir, readFile, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { assertProductionOnly } from './assertProductionOnly';
import { ROOT_DIRECTORY } from './bundleNodeEntry';
import { bundleFunctions } from './serverBundles';

const HERMES_BINARIES: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const reactNativeCliPath = join(ROOT_DIRECTORY, 'node_modules/react-native/cli.js');
const hermesPath = join(
  ROOT_DIRECTORY,
  `node_modules/hermes-compiler/hermesc/${HERMES_BINARIES[process.platform]}`,
);
const outputDirectory = join(ROOT_DIRECTORY, 'dist', 'mobile');

await mkdir(outputDirectory, { recursive: true });
await bundlePlatform('android');
await bundlePlatform('ios');
await bundleFunctions(join(ROOT_DIRECTORY, 'dist', 'functions'));

async function bundlePlatform(platform: string): Promise<void> {
  const [bundlePath, sourceMapPath, bytecodePath] = ['js', 'js.map', 'hbc'].map(extension =>
    join(outputDirectory, `${platform}.${extension}`),
  );
  runInMobile(process.execPath, [
    reactNativeCliPath,
    'bundle',
    '--dev=false',
    '--entry-file=index.js',
    `--platform=${platform}`,
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${join(outputDirectory, platform)}`,
  ]);
  assertProductionOnly(platform, JSON.parse(await readFile(sourceMapPath, 'utf8')).sources);
  runInMobile(hermesPath, [
    '-O',
    '-w',
    '-emit-binary',
    '-output-source-map',
    '-out',
    bytecodePath,
    bundlePath,
  ]);
  console.log(
    `${platform}: ${await formatFileSize(bundlePath)} of JavaScript, ${await formatFileSize(bytecodePath)} of bytecode`,
  );
}

function runInMobile(command: string, commandArguments: string[]): void {
  execFileSync(command, commandArguments, {
    cwd: join(ROOT_DIRECTORY, 'mobile'),
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

async function formatFileSize(path: string): Promise<string> {
  return `${((await stat(path)).size / 1e6).toFixed(1)} MB`;
}
