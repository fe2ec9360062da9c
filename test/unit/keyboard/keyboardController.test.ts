import { KEY_ROW_WIDTH } from '@quipstash/core/keyboard/keyLayouts';
import { FULL_ACCESS_HINT, MESSAGES } from '@quipstash/core/keyboard/messages';
import { sumBy } from 'es-toolkit';
import { describe, expect, test } from 'vitest';

import {
  ACCEPTANCE_CHECKS,
  ANDROID_IMAGE_FIELD,
  ANDROID_TEXT_FIELD,
  buildSearchSteps,
  generateVectors,
  IOS_FIELD,
} from '../../native/generateVectors';
import { buildKnownPack } from '../../native/samplePacks';
import { ScriptedKeyboard } from '../../native/scriptedKeyboard';

const INDEX_TEXTS = [buildKnownPack(), buildKnownPack(true), { version: 2 }, {}].map((pack) =>
  JSON.stringify(pack),
);
const PACK_WITH_OLDER_MEMES = ['setPack', '1'];
const PASSWORD_FIELD = ['startInput', 'image/*', 'isSensitive,hasFullAccess'];
const FIELD_WITHOUT_FULL_ACCESS = ['startInput', '', ''];
const NO_DOWNLOADED_MEDIA = ['setFailingCalls', 'isMediaDownloaded'];
const DOWNLOAD_SUCCESS = ['finishDownload', 'true'];

