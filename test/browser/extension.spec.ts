import { randomBytes } from 'node:crypto';

import { MAX_IMAGE_BYTES, UPLOAD_PART_BYTES } from '@quipstash/core/limits';
import sharp from 'sharp';

import { renderCaptionCard } from '../../dev/node/captionCard';
import { getSampleUrl } from '../../dev/shared/sampleLinks';
import { test as appTest, expect } from '../support/browserTest';
import { buildExtension, ExtensionDriver } from '../support/extensionDriver';
import { startTestServer } from '../support/startTestServer';
import { ports } from '../support/testSettings';

const SAVED_MESSAGE = 'Saved to Quipstash';
const NOISE_EDGE = Math.ceil(Math.sqrt(UPLOAD_PART_BYTES / 2));
const card = await renderCaptionCard('Saved from my desktop');

function renderNoise() {
  const raw = { width: NOISE_EDGE, height: NOISE_EDGE, channels: 3 };
  return sharp(randomBytes(NOISE_EDGE ** 2 * raw.channels), { raw })
    .png()
    .toBuffer();
}

// The backend may not fetch this site, so a saved meme proves that the extension uploaded its bytes.
const PICTURE_HANDLERS = {
  '/card.png': () => card,
  '/members-only.png': ({ headers }) => headers.cookie === 'member=1' && card,
  '/no-hotlinking.png': ({ headers }) => headers.referer?.endsWith('/thread') && card,
  '/two-parts.png': renderNoise,
  '/too-large.png': () => Buffer.alloc(MAX_IMAGE_BYTES + 1),
  '/stalled.png': () => new Promise(() => {}),
};

async function serveSite(request, response) {
  const picture = await PICTURE_HANDLERS[request.url]?.(request);
  if (picture) return response.writeHead(200, { 'Content-Type': 'image/png' }).end(picture);
  response.writeHead(200, {
    'Content-Type': 'text/html',
    'Content-Security-Policy': "script-src 'none'; style-src 'none'",
    'Set-Cookie': 'member=1',
  });
  response.end('<title>Thread</title><img src="/card.png" alt="A meme">');
}

let site;
let extensionDirectory;

const test = appTest.extend({
  async extension({ app }, provideFixture, testInfo) {
    await app.signIn();
    await app.openTab('Settings');
    await app.getButton(/^Browser extension/).click();
    const extension = await ExtensionDriver.launchBrowser(extensionDirectory, testInfo.outputPath('profile'));
    await extension.page.goto(`${site.origin}/thread`);
    await provideFixture(extension);
    await extension.context.close();
  },
});

test.beforeAll(async () => {
  site = await startTestServer(serveSite);
  extensionDirectory = await buildExtension(site.origin);
});

test.afterAll(() => site.stopServer());

async function pairBrowser(app, extension) {
  await app.getButton('Get a code').click();
  await extension.pairWithCode(await app.page.getByTestId('pairing-code').innerText());
}

async function openLibrary(app) {
  await app.getButton('Back').click();
  await app.openTab('Library');
}

test.describe('an unpaired browser', () => {
  test('a wrong code shows an error and stays in the field', async ({ extension }) => {
    await extension.submitCode('ABCD-1234');

    await expect(extension.popup.getByRole('alert')).toContainText('wrong, used or expired');
    await expect(extension.codeField).toHaveValue('ABCD-1234');
  });

  test('a save says how to pair', async ({ extension }) => {
    await extension.saveMedia(`${site.origin}/card.png`);

    await expect(extension.toast).toContainText("This browser isn't paired");
  });
});

