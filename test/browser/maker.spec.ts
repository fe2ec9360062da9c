import sharp from 'sharp';

import { renderCardFiles } from '../support/appDriver';
import { setUsedTagCount } from '../support/backend';
import { findColor } from '../support/captionFixtures';
import {
  corruptMemeFile,
  extractFrame,
  listServerMemes,
  readMemeFile,
  renderClip,
} from '../support/madeMemes';
import { BLUE, expect, RED, TEMPLATE_NAME, test } from '../support/makerTest';

async function waitForMadeMeme(userId) {
  await expect.poll(() => listServerMemes(userId, 'made')).toHaveLength(1);
  return (await listServerMemes(userId, 'made'))[0];
}

async function renderClipFile(extension) {
  const mimeType = extension === 'gif' ? 'image/gif' : 'video/mp4';
  return { name: `clip.${extension}`, mimeType, buffer: await renderClip(extension) };
}

test('acceptance 11: a template with two captions in different fonts and colours becomes a made meme', async ({
  app,
  maker,
}) => {
  const userId = await app.signIn();
  await maker.openTemplate(TEMPLATE_NAME);
  await maker.typeCaption(1, 'Scrolling the gallery', { font: 'Anton', fill: 'Red' });
  await maker.typeCaption(2, 'Typing one word', { font: 'Slab', fill: 'Blue' });

  await app.getButton('Save to library').click();

  await expect(app.memeTiles).toHaveAccessibleName('Scrolling the gallery Typing one word');
  const meme = await waitForMadeMeme(userId);
  expect(meme).toMatchObject({
    width: 1200,
    height: 1200,
    composition: { layers: [{ font: 'anton' }, { font: 'slab' }] },
  });
  const file = await readMemeFile(meme);
  for (const [top, color] of [
    [0, RED],
    [600, BLUE],
  ]) {
    const panel = await sharp(file).extract({ left: 620, top, width: 580, height: 600 }).toBuffer();
    expect((await findColor(panel, color)).pixelCount).toBeGreaterThan(5000);
  }
});

test('templates are found by a keyword', async ({ app, page }) => {
  await app.signIn();
  await app.openTab('Maker');

  await page.getByRole('searchbox', { name: 'Search templates' }).fill('dilemma');

  await expect(app.getButton('Two Buttons')).toBeVisible();
  await expect(app.getButton(TEMPLATE_NAME)).toBeHidden();
});

test('a meme made offline and without quota is searchable at once and uploads later', async ({
  app,
  maker,
}) => {
  const userId = await app.signIn();
  await setUsedTagCount(userId, 50);
  await maker.openTemplate(TEMPLATE_NAME);
  await maker.typeCaption(1, 'Airplane mode');
  // An export proves that the template's picture has downloaded.
  await maker.shareFile();
  await app.setDevSwitch('Network', 'Offline');

  await app.getButton('Save to library').click();

  await app.searchLibrary('giraffe');
  await expect(app.memeTiles).toHaveCount(0);
  await app.searchLibrary('airplane');
  await expect(app.memeTiles).toHaveCount(1);
  await app.setDevSwitch('Network', 'Wi-Fi');
  expect(await waitForMadeMeme(userId)).toMatchObject({ tagStatus: 'skipped_quota' });
});

test('editing a made meme reopens its layers, without the empty ones', async ({ app, maker }) => {
  await app.signIn();
  await maker.openTemplate(TEMPLATE_NAME);
  await maker.typeCaption(2, 'First version');
  await app.getButton('Save to library').click();
  await app.memeTiles.click();

  await app.getButton('Edit in Maker').click();

  await expect(maker.field).toHaveValue('First version');
  await expect(maker.preview).toHaveAccessibleName(`Preview of ${TEMPLATE_NAME}`);
  await expect(maker.getLayerChip(2)).toBeHidden();
});

test('a draft survives a killed app and is offered on the Maker tab', async ({ app, maker, page }) => {
  await app.signIn();
  await maker.openFile((await renderCardFiles(['Base picture']))[0]);
  await maker.typeCaption(1, 'Half an idea');
  await app.setDevSwitch('Network', 'Offline');

  await page.goto('/maker');
  await app.getButton('Continue draft: Half an idea').click();

  await expect(maker.field).toHaveValue('Half an idea');
});

test('saving a draft to the library removes it from the Maker tab', async ({ app, maker }) => {
  await app.signIn();
  await maker.openTemplate(TEMPLATE_NAME);
  await maker.typeCaption(1, 'Nearly done');
  await app.getButton('Back').click();
  await app.getButton('Continue draft: Nearly done').click();

  await app.getButton('Save to library').click();

  await app.openTab('Maker');
  await expect(app.getButton(TEMPLATE_NAME)).toBeVisible();
  await expect(app.getButton(/^Continue draft/)).toBeHidden();
});

test('a GIF captioned offline waits, then keeps its motion and badge', async ({ app, maker }) => {
  const userId = await app.signIn();
  await maker.openFile(await renderClipFile('gif'));
  await maker.typeCaption(1, 'Still moving', { fill: 'Red' });
  await app.setDevSwitch('Network', 'Offline');

  await app.getButton('Save to library').click();
  await expect(app.pendingTiles).toContainText('Waiting for connection');
  await app.setDevSwitch('Network', 'Wi-Fi');

  await expect(app.getButton('Still moving')).toContainText('GIF');
  const file = await readMemeFile(await waitForMadeMeme(userId));
  expect((await sharp(file).metadata()).pages).toBe(20);
  expect((await findColor(await extractFrame(file, 1.5), RED)).pixelCount).toBeGreaterThan(1000);
});

test('Share on a video hands over the captioned video', async ({ app, maker, page }) => {
  await app.signIn();
  await maker.openFile(await renderClipFile('mp4'));
  await maker.typeCaption(2, 'With sound', { fill: 'Blue' });

  const file = await maker.shareFile();

  const caption = await findColor(await extractFrame(file, 1.5), BLUE, 40);
  expect(caption.pixelCount).toBeGreaterThan(500);
  expect(caption.top).toBeGreaterThan(0.7);
  await expect(app.getButton('Edit in Maker')).toBeVisible();
  await expect(page.locator('video')).toBeVisible();
});

test('a video that cannot be rendered becomes a still with an explanation, and is not shared', async ({
  app,
  maker,
  page,
}) => {
  const userId = await app.signIn();
  const downloads = [];
  page.on('download', (download) => downloads.push(download));
  await maker.openFile(await renderClipFile('mp4'));
  await maker.typeCaption(1, 'Frozen', { fill: 'Red' });
  await corruptMemeFile((await listServerMemes(userId, 'video'))[0]);

  await app.getButton('Share').click();

  await expect(page.getByText('so this is its first frame')).toBeVisible();
  expect(
    (await findColor(await readMemeFile(await waitForMadeMeme(userId)), RED, 40)).pixelCount,
  ).toBeGreaterThan(300);
  expect(downloads).toEqual([]);
});
