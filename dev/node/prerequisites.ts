import getPort, { clearLockedPorts } from 'get-port';
import which from 'which';

import { HOST, type Ports } from '../shared/addresses';

const REQUIRED_PROGRAMS = {
  java: 'Install Java 17 or later.',
  firebase: 'Install the Firebase CLI: npm install -g firebase-tools@14',
  ffmpeg: 'Install ffmpeg.',
  ffprobe: 'Install ffmpeg.',
};

/** A problem with the machine, reported as one line without a stack trace. */
export class PrerequisiteError extends Error {}

export function findProgram(name: string, advice: string): string {
  const path = which.sync(name, { nothrow: true });
  if (path === null) throw new PrerequisiteError(`${name} is not on PATH. ${advice}`);
  return path;
}

export async function assertPrerequisites(ports: Ports, portVariable: string): Promise<void> {
  for (const [name, advice] of Object.entries(REQUIRED_PROGRAMS)) findProgram(name, advice);
  // get-port treats the ports that it returned to an earlier call as taken.
  clearLockedPorts();
  for (const [service, port] of Object.entries(ports)) {
    if ((await getPort({ port, host: HOST })) === port) continue;
    throw new PrerequisiteError(
      `Port ${port} (${service}) is in use. Free it, or set ${portVariable} to the first of 10 free ports.`,
    );
  }
}