test.describe('a paired browser', () => {
  test.beforeEach(({ app, extension }) => pairBrowser(app, extension));

  test('the app lists it and hides the used code', async ({ page }) => {
    await expect(page.getByRole('group', { name: 'Paired browsers' })).toContainText('Chrome on');
    await expect(page.getByTestId('pairing-code')).toBeHidden();
  });

  test('a saved picture appears in the open app, with its page as the source', async ({
    app,
    page,
    extension,
  }) => {
    await openLibrary(app);

    await extension.saveMedia(`${site.origin}/card.png`);

    await expect(extension.toast).toHaveText(SAVED_MESSAGE);
    await expect(extension.popup.getByRole('listitem')).toContainText(SAVED_MESSAGE);
    await app.memeTiles.click();
    await expect(page.getByRole('link', { name: /\/thread$/ })).toBeVisible();
  });

  for (const path of ['/members-only.png', '/no-hotlinking.png', '/two-parts.png']) {
    test(`the picture at ${path} is uploaded`, async ({ extension }) => {
      await extension.saveMedia(`${site.origin}${path}`);

      await expect(extension.toast).toHaveText(SAVED_MESSAGE);
    });
  }

  test('a data: picture is uploaded', async ({ extension }) => {
    await extension.saveMedia(`data:image/png;base64,${card.toString('base64')}`);

    await expect(extension.toast).toHaveText(SAVED_MESSAGE);
  });

  test('a blob: picture is uploaded', async ({ extension }) => {
    const blobUrl = await extension.page.evaluate(async () =>
      URL.createObjectURL(await (await fetch('/card.png')).blob()),
    );

    await extension.saveMedia(blobUrl);

    await expect(extension.toast).toHaveText(SAVED_MESSAGE);
  });

  test('a picture that the browser may not read is saved through its link', async ({
    app,
    page,
    extension,
  }) => {
    await openLibrary(app);

    await extension.saveMedia(getSampleUrl(ports, 'gif'));

    await expect(extension.toast).toHaveText(SAVED_MESSAGE);
    await app.memeTiles.click();
    await expect(page.getByRole('link', { name: /\.gif$/ })).toBeVisible();
  });

  test("a streamed video is sent as its page's link, and the server's refusal is shown", async ({
    app,
    extension,
  }) => {
    await openLibrary(app);

    await extension.saveMedia(await extension.page.evaluate(() => URL.createObjectURL(new MediaSource())));

    await expect(extension.toast).toContainText('No media found at this link');
    await expect(app.pendingTiles).toContainText('/thread');
  });

  test('a second save of one picture says Already saved', async ({ extension }) => {
    await extension.saveMedia(`${site.origin}/card.png`);
    await expect(extension.toast).toHaveText(SAVED_MESSAGE);

    await extension.saveMedia(`${site.origin}/card.png`);

    await expect(extension.toast).toContainText('Already saved');
  });

  test('a picture over the limit says Too large', async ({ extension }) => {
    await extension.saveMedia(`${site.origin}/too-large.png`);

    await expect(extension.toast).toContainText('Too large');
  });

  test('a save that a browser restart cut off is reported', async ({ extension }, testInfo) => {
    await extension.saveMedia(`${site.origin}/stalled.png`);
    await expect(extension.toast).toHaveText('Saving…');

    await extension.context.close();
    const restarted = await ExtensionDriver.launchBrowser(extensionDirectory, testInfo.outputPath('profile'));

    await expect(restarted.popup.getByRole('listitem')).toContainText('This save was interrupted');
    await restarted.context.close();
  });

  test('unpairing in the app stops its saves', async ({ app, page, extension }) => {
    await app.getButton(/^Unpair Chrome on/).click();
    await app.getButton('Unpair', app.dialog).click();
    await expect(page.getByText('None yet')).toBeVisible();

    await extension.saveMedia(`${site.origin}/card.png`);

    await expect(extension.toast).toContainText("This browser isn't paired");
    await expect(extension.codeField).toBeVisible();
  });

  test('unpairing in the popup removes it from the app', async ({ app, page, extension }) => {
    await expect(app.getButton(/^Unpair Chrome on/)).toBeVisible();

    await extension.popup.getByRole('button', { name: 'Unpair' }).click();

    await expect(extension.codeField).toBeVisible();
    await expect(page.getByText('None yet')).toBeVisible();
  });

  test('after account deletion the popup asks for a code', async ({ app, extension }) => {
    await app.getButton('Back').click();
    await app.getButton('Delete account').click();
    await app.getButton('Delete everything').click();
    await expect(app.getButton('Send me a code')).toBeVisible();

    await extension.popup.reload();

    await expect(extension.codeField).toBeVisible();
  });
});
