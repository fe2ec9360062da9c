import { join } from 'node:path';

import { signMediaUrlsEndpoint } from '@quipstash/core/api/media';
import { listTemplatesEndpoint } from '@quipstash/core/api/templates';
import { getMediaFileName } from '@quipstash/core/mediaKeys';
import { execa } from 'execa';
import { getFirestore } from 'firebase-admin/firestore';
import sharp from 'sharp';
import { afterAll, beforeEach, expect, test } from 'vitest';

import { listTemplates } from '../../backend/src/models/templates';
import { addTemplates } from '../../backend/src/services/templates/addTemplates';
import { DEV_PORT_VARIABLE } from '../../dev/node/devSettings';
import { getEmulatorEnvironment } from '../../dev/node/emulators';
import { PROJECT_ID } from '../../dev/shared/addresses';
import { callRawEndpoint, createDevice } from '../support/api';
import { getBackendContext } from '../support/backend';
import { buildManifestEntry, createPlainImage, writeTemplateDirectory } from '../support/templateDirectory';
import { ports, stateDirectory } from '../support/testSettings';

const { mediaStore } = getBackendContext();
const bluePicture = await createPlainImage({ background: 'blue' }).jpeg().toBuffer();

const clearCatalogue = () => getFirestore().recursiveDelete(getFirestore().collection('templates'));
const listTemplateIds = async () => (await listTemplates()).map(({ id }) => id);
const buildEntries = (...ids) => ids.map((id) => buildManifestEntry(id));

async function addEntries(entries, contentByFileName = {}) {
  return addTemplates(mediaStore, await writeTemplateDirectory(entries, contentByFileName));
}

/** The script's Admin SDK is always connected to the test emulators. */
function runScript(scriptName, directory, variables) {
  return execa('npm', ['run', '--silent', scriptName, '--', directory], {
    cwd: join(import.meta.dirname, '../..'),
    env: { ...getEmulatorEnvironment({ ports, stateDirectory }), ...variables },
    reject: false,
  });
}

beforeEach(clearCatalogue);
afterAll(clearCatalogue);

test('a signed-in user gets the catalogue in the order of the manifest', async () => {
  await addEntries(buildEntries('zebra', 'apple', 'mango'));
  const device = await createDevice();

  const { templates } = await device.platform.server.api.call(listTemplatesEndpoint, null);

  expect(templates.map(({ id }) => id)).toEqual(['zebra', 'apple', 'mango']);
});

test('a signed-out caller gets no catalogue', async () => {
  const { error } = await callRawEndpoint(listTemplatesEndpoint.name, null);

  expect(error.status).toBe('UNAUTHENTICATED');
});

test.each(['imageKey', 'thumbKey'])('a user downloads the %s through a signed URL', async (field) => {
  await addEntries(buildEntries('first'));
  const [{ [field]: key }] = await listTemplates();
  const device = await createDevice();

  const { urlsByKey } = await device.platform.server.api.call(signMediaUrlsEndpoint, { keys: [key] });

  const bytes = await (await fetch(urlsByKey[key])).arrayBuffer();
  expect(await sharp(bytes).metadata()).toMatchObject({ width: 60, height: 40 });
});

test('a second directory is listed after the first', async () => {
  await addEntries(buildEntries('b', 'd'));

  await addEntries(buildEntries('c', 'a'));

  expect(await listTemplateIds()).toEqual(['b', 'd', 'c', 'a']);
});

test('a reordered manifest moves only its own templates', async () => {
  await addEntries(buildEntries('a', 'b'));
  await addEntries(buildEntries('other'));

  await addEntries(buildEntries('b', 'a'));

  expect(await listTemplateIds()).toEqual(['b', 'a', 'other']);
});

test('adding the same directory again changes nothing', async () => {
  await addEntries(buildEntries('a', 'b'));

  const result = await addEntries(buildEntries('a', 'b'));

  expect(result).toEqual({ addedIds: [], updatedIds: [], unchangedCount: 2 });
});

