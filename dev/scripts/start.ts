import { once } from 'node:events';

import { retry } from 'es-toolkit';
import { execa } from 'execa';

import { addTemplates } from '../../backend/src/services/templates/addTemplates';
import { BUILT_IN_TEMPLATES_DIRECTORY } from '../node/builtInTemplates';
import { connectToEmulators } from '../node/connectToEmulators';
import { seedDemoLibrary } from '../node/demo/seedDemoLibrary';
import { DEV_PORT_VARIABLE, devSettings } from '../node/devSettings';
import { startEmulators } from '../node/emulators';
import { copyCanvasKit, DEV_PROJECT_OPTIONS } from '../node/expoCli';
import { assertPrerequisites, PrerequisiteError } from '../node/prerequisites';
import { startSampleSite } from '../node/sampleSite/startSampleSite';
import { getOrigin } from '../shared/addresses';
import { callDevTools } from '../shared/devTools';

const { ports } = devSettings;
const stopFunctions: (() => Promise<unknown>)[] = [];
const stopController = new AbortController();
const stopRequested = once(stopController.signal, 'abort');
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => stopController.abort());

async function startBundler(): Promise<void> {
  await copyCanvasKit();
  const bundler = execa('expo', ['start', '--localhost', '--port', String(ports.app)], {
    ...DEV_PROJECT_OPTIONS,
    stdio: ['ignore', 'inherit', 'inherit'],
    cancelSignal: stopController.signal,
    reject: false,
  });
  void bundler.then(() => stopController.abort());
  stopFunctions.push(() => bundler);
}

async function prepareApp(): Promise<void> {
  await callDevTools(ports, 'requeueAllTasks');
  await callDevTools(ports, 'runSweep');
  console.log('Preparing the templates and the demo library…');
  await addTemplates(connectToEmulators(devSettings).mediaStore, BUILT_IN_TEMPLATES_DIRECTORY);
  await seedDemoLibrary(ports);
  await retry(() => fetch(getOrigin(ports.app)), { delay: 500, signal: stopController.signal });
  console.log(`\nQuipstash is running at ${getOrigin(ports.app)} (Ctrl+C stops it)`);
  console.log('The DEV tab at the right edge has the demo login, the mail inbox and the practice chat.\n');
}

try {
  await assertPrerequisites(ports, DEV_PORT_VARIABLE);
  console.log('Starting the Firebase emulators…');
  await startBundler();
  stopFunctions.push(await startSampleSite(ports.sampleSite));
  stopFunctions.push(await startEmulators({ ...devSettings, keepsData: true }));
  await Promise.race([prepareApp(), stopRequested]);
  await stopRequested;
  console.log('Saving emulator data…');
} catch (error) {
  console.error(error instanceof PrerequisiteError ? error.message : error);
  process.exitCode = 1;
}
stopController.abort();
await Promise.all(stopFunctions.map((stop) => stop()));
// An interrupted seed leaves sockets open.
process.exit();
