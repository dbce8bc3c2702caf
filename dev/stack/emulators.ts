import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createWriteStream } from 'node:fs';
import { copyFile, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { ROOT_DIRECTORY } from '../../scripts/bundleNodeEntry';
import { HOST, type Ports, PROJECT_ID } from './addresses';
import { StartupError } from './StartupError';

/**
 * `serial` runs every function in one process, one call at a time. `parallel`
 * starts a process per function and concurrent call, as production does.
 */
export type FunctionsMode = 'serial' | 'parallel';

export type EmulatorOptions = {
  ports: Ports;
  functionsMode: FunctionsMode;
  /** Holds the generated firebase.json, the functions bundle and the logs. */
  runDirectory: string;
  /** Data is imported from here at start and exported at exit. Null keeps nothing. */
  exportDirectory: string | null;
};

/** Starts the Auth, Firestore and Functions emulators. `stop` may be called before `ready` settles. */
export async function startEmulators(
  options: EmulatorOptions,
): Promise<{ ready: Promise<void>; stop: () => Promise<void> }> {
  await writeProjectFiles(options);
  // The export finds the emulators through a file in TMPDIR, which any other stack of the same
  // project would overwrite or delete. `runDirectory` can be too long for the sockets kept there.
  const temporaryDirectory = await mkdtemp(join(tmpdir(), 'phusa-'));
  const child = spawn('firebase', getArguments(options), {
    cwd: options.runDirectory,
    stdio: ['ignore', 'pipe', 'pipe'],
    // In its own process group it misses the terminal's SIGINT. A second SIGINT would skip the export.
    detached: true,
    env: {
      ...process.env,
      TMPDIR: temporaryDirectory,
      METADATA_SERVER_DETECTION: 'none',
      NO_UPDATE_NOTIFIER: '1',
      npm_config_offline: 'true',
      FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
      FUNCTIONS_DISCOVERY_TIMEOUT: '120',
      FUNCTIONS_EMULATOR_PARALLEL: '4',
      JAVA_TOOL_OPTIONS: process.env.JAVA_TOOL_OPTIONS ?? '-Xmx4g -XX:+UseSerialGC',
    },
  });
  const logPath = join(options.runDirectory, 'emulators.log');
  const log = createWriteStream(logPath);
  child.stdout.pipe(log, { end: false });
  child.stderr.pipe(log, { end: false });
  const exit = once(child, 'exit');

  const ready = new Promise<void>((resolve, reject) => {
    const rejectStart = (): void =>
      reject(new StartupError(`The Firebase emulators did not start. See ${logPath}`));
    createInterface(child.stdout).on('line', line => {
      if (line.includes('Failed to load function definition')) {
        rejectStart();
      } else if (line.includes('All emulators ready')) {
        resolve();
      } else if (/Automatic export .* failed/.test(line)) {
        console.error(`The data was not saved. See ${logPath}`);
      }
    });
    exit.then(rejectStart, rejectStart);
  });

  async function stop(): Promise<void> {
    if (options.exportDirectory) {
      // An export before the import has finished would replace the saved data with a part of it.
      await Promise.allSettled([ready]);
    }
    child.kill('SIGINT');
    await exit;
    await rm(temporaryDirectory, { recursive: true, force: true });
  }
  return { ready, stop };
}

function getArguments({ ports, functionsMode, exportDirectory }: EmulatorOptions): string[] {
  return [
    'emulators:start',
    '--only=auth,firestore,functions',
    `--project=${PROJECT_ID}`,
    ...(functionsMode === 'serial' ? [`--inspect-functions=${ports.inspector}`] : []),
    ...(exportDirectory
      ? [`--import=${exportDirectory}`, `--export-on-exit=${exportDirectory}`]
      : []),
  ];
}

async function writeProjectFiles({ ports, runDirectory }: EmulatorOptions): Promise<void> {
  const config = {
    firestore: { rules: 'firestore.rules' },
    functions: { source: 'functions' },
    emulators: {
      auth: { host: HOST, port: ports.auth },
      firestore: { host: HOST, port: ports.firestore, websocketPort: ports.firestoreWebsocket },
      functions: { host: HOST, port: ports.functions },
      hub: { host: HOST, port: ports.hub },
      logging: { host: HOST, port: ports.logging },
      eventarc: { host: HOST, port: ports.eventarc },
      tasks: { host: HOST, port: ports.tasks },
      ui: { enabled: false },
      singleProjectMode: false,
    },
  };
  await writeFile(join(runDirectory, 'firebase.json'), JSON.stringify(config, null, 2));
  await copyFile(join(ROOT_DIRECTORY, 'firestore.rules'), join(runDirectory, 'firestore.rules'));
}
