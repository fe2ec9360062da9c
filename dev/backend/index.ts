import { once } from 'es-toolkit';
import { getAuth } from 'firebase-admin/auth';
import { onCall } from 'firebase-functions/https';

import type { BackendContext } from '../../backend/src/context';
import { createFunctions } from '../../backend/src/functions';
import { findOrCreateAccount } from '../../backend/src/services/accounts/signIn';
import { requeueStalledTasks, runSweep } from '../../backend/src/services/sweep/runSweep';
import type { DevCommands } from '../shared/devTools';
import { createDevContext } from './devContext';
import { readEnvironment } from './environment';
import { createFakeStoreCommands } from './fakeStore';
import { createStateFiles } from './stateFiles';

type CommandHandlers = {
  [Name in keyof DevCommands]: (
    ...args: Parameters<DevCommands[Name]>
  ) => ReturnType<DevCommands[Name]> | Promise<ReturnType<DevCommands[Name]>>;
};

function createCommandHandlers(context: BackendContext): CommandHandlers {
  const { stateDirectory } = readEnvironment();
  const { listInbox, getClockOffset, setClockOffset } = createStateFiles(stateDirectory);
  return {
    listInbox,
    getClockOffset,
    setClockOffset,
    createLoginToken: async (address) =>
      getAuth().createCustomToken(await findOrCreateAccount(context, address)),
    runSweep: () => runSweep(context),
    requeueAllTasks: () => requeueStalledTasks(context, 0),
    ...createFakeStoreCommands(stateDirectory, context.clock),
  };
}

const getContext = once(createDevContext);

export const { api, search, media, runImport, tagMeme, closeAccount } = createFunctions(getContext);

export const devTools = onCall<{ name: keyof DevCommands; args: unknown[] }>(({ data }) => {
  const handleCommand = createCommandHandlers(getContext())[data.name] as (...args: unknown[]) => unknown;
  return handleCommand(...data.args);
});
