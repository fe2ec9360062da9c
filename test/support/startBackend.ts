import { startEmulators } from '../../dev/node/emulators';
import { assertPrerequisites } from '../../dev/node/prerequisites';
import { startSampleSite } from '../../dev/node/sampleSite/startSampleSite';
import { ports, stateDirectory, TEST_PORT_VARIABLE } from './testSettings';

/** Starts empty emulators and the sample site on the test ports. Resolves to the function that stops them. */
export default async function startBackend(): Promise<() => Promise<void>> {
  await assertPrerequisites(ports, TEST_PORT_VARIABLE);
  const stopEmulators = await startEmulators({ ports, stateDirectory, keepsData: false });
  const stopSampleSite = await startSampleSite(ports.sampleSite);
  return async () => {
    await Promise.all([stopSampleSite(), stopEmulators()]);
  };
}
