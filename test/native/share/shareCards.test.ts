// Compiles and runs the part of each share card that imports nothing from a phone's SDK.
import { randomUUID } from 'node:crypto';
import { cpSync, mkdirSync, mkdtempSync, readFileSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { basename, join, resolve } from 'node:path';

import { MAX_IMAGE_BYTES, MAX_VIDEO_BYTES } from '@quipstash/core/limits';
import { execa } from 'execa';
import { globSync } from 'tinyglobby';
import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';

import { listInboxEntries } from '@/services/share/inboxEntries';
import { INBOX_DIRECTORY, MANIFEST_NAME, SHARE_ACCOUNT_PATH } from '@/services/share/shareFormat';

import { createNodeFileStore } from '../../../dev/node/nodeFileStore';

const BUILD_DIRECTORY = resolve('test/.cache/native-share');
const KOTLIN_SOURCES = 'frontend/modules/share-card/android/src/main/java/app/quipstash/sharecard/inbox';
const JAR_PATH = join(BUILD_DIRECTORY, 'card.jar');
const PACKAGE_DIRECTORY = join(BUILD_DIRECTORY, 'package');
const COMPILE_TIMEOUT_MS = 600_000;

const RUNNERS = {
  kotlin: {
    compileSources: () =>
      execa`kotlinc ${KOTLIN_SOURCES} test/native/share/Main.kt -include-runtime -d ${JAR_PATH}`,
    command: ['java', '-jar', JAR_PATH],
  },
  swift: {
    compileSources() {
      cpSync('test/native/share/swift', PACKAGE_DIRECTORY, { recursive: true });
      cpSync('frontend/targets/share/Inbox', join(PACKAGE_DIRECTORY, 'Sources'), { recursive: true });
      return execa`swift build --package-path ${PACKAGE_DIRECTORY}`;
    },
    command: ['swift', 'run', '--skip-build', '--package-path', PACKAGE_DIRECTORY, 'CardRunner'],
  },
};

function createPhone(language) {
  const directory = mkdtempSync(join(BUILD_DIRECTORY, 'phone-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  return {
    files: createNodeFileStore(directory),
    listInboxPaths: () => globSync(`${INBOX_DIRECTORY}/*/*`, { cwd: directory, absolute: true }),
    createFile(name, sizeBytes = name.length) {
      const path = join(directory, name);
      writeFileSync(path, name);
      truncateSync(path, sizeBytes);
      return path;
    },
    async runCard({ action = 'save', text = '', paths = [] }) {
      const cardArguments = [join(directory, 'shared/share'), action, text, ...paths];
      const { stdout } = await execa`${RUNNERS[language].command} ${cardArguments}`;
      const [canSave, tooLargeCount, unreadableCount] = JSON.parse(stdout);
      return { canSave, tooLargeCount, unreadableCount };
    },
  };
}

describe.each(['kotlin', 'swift'])('the %s card', (language) => {
  beforeAll(async () => {
    rmSync(BUILD_DIRECTORY, { recursive: true, force: true });
    mkdirSync(BUILD_DIRECTORY, { recursive: true });
    await RUNNERS[language].compileSources();
  }, COMPILE_TIMEOUT_MS);

  test('leaves a copy of each file and a manifest', async () => {
    const phone = createPhone(language);

    await phone.runCard({ paths: [phone.createFile('first.gif'), phone.createFile('second.mp4')] });

    const contents = phone
      .listInboxPaths()
      .map((path) => (basename(path) === MANIFEST_NAME ? MANIFEST_NAME : readFileSync(path, 'utf8')));
    expect(contents.sort()).toEqual(['first.gif', MANIFEST_NAME, 'second.mp4']);
  });

  test('leaves nothing when it is cancelled', async () => {
    const phone = createPhone(language);

    await phone.runCard({ action: 'cancel', paths: [phone.createFile('picture.png')] });

    expect(await phone.files.listNames(INBOX_DIRECTORY)).toEqual([]);
  });

  test.each([
    ['png', MAX_IMAGE_BYTES],
    ['mp4', MAX_VIDEO_BYTES],
  ])('takes a %s file at the limit and leaves out one above it', async (extension, maxBytes) => {
    const phone = createPhone(language);
    const paths = [maxBytes, maxBytes + 1].map((size) => phone.createFile(`${size}.${extension}`, size));

    expect(await phone.runCard({ paths })).toEqual({ canSave: true, tooLargeCount: 1, unreadableCount: 0 });
    expect(phone.listInboxPaths()).toHaveLength(2);
  });

  test('does not import the source link in place of an unreadable file', async () => {
    const outcome = await createPhone(language).runCard({
      text: 'https://memes.example/1',
      paths: [join(BUILD_DIRECTORY, 'missing.png')],
    });

    expect(outcome).toEqual({ canSave: false, tooLargeCount: 0, unreadableCount: 1 });
  });

  test.each([
    ['Look: HTTPS://memes.example/1', true],
    ['memes.com/posts/1', true],
    ['Just words. And holiday.jpg', false],
    ['', false],
  ])('decides that the text %j can be saved: %s', async (text, canSave) => {
    expect(await createPhone(language).runCard({ text })).toMatchObject({ canSave });
  });

  // The Kotlin card's JSON code needs Android's org.json.
  if (language === 'kotlin') return;

  test('writes a manifest with the published user and collection', async () => {
    const phone = createPhone('swift');
    const collectionId = randomUUID();
    const account = { version: 1, userId: 'user-1', collections: [{ id: collectionId, name: 'Work 💼' }] };
    await phone.files.writeFile(SHARE_ACCOUNT_PATH, JSON.stringify(account));
    const text = '"Quoted" 😂\nhttps://memes.example/1';

    await phone.runCard({ text, paths: [phone.createFile('picture.png')] });

    expect(await listInboxEntries(phone.files)).toMatchObject([
      {
        manifest: { userId: 'user-1', collectionId, text, files: [{ name: 'picture.png' }] },
        pendingIds: [expect.any(String)],
      },
    ]);
  });

  test('writes a manifest without a user when the account file is damaged', async () => {
    const phone = createPhone('swift');
    await phone.files.writeFile(SHARE_ACCOUNT_PATH, '{"version":');

    await phone.runCard({ text: 'https://memes.example/1' });

    expect(await listInboxEntries(phone.files)).toMatchObject([{ manifest: { userId: null, files: [] } }]);
  });
});
