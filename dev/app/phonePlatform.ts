import type { Platform } from '@/services/platform/platform';

import { initializeDeviceAuth } from '../../frontend/adapters/deviceAuth';
import { createDevicePlatform } from '../../frontend/adapters/devicePlatform';
import { createEmulatorServer } from '../shared/emulatorServer';
import { applyDevSwitches } from './applyDevSwitches';
import { devPorts } from './devPorts';

export function createPlatform(): Promise<Platform> {
  return applyDevSwitches(createDevicePlatform(createEmulatorServer(devPorts, initializeDeviceAuth).server));
}
