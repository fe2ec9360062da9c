import {
  exitWithError,
  readDirectoryArgument,
  runAddTemplates,
} from '../../backend/scripts/addTemplatesCommand';
import { connectToEmulators } from '../node/connectToEmulators';
import { DEV_PORT_VARIABLE, devSettings } from '../node/devSettings';
import { getOrigin } from '../shared/addresses';

const directory = readDirectoryArgument('templates:add-dev');

// The Admin SDK would retry an unreachable emulator for minutes.
const firestoreOrigin = getOrigin(devSettings.ports.firestore);
await fetch(firestoreOrigin).catch(() =>
  exitWithError(
    `No emulator answers at ${firestoreOrigin}. Start npm run dev first, with the same ${DEV_PORT_VARIABLE}.`,
  ),
);
await runAddTemplates(connectToEmulators(devSettings).mediaStore, directory);
