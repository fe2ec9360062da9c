import type { BackendContext } from '../../backend/src/context';
import { createDevContext } from '../backend/devContext';
import { getEmulatorEnvironment, type EmulatorOptions } from './emulators';

/** Connects this process's Admin SDK to running emulators. Call it once per process. */
export function connectToEmulators(options: Omit<EmulatorOptions, 'keepsData'>): BackendContext {
  Object.assign(process.env, getEmulatorEnvironment(options));
  return createDevContext();
}