test('two templates with the same picture have different file names', async () => {
  await addEntries(buildEntries('a', 'b'));

  const keys = (await listTemplates()).flatMap(({ imageKey, thumbKey }) => [imageKey, thumbKey]);

  expect(new Set(keys.map(getMediaFileName)).size).toBe(4);
});

test('a changed picture replaces the old file under a new name', async () => {
  await addEntries(buildEntries('a'));
  const [original] = await listTemplates();

  await addEntries(buildEntries('a'), { 'picture.jpg': bluePicture });

  const [updated] = await listTemplates();
  expect(await mediaStore.getMetadata(original.imageKey)).toBeNull();
  expect(await mediaStore.getMetadata(updated.imageKey)).toMatchObject({ mime: 'image/jpeg' });
});

test('a renamed template keeps its picture', async () => {
  await addEntries(buildEntries('a'));
  const [original] = await listTemplates();

  await addEntries([buildManifestEntry('a', { name: 'New name' })]);

  expect(await listTemplates()).toEqual([{ ...original, name: 'New name' }]);
  expect(await mediaStore.getMetadata(original.imageKey)).not.toBeNull();
});

test('every unusable picture is reported with its entry and cause', async () => {
  const entries = [
    buildManifestEntry('valid'),
    buildManifestEntry('missing', { file: 'missing.jpg' }),
    buildManifestEntry('text', { file: 'text.jpg' }),
  ];

  const error = await addEntries(entries, { 'text.jpg': 'not a picture' }).catch((error) => error);

  expect(error.message.split('\n')).toEqual([
    expect.stringMatching(/^Entry 2 \("missing"\): Cannot use missing\.jpg: .*no such file/),
    expect.stringMatching(/^Entry 3 \("text"\): Cannot use text\.jpg: .*unsupported image format/),
  ]);
});

test('one unusable picture keeps the valid entries from being stored', async () => {
  const entries = [buildManifestEntry('valid'), buildManifestEntry('missing', { file: 'missing.jpg' })];

  await expect(addEntries(entries)).rejects.toThrow('missing.jpg');

  // listDocuments also returns the absent parents of stored media.
  expect(await getFirestore().collection('templates').listDocuments()).toEqual([]);
});

test('a failed upload leaves the catalogue unchanged', async () => {
  await addEntries(buildEntries('a'));
  const originalCatalogue = await listTemplates();
  const directory = await writeTemplateDirectory(buildEntries('a', 'b'), { 'picture.jpg': bluePicture });
  const failingStore = { ...mediaStore, put: () => Promise.reject(new Error('Upload failed')) };

  await expect(addTemplates(failingStore, directory)).rejects.toThrow('Upload failed');

  expect(await listTemplates()).toEqual(originalCatalogue);
});

test.each([
  ['templates:add', { GOOGLE_CLOUD_PROJECT: PROJECT_ID }],
  ['templates:add-dev', { [DEV_PORT_VARIABLE]: String(ports.app) }],
])('npm run %s adds a directory', async (scriptName, variables) => {
  const directory = await writeTemplateDirectory(buildEntries('a'));

  const { stdout } = await runScript(scriptName, directory, variables);

  expect(stdout).toBe('1 added, 0 updated, 0 unchanged');
  expect(await listTemplateIds()).toEqual(['a']);
});

test('npm run templates:add reports an invalid manifest without a stack trace', async () => {
  const directory = await writeTemplateDirectory(buildEntries('a', 'a'));

  const result = await runScript('templates:add', directory, { GOOGLE_CLOUD_PROJECT: PROJECT_ID });

  expect(result).toMatchObject({
    exitCode: 1,
    stderr: 'Entry 2 ("a"): id: Also used by entry 1\nThe catalogue was not changed.',
  });
});

test('npm run templates:add requires a project id', async () => {
  const directory = await writeTemplateDirectory(buildEntries('a'));

  const result = await runScript('templates:add', directory, { GOOGLE_CLOUD_PROJECT: '' });

  expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('Set GOOGLE_CLOUD_PROJECT') });
});
