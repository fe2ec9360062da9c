import { cp } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';

const DEV_DIRECTORY = join(import.meta.dirname, '..');

export const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

/** execa options for running the Expo CLI on the dev project. */
export const DEV_PROJECT_OPTIONS = { cwd: DEV_DIRECTORY, preferLocal: true, env: EXPO_ENVIRONMENT } as const;

/** Skia loads CanvasKit from the site's root in a browser. */
export async function copyCanvasKit(): Promise<void> {
  await cp(
    createRequire(import.meta.url).resolve('canvaskit-wasm/bin/full/canvaskit.wasm'),
    join(DEV_DIRECTORY, 'public/canvaskit.wasm'),
  );
}
