import { cp, mkdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { omit } from 'es-toolkit';
import { build } from 'esbuild';

import backendPackage from '../package.json' with { type: 'json' };

const BACKEND_DIRECTORY = join(import.meta.dirname, '..');
const TAGGER_DIRECTORY = join(BACKEND_DIRECTORY, 'src/services/tagger');
/** `core` is unpublished. For the others, a bundle in the checkout would resolve an older, hoisted version. */
const INLINED_PACKAGES = ['@quipstash/core', 'lru-cache', 'uuid'] as const;

/**
 * Writes a Firebase project to `outputDirectory`: the functions of `entryPath` with `core` inlined, their
 * package.json, the rules and the indexes. `extraConfig` is merged into its firebase.json.
 */
export async function bundleFunctions(
  entryPath: string,
  outputDirectory: string,
  extraConfig: object = {},
): Promise<void> {
  const dependencies = omit(backendPackage.dependencies, INLINED_PACKAGES);
  const writeJson = (fileName: string, value: object) =>
    writeFile(join(outputDirectory, fileName), JSON.stringify(value, null, 2));

  await rm(outputDirectory, { recursive: true, force: true });
  await mkdir(outputDirectory, { recursive: true });
  await build({
    entryPoints: { index: entryPath, humanWorker: join(TAGGER_DIRECTORY, 'vision/subjects/humanWorker.js') },
    outdir: join(outputDirectory, 'functions'),
    bundle: true,
    // Dynamic imports become separate chunks, so a function loads only the packages that it uses.
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20',
    external: Object.keys(dependencies),
  });
  await writeJson('functions/package.json', {
    name: 'quipstash-functions',
    private: true,
    type: 'module',
    main: 'index.js',
    engines: { node: '22' },
    dependencies,
  });
  await writeJson('firebase.json', {
    functions: { source: 'functions' },
    firestore: { rules: 'firestore.rules', indexes: 'firestore.indexes.json' },
    ...extraConfig,
  });
  await cp(join(TAGGER_DIRECTORY, 'data'), join(outputDirectory, 'functions/data'), { recursive: true });
  await cp(join(BACKEND_DIRECTORY, '../.npmrc'), join(outputDirectory, 'functions/.npmrc'));
  for (const fileName of ['firestore.rules', 'firestore.indexes.json']) {
    await cp(join(BACKEND_DIRECTORY, fileName), join(outputDirectory, fileName));
  }
}
