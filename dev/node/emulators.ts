import { createWriteStream, existsSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';

import { execa } from 'execa';

import { bundleFunctions } from '../../backend/scripts/bundleFunctions';
import { createStateFiles } from '../backend/stateFiles';
import { HOST, PROJECT_ID, type Ports } from '../shared/addresses';
import { PrerequisiteError } from './prerequisites';

const READY_MESSAGE = 'All emulators ready';
const LOAD_FAILURE_MESSAGE = 'Failed to load function definition';
const WORKER_CONCURRENCY = Math.min(3, availableParallelism());

export interface EmulatorOptions {
  ports: Ports;
  /** Must be inside the checkout, where the functions can resolve their packages. */
  stateDirectory: string;
  /** Whether Auth and Firestore data are kept in `stateDirectory` between runs. */
  keepsData: boolean;
}

/** The variables with which the functions, and any other process that uses the Admin SDK, reach the emulators. */
export function getEmulatorEnvironment({
  ports,
  stateDirectory,
}: Omit<EmulatorOptions, 'keepsData'>): Record<string, string> {
  return {
    APP_PORT: String(ports.app),
    STATE_DIRECTORY: stateDirectory,
    FIRESTORE_EMULATOR_HOST: `${HOST}:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${HOST}:${ports.auth}`,
    CLOUD_TASKS_EMULATOR_HOST: `${HOST}:${ports.tasks}`,
    // These two keep Google's libraries from looking for a cloud metadata server.
    METADATA_SERVER_DETECTION: 'none',
    GCE_METADATA_HOST: `${HOST}:${ports.hub}`,
  };
}

async function writeProject(
  { ports, stateDirectory }: EmulatorOptions,
  projectDirectory: string,
): Promise<void> {
  const getAddress = (port: number) => ({ host: HOST, port });
  await bundleFunctions(join(import.meta.dirname, '../backend/index.ts'), projectDirectory, {
    emulators: {
      auth: getAddress(ports.auth),
      firestore: { ...getAddress(ports.firestore), websocketPort: ports.firestoreWebsocket },
      functions: getAddress(ports.functions),
      tasks: getAddress(ports.tasks),
      eventarc: getAddress(ports.eventarc),
      hub: getAddress(ports.hub),
      logging: getAddress(ports.logging),
      ui: { enabled: false },
    },
  });
  await writeFile(
    join(projectDirectory, 'functions/.env.local'),
    `WORKER_CONCURRENCY=${WORKER_CONCURRENCY}\n`,
  );
  // A private CLI configuration with a fresh message of the day keeps the CLI offline.
  await mkdir(join(projectDirectory, 'configstore'));
  await writeFile(
    join(projectDirectory, 'configstore/firebase-tools.json'),
    JSON.stringify({ usage: false, motd: { fetched: Date.now() } }),
  );
  await mkdir(join(projectDirectory, 'tmp'));
  const stateFiles = createStateFiles(stateDirectory);
  stateFiles.clearInbox();
  stateFiles.setClockOffset(0);
}

/** Resolves, once the emulators are ready, to the function that stops them. */
export async function startEmulators(options: EmulatorOptions): Promise<() => Promise<void>> {
  const projectDirectory = join(options.stateDirectory, 'project');
  const dataDirectory = join(options.stateDirectory, 'data');
  const logPath = join(options.stateDirectory, 'emulators.log');
  await writeProject(options, projectDirectory);

  const args = [
    'emulators:start',
    '--project',
    PROJECT_ID,
    '--only',
    'auth,firestore,functions,tasks',
    '--non-interactive',
  ];
  if (options.keepsData) args.push('--export-on-exit', dataDirectory);
  if (options.keepsData && existsSync(dataDirectory)) args.push('--import', dataDirectory);
  const subprocess = execa('firebase', args, {
    cwd: projectDirectory,
    // In its own process group it gets exactly one SIGINT; a second one would abort the data export.
    detached: true,
    all: true,
    buffer: false,
    reject: false,
    stdin: 'ignore',
    env: {
      ...getEmulatorEnvironment(options),
      XDG_CONFIG_HOME: projectDirectory,
      // The CLI finds its hub through a file in TMPDIR, which dev and tests must not share.
      TMPDIR: join(projectDirectory, 'tmp'),
      NO_UPDATE_NOTIFIER: '1',
      npm_config_offline: 'true',
      FUNCTIONS_DISCOVERY_TIMEOUT: '120',
      // Each concurrent call takes a process. The bound leaves room for calls beside both worker queues.
      FUNCTIONS_EMULATOR_PARALLEL: String(2 * WORKER_CONCURRENCY + 4),
    },
  });
  subprocess.all.pipe(createWriteStream(logPath));

  const interruptEmulators = () => subprocess.kill('SIGINT');
  process.once('exit', interruptEmulators);
  async function stopEmulators(): Promise<void> {
    process.off('exit', interruptEmulators);
    interruptEmulators();
    await subprocess;
  }

  const isReady = await new Promise<boolean>((resolve) => {
    subprocess.all.on('data', (output: Buffer) => {
      if (output.includes(LOAD_FAILURE_MESSAGE)) resolve(false);
      if (output.includes(READY_MESSAGE)) resolve(true);
    });
    void subprocess.then(() => resolve(false));
  });
  if (isReady) return stopEmulators;
  await stopEmulators();
  throw new PrerequisiteError(`The Firebase emulators did not start. See ${logPath}`);
}
