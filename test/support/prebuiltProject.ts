import { readFileSync } from 'node:fs';
import { cp, mkdtemp, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import { execa } from 'execa';
import { globSync } from 'tinyglobby';

import { EXPO_ENVIRONMENT } from '../../dev/node/expoCli';

const ROOT_DIRECTORY = join(import.meta.dirname, '../..');
const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'assets', 'modules', 'plugins', 'targets'];

/** Runs `expo prebuild` on a temporary copy of the frontend, so that nothing is generated in the checkout. */
export async function createPrebuiltProject(settings: Record<string, string>) {
  const temporaryDirectory = await mkdtemp(join(tmpdir(), 'quipstash-prebuild-'));
  const directory = join(temporaryDirectory, 'frontend');
  await symlink(join(ROOT_DIRECTORY, 'node_modules'), join(temporaryDirectory, 'node_modules'), 'junction');
  for (const name of PREBUILD_INPUTS)
    await cp(join(ROOT_DIRECTORY, 'frontend', name), join(directory, name), { recursive: true });

  const runCommand = execa({ cwd: directory, preferLocal: true, env: { ...EXPO_ENVIRONMENT, ...settings } });
  const removeProject = () => rm(temporaryDirectory, { recursive: true, force: true });
  await runCommand`expo prebuild --no-install`.catch(async (error: unknown) => {
    await removeProject();
    throw error;
  });

  return {
    removeProject,
    readText: (path: string) => readFileSync(resolve(directory, path), 'utf8'),
    listPaths: (pattern: string) => globSync(pattern, { cwd: directory }),
    async listLinkedModules(platform: 'android' | 'apple'): Promise<unknown[]> {
      const { stdout } = await runCommand`expo-modules-autolinking resolve --platform ${platform} --json`;
      return (JSON.parse(stdout) as { modules: unknown[] }).modules;
    },
  };
}
