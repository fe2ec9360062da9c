// `pretest:release` installs the built functions' own packages. These tests load a copy outside the checkout,
// where no package of the workspace can be resolved.
import { cp, mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { execa } from 'execa';
import { afterAll, beforeAll, expect, test } from 'vitest';

let projectDirectory;
let functionsDirectory;

function runModule(source) {
  const env = { GCLOUD_PROJECT: 'demo-release', METADATA_SERVER_DETECTION: 'none' };
  return execa('node', ['--input-type=module', '--eval', source], {
    cwd: functionsDirectory,
    env,
    reject: false,
  });
}

beforeAll(async () => {
  projectDirectory = await mkdtemp(join(tmpdir(), 'quipstash-release-'));
  functionsDirectory = join(projectDirectory, 'functions');
  await cp(join(import.meta.dirname, '../../backend/dist'), projectDirectory, {
    recursive: true,
    verbatimSymlinks: true,
  });
}, 600_000);

afterAll(() => rm(projectDirectory, { recursive: true }));

test('the project has its rules and indexes', async () => {
  expect(await readdir(projectDirectory)).toEqual([
    'firebase.json',
    'firestore.indexes.json',
    'firestore.rules',
    'functions',
  ]);
});

test('the entry point exports every function', async () => {
  const { stdout } = await runModule("console.log(Object.keys(await import('./index.js')).join())");

  expect(stdout).toBe('api,closeAccount,media,runImport,search,sweep,tagMeme');
});

test('every lazily loaded chunk finds its packages', async () => {
  const chunkNames = (await readdir(functionsDirectory)).filter((name) => name.endsWith('.js'));

  for (const name of chunkNames) {
    // One chunk is the entry of a worker thread, so each is loaded in such a thread.
    const result = await runModule(`
      import { Worker } from 'node:worker_threads';
      new Worker("import('./${name}').then(() => process.exit())", { eval: true });
    `);
    expect(result.exitCode, result.stderr).toBe(0);
  }
});

test('the first call names every missing setting', async () => {
  const { stderr } = await runModule("await (await import('./index.js')).api.run({})");

  expect(stderr).toMatch(/Error: SIGNING_SECRET.*SMTP_URL.*MAIL_FROM.*PUBLIC_FUNCTIONS_URL/);
});