/** Starts in an Android field that takes images. */
function runKeyboard(...steps) {
  const { screen, transcript } = new ScriptedKeyboard(INDEX_TEXTS).runSteps(
    ANDROID_IMAGE_FIELD,
    ['setPack', '0'],
    ...steps,
  );
  const calls = transcript.filter((line) => /^\w+\(/.test(line));
  return {
    screen,
    calls,
    resultIds: screen.results.map((meme) => meme.id),
    deliveries: calls.filter((call) => /^(insert|copy|share)Media/.test(call)),
  };
}

const pressKeys = (...labels) => labels.map((label) => ['pressKey', label]);

test.each(ACCEPTANCE_CHECKS.map((check) => [check.name, check]))('%s', (_name, { steps, requiredLine }) => {
  expect(new ScriptedKeyboard(INDEX_TEXTS).runSteps(...steps).transcript).toContain(requiredLine);
});

describe('browsing', () => {
  test('lists the newest meme first', () => {
    expect(runKeyboard().resultIds).toEqual(['smug', 'tired', 'dance', 'clip', 'huge']);
  });

  test.each(['work', '#monday'])('the chip %s lists only its memes', (chipId) => {
    expect(runKeyboard(['selectChip', chipId]).resultIds).toEqual(['tired']);
  });

  test('Recent lists each sent meme once, the last sent first', () => {
    const sends = ['dance', 'smug', 'dance'].map((id) => ['sendMeme', id]);

    expect(runKeyboard(...sends, ['selectChip', 'recent']).resultIds).toEqual(['dance', 'smug']);
  });

  test.each([
    ['missing', 'missing'],
    ['newer', '2'],
    ['damaged', '3'],
  ])('a %s pack shows the setup prompt', (_condition, source) => {
    expect(runKeyboard(['setPack', source]).screen.notice.title).toBe('Finish setting up');
  });

  test('without Full Access the memes show under a setup hint', () => {
    const { screen } = runKeyboard(FIELD_WITHOUT_FULL_ACCESS);

    expect(screen).toMatchObject({ setupHint: FULL_ACCESS_HINT, results: { length: 5 } });
  });
});

describe('searching', () => {
  test('shows results from the first letters', () => {
    expect(runKeyboard(...buildSearchSteps('sm')).resultIds).toEqual(['smug']);
  });

  test('makes no system call', () => {
    expect(runKeyboard(...buildSearchSteps('s'), ...pressKeys('Delete', 'Delete', 'Space')).calls).toEqual(
      [],
    );
  });

  test('without results says that older memes are not on the keyboard', () => {
    expect(runKeyboard(PACK_WITH_OLDER_MEMES, ...buildSearchSteps('zzz')).screen.notice).toBe(
      MESSAGES.noResultsInPack,
    );
  });

  test('can use text that another keyboard typed in the chat', () => {
    expect(runKeyboard(['setFieldText', 'Кот\n'], ...pressKeys('Search what I typed')).resultIds).toEqual([
      'tired',
    ]);
  });
});

describe('typing in the chat', () => {
  test('applies Shift to one letter', () => {
    expect(runKeyboard(...pressKeys('Type in the chat', 'Shift', 'O', 'k')).calls).toEqual([
      'insertText(O)',
      'insertText(k)',
    ]);
  });

  test('continues when the chat restarts its field after a message', () => {
    expect(runKeyboard(...pressKeys('Type in the chat'), ANDROID_IMAGE_FIELD).screen.mode).toBe('typing');
  });
});

describe('sending', () => {
  test.each([
    ['a GIF in a field that takes GIFs', ANDROID_IMAGE_FIELD, 'dance', 'insertMedia(dance.gif)'],
    [
      'a GIF in a field that takes any image',
      ['startInput', 'image/*', ''],
      'dance',
      'insertMedia(dance.gif)',
    ],
    [
      'a GIF in a field that takes only PNG',
      ['startInput', 'image/png', ''],
      'dance',
      'copyMedia(dance.gif)',
    ],
    ['an image in a text field', ANDROID_TEXT_FIELD, 'smug', 'copyMedia(smug.png)'],
    ['a video on Android', ANDROID_IMAGE_FIELD, 'clip', 'shareMedia(clip.mp4)'],
    ['a video on iOS', IOS_FIELD, 'clip', 'copyMedia(clip.mp4)'],
  ])('%s', (_name, field, memeId, expectedCall) => {
    expect(runKeyboard(field, ['sendMeme', memeId]).deliveries).toEqual([expectedCall]);
  });

  test('falls back to the clipboard when the chat refuses the content', () => {
    const { screen } = runKeyboard(['setFailingCalls', 'insertMedia'], ['sendMeme', 'smug']);

    expect(screen.banner.message).toBe(MESSAGES.copied);
  });

  test('does not claim a copy that failed', () => {
    const { screen } = runKeyboard(
      FIELD_WITHOUT_FULL_ACCESS,
      ['setFailingCalls', 'copyMedia'],
      ['sendMeme', 'smug'],
    );

    expect(screen.banner.message).toBe(MESSAGES.copyBlocked);
  });

  test('offers the share sheet as a second route on Android', () => {
    expect(runKeyboard(['sendMeme', 'smug'], ['shareBannerMeme']).deliveries.at(-1)).toBe(
      'shareMedia(smug.png)',
    );
  });

  test('refuses a file that could exhaust the keyboard’s memory', () => {
    expect(runKeyboard(['sendMeme', 'huge'])).toMatchObject({
      calls: [],
      screen: { banner: { message: MESSAGES.tooLarge } },
    });
  });

  test('works from the preview', () => {
    expect(runKeyboard(['previewMeme', 'smug'], ...pressKeys('Send')).deliveries).toEqual([
      'insertMedia(smug.png)',
    ]);
  });
});

describe('a download', () => {
  const startDownload = [NO_DOWNLOADED_MEDIA, ['sendMeme', 'smug']];

  test('is sent once, even after a second tap', () => {
    const { deliveries } = runKeyboard(
      ...startDownload,
      ['sendMeme', 'smug'],
      DOWNLOAD_SUCCESS,
      DOWNLOAD_SUCCESS,
    );

    expect(deliveries).toEqual(['insertMedia(smug.png)']);
  });

  test('that fails says "Not downloaded"', () => {
    expect(runKeyboard(...startDownload, ['finishDownload', 'false']).screen.banner.message.title).toBe(
      'Not downloaded',
    );
  });

  test.each([
    ['moved to another field', [['finishInput'], ANDROID_IMAGE_FIELD]],
    ['opened another conversation in the same field', [ANDROID_IMAGE_FIELD]],
    ['switched keyboards', pressKeys('Switch keyboard')],
    ['tapped another meme', [['sendMeme', 'tired']]],
    ['signed out', [['setPack', 'missing']]],
  ])('is not sent after the user has %s', (_name, steps) => {
    expect(runKeyboard(...startDownload, ...steps, DOWNLOAD_SUCCESS).deliveries).toEqual([]);
  });
});

describe('privacy', () => {
  test('a password field shows no meme, chip, query or preview', () => {
    const { screen } = runKeyboard(...buildSearchSteps('smug'), ['previewMeme', 'smug'], PASSWORD_FIELD);

    expect(screen).toMatchObject({
      results: [],
      chips: [],
      query: '',
      previewedMeme: null,
      notice: MESSAGES.hidden,
    });
  });

  test('an incognito field records no recent meme', () => {
    const { calls } = runKeyboard(['startInput', 'image/*', 'isIncognito'], ['sendMeme', 'smug']);

    expect(calls).toEqual(['isMediaDownloaded(smug.png)', 'insertMedia(smug.png)']);
  });

  test('the query does not outlive its field', () => {
    expect(runKeyboard(...buildSearchSteps('smug'), ['finishInput'], IOS_FIELD).screen.query).toBe('');
  });
});

describe('across all generated vectors', () => {
  const { indexTexts, vectors } = generateVectors();
  const screens = vectors.flatMap(({ steps }) => {
    const keyboard = new ScriptedKeyboard(indexTexts);
    return steps.map((step) => keyboard.runSteps(step).screen);
  });

  test('every screen has the globe key', () => {
    const hasGlobeKey = (screen) => screen.keyRows.flat().some((key) => key.action === 'switchKeyboard');

    expect(screens.filter((screen) => !hasGlobeKey(screen))).toEqual([]);
  });

  test('no key row is wider than the keyboard', () => {
    const rows = screens.flatMap((screen) => screen.keyRows);

    expect(rows.filter((keys) => sumBy(keys, (key) => key.width) > KEY_ROW_WIDTH)).toEqual([]);
  });

  test('every message is shown, so the ports are compared on all of them', () => {
    const shownMessages = new Set(screens.flatMap((screen) => [screen.notice, screen.banner?.message]));

    expect(Object.values(MESSAGES).filter((message) => !shownMessages.has(message))).toEqual([]);
  });
});
